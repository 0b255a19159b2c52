import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { Files } from '@/services/files';

// Replacing a file is a delete and then a move. So new text is written beside it as PARTIAL, is
// renamed to WHOLE once complete, and a WHOLE that a killed app left behind still takes over.
const PARTIAL = '.partial~';
const WHOLE = '.whole~';

export function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function finishReplacing(path: string): void {
  const whole = fileAt(path + WHOLE);
  if (whole.exists) whole.moveSync(fileAt(path), { overwrite: true });
}

export const files: Files = {
  async adopt(uri, path) {
    let source = new File(uri);
    // A document that Android lends from another app must stay where it is.
    if (!uri.startsWith('file:')) {
      const copy = withFolder(fileAt(path + PARTIAL));
      await source.copy(copy, { overwrite: true }).catch((error: unknown) => {
        if (copy.exists) copy.delete();
        throw error;
      });
      source = copy;
    }
    await source.move(withFolder(fileAt(path)), { overwrite: true });
    return fileAt(path).size;
  },

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  async uri(path) {
    return fileAt(path).uri;
  },

  async readPart(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async readText(path) {
    finishReplacing(path);
    const file = fileAt(path);
    return file.exists ? file.textSync() : null;
  },

  async writeText(path, text) {
    finishReplacing(path);
    const partial = withFolder(fileAt(path + PARTIAL));
    partial.write(text);
    partial.moveSync(fileAt(path + WHOLE));
    finishReplacing(path);
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const names = (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File && !entry.name.endsWith(PARTIAL))
      .map(({ name }) => name.replace(WHOLE, ''));
    return [...new Set(names)];
  },

  async remove(path) {
    const versions = [path, path + WHOLE, path + PARTIAL].map(fileAt);
    for (const entry of [new Directory(Paths.document, path), ...versions]) {
      if (entry.exists) entry.delete();
    }
  },
};
