import { expect, test } from 'vitest';
import { createLog, type LogEntry, type LogFields } from './log';
import { newToken } from './tokens';

function entryFor(fields: LogFields) {
  const entries: LogEntry[] = [];
  createLog((entry) => entries.push(entry)).error('send.failed', fields);
  return entries[0];
}

test('an entry has its severity, event, ids and counts', () => {
  expect(entryFor({ id: 'a1-b2', attempts: 3 })).toEqual({
    severity: 'ERROR',
    event: 'send.failed',
    message: 'send.failed',
    id: 'a1-b2',
    attempts: 3,
  });
});

test('an error keeps its name, code and frames, and loses its message', () => {
  const error = Object.assign(new TypeError('Dear Ada\n    at the lake'), { code: 550 });
  const entry = entryFor({ error });
  expect(entry?.error).toMatchObject({ name: 'TypeError', code: 550 });
  expect(JSON.stringify(entry)).toContain('log.test.ts');
  expect(JSON.stringify(entry)).not.toMatch(/Dear Ada|the lake/);
});

test('an error that wraps another shows that one’s code, and neither’s message', () => {
  const cause = Object.assign(new Error('No route for ada@example.com'), { code: 'ECONNREFUSED' });
  const entry = entryFor({ error: new AggregateError([new TypeError('fetch failed', { cause })]) });
  expect(entry?.error).toMatchObject({ cause: { cause: { code: 'ECONNREFUSED' } } });
  expect(JSON.stringify(entry)).not.toContain('ada@');
});

test.each([
  ['an email address', 'ada@example.com'],
  ['a phone number', '+12025550143'],
  ['a title', 'How we met'],
  ['a token', newToken()],
  ['a link', `https://pages.test/m/${newToken()}/keep`],
  ['a record', { title: 'Ada' }],
])('%s is withheld, even if it is handed in', (_what, value) => {
  expect(entryFor({ value, list: [value] })).toMatchObject({
    value: '[withheld]',
    list: ['[withheld]'],
  });
});
