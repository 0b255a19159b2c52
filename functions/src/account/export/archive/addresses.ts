/** A path in the zip as a link. A title may hold "#", "?" or "%". */
export function hrefOf(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export function sheetIdOf(memoryId: string): string {
  return `memory-${memoryId}`;
}

/** No element has this id, so going there closes a sheet and scrolls nothing. */
export const OVERVIEW = '#all';
