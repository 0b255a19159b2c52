import { collections, type CollectionName, type RecordOf } from '@domain/collections';
import { limits } from '@domain/limits';
import type { Lookup } from '@domain/queries';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { createAppleUser } from '../../dev/auth/appleUser';
import type { Deps } from '../../functions/src/lib/deps';
import { type Fields, find, read, refOf, stored } from '../../functions/src/lib/records';
import { newToken } from '../../functions/src/lib/tokens';
import type { ObjectStore } from '../../functions/src/media/objectStore';

type Given<C extends CollectionName> = Partial<RecordOf<C>>;
type Owned = { id: string; ownerId: string };
type Reachable = { id: string; email: string | null };

export type Owner = RecordOf<'users'> & { appleSub: string; email: string };
export type Records = ReturnType<typeof recordsIn>;

export const uniqueId = () => randomBytes(8).toString('hex');
export const uniqueEmail = (name = 'ada') => `${name}.${uniqueId()}@example.com`;

/** Reads and writes past the rules. Each factory fills in what a test leaves out. */
export function recordsIn(deps: Pick<Deps, 'db' | 'auth' | 'log' | 'clock'>, store: ObjectStore) {
  async function add<C extends CollectionName>(name: C, fields: Given<C>) {
    const defaults = { id: uniqueId(), createdAt: deps.clock() };
    const record = collections[name].parse({ ...defaults, ...fields }) as RecordOf<C>;
    await refOf(deps, name, record.id).set(stored(name, record));
    return record;
  }

  return {
    add,
    get: <C extends CollectionName>(name: C, id: string) => read(deps, name, id),
    all: <C extends CollectionName>(name: C, lookup: Lookup = {}) => find(deps, name, lookup),
    update: <C extends CollectionName>(name: C, id: string, fields: Fields<C>) =>
      refOf(deps, name, id).update(stored(name, fields)),

    putFile: (key: string, bytes: Uint8Array) => store.write(key, Readable.from([bytes])),
    readFile: async (key: string) => buffer(await store.read(key)),

    async owner(given: Partial<Owner> = {}): Promise<Owner> {
      const { email = uniqueEmail('nora'), appleSub = uniqueId() } = given;
      const id = await createAppleUser(deps.auth, { appleSub, email }, given.id);
      const user = await add('users', { displayName: 'Nora Lind', ...given, id, appleSub });
      return { ...user, appleSub, email };
    },

    person: (ownerId: string, given: Given<'people'> = {}) =>
      add('people', { ownerId, name: 'Ada Lind', email: uniqueEmail(), ...given }),

    group: (ownerId: string, given: Given<'groups'> = {}) =>
      add('groups', { ownerId, name: 'Family', ...given }),

    /** A written draft, unless told otherwise. */
    memory: (ownerId: string, { kind = 'text', ...given }: Given<'memories'> = {}) =>
      add('memories', {
        ownerId,
        kind,
        status: 'draft',
        title: 'How we met',
        text: kind === 'text' ? 'It rained all day, and neither of us minded.' : null,
        ...given,
      }),

    /** Already sent by email, unless told otherwise. */
    delivery: (memory: Owned, person: Reachable, given: Given<'deliveries'> = {}) =>
      add('deliveries', {
        ownerId: memory.ownerId,
        memoryId: memory.id,
        ...sentTo(person),
        ...given,
      }),

    spark: (ownerId: string, given: Given<'sparks'> = {}) =>
      add('sparks', { ownerId, status: 'open', prompt: 'What was your first job?', ...given }),

    invite: (spark: Owned, person: Reachable, given: Given<'sparkInvites'> = {}) =>
      add('sparkInvites', {
        ownerId: spark.ownerId,
        sparkId: spark.id,
        ...sentTo(person),
        expiresAt: deps.clock() + limits.inviteLifeMs,
        ...given,
      }),
  };

  function sentTo({ id: personId, email: address }: Reachable) {
    const sentAt = deps.clock();
    return { personId, address, token: newToken(), status: 'sent', attempts: 1, sentAt } as const;
  }
}
