import fc from 'fast-check';

import type { Files } from '@/services/files';
import { openRecordCache, type Change } from './recordCache';

function disk() {
  const texts = new Map<string, string>();
  const state = { full: false };
  const files = {
    readText: async (path: string) => texts.get(path) ?? null,
    async writeText(path: string, text: string) {
      if (state.full) throw new Error('No space');
      texts.set(path, text);
    },
  } as Files;
  return { files, texts, state };
}

const step = fc.record({
  first: fc.nat(300),
  count: fc.constantFrom(0, 1, 3, 120, 250),
  deletes: fc.boolean(),
  diskFull: fc.boolean(),
});

test('whichever writes fail, the next launch holds exactly what the server had at its cursor', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const { files, state } = disk();
      const cache = await openRecordCache<number>(files, 'memories');
      await cache.replace([], 0);
      const history = [new Map<string, number | null>()];

      for (const { first, count, deletes, diskFull } of steps) {
        const time = history.length;
        const changes = Array.from({ length: count }, (_, at): Change<number> => [
          `m${first + at}`,
          deletes ? null : time,
        ]);
        history.push(new Map([...history[time - 1], ...changes]));
        state.full = diskFull;
        await cache.apply(changes, time).catch(() => undefined);

        const { records, since } = (
          await openRecordCache<number>(files, 'memories')
        ).store.getState();
        const expected = [...history[since ?? 0]].filter(([, record]) => record !== null);
        expect(Object.fromEntries(records)).toEqual(Object.fromEntries(expected));
        if (!diskFull) expect(since).toBe(time);
      }
    }),
    { seed: 7, numRuns: 40 },
  );
});

test('one change to a large archive writes only a small file', async () => {
  const { files, texts } = disk();
  const cache = await openRecordCache<string>(files, 'memories');
  await cache.replace(
    Array.from({ length: 10_000 }, (_, at) => [`m${at}`, 'words']),
    1,
  );
  const base = texts.get('memories.json');
  await cache.apply([['m1', 'other words']], 2);
  expect(texts.get('memories.json')).toBe(base);
  expect(texts.get('memories.recent.json')?.length).toBeLessThan(200);
});

test.each(['{"version":0,"since":5,"entries":[["m1","old"]]}', '{"vers'])(
  'a cache that reads %s is read anew from the server',
  async (text) => {
    const { files, texts } = disk();
    texts.set('memories.json', text);
    const { store } = await openRecordCache(files, 'memories');
    expect(store.getState()).toMatchObject({ records: new Map(), since: null, ready: false });
  },
);
