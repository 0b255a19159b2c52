import { z } from 'zod';
import { channelSchema } from '../channels';
import { limits } from '../limits';
import { typedLine, typedText } from '../text';
import { dated, ids, instant, maybe, owned } from './fields';

export const memoryKinds = ['video', 'audio', 'photo', 'text', 'upload'] as const;
export const memoryStatuses = ['draft', 'scheduled', 'held', 'sent', 'cancelled'] as const;

/** What the owner's app may change until the memory is sent or cancelled. */
const content = z.object({
  title: z.string(),
  note: maybe(z.string()),
  /** A letter, or the words that came with the file of a Spark answer. */
  text: maybe(z.string()),
  personIds: ids,
  groupIds: ids,
  /** By person id, where the owner chose a channel. */
  channels: z.record(z.string(), channelSchema).catch({}),
});

/** What the owner's app states once, as it creates the draft. The server corrects it from the bytes. */
const origin = z.object({
  kind: z.enum(memoryKinds),
  durationSec: maybe(z.number()),
  /** Loudness from 0 to 100, evenly over the recording. */
  waveform: z.array(z.number()).catch([]),
  fileName: maybe(z.string()),
  createdAt: dated.createdAt,
});

export const memorySchema = z.object({
  ...owned,
  ...content.shape,
  ...origin.shape,
  updatedAt: dated.updatedAt,

  /** Set only once the file has passed the server's preparation. */
  mediaKey: maybe(z.string()),
  coverKey: maybe(z.string()),
  mimeType: maybe(z.string()),
  sizeBytes: maybe(z.number()),
  width: maybe(z.number()),
  height: maybe(z.number()),
  /** Why the uploaded file could not be prepared, as a sentence for the owner. */
  mediaProblem: maybe(z.string()),

  status: z.enum(memoryStatuses),
  sendAt: maybe(instant),
  milestoneLabel: maybe(z.string()),
  /** The owner chose "Now", and the memory is scheduled only until its file arrives. */
  sendsOnArrival: z.boolean().default(false),
  /** When the owner made the latest timing choices, so that one sent twice is applied once. */
  choices: z.array(z.number()).default([]),
  remindAt: maybe(instant),
  /** Its time came before its file did, so the owner is told when it goes. */
  missedItsTime: z.boolean().default(false),

  sentAt: maybe(instant),
  /** A summary of the deliveries, so that the Archive need not read them. */
  recipientIds: ids,
  failedIds: ids,
  openedAt: maybe(instant),

  sourceSparkResponseId: maybe(z.string()),
  source: maybe(z.object({ personId: z.string(), personName: z.string(), prompt: z.string() })),
  /** A Spark answer that the owner has not looked at. The app may only clear it. */
  unseen: z.boolean().default(false),
});

export type Memory = z.infer<typeof memorySchema>;
export type MemoryContent = z.infer<typeof content>;
export type MemoryOrigin = z.infer<typeof origin>;
export type MemoryKind = Memory['kind'];
export type MemoryStatus = Memory['status'];

export function contentOf(memory: MemoryContent): MemoryContent {
  return content.parse(memory);
}

export function originOf(memory: MemoryOrigin): MemoryOrigin {
  return origin.parse(memory);
}

/** Whether the server holds all that a recipient would open. */
export function isWhole(memory: Pick<Memory, 'kind' | 'mediaKey'>): boolean {
  return memory.kind === 'text' || memory.mediaKey !== null;
}

export const titleField = typedLine('A title', limits.title).refine(Boolean, 'Give it a title');
export const noteField = typedText('A note', limits.note);
export const letterField = typedText('A letter', limits.text);
