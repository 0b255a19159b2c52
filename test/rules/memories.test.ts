import { deleteField } from 'firebase/firestore';
import { test } from 'vitest';
import { channelSchema } from '@domain/channels';
import { limits } from '@domain/limits';
import {
  contentOf,
  memoryKinds,
  memorySchema,
  memoryStatuses,
  originOf,
} from '@domain/records/memory';
import { isUnsent } from '@domain/timing';
import {
  allowed,
  createdAt,
  denied,
  ids,
  marker,
  OTHER,
  OWNER,
  rulesDatabase,
  stamp,
  text,
} from './support';

const as = rulesDatabase();
const PATH = 'memories/lake';
const memory = () => as.owner.doc(PATH);
const content = contentOf({ title: 'First swim', personIds: ['ada', 'me'] });
const origin = { ...originOf({ kind: 'audio', durationSec: 12.5, waveform: [0, 100] }), createdAt };
const draft = { ownerId: OWNER, status: 'draft', ...content, ...origin, ...stamp };

test.each(memoryKinds)(
  'a %s draft is created, with its empty fields left out or null',
  async (kind) => {
    const least = { ownerId: OWNER, kind, title: 'Hello', status: 'draft', createdAt, ...stamp };
    const empty = [
      'note',
      'text',
      'mediaKey',
      'mimeType',
      'sizeBytes',
      'durationSec',
      'sendAt',
      'milestoneLabel',
      'sourceSparkResponseId',
    ];
    await allowed(as.owner.doc('memories/short').set(least));
    await allowed(
      memory().set({
        ...least,
        id: 'lake',
        ...Object.fromEntries(empty.map((field) => [field, null])),
      }),
    );
  },
);

test('content is accepted up to each limit', async () => {
  const personIds = ids(limits.recipients);
  const fullest = {
    title: text(limits.title),
    note: 'å'.repeat(limits.note),
    text: '語'.repeat(limits.text),
    personIds,
    groupIds: ids(limits.groupsPerMemory),
    channels: Object.fromEntries(
      personIds.map((id, index) => [id, channelSchema.options[index % 3]]),
    ),
  };
  await allowed(as.owner.doc('memories/full').set({ ...draft, ...fullest }));
  await allowed(memory().set(draft));
  await allowed(memory().update({ ...fullest, ...stamp }));
});

test.each([
  ['title', ''],
  ['title', '  '],
  ['title', text(limits.title + 1)],
  ['note', text(limits.note + 1)],
  ['text', text(limits.text + 1)],
  ['text', 7],
  ['personIds', ids(limits.recipients + 1)],
  ['personIds', [{ id: 'ada' }]],
  ['personIds', null],
  ['groupIds', ids(limits.groupsPerMemory + 1)],
  ['channels', { ada: 'post' }],
  ['kind', 'poem'],
  ['durationSec', -1],
  ['waveform', Array(limits.waveformBars + 1).fill(1)],
  ['fileName', text(limits.fileName + 1)],
  ['createdAt', 'today'],
  ['updatedAt', createdAt],
  ['mediaKey', `${OTHER}/memories/theirs/media`],
  ['mediaKey', `${OWNER}/memories/lake/media`],
  ['sendAt', new Date('2040-01-01')],
  ['unseen', true],
  ...memoryStatuses.filter((status) => status !== 'draft').map((status) => ['status', status]),
])('refuses a bad %s', async (field, value) => {
  await denied(memory().set({ ...draft, [field]: value }));
  await allowed(memory().set(draft));
  await denied(memory().update({ ...stamp, [field]: value }));
});

const serverFields = Object.keys(memorySchema.shape).filter((field) => !(field in draft));

test.each(serverFields)('only the server sets, changes or removes %s', async (field) => {
  await denied(memory().set({ ...draft, [field]: 'from the app' }));
  await as.seed(PATH, { ...draft, [field]: 'from the server' });
  for (const value of ['from the app', null, deleteField()])
    await denied(memory().update({ ...stamp, [field]: value }));
  await allowed(memory().update({ ...stamp, title: 'Second swim' }));
});

test('what a draft said of its origin cannot change', async () => {
  await allowed(memory().set(draft));
  for (const change of [{ kind: 'text' }, { durationSec: 1 }, { createdAt: new Date(0) }])
    await denied(memory().update({ ...stamp, ...change }));
});

test('an edit carries the server’s time, so that other devices see it', async () => {
  await as.seed(PATH, { ...draft, updatedAt: createdAt });
  await denied(memory().update({ title: 'Second swim' }));
});

test.each(memoryStatuses)(
  'a %s memory is edited only while unsent, but can always be marked seen',
  async (status) => {
    await as.seed(PATH, { ...draft, status, unseen: true });
    const outcome = isUnsent(status) ? allowed : denied;
    await outcome(memory().update({ ...stamp, title: 'Second swim' }));
    await allowed(memory().update({ ...stamp, unseen: false }));
    await outcome(memory().update({ ...stamp, personIds: ['jonas'], unseen: false }));
    if (status !== 'draft') await denied(memory().update({ ...stamp, status: 'draft' }));
  },
);

test('only the server deletes, and a deleted memory stays deleted', async () => {
  await allowed(memory().set(draft));
  await denied(memory().delete());
  await denied(memory().set(marker));
  await as.seed(PATH, marker);
  await denied(memory().set(draft));
  await denied(memory().update({ ...stamp, unseen: false }));
});
