import { accountArea } from './account';
import { appleArea } from './apple';
import { deliveryArea } from './delivery';
import type { Area, Handlers, ReadsAhead } from './lib/area';
import { mediaArea } from './media';
import { pagesArea } from './pages';
import { sparksArea } from './sparks';

export const areas: readonly Area[] = [
  deliveryArea,
  mediaArea,
  pagesArea,
  sparksArea,
  accountArea,
  appleArea,
];

export const handlers: Handlers = {
  ...deliveryArea.handlers,
  ...mediaArea.handlers,
  ...pagesArea.handlers,
  ...sparksArea.handlers,
  ...accountArea.handlers,
  ...appleArea.handlers,
};

export const readsAhead: ReadsAhead = deliveryArea.readsAhead;
