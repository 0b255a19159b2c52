import { sweepQueue } from '../delivery/dispatch/sweepDue';
import type { Area } from '../lib/area';
import { inviteQueue } from './inviteQueue';
import { expireInvites, resendInvite } from './invites';
import { closeSpark, createSpark, deleteSpark } from './sparks';

export const sparksArea = {
  handlers: { createSpark, resendInvite, closeSpark, deleteSpark },
  chores: { sendInvites: sweepQueue(inviteQueue), expireInvites },
} satisfies Area;
