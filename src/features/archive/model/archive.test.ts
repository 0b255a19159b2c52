import { DAY } from '@domain/limits';
import { memoryKinds, memorySchema, memoryStatuses } from '@domain/records/memory';
import { groupSchema, personSchema } from '@domain/records/person';
import fc from 'fast-check';
import { dayRange, rangeShortcuts } from './dayRange';
import { filterMemories, NO_FILTERS, splitByTab } from './filters';
import { byMonth, timeline, toLines } from './sections';

fc.configureGlobal({ seed: 7, numRuns: 100 });

const memory = (fields) =>
  memorySchema.parse({
    id: 'm',
    ownerId: 'o',
    kind: 'text',
    status: 'draft',
    title: '',
    ...fields,
  });
const at = (local) => new Date(local).getTime();
const ids = (memories) => memories.map(({ id }) => id);

function directoryOf(names, members = ['asa']) {
  const people = Object.entries(names).map(([id, name]) =>
    personSchema.parse({ id, ownerId: 'o', name }),
  );
  const groups = [
    groupSchema.parse({ id: 'family', ownerId: 'o', name: 'Family', memberIds: members }),
  ];
  const byId = (records) => new Map(records.map((record) => [record.id, record]));
  return { people, groups, peopleById: byId(people), groupsById: byId(groups) };
}

const names = { asa: 'Åsa Lind', jose: 'José Ortiz' };
const directory = directoryOf(names);
const filter = (memories, filters, among = directory) =>
  filterMemories(memories, { ...NO_FILTERS, ...filters }, among);
const finds = (query, fields) => filter([memory(fields)], { query }).length === 1;

const moment = fc.integer({ min: at('2024-01-01T00:00'), max: at('2025-12-31T23:59') });
const archive = fc
  .array(
    fc.record({
      title: fc.constantFrom('Lake', 'Lake house', 'Café', 'Orchard'),
      kind: fc.constantFrom(...memoryKinds),
      status: fc.constantFrom(...memoryStatuses),
      personIds: fc.subarray(['asa', 'jose']),
      groupIds: fc.subarray(['family']),
      createdAt: moment,
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((all) =>
    all
      .map((fields, index) => ({ ...memory({ id: `m${index}` }), ...fields }))
      .sort((a, b) => b.createdAt - a.createdAt),
  );

describe('search', () => {
  test.each([
    ['CAFE', 'At the café'],
    ['cafe\u0301', 'At the CAFÉ'],
    ['strasse', 'Die Straße'],
    ['istanbul', 'İstanbul'],
    ['οδος', 'ΟΔΌΣ'],
    ['елка', 'Ёлка'],
    ['שלום', 'שָׁלוֹם'],
    ['ｶﾒﾗ', '父のカメラ'],
    ['할머', '할머니의 집'],
    ["ada's", 'Ada’s first day'],
    ['lake  first', 'First swim at the lake'],
  ])('"%s" finds "%s"', (query, title) => expect(finds(query, { title })).toBe(true));

  test('takes a query as words, never as a pattern, and not across two fields', () => {
    for (const query of ['l.ke', 'lakehouse', 'lake pond', 'null', 'undefined']) {
      expect(finds(query, { title: 'Lake', note: 'House' })).toBe(false);
    }
  });

  test('finds any stretch of a title, note or letter', () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 12 });
    fc.assert(
      fc.property(
        text,
        text,
        text,
        fc.constantFrom('title', 'note', 'text'),
        (before, query, after, field) => finds(query, { [field]: before + query + after }),
      ),
    );
  });

  test('follows a renamed person', () => {
    const memories = [memory({ groupIds: ['family'] })];
    const renamed = directoryOf({ asa: 'Greta' });
    expect(filter(memories, { query: 'asa' })).toHaveLength(1);
    expect(filter(memories, { query: 'asa' }, renamed)).toHaveLength(0);
    expect(filter(memories, { query: 'greta' }, renamed)).toHaveLength(1);
  });
});

describe('filters', () => {
  test('a sent memory belongs to those who got it, whoever is in the group now', () => {
    const memories = [
      memory({ id: 'sent', status: 'sent', groupIds: ['family'], recipientIds: ['jose'] }),
      memory({ id: 'held', status: 'held', groupIds: ['family'] }),
      memory({ id: 'answer', source: { personId: 'jose', personName: 'José', prompt: 'Why?' } }),
    ];
    const of = (id) => ids(filter(memories, { audience: { personIds: [id], groupIds: [] } }));
    expect(of('asa')).toEqual(['held']);
    expect(of('jose')).toEqual(['sent', 'answer']);
  });

  test('together they keep exactly what a plain reading of each would, in order', () => {
    const dayOf = (time) => new Date(time).toLocaleDateString('sv');
    const chosen = [
      fc.constantFrom('', 'lake', 'house'),
      fc.subarray([...memoryKinds], { minLength: 1 }),
      fc.constantFrom('asa', 'jose'),
    ];
    fc.assert(
      fc.property(
        archive,
        moment,
        moment,
        ...chosen,
        (memories, one, other, query, kinds, person) => {
          const [first, last] = [dayOf(one), dayOf(other)].sort();
          const audience = { personIds: [person], groupIds: [] };
          const expected = memories
            .filter(({ title }) => title.toLowerCase().includes(query))
            .filter(({ kind }) => kinds.includes(kind))
            .filter(({ createdAt }) => dayOf(createdAt) >= first && dayOf(createdAt) <= last)
            .filter(
              ({ personIds, groupIds }) =>
                personIds.includes(person) || (person === 'asa' && groupIds.length > 0),
            );
          expect(
            ids(filter(memories, { query, kinds, audience, range: dayRange(one, other) })),
          ).toEqual(ids(expected));
        },
      ),
    );
  });

  test('each memory but a cancelled one is under exactly one tab besides All', () => {
    fc.assert(
      fc.property(archive, (memories) => {
        const { waiting, sent, drafts } = splitByTab(memories);
        expect(ids([...waiting, ...sent, ...drafts]).sort()).toEqual(
          ids(memories.filter(({ status }) => status !== 'cancelled')).sort(),
        );
      }),
    );
  });

  test('shortcuts cover whole local days, also from the 31st', () => {
    expect(rangeShortcuts(at('2028-03-31T15:00'))).toEqual(
      expect.arrayContaining([
        { name: 'Last 7 days', from: at('2028-03-25T00:00'), to: at('2028-04-01T00:00') - 1 },
        { name: 'Last month', from: at('2028-02-01T00:00'), to: at('2028-03-01T00:00') - 1 },
        { name: 'Last year', from: at('2027-01-01T00:00'), to: at('2028-01-01T00:00') - 1 },
      ]),
    );
  });
});

describe('sections', () => {
  test('every memory is drawn once, in order, under its own month', () => {
    fc.assert(
      fc.property(archive, fc.constantFrom('grid', 'list'), (memories, layout) => {
        const lines = toLines(byMonth(memories), layout);
        let heading;
        const drawn = lines.flatMap((line) => {
          if (line.type !== 'heading')
            return (line.memories ?? [line.memory]).map(({ id }) => [heading, id]);
          heading = line.title;
          return [];
        });
        const month = new Intl.DateTimeFormat('en', { month: 'long', year: 'numeric' });
        expect(drawn).toEqual(memories.map(({ id, createdAt }) => [month.format(createdAt), id]));
        expect(new Set(lines.map(({ key }) => key)).size).toBe(lines.length);
      }),
    );
  });

  test('the timeline runs from what is due to what is held', () => {
    const now = at('2027-06-01T12:00');
    const waiting = Object.entries({
      held: null,
      far: 900,
      next: 220,
      late: -1,
      autumn: 100,
      soon: 2,
    }).map(([id, days]) => ({ ...memory({ id }), sendAt: days && now + days * DAY }));
    expect(timeline(waiting, now).map(({ title, memories }) => [title, ...ids(memories)])).toEqual([
      ['On its way', 'late'],
      ['This year', 'soon', 'autumn'],
      ['Later', 'next', 'far'],
      ['Held for a milestone', 'held'],
    ]);
  });
});
