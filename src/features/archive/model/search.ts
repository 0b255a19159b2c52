import { recipientIdsOf } from '@domain/recipients';
import type { Memory } from '@domain/records/memory';
import { fold, matcherFor } from '@domain/text';
import type { Directory } from '@/data/people/directory';

/** Remembers a result for as long as its object lives. An edited memory is a new object. */
function once<Key extends object, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = work(key)));
    return result;
  };
}

const ownText = once(({ title, note, text, milestoneLabel, fileName, source }: Memory) =>
  fold(
    [title, note, milestoneLabel, fileName, source?.personName, source?.prompt, text].join('\n'),
  ),
);

// Kept apart from the memory's own text, so that renaming a person does not fold every letter again.
const namesText = once(({ peopleById, groupsById }: Directory) =>
  once((memory: Memory) => {
    const people = recipientIdsOf(memory, groupsById).map((id) => peopleById.get(id)?.name);
    const groups = memory.groupIds.map((id) => groupsById.get(id)?.name);
    return fold([...people, ...groups].join('\n'));
  }),
);

/** Passes a memory when each word of the query is somewhere in its text or its recipients' names. */
export function searchFor(query: string, directory: Directory): (memory: Memory) => boolean {
  const words = query.split(/\s+/).filter(Boolean).map(matcherFor);
  const names = namesText(directory);
  return (memory) => words.every((isIn) => isIn(ownText(memory)) || isIn(names(memory)));
}

const FIRST_SLICE_AFTER_MS = 400;
const SLICE_MS = 8;

/** Folds the archive's text between frames, so that the first keystroke need not. Returns a stop. */
export function prepareSearch(memories: readonly Memory[], directory: Directory): () => void {
  const names = namesText(directory);
  const left = [...memories];
  let timer = setTimeout(slice, FIRST_SLICE_AFTER_MS);

  function slice(): void {
    const until = performance.now() + SLICE_MS;
    while (performance.now() < until) {
      const memory = left.pop();
      if (!memory) return;
      ownText(memory);
      names(memory);
    }
    timer = setTimeout(slice, 0);
  }

  return () => clearTimeout(timer);
}
