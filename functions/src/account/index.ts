import type { Area } from '../lib/area';

export const accountArea = { handlers: {} } satisfies Area;
