import { resolveAudience, type Audience } from '../recipients';
import type { Memory } from '../records/memory';
import type { Group, Person } from '../records/person';
import { listNames, plural, shorten } from '../text';
import { isWaiting } from '../timing';

const TITLE_LENGTH = 48;
const MOST_TITLES = 5;
const MOST_SENTENCES = 4;

type Named = Pick<Person, 'id' | 'name'>;

/** Who there is to send to. */
export interface Circle {
  peopleById: ReadonlyMap<string, Named>;
  groupsById: ReadonlyMap<string, Pick<Group, 'memberIds'>>;
}

/** A copy of the map with one record replaced, or without it. */
export function replacing<T>(
  map: ReadonlyMap<string, T>,
  id: string,
  record: T | null,
): Map<string, T> {
  const copy = new Map(map);
  if (record) copy.set(id, record);
  else copy.delete(id);
  return copy;
}

function namesOnlyIn(these: Named[], those: Named[]): string {
  const others = new Set(those.map(({ id }) => id));
  return listNames(these.filter(({ id }) => !others.has(id)).map(({ name }) => name));
}

/**
 * Recipients are worked out at sending, so a change to people or groups reaches into whatever is
 * still waiting. This says how, or is null where it changes nothing.
 */
export function effectOnWaiting(
  memories: readonly (Audience & Pick<Memory, 'title' | 'status'>)[],
  before: Circle,
  after: Circle,
): string | null {
  const titlesByChange = new Map<string, string[]>();
  const stranded: string[] = [];

  function note(change: string, title: string): void {
    if (!titlesByChange.get(change)?.push(title)) titlesByChange.set(change, [title]);
  }

  for (const memory of memories.filter(({ status }) => isWaiting(status))) {
    const was = resolveAudience(memory, before.groupsById, before.peopleById);
    const willBe = resolveAudience(memory, after.groupsById, after.peopleById);
    const [gained, lost] = [namesOnlyIn(willBe, was), namesOnlyIn(was, willBe)];
    const title = `“${shorten(memory.title, TITLE_LENGTH)}”`;
    if (gained) note(`${gained} will also get`, title);
    if (lost) note(`${lost} will no longer get`, title);
    if (lost && !willBe.length) stranded.push(title);
  }

  const changes = [...titlesByChange].map(
    ([change, titles]) => `${change} ${listNames(titles, MOST_TITLES)}.`,
  );
  const sentences = changes.slice(0, MOST_SENTENCES);
  if (changes.length > MOST_SENTENCES)
    sentences.push(`That leaves out ${plural(changes.length - MOST_SENTENCES, 'more change')}.`);
  if (stranded.length)
    sentences.push(
      `${listNames(stranded, MOST_TITLES)} will stay in your Archive with nobody to go to.`,
    );
  return sentences.join(' ') || null;
}
