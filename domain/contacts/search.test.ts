import { expect, test } from 'vitest';
import { contactMatcher, searchText } from './search';

const asa = searchText(['Åsa Bergström', null, 'asa@example.com'], ['+442079460958']);

test.each(['', 'BERGSTROM asa', '@example', '020 7946', '+44 (20) 7946-0958', '٧٩٤٦'])(
  '%j finds her',
  (query) => {
    expect(contactMatcher(query)(asa)).toBe(true);
  },
);

test.each(['asa lind', '020 7947', 'null'])('%j does not', (query) => {
  expect(contactMatcher(query)(asa)).toBe(false);
});
