import type { Channel, Reachable } from '@domain/channels';
import type { RecordOf } from '@domain/collections';
import { MINUTE } from '@domain/limits';
import type { Failure } from '@domain/records/delivery';
import type { Message } from '../messages/message';
import type { Work } from './work';

export type QueueName = 'deliveries' | 'sparkInvites' | 'notices';

export const RETRY_DELAYS = [MINUTE, 5 * MINUTE, 30 * MINUTE];

export interface Outgoing {
  to: Reachable;
  message: Message;
  /** Whether it counts towards the owner's daily limits. */
  limited: boolean;
  /** Whether it offers a stop link, and is held back by a stop. */
  stoppable: boolean;
}

/** What is particular to one kind of record that dispatch sends. */
export interface Queue<C extends QueueName = QueueName> {
  name: C;
  retryDelays: readonly number[];
  /** The message as things stand now, or null where there is no longer anything to send. */
  prepare(work: Work, record: RecordOf<C>): Promise<Outgoing | null>;
  sent?(work: Work, record: RecordOf<C>, channel: Channel): void;
  /** No further attempt will be made. */
  failed(work: Work, record: RecordOf<C>, failure: Failure): Promise<void>;
}

export interface Route {
  channel: Channel;
  /** An email address, a phone number or a user id. */
  target: string;
  /** What the record shows as its `address`. */
  address: string | null;
}

/** The sole right to send one record's message, until its lease ends. */
export interface Claim {
  queue: Queue;
  id: string;
  leaseId: string;
  ownerId: string;
  dueAt: number;
  claimedAt: number;
  route: Route;
  /** Tried at once where a push is unavailable. */
  fallback: Route | null;
  message: Message;
  stopUrl: string | null;
}

/** How an attempt ended, or null where none was made. */
export type Outcome = { route: Route; failure: Failure | null } | null;
