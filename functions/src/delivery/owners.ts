import type { CollectionName, RecordOf } from '@domain/collections';
import { limits } from '@domain/limits';
import { audienceIds, SELF_ID, selfAsPerson, type Audience } from '@domain/recipients';
import type { Account } from '@domain/records/account';
import type { Person } from '@domain/records/person';
import { userSchema, type User } from '@domain/records/user';
import { Refusal } from '@domain/refusal';
import { ZodError } from 'zod';
import type { Deps } from '../lib/deps';
import { ifOwnedBy, notFound } from '../lib/records';
import type { Work } from './dispatch/work';

export async function isLive(work: Work, ownerId: string): Promise<boolean> {
  const account = await work.read('accounts', ownerId);
  return !account || account.deletedAt === null;
}

/** For an account that was read as live. It also keeps the work from committing past a deletion. */
export function changeAccount(work: Work, ownerId: string, fields: Partial<Account>): void {
  if (work.latest('accounts', ownerId)) work.update('accounts', ownerId, fields);
  else work.create('accounts', ownerId, fields);
}

export async function profileOf(work: Work, ownerId: string): Promise<User> {
  return (await work.read('users', ownerId)) ?? userSchema.parse({ id: ownerId });
}

export async function emailOf({ auth }: Deps, uid: string): Promise<string | null> {
  const { users } = await auth.getUsers([{ uid }]);
  return users[0]?.email ?? null;
}

export async function readOwn<C extends CollectionName>(
  work: Work,
  ownerId: string,
  name: C,
  id: string,
): Promise<RecordOf<C> | null> {
  return ifOwnedBy(ownerId, await work.read(name, id));
}

/** The record that a call names. What sending will need of the owner comes in the same round trip. */
export async function requireOwn<C extends CollectionName>(
  work: Work,
  ownerId: string,
  name: C,
  id: string,
): Promise<RecordOf<C>> {
  const [record, live] = await Promise.all([
    readOwn(work, ownerId, name, id),
    isLive(work, ownerId),
    profileOf(work, ownerId),
  ]);
  if (!record || !live) throw notFound();
  return record;
}

/** A recipient as they are now, or null once they have been removed. */
export async function personOf(
  work: Work,
  { ownerId, personId }: { ownerId: string; personId: string },
): Promise<Person | null> {
  if (personId !== SELF_ID) return readOwn(work, ownerId, 'people', personId);
  const [profile, email] = await Promise.all([
    profileOf(work, ownerId),
    emailOf(work.deps, ownerId),
  ]);
  return selfAsPerson({ uid: ownerId, name: profile.displayName || 'you', email });
}

/** A person whose record cannot be read stays a recipient, and only their own message waits. */
export function keepIfMalformed(error: unknown): true {
  if (error instanceof ZodError) return true;
  throw error;
}

/** The ids of those who were chosen, directly or through a group, and still exist. */
export async function recipientsOf(
  work: Work,
  ownerId: string,
  audience: Audience,
): Promise<string[]> {
  const found = await Promise.all(
    audience.groupIds.map((id) => readOwn(work, ownerId, 'groups', id)),
  );
  const groups = new Map(found.flatMap((group) => (group ? [[group.id, group] as const] : [])));
  const ids = audienceIds(audience, groups);
  const exists = await Promise.all(
    ids.map(
      async (id) => id === SELF_ID || readOwn(work, ownerId, 'people', id).catch(keepIfMalformed),
    ),
  );
  return ids.filter((_, index) => exists[index]);
}

export function checkRecipientCount({ length }: string[]): void {
  if (length === 0) throw new Refusal('failed-precondition', 'Choose at least one person.');
  if (length > limits.recipients) {
    const message = `That is ${length} people. Choose up to ${limits.recipients}.`;
    throw new Refusal('failed-precondition', message);
  }
}
