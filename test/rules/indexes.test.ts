import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { collections } from '@domain/collections';
import { compoundQueries, lookupFields } from '@domain/queries';

const BY_FIELD = /\b(where|orderBy|collectionGroup)\((?!FieldPath\.documentId)/;

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
const exempt = fieldOverrides
  .filter((override) => override.indexes.length === 0)
  .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

function typeOf({ def }) {
  return def.innerType ? typeOf(def.innerType) : def.type;
}

const fields = Object.entries(collections).flatMap(([collection, { shape }]) =>
  Object.entries(shape).map(([name, field]) => ({
    name,
    path: `${collection}.${name}`,
    type: typeOf(field),
  })),
);
const pathsOf = (wanted) => fields.filter(wanted).map(({ path }) => path);

test('each compound query has its index, and no index is left over', () => {
  const needed = Object.values(compoundQueries).map(({ from, equal, range }) => ({
    collectionGroup: from,
    queryScope: 'COLLECTION',
    fields: [equal, range].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
  }));
  expect(new Set(indexes)).toEqual(new Set(needed));
});

test('queries are built only by the helpers that keep to domain/queries.ts', () => {
  const building = ['src', 'functions/src']
    .flatMap((root) => readdirSync(root, { recursive: true }).map((file) => `${root}/${file}`))
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => BY_FIELD.test(readFileSync(file, 'utf8')));
  expect(building).toEqual(['src/data/sync/queries.ts', 'functions/src/lib/records.ts']);
});

test('no exemption names a field that is looked up, a time, or a field that does not exist', () => {
  const free = pathsOf(({ name }) => !lookupFields.includes(name) && !name.endsWith('At'));
  expect(exempt.filter((path) => !free.includes(path))).toEqual([]);
});

test('long text, lists and maps are not indexed', () => {
  const long = ['text', 'note', 'notes', 'prompt', 'body'];
  const bulky = pathsOf(
    ({ name, type }) => long.includes(name) || ['array', 'record', 'object'].includes(type),
  );
  expect(bulky).toContain('memories.waveform');
  expect(bulky.filter((path) => !exempt.includes(path))).toEqual([]);
});
