import { audienceIds, type Audience } from '@domain/recipients';
import { Refusal } from '@domain/refusal';
import { recordKey, type OutboxContext } from './context';
import { draftOf } from './draft';
import type { Job } from './jobRunner';
import { refusalMessage } from './refusals';
import { without, type Choice, type MemoryEntry } from './state';

/** A choice that waited longer than this for a connection may have been overtaken. */
const FRESH_CHOICE_MS = 10_000;

/** Drops a waiting choice, with its recipients, if the owner has since chosen on another device. */
async function giveWay({ storage, remote, clock }: OutboxContext, id: string): Promise<void> {
  const choice = storage.entry(id)?.choice;
  if (!choice || choice.stage === 'accepted' || clock() - choice.chosenAt < FRESH_CHOICE_MS) return;
  if (storage.entry(id)?.place === 'phone') return;
  await remote.catchUp(id);
  const entry = storage.entry(id);
  const overtaken = remote.knownMemory(id)?.choices.some((at) => at > choice.chosenAt);
  if (!overtaken || entry?.choice !== choice) return;
  const changes = without<unknown>(entry.changes, ['personIds', 'groupIds', 'channels']);
  storage.patch(id, { choice: null, changes });
}

/** Brings the server's draft up to date with the entry's changes. */
export async function saveChanges(context: OutboxContext, id: string): Promise<void> {
  const { storage, remote } = context;
  await giveWay(context, id);
  const entry = storage.entry(id);
  if (!entry || entry.saved) return;
  const { origin, changes } = entry;
  await remote.saveMemory({
    id,
    draft: origin && draftOf(origin, changes),
    changes,
    async beforeWrite() {
      const latest = storage.entry(id);
      if (!latest || latest.discarded) throw new Error('Discarded meanwhile');
      if (latest.place === 'phone') storage.patch(id, { place: 'leaving' });
      await storage.save();
    },
  });
  storage.patch(id, { place: 'server', saved: storage.entry(id)?.changes === changes });
}

/** A memory's groups, and everyone that it is for, as far as this phone knows. */
function everyoneOf({ storage, remote }: OutboxContext, id: string): Audience {
  const chosen = {
    personIds: [],
    groupIds: [],
    ...remote.knownMemory(id),
    ...storage.entry(id)?.changes,
  };
  return { groupIds: chosen.groupIds, personIds: audienceIds(chosen, remote.knownGroups()) };
}

/** The people and groups of a memory whose changes are still on this phone. */
function awaitedIds(context: OutboxContext, id: string): string[] {
  const { people, groups } = context.storage.store.getState();
  const { groupIds, personIds } = everyoneOf(context, id);
  return [...groupIds, ...personIds].filter((recordId) => recordId in people || recordId in groups);
}

export async function callPlan(
  context: OutboxContext,
  memoryId: string,
  { timing, chosenAt }: Omit<Choice, 'stage'>,
): Promise<void> {
  const expected = everyoneOf(context, memoryId);
  await context.remote.call('planMemory', {
    memoryId,
    timing,
    chosenAt,
    expected,
    phoneNow: context.clock(),
  });
}

async function tellTiming(context: OutboxContext, id: string): Promise<void> {
  const { storage } = context;
  const choice = storage.entry(id)?.choice;
  if (!choice) return;
  if (awaitedIds(context, id).length) {
    throw new Refusal(
      'failed-precondition',
      'Someone it is for could not be saved. Check their details in Storyholders.',
    );
  }
  await giveWay(context, id);
  const latest = storage.entry(id);
  if (latest?.choice !== choice || !latest.saved || awaitedIds(context, id).length) return;
  storage.patch(id, { choice: { ...choice, stage: 'asked' } });
  await storage.save();
  await callPlan(context, id, choice);
  if (storage.entry(id)?.choice?.chosenAt === choice.chosenAt)
    storage.patch(id, { choice: { ...choice, stage: 'accepted' } });
}

/** An entry stays as long as its file does. Words that it kept would hide, then undo, later ones. */
async function settle(
  { storage, remote }: OutboxContext,
  { id, changes, choice }: MemoryEntry,
): Promise<void> {
  await remote.catchUp(id);
  const latest = storage.entry(id);
  if (latest?.changes === changes && latest.choice === choice)
    storage.patch(id, { changes: {}, choice: null });
}

/** The next step in getting a memory's words and timing to the server, if it has one. */
export function recordJob(context: OutboxContext, entry: MemoryEntry): Job | null {
  const { id, choice, recording } = entry;
  const { storage, activity } = context;
  if (entry.problem || recording?.described === false) return null;

  const step = (run: () => Promise<void>, onRefusal: Partial<MemoryEntry>): Job => ({
    key: recordKey(id),
    lane: 'records',
    run: () =>
      run().catch((error: unknown) =>
        storage.patch(id, { ...onRefusal, problem: refusalMessage(error) }),
      ),
  });

  if (!entry.saved) return step(() => saveChanges(context, id), {});
  if (!choice || choice.stage === 'accepted') {
    const lingers = recording?.uploaded === false && (choice ?? Object.keys(entry.changes).length);
    return lingers ? step(() => settle(context, entry), {}) : null;
  }
  // The server reads recipients and the sender's name as it sends, so those must arrive first.
  const { refusedIds } = activity.getState();
  const onTheirWay = awaitedIds(context, id).some((recordId) => !refusedIds.includes(recordId));
  if (onTheirWay || storage.store.getState().profile?.displayName) return null;
  return step(() => tellTiming(context, id), { choice: null });
}
