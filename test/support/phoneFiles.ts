import { Directory, File, Paths } from 'expo-file-system';
import { readFileSync } from 'node:fs';
import path from 'node:path';

// For Jest, where expo-file-system keeps its files in memory.

export const fixture = (name: string) =>
  new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/capture', name)));

export function put(folder: Directory, name: string, contents: Uint8Array | string) {
  const file = new File(folder, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(contents);
  return file;
}

export function emptyPhone() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}
