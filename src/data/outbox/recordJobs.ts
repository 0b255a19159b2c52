import { audienceIds } from '@domain/recipients';
import { Refusal } from '@domain/refusal';
import { recordKey, type OutboxContext } from './context';
import { draftOf } from './draft';
import type { Job } from './jobRunner';
import { refusalMessage } from './refusals';
import type { Choice, MemoryEntry } from './state';

/** A choice that waited longer than this for a connection may have been overtaken. */
const FRESH_CHOICE_MS = 10_000;

/** Brings the server's draft up to date with the entry's changes. */
export async function saveChanges({ storage, remote }: OutboxContext, id: string): Promise<void> {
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

/** The people and groups of a memory whose changes are still on this phone. */
function awaitedIds({ storage, remote }: OutboxContext, id: string): string[] {
  const { people, groups } = storage.store.getState();
  const audience = {
    personIds: [],
    groupIds: [],
    ...remote.knownMemory(id),
    ...storage.entry(id)?.changes,
  };
  return [...audience.groupIds, ...audienceIds(audience, remote.knownGroups())].filter(
    (recordId) => recordId in people || recordId in groups,
  );
}

/** Whether the owner has since chosen again on another device. Their last word stands. */
async function isOvertaken(
  { remote, clock }: OutboxContext,
  id: string,
  { chosenAt }: Choice,
): Promise<boolean> {
  if (clock() - chosenAt < FRESH_CHOICE_MS) return false;
  await remote.catchUp(id);
  return remote.knownMemory(id)?.choices.some((at) => at > chosenAt) ?? false;
}

async function tellTiming(context: OutboxContext, id: string): Promise<void> {
  const { storage, remote } = context;
  const choice = storage.entry(id)?.choice;
  if (!choice) return;
  if (awaitedIds(context, id).length) {
    throw new Refusal(
      'failed-precondition',
      'Someone it is for could not be saved. Check their details in Storyholders.',
    );
  }
  const overtaken = await isOvertaken(context, id, choice);
  const latest = storage.entry(id);
  if (latest?.choice !== choice || !latest.saved || awaitedIds(context, id).length) return;
  if (overtaken) return storage.patch(id, { choice: null });
  storage.patch(id, { choice: { ...choice, stage: 'asked' } });
  await storage.save();
  await remote.call('planMemory', {
    memoryId: id,
    timing: choice.timing,
    chosenAt: choice.chosenAt,
    phoneNow: context.clock(),
  });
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
