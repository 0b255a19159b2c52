import { defaultTitle } from '@domain/format';
import type { MemoryContent, MemoryOrigin } from '@domain/records/memory';

/** The whole draft that a capture and the changes since add up to. */
export function draftOf(
  origin: MemoryOrigin,
  changes: Partial<MemoryContent>,
): MemoryOrigin & MemoryContent {
  const title = defaultTitle(origin.kind, origin.createdAt);
  return {
    ...origin,
    title,
    note: null,
    text: null,
    personIds: [],
    groupIds: [],
    channels: {},
    ...changes,
  };
}
