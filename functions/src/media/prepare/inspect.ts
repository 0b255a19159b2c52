import { Readable } from 'node:stream';
import { MB } from '@domain/limits';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { shownExtension } from '../fileNames';
import { prepareMp4 } from './mp4/prepareMp4';
import { preparePhoto } from './photo/preparePhoto';
import { unusable, type Prepared } from './prepared';
import type { Source } from './source';
import { prepareWebm } from './webm/prepareWebm';

export interface Inspected extends Prepared {
  /** Empty where the bytes leave the matter open. */
  extension: string;
}

const MP4_TYPES = /^(video\/(mp4|quicktime|x-m4v|3gpp2?)|audio\/(mp4|x-m4a))$/;
const WEBM_TYPES = /^video\/(webm|matroska)$/;

/** Many formats are one of these inside, and would no longer open under this extension. */
const WRAPPERS = ['zip', 'xml', 'cfb', 'sqlite', 'gz', 'asf', 'tif'];

/** Formats that phones put no place in, and that play and seek as they are. */
async function asSound(source: Source, file: Prepared): Promise<Prepared> {
  const { parseStream } = await import('music-metadata');
  const stream = Readable.from(source.stream({ start: 0, end: source.size }), {
    objectMode: false,
  });
  try {
    const { format } = await parseStream(
      stream,
      { mimeType: file.mimeType, size: source.size },
      { duration: true, skipCovers: true, skipPostHeaders: true },
    );
    return format.sampleRate ? { ...file, kind: 'audio', durationSec: format.duration } : file;
  } catch {
    if (stream.errored) throw stream.errored;
    return file;
  } finally {
    stream.destroy();
  }
}

async function byType(source: Source, mimeType: string): Promise<Prepared> {
  if (mimeType.startsWith('image/')) return preparePhoto(source, mimeType);
  if (MP4_TYPES.test(mimeType)) return prepareMp4(source, mimeType);
  if (WEBM_TYPES.test(mimeType)) return prepareWebm(source, mimeType);
  const body = { pieces: [{ start: 0, end: source.size }] };
  const file: Prepared = { kind: 'upload', mimeType, body };
  return shownExtension(mimeType) ? asSound(source, file) : file;
}

async function detect(source: Source): Promise<FileTypeResult | undefined> {
  const detected = await fileTypeFromBuffer(await source.read(0, MB)).catch(() => undefined);
  // The mark that begins UTF-16 text is also a heading of this long-gone sound format.
  return detected?.ext === 'mp1' ? undefined : detected;
}

/** Says from its bytes alone what a file is. Rejects with a Refusal where the file is at fault. */
export async function inspect(source: Source): Promise<Inspected> {
  const detected = await detect(source);
  const [mimeType = 'application/octet-stream'] = detected?.mime.split(';') ?? [];
  try {
    const prepared = await byType(source, mimeType);
    const own = detected && !WRAPPERS.includes(detected.ext) ? `.${detected.ext}` : '';
    const shown = shownExtension(prepared.mimeType);
    if (prepared.kind !== 'upload') return { ...prepared, extension: shown ?? own };
    // Its first bytes looked like a sound's, but it is none.
    if (shown) return { ...prepared, mimeType: 'application/octet-stream', extension: '' };
    return { ...prepared, extension: own };
  } catch (error) {
    // A length or count in the file pointed past the end of what holds it.
    throw error instanceof RangeError ? unusable('damaged') : error;
  }
}
