import type { Area } from '../lib/area';

export const appleArea = { handlers: {} } satisfies Area;
