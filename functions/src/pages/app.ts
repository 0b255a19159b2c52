import express, { type Express, type Router } from 'express';
import type { Deps } from '../lib/deps';

export function createPagesApp(_deps: Deps, routers: Router[]): Express {
  const app = express();
  for (const router of routers) app.use(router);
  return app;
}
