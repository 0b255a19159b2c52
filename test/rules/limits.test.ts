import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { limits } from '@domain/limits';

const rules = readFileSync('firestore.rules', 'utf8');

test('each limit in the rules equals the one of that name in the domain', () => {
  const stated = [...rules.matchAll(/function (\w+)Limit\(\) \{ return (\d+); \}/g)];
  const used = new Set(rules.match(/\w+(?=Limit\(\))/g));
  expect(used.size).toBeGreaterThan(0);
  expect(Object.fromEntries(stated.map(([, name, value]) => [name, Number(value)]))).toEqual(
    Object.fromEntries([...used].map((name) => [name, limits[name]])),
  );
});

test('the rules compare no size with a number of their own', () => {
  expect(rules).not.toMatch(/<=? *\d|, \d+\)/);
});
