import path from 'node:path';
import type { Memory } from '@domain/records/memory';
import contentDisposition from 'content-disposition';
import sanitize from 'sanitize-filename';

/** The only types that are ever shown in a browser. None of them can run a script. */
const SHOWN_TYPES = new Map([
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/gif', '.gif'],
  ['image/webp', '.webp'],
  ['video/mp4', '.mp4'],
  ['video/quicktime', '.mov'],
  ['video/3gpp', '.3gp'],
  ['video/webm', '.webm'],
  ['video/matroska', '.mkv'],
  ['audio/mp4', '.m4a'],
  ['audio/webm', '.webm'],
  ['audio/matroska', '.mka'],
  ['audio/mpeg', '.mp3'],
  ['audio/aac', '.aac'],
  ['audio/wav', '.wav'],
  ['audio/flac', '.flac'],
  ['audio/ogg', '.ogg'],
]);

/** Leaves room for a date, a number and an extension within the 255 bytes of a file name. */
const NAME_BYTES = 180;

export type NamedFile = Pick<Memory, 'mediaKey' | 'mimeType' | 'fileName'>;

/** Undefined for a type that is only ever downloaded. */
export function shownExtension(mimeType: string | null): string | undefined {
  return SHOWN_TYPES.get(mimeType ?? '');
}

export function shownTypeOfKey(key: string): string | undefined {
  return [...SHOWN_TYPES].find(([, extension]) => key.endsWith(extension))?.[0];
}

/** ".jpg", from the bytes. The uploaded name counts only where they told nothing. May be empty. */
function extensionOf({ mimeType, mediaKey, fileName }: NamedFile): string {
  return (
    shownExtension(mimeType) ??
    [mediaKey, fileName]
      .map((name) => path.extname(name?.trim() ?? '').toLowerCase())
      .find((extension) => /^\.[a-z0-9]{1,12}$/.test(extension)) ??
    ''
  );
}

const graphemes = new Intl.Segmenter();

/** A title as a name that every system can save, in its own letters, with no extension. */
export function safeName(title: string): string {
  const plain = title
    .normalize('NFC')
    .replace(/[/\\|]|(?<=\d):(?=\d)/g, '-')
    .replace(/\s/g, ' ')
    // A direction mark could make "gpj.exe" read as "exe.jpg".
    .replace(/[\p{Bidi_Control}\p{Control}\p{Surrogate}]/gu, '');
  let short = '';
  for (const { segment } of graphemes.segment(sanitize(`_${plain}_`).slice(1, -1))) {
    if (Buffer.byteLength(short + segment) > NAME_BYTES) break;
    short += segment;
  }
  const name = short.replace(/ +/g, ' ').replace(/^[ .]+|[ .]+$/g, '') || 'Memory';
  // Only a name that Windows reserves, such as "Con", comes back empty.
  return sanitize(name) || `_${name}`;
}

export function fileNameOf(memory: NamedFile & Pick<Memory, 'title'>): string {
  const name = safeName(memory.title);
  // With no extension of its own, the end of a title could pass for one.
  const extension = extensionOf(memory) || (name.includes('.') ? '.bin' : '');
  return name.toLowerCase().endsWith(extension) ? name : name + extension;
}

/** The Content-Disposition header for a file name. */
export function dispositionFor(name: string, type: 'inline' | 'attachment' = 'attachment'): string {
  // Stores take only ASCII in a header. The real name follows this one, percent-encoded.
  const fallback = name
    .normalize('NFD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[^ -~]/gu, '_');
  return contentDisposition(name, { type, fallback });
}
