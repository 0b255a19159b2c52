import type { Area } from '../lib/area';
import { appleCallback } from './callback';
import { keepAppleGrant } from './grants';

export { revokeAppleAccess } from './grants';

export const appleArea = { handlers: { keepAppleGrant }, routes: appleCallback } satisfies Area;
