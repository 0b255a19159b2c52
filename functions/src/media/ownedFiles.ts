import type { Deps } from '../lib/deps';
import { find } from '../lib/records';
import { keepWhole } from './keepUnprepared';
import { receivedKey } from './keys';

export interface UnpreparedFile {
  key: string;
  sizeBytes: number;
}

/** By memory id, the files that were kept though they could not be prepared. No memory names them. */
export async function unpreparedFiles(
  deps: Deps,
  ownerId: string,
): Promise<Map<string, UnpreparedFile>> {
  const failed = await find(deps, 'uploads', { ownerId, status: 'failed' });
  for (const upload of failed.filter(({ dueAt }) => dueAt !== null)) {
    // If it still cannot be joined, an export names it as a file that could not be read.
    await keepWhole(deps, upload).catch(() => undefined);
  }
  return new Map(
    failed.flatMap(({ memoryId, folder, sizeBytes }) =>
      memoryId ? [[memoryId, { key: receivedKey(folder), sizeBytes }] as const] : [],
    ),
  );
}
