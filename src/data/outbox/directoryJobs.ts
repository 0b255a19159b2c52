import type { OutboxContext } from './context';
import type { Job } from './jobRunner';
import { refusalMessage } from './refusals';
import { without, type OutboxState } from './state';

export const DIRECTORY_KEY = 'directory';
const PEOPLE_AT_ONCE = 100;

type Section = 'people' | 'groups';
type Entries<S extends Section> = [string, OutboxState[S][string]][];

function unsent<S extends Section>({ storage, activity }: OutboxContext, section: S): Entries<S> {
  const { refusedIds } = activity.getState();
  const entries = Object.entries(storage.store.getState()[section]) as Entries<S>;
  return entries.filter(([id]) => !refusedIds.includes(id));
}

/** Sends entries together. Where that is refused they go singly, so that one holds up no other. */
async function push<S extends Section>(
  context: OutboxContext,
  section: S,
  entries: Entries<S>,
  send: (entries: Entries<S>) => Promise<unknown>,
): Promise<void> {
  const { storage, activity } = context;
  try {
    await send(entries);
  } catch (error) {
    refusalMessage(error);
    if (entries.length > 1)
      for (const entry of entries) await push(context, section, [entry], send);
    else
      activity.setState(({ refusedIds }) => ({
        refusedIds: [...refusedIds, ...entries.map(([id]) => id)],
      }));
    return;
  }
  const latest: Record<string, unknown> = storage.store.getState()[section];
  const unchanged = entries.filter(([id, entry]) => latest[id] === entry).map(([id]) => id);
  storage.store.setState({ [section]: without(latest, unchanged) });
}

/** Sends every waiting change to people, then to groups. */
export async function pushDirectory(context: OutboxContext): Promise<void> {
  const { remote } = context;
  const people = unsent(context, 'people');
  for (let start = 0; start < people.length; start += PEOPLE_AT_ONCE) {
    await push(context, 'people', people.slice(start, start + PEOPLE_AT_ONCE), (batch) =>
      remote.savePeople(batch),
    );
  }
  for (const [id, entry] of unsent(context, 'groups')) {
    await push(context, 'groups', [[id, entry]], () => remote.saveGroup(id, entry));
  }
}

export function directoryJob(context: OutboxContext): Job | null {
  if (!unsent(context, 'people').length && !unsent(context, 'groups').length) return null;
  return { key: DIRECTORY_KEY, lane: 'records', run: () => pushDirectory(context) };
}

export function profileJob({ storage: { store }, remote }: OutboxContext): Job | null {
  const { profile } = store.getState();
  if (!profile) return null;
  return {
    key: 'profile',
    lane: 'records',
    async run() {
      await remote.saveProfile(profile);
      if (store.getState().profile === profile) store.setState({ profile: null });
    },
  };
}
