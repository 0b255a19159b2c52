import type { Area } from '../lib/area';

export const pagesArea = { handlers: {} } satisfies Area;
