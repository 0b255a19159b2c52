import type { Area } from '../lib/area';

export const sparksArea = { handlers: {} } satisfies Area;
