import dayjs from 'dayjs';
import type { MemoryView } from '@/data/memories/memoryView';

export type Layout = 'grid' | 'list';

export interface Section {
  title: string;
  memories: MemoryView[];
}

/** One line of the list: a heading, a row, or up to two cards. */
export type Line =
  | { type: 'heading'; key: string; title: string }
  | { type: 'row'; key: string; memory: MemoryView }
  | { type: 'cards'; key: string; memories: MemoryView[] };

export const CARDS_ACROSS = 2;

/** By the local month in which each was made. The memories must come newest first. */
export function byMonth(memories: readonly MemoryView[]): Section[] {
  const sections: Section[] = [];
  let monthStart = Infinity;
  for (const memory of memories) {
    if (memory.createdAt < monthStart) {
      const month = dayjs(memory.createdAt).startOf('month');
      monthStart = +month;
      sections.push({ title: month.format('MMMM YYYY'), memories: [] });
    }
    sections.at(-1)?.memories.push(memory);
  }
  return sections;
}

/** What will go out, soonest first, and then what is held. */
export function timeline(waiting: readonly MemoryView[], now: number): Section[] {
  const yearEnd = +dayjs(now).endOf('year');
  const leaves = ({ sendAt, sendsOnArrival }: MemoryView): number =>
    sendsOnArrival ? 0 : (sendAt ?? 0);
  const dated = waiting
    .filter(({ sendAt }) => sendAt !== null)
    .sort((a, b) => leaves(a) - leaves(b));
  const between = (after: number, until: number): MemoryView[] =>
    dated.filter((memory) => leaves(memory) > after && leaves(memory) <= until);
  return [
    { title: 'On its way', memories: between(-Infinity, now) },
    { title: 'This year', memories: between(now, yearEnd) },
    { title: 'Later', memories: between(yearEnd, Infinity) },
    { title: 'Held for a milestone', memories: waiting.filter(({ sendAt }) => sendAt === null) },
  ].filter(({ memories }) => memories.length > 0);
}

export function toLines(sections: readonly Section[], layout: Layout): Line[] {
  return sections.flatMap(({ title, memories }): Line[] => [
    { type: 'heading', key: title, title },
    ...memories.flatMap((memory, index): Line | [] => {
      if (layout === 'list') return { type: 'row', key: memory.id, memory };
      if (index % CARDS_ACROSS > 0) return [];
      return {
        type: 'cards',
        key: `cards ${memory.id}`,
        memories: memories.slice(index, index + CARDS_ACROSS),
      };
    }),
  ]);
}
