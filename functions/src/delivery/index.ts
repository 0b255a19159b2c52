import type { Area } from '../lib/area';
import { adoptDeliveries, releaseMemories } from './chores';
import { copyMemory } from './copyMemory';
import { deleteMemory } from './deleteMemory';
import { deliveryQueue } from './deliveryQueue';
import { sendersOf } from './dispatch/routes';
import { sweepQueue } from './dispatch/sweepDue';
import { resendDelivery, revokeDelivery } from './links';
import { discardNotices, noticeQueue } from './notices';
import { cancelMemory, planMemory, planReads } from './planMemory';
import { remindOwners } from './reminders';

export const deliveryArea = {
  handlers: {
    capabilities: async (deps) => ({
      ...sendersOf(deps),
      media: deps.store !== null,
      pagesUrl: deps.settings.pagesUrl,
    }),
    planMemory,
    cancelMemory,
    deleteMemory,
    copyMemory,
    revokeDelivery,
    resendDelivery,
  },
  readsAhead: { planMemory: planReads },
  chores: {
    releaseMemories,
    sendDeliveries: sweepQueue(deliveryQueue),
    adoptDeliveries,
    remindOwners,
    sendNotices: sweepQueue(noticeQueue),
    discardNotices,
  },
} satisfies Area;
