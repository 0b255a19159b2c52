import type { Delivery } from '@domain/records/delivery';
import type { Memory } from '@domain/records/memory';
import type { Person } from '@domain/records/person';
import type { Timing } from '@domain/timing';
import { vi } from 'vitest';

import type { Harness } from './harness';
import type { Owner } from './records';

type Owned = { id: string; ownerId: string };

export const PHONE = '+447700900123';

export const tokenOf = (link: string) => link.slice(link.lastIndexOf('/') + 1);

export const refusal = (code: string) => ({ name: 'Refusal', code });

export const errorsOf = (h: Harness) =>
  h.logs.filter(({ severity }) => severity === 'ERROR').map(({ event }) => event);

export const twice = <T>(act: () => Promise<T>) => Promise.all([act(), act()]);

/** Each choice is made a moment after the last, as an owner's are. */
export function plan(h: Harness, memory: Owned, timing: Timing) {
  h.clock.advance(1);
  const input = { memoryId: memory.id, timing, chosenAt: h.clock.now() };
  return h.call(memory.ownerId, 'planMemory', input);
}

export function sweepAfter(h: Harness, ms: number) {
  h.clock.advance(ms);
  return h.sweep();
}

interface Given {
  owner?: Partial<Owner>;
  person?: Partial<Person>;
  memory?: Partial<Memory>;
}

/** An owner with a draft for one person. */
export async function draftForAda(h: Harness, given: Given = {}) {
  const owner = await h.owner(given.owner);
  const ada = await h.person(owner.id, given.person);
  const memory = await h.memory(owner.id, { personIds: [ada.id], ...given.memory });
  return {
    owner,
    ada,
    memory,
    sendNow: () => plan(h, memory, { mode: 'now' }),
    schedule: (ahead: number) =>
      plan(h, memory, { mode: 'date', sendAt: h.clock.now() + 1 + ahead }),
    saved: () => h.get('memories', memory.id),
    delivery: async () => (await h.all('deliveries', { memoryId: memory.id }))[0] as Delivery,
    mails: () => h.inbox.to(ada.email ?? ''),
    notices: () => h.inbox.to(owner.email),
  };
}

/** Keeps mail waiting at the SMTP server until `letGo`. */
export function holdMail(h: Harness, matches = (_address: string) => true) {
  const held: string[] = [];
  let letGo = () => {};
  const gate = new Promise<void>((resolve) => (letGo = resolve));
  h.inbox.answer = async (address) => {
    if (matches(address)) {
      held.push(address);
      await gate;
    }
    return 'accept' as const;
  };
  return { held, letGo };
}

/**
 * Starts a Send now, and resolves once its commit has been answered. Held mail does not show that,
 * because the mail server is reached while the commit is on its way.
 */
export function onceStored<T>(h: Harness, send: () => Promise<T>) {
  const batch = h.deps.db.batch();
  const commit = batch.commit.bind(batch);
  vi.spyOn(h.deps.db, 'batch').mockReturnValueOnce(batch);
  return new Promise<{ sending: Promise<T> }>((resolve, reject) => {
    batch.commit = () => commit().finally(() => setImmediate(resolve, { sending }));
    const sending = send();
    sending.catch(reject);
  });
}
