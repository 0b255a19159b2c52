import { DAY, HOUR, MINUTE } from '@domain/limits';
import { TOO_SOON } from '@domain/timing';

import { mediaArrived } from '../../functions/src/delivery/arrival';
import { sweep } from '../../functions/src/sweep';
import { describe, expect, test } from '../support/harnessTest';
import { draftForAda, errorsOf, plan, refusal, sweepAfter, twice } from '../support/sending';

const YEAR = 365 * DAY;

test('a memory scheduled twenty years ahead goes at its time, and not a moment before', async ({
  h,
}) => {
  const { ada, schedule, saved, mails, notices } = await draftForAda(h);
  await schedule(20 * YEAR);

  await sweepAfter(h, 20 * YEAR - 7 * DAY - 1);
  expect(notices()).toEqual([]);
  await Promise.all([sweepAfter(h, 1), h.sweep()]);
  expect(notices()).toMatchObject([{ text: expect.stringContaining(`Ada Lind (${ada.email})`) }]);

  await sweepAfter(h, 7 * DAY - 1);
  expect(mails()).toEqual([]);
  await sweepAfter(h, 1);
  expect(await saved()).toMatchObject({ status: 'sent' });
  expect([mails().length, notices().length]).toEqual([1, 1]);
  expect(errorsOf(h)).toEqual([]);
});

test('no reminder comes for a date within 90 days, or one that was taken away', async ({ h }) => {
  const [near, held] = await twice(() => draftForAda(h));
  await near.schedule(90 * DAY);
  await held.schedule(91 * DAY);
  await plan(h, held.memory, { mode: 'milestone', label: 'Wedding day', sendAt: null });

  await sweepAfter(h, 89 * DAY);
  expect(h.inbox.mails).toEqual([]);
});

test('a memory moves freely among draft, scheduled and held', async ({ h }) => {
  const { memory, saved } = await draftForAda(h);
  const sendAt = h.clock.now() + DAY;
  const moves = [
    [{ mode: 'date', sendAt }, 'scheduled', sendAt, null],
    [{ mode: 'milestone', label: ' Wedding  day', sendAt: null }, 'held', null, 'Wedding day'],
    [{ mode: 'milestone', label: 'Wedding day', sendAt }, 'scheduled', sendAt, 'Wedding day'],
    [{ mode: 'draft' }, 'draft', null, null],
  ] as const;
  for (const [timing, status, at, milestoneLabel] of moves) {
    await plan(h, memory, timing);
    expect(await saved()).toMatchObject({ status, sendAt: at, milestoneLabel });
  }
  await sweepAfter(h, YEAR);
  expect(h.inbox.mails).toEqual([]);
});

test('a held memory waits until Send now, and keeps its milestone', async ({ h }) => {
  const { memory, sendNow, saved, mails } = await draftForAda(h);
  await plan(h, memory, { mode: 'milestone', label: 'Wedding day', sendAt: null });
  await sweepAfter(h, 20 * YEAR);
  expect(mails()).toEqual([]);

  await twice(sendNow);
  expect(await saved()).toMatchObject({ status: 'sent', milestoneLabel: 'Wedding day' });
  expect(mails()).toMatchObject([{ text: expect.stringContaining('Kept for Wedding day') }]);
});

test('any timing but draft needs somebody to go to', async ({ h }) => {
  const { memory, sendNow, schedule } = await draftForAda(h, { memory: { personIds: ['a/b'] } });
  await expect(sendNow()).rejects.toThrow('Choose at least one person.');
  await expect(schedule(DAY)).rejects.toThrow('Choose at least one person.');
  await expect(plan(h, memory, { mode: 'draft' })).resolves.toBeNull();
});

describe('the five-minute rule', () => {
  test('refuses a time that is too near', async ({ h }) => {
    const { schedule, saved } = await draftForAda(h);
    await expect(schedule(5 * MINUTE - 1)).rejects.toThrow(TOO_SOON);
    expect(await saved()).toMatchObject({ status: 'draft' });
    await schedule(5 * MINUTE);
    expect(await saved()).toMatchObject({ status: 'scheduled' });
  });

  test('is judged from the choice, so a date that passed offline goes at once', async ({ h }) => {
    const { owner, memory, mails, notices } = await draftForAda(h);
    const phoneNow = h.clock.now();
    const timing = { mode: 'date', sendAt: phoneNow - DAY } as const;
    const chosenAt = phoneNow - 2 * DAY;
    await h.call(owner.id, 'planMemory', { memoryId: memory.id, timing, chosenAt, phoneNow });

    expect(mails()).toHaveLength(1);
    expect(notices()).toMatchObject([{ subject: 'Your memory went out late' }]);
  });

  test('lets no wrong clock send anything early', async ({ h }) => {
    const { owner, memory, mails } = await draftForAda(h);
    const tomorrowBy = (phoneNow: number) =>
      h.call(owner.id, 'planMemory', {
        memoryId: memory.id,
        timing: { mode: 'date', sendAt: phoneNow + DAY },
        chosenAt: phoneNow,
        phoneNow,
      });

    await expect(tomorrowBy(h.clock.now() - YEAR)).rejects.toThrow('clock is behind');
    await tomorrowBy(h.clock.now() + YEAR);
    await sweepAfter(h, YEAR);
    expect(mails()).toEqual([]);
  });
});

test('a choice that is sent again changes nothing, whatever came after it', async ({ h }) => {
  const { owner, memory, schedule, saved } = await draftForAda(h);
  const chosenAt = h.clock.now();
  const timing = { mode: 'date', sendAt: chosenAt + HOUR } as const;
  const first = () => h.call(owner.id, 'planMemory', { memoryId: memory.id, timing, chosenAt });

  await twice(first);
  await schedule(DAY);
  await first();
  expect(await saved()).toMatchObject({ sendAt: h.clock.now() + DAY });

  await h.call(owner.id, 'cancelMemory', { memoryId: memory.id });
  await expect(first()).resolves.toBeNull();
  expect(await saved()).toMatchObject({ status: 'cancelled' });
});

test('cancelled and sent are final', async ({ h }) => {
  const [kept, sent] = await twice(() => draftForAda(h));
  const cancel = ({ owner, memory }: typeof kept) =>
    h.call(owner.id, 'cancelMemory', { memoryId: memory.id });
  await kept.schedule(HOUR);
  await twice(() => cancel(kept));
  await sent.sendNow();

  for (const move of [kept.sendNow, () => sent.schedule(DAY), () => cancel(sent)])
    await expect(move()).rejects.toMatchObject(refusal('failed-precondition'));
  await sweepAfter(h, DAY);
  expect(await kept.saved()).toMatchObject({ status: 'cancelled', text: kept.memory.text });
  expect(kept.mails()).toEqual([]);
});

describe('a memory whose file is still on its way', () => {
  test.for([
    ['now', 0, 0],
    ['for a time that has passed', HOUR, 1],
  ] as const)('sent %s goes when the file arrives', async ([, ahead, lateNotices], { h }) => {
    const draft = await draftForAda(h, { memory: { kind: 'audio' } });
    await (ahead ? draft.schedule(ahead) : draft.sendNow());
    await sweepAfter(h, DAY);
    expect(await draft.saved()).toMatchObject({ status: 'scheduled', sendsOnArrival: !ahead });
    await sweepAfter(h, 40 * DAY);
    await sweepAfter(h, DAY);
    const asked = { to: draft.owner.email, subject: 'Your memory is still on your phone' };
    expect(h.inbox.mails.splice(0)).toMatchObject([asked]);

    await h.update('memories', draft.memory.id, { mediaKey: `${draft.owner.id}/a/file.m4a` });
    await Promise.all([twice(() => mediaArrived(h.deps, draft.memory.id)), h.sweep()]);

    expect([draft.mails().length, draft.notices().length]).toEqual([1, lateNotices]);
    expect(errorsOf(h)).toEqual([]);
  });

  test('still waits for its time when the file comes first', async ({ h }) => {
    const draft = await draftForAda(h, { memory: { kind: 'audio' } });
    await draft.schedule(DAY);
    await h.update('memories', draft.memory.id, { mediaKey: `${draft.owner.id}/a/file.m4a` });
    await mediaArrived(h.deps, draft.memory.id);
    expect(h.inbox.mails).toEqual([]);

    await sweepAfter(h, DAY + MINUTE);
    expect([draft.mails().length, draft.notices().length]).toEqual([1, 0]);
  });
});

test('a cancel that lands after the sweep has read the memory still wins', async ({ h }) => {
  const { owner, memory, schedule, saved, mails } = await draftForAda(h);
  await schedule(HOUR);
  h.clock.advance(HOUR);
  const { db } = h.deps;
  const getAll: typeof db.getAll = async (...refs) => {
    const documents = await db.getAll(...refs);
    await h.call(owner.id, 'cancelMemory', { memoryId: memory.id });
    return documents;
  };

  await sweep({ ...h.deps, db: Object.assign(Object.create(db), { getAll }) }, h.clock.now());

  expect(await saved()).toMatchObject({ status: 'cancelled' });
  expect([mails(), await h.all('deliveries'), errorsOf(h)]).toEqual([[], [], []]);
});

test('a memory whose file was damaged says so when its time comes', async ({ h }) => {
  const mediaProblem = 'The recording is damaged.';
  const { schedule, mails, notices } = await draftForAda(h, {
    memory: { kind: 'audio', mediaProblem },
  });
  await schedule(HOUR);
  await sweepAfter(h, HOUR);
  expect(mails()).toEqual([]);
  expect(notices()).toMatchObject([{ text: expect.stringContaining(mediaProblem) }]);
});

test('whom the phone expects changes nothing about who gets it', async ({ h }) => {
  const owner = await h.owner();
  const [ada, jonas, stranger] = await Promise.all(
    [owner.id, owner.id, 'other'].map((id) => h.person(id)),
  );
  const { id: memoryId } = await h.memory(owner.id, { personIds: [ada.id] });
  const expected = { personIds: [jonas.id, stranger.id, jonas.id], groupIds: ['gone'] };
  await h.call(owner.id, 'planMemory', {
    memoryId,
    timing: { mode: 'now' },
    chosenAt: 1,
    expected,
  });
  expect([ada, jonas, stranger].map(({ email }) => h.inbox.to(email).length)).toEqual([1, 0, 0]);
});
