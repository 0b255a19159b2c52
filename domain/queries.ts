import type { CollectionName } from './collections';

/** One field held equal and one ranged over: the only shape of query that needs a composite index. */
export interface CompoundQuery {
  from: CollectionName;
  equal: string;
  range: string;
}

/** The emulator enforces no index, so a test holds this list against firestore.indexes.json. */
export const compoundQueries = {
  changedMemories: { from: 'memories', equal: 'ownerId', range: 'updatedAt' },
  changedPeople: { from: 'people', equal: 'ownerId', range: 'updatedAt' },
  changedGroups: { from: 'groups', equal: 'ownerId', range: 'updatedAt' },
  dueMemories: { from: 'memories', equal: 'status', range: 'sendAt' },
  lapsedInvites: { from: 'sparkInvites', equal: 'status', range: 'expiresAt' },
} as const satisfies Record<string, CompoundQuery>;

export type CompoundQueryName = keyof typeof compoundQueries;

/** The only fields that a query may hold equal. No index exemption may name one. */
export const lookupFields = [
  'ownerId',
  'memoryId',
  'personId',
  'sparkId',
  'inviteId',
  'token',
  'status',
  'pushUserId',
  'target',
] as const;

export type Lookup = Partial<Record<(typeof lookupFields)[number], string>>;
