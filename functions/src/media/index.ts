import type { Area } from '../lib/area';

export const mediaArea = { handlers: {} } satisfies Area;
