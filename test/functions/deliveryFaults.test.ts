import { HOUR, MINUTE } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import fc from 'fast-check';

import { LEASE_MS } from '../../functions/src/delivery/dispatch/claim';
import type { Deps } from '../../functions/src/lib/deps';
import { runCall } from '../../functions/src/runCall';
import { sweep } from '../../functions/src/sweep';
import { Crash, mortalProcess, type MortalProcess } from '../support/crashes';
import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { draftForAda, sweepAfter, tokenOf } from '../support/sending';
import type { ReceivedMail } from '../support/smtpInbox';

/** Whether the server confirmed it. */
function call(deps: Deps, uid: string, name: string, input: object) {
  return runCall(deps, { uid, signedInAt: deps.clock() }, { name, input }).then(
    () => true,
    (error) => (error instanceof Crash || error instanceof Refusal ? false : Promise.reject(error)),
  );
}

/** Every copy is the same message, and all but one came from a process that then died. */
function expectOneMessage(copies: ReceivedMail[], processes: MortalProcess[]) {
  expect(new Set(copies.map((mail) => `${mail.messageId} ${linkIn(mail)}`)).size).toBe(1);
  const unrecorded = processes
    .flatMap(({ died, sent }) => (died() ? sent : []))
    .filter((id) => copies[0].messageId.includes(id));
  expect(copies.length).toBeLessThanOrEqual(1 + unrecorded.length);
}

test.for(['Send now', 'the sweep'])(
  'a crash at any step of %s loses nothing',
  async (road, { h }) => {
    const copiesByStep: number[] = [];
    for (let step = 1, died = true; died; step++) {
      const memory = { status: 'scheduled', sendAt: h.clock.now() } as const;
      const draft = await draftForAda(h, road === 'the sweep' ? { memory } : {});
      const input = { memoryId: draft.memory.id, timing: { mode: 'now' }, chosenAt: 1 };
      const run = (deps: Deps) =>
        road === 'the sweep'
          ? sweep(deps, h.clock.now())
          : call(deps, draft.owner.id, 'planMemory', input);

      const process = mortalProcess(h.deps, step);
      await run(process.deps);
      died = process.died();
      await run(h.deps);
      await sweepAfter(h, LEASE_MS);

      expect(await draft.delivery()).toMatchObject({ status: 'sent' });
      expectOneMessage(draft.mails(), [process]);
      copiesByStep.push(draft.mails().length);
    }
    // One window doubles a message: after the send, and before the commit that records it.
    expect(copiesByStep.join('')).toMatch(/^1+2+1+$/);
  },
);

const ROUNDS = 16;

function diceFor(seed: number) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5_000 });
  const below = (sides: number) => (rolls.pop() as number) % sides;
  return { below, pick: <T>(items: T[]) => items[below(items.length)] };
}

async function scheduleMany(h: Harness, dice: ReturnType<typeof diceFor>) {
  const owners = await Promise.all([1, 2, 3, 4].map(() => h.owner()));
  return Promise.all(
    Array.from({ length: 2 * ROUNDS }, async (_, index) => {
      const { id: ownerId } = dice.pick(owners);
      const sendAt = h.clock.now() + (1 + index) * 2 * MINUTE;
      // What the mail server does with each attempt at a person, before it accepts.
      const troubles = Array.from({ length: 1 + dice.below(3) }, () =>
        Array.from({ length: dice.pick([0, 0, 0, 1, 2, 20]) }, () => dice.pick([451, 550, 'hang'])),
      );
      const people = await Promise.all(
        troubles.map(async (trouble) => ({ ...(await h.person(ownerId)), trouble, refusals: 0 })),
      );
      const personIds = people.map(({ id }) => id);
      const { id } = await h.memory(ownerId, { personIds, status: 'scheduled', sendAt });
      return { id, ownerId, sendAt, people };
    }),
  );
}

test.for([1, 2, 3])(
  'under faults, nothing is lost, early, sent after a cancel or doubled (seed %i)',
  async (seed, { h }) => {
    const dice = diceFor(seed);
    const memories = await scheduleMany(h, dice);
    // Timing decides what is cancelled or revoked, so one memory that must fail is spared both.
    const doomed = memories.find(({ people }) => people.some(({ trouble }) => trouble.length > 4));
    const processes: MortalProcess[] = [];
    const [cancelled, revoked, early] = [new Set(), new Set(), new Set()];
    const hung: (() => void)[] = [];
    let running: Promise<unknown> = Promise.resolve();
    let onHang = () => {};
    let stormy = true;

    function start() {
      processes.push(mortalProcess(h.deps, dice.pick([Infinity, 1 + dice.below(30)])));
      return processes[processes.length - 1].deps;
    }

    h.inbox.answer = async (address) => {
      const memory = memories.find(({ people }) => people.some(({ email }) => email === address));
      const person = memory?.people.find(({ email }) => email === address);
      if (!memory || !person) return 'accept';
      if (h.clock.now() < memory.sendAt) early.add(address);
      if (stormy && memory !== doomed && dice.below(10) === 0) {
        const [{ id: deliveryId }] = await h.all('deliveries', { personId: person.id });
        if (await call(h.deps, memory.ownerId, 'revokeDelivery', { deliveryId }))
          revoked.add(person.id);
      }
      const trouble = person.trouble.pop();
      if (!trouble) return 'accept';
      person.refusals++;
      if (trouble === 'hang' && stormy) {
        onHang();
        await new Promise<void>((resolve) => hung.push(resolve));
      }
      return typeof trouble === 'number' ? trouble : 451;
    };

    for (let round = 0; round < ROUNDS; round++) {
      // A hang lasts through the next two sweeps, and ends before its lease, as a timeout would.
      h.clock.advance(2 * MINUTE);
      for (const overlap of [false, true]) {
        const { id: memoryId, ownerId } = memories[2 * round + Number(overlap)];
        const cancelling =
          memoryId !== doomed?.id &&
          dice.below(4) === 0 &&
          call(start(), ownerId, 'cancelMemory', { memoryId }).then(async (confirmed) => {
            if (confirmed || (await call(h.deps, ownerId, 'cancelMemory', { memoryId })))
              cancelled.add(memoryId);
          });
        const sweeps = [start(), start()].map((deps) => sweep(deps, h.clock.now()));
        running = Promise.all([running, cancelling, ...sweeps]);
        await Promise.race([
          Promise.all(sweeps),
          new Promise<void>((resolve) => (onHang = resolve)),
        ]);
        if (!overlap) h.clock.advance(2 * MINUTE);
      }
      stormy = false;
      for (const letGo of hung.splice(0)) letGo();
      await running;
      stormy = round < ROUNDS - 1;
    }
    for (let calm = 0; calm < 5; calm++) await sweepAfter(h, HOUR);

    expect([...early]).toEqual([]);
    const deliveries = await h.all('deliveries');
    const endings = new Set<string>();
    for (const { id, people } of memories) {
      const memory = await h.get('memories', id);
      expect(memory?.status).toBe(cancelled.has(id) ? 'cancelled' : 'sent');
      for (const person of people) {
        const copies = h.inbox.to(person.email);
        const [delivery, ...more] = deliveries.filter(({ personId }) => personId === person.id);
        expect(more).toEqual([]);
        if (copies.length > 0) expectOneMessage(copies, processes);
        expect(memory?.failedIds.includes(person.id)).toBe(delivery?.status === 'failed');
        endings.add(delivery?.status ?? 'cancelled');

        if (cancelled.has(id)) expect([delivery, ...copies]).toEqual([undefined]);
        else if (revoked.has(person.id)) expect(delivery.status).toBe('revoked');
        else if (delivery.status === 'failed') expect(person.refusals).toBeGreaterThanOrEqual(4);
        else expect(delivery).toMatchObject({ status: 'sent', token: tokenOf(linkIn(copies[0])) });
      }
    }
    const told = h.inbox.mails.filter(({ subject }) => subject.includes('did not reach'));
    const failed = deliveries.filter(({ status }) => status === 'failed');
    expect(new Set(told.map(({ messageId }) => messageId)).size).toBe(failed.length);
    expect([...endings]).toEqual(expect.arrayContaining(['sent', 'failed']));
  },
);
