import { z } from 'zod';
import { channelSchema } from '../channels';
import { limits } from '../limits';
import { id } from '../records/fields';
import { timingSchema } from '../timing';
import type { CallShape } from './define';

const ofMemory = z.object({ memoryId: id });
const ofDelivery = z.object({ deliveryId: id });

export const memoryCalls = {
  /** What this deployment can do, and the base address of its links. */
  capabilities: {
    input: z.object({}),
    output: z.object({
      sms: z.boolean(),
      push: z.boolean(),
      media: z.boolean(),
      pagesUrl: z.string(),
    }),
  },
  /** Sends, schedules, holds or returns to draft. Repeating it with the same `chosenAt` does nothing. */
  planMemory: {
    input: ofMemory.extend({
      timing: timingSchema,
      chosenAt: z.int(),
      /** The phone's clock as it calls, which tells a slow clock from a long time offline. */
      phoneNow: z.int().optional(),
      /** Whom the phone expects it to reach. That only saves round trips: the stored memory decides. */
      expected: z
        .object({
          personIds: z.array(id).max(limits.recipients),
          groupIds: z.array(id).max(limits.groupsPerMemory),
        })
        .optional()
        .catch(undefined),
    }),
    output: z.null(),
  },
  cancelMemory: { input: ofMemory, output: z.null() },
  /** Also takes an id that the server has not seen, whose draft can then never arrive late. */
  deleteMemory: { input: ofMemory, output: z.null() },
  /** Makes the draft `copyId`, with its own copy of the media. A cancelled memory keeps its recipients. */
  copyMemory: { input: ofMemory.extend({ copyId: id }), output: z.null(), endpoint: 'mediaApi' },
  revokeDelivery: { input: ofDelivery, output: z.null() },
  /** Sends again to the person's present address, under a new link. */
  resendDelivery: { input: ofDelivery.extend({ channel: channelSchema }), output: z.null() },
} satisfies Record<string, CallShape>;
