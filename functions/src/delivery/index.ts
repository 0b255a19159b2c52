import type { Area } from '../lib/area';

export const deliveryArea = { handlers: {} } satisfies Area;
