import type { Express } from 'express';
import { areas } from './areas';
import type { Deps } from './lib/deps';
import { createPagesApp } from './pages/app';

/** Every web address that Tillthen serves. */
export function createSite(deps: Deps): Express {
  return createPagesApp(
    deps,
    areas.flatMap((area) => (area.routes ? [area.routes(deps)] : [])),
  );
}
