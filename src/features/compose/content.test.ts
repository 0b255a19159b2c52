import { defaultTitle } from '@domain/format';
import { memorySchema } from '@domain/records/memory';
import { caughtUp, editsIn, storable, valuesOf } from './content';

const untitled = defaultTitle('text', 0);
const draft = memorySchema.parse({
  id: 'letter',
  ownerId: 'nora',
  kind: 'text',
  status: 'draft',
  createdAt: 0,
  title: untitled,
  text: 'It rained.',
  personIds: ['ada', 'jonas'],
});
const form = valuesOf(draft);

test('only the fields that were changed are edits', () => {
  expect(editsIn({ ...form, text: 'It rained. \n' }, draft)).toBeNull();
  expect(editsIn({ ...form, title: ' How\twe met' }, draft)).toEqual({ title: 'How we met' });
});

test('a field that is too long is kept as typed', () => {
  const note = 'x'.repeat(2_001);
  expect(storable({ ...form, note }, draft)).toBeNull();
  expect(editsIn({ ...form, note }, draft)).toMatchObject({ note });
});

test('a pasted title with nothing printable in it is no title', () => {
  expect(storable({ ...form, title: '\u0007' }, draft)?.title).toBe(untitled);
});

test('another device’s changes show, except over what was typed here', () => {
  const now = { ...draft, title: 'Theirs', personIds: ['ada'] };
  expect(caughtUp({ ...form, title: 'Mine' }, draft, now)).toMatchObject({
    title: 'Mine',
    personIds: ['ada'],
  });
});

test('saving a keystroke does not tidy the field under the cursor', () => {
  expect(caughtUp({ ...form, title: 'How ' }, draft, { ...draft, title: 'How' })).toBeNull();
});
