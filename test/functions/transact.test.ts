import { Refusal } from '@domain/refusal';
import { vi } from 'vitest';

import { transact } from '../../functions/src/lib/transact';
import { expect, test } from '../support/harnessTest';

test('a transaction that was closed under a read starts again, and a refused one does not', async ({
  h,
}) => {
  const closed = new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.');
  const change = vi.fn().mockRejectedValueOnce(Object.assign(closed, { code: 3 }));
  expect(await transact(h.deps, change.mockResolvedValue('stored'))).toBe('stored');

  const refusal = new Refusal('not-found', 'That is gone.');
  const refuse = vi.fn().mockRejectedValue(refusal);
  await expect(transact(h.deps, refuse)).rejects.toBe(refusal);
  expect(refuse).toHaveBeenCalledOnce();
});
