import { Readable } from 'node:stream';
import type { MemoryKind } from '@domain/records/memory';
import type { MediaFields, UploadRecord } from '@domain/records/upload';
import { coverKeyIn, mediaKeyIn, screenKeyOf } from '../keys';
import type { ObjectStore } from '../objectStore';
import { inspect, type Inspected } from './inspect';
import { smallPicture } from './photo/preparePhoto';
import { unusable } from './prepared';
import { rewritten, sizeOf } from './rewrite';
import { bufferSource, type Source } from './source';

export interface Outcome {
  media: MediaFields;
  storedBytes: number;
}

/** A recorder that failed leaves a few bytes of heading. */
const SMALLEST_RECORDING = 64;

export async function preparePoster(bytes: Buffer): Promise<Buffer> {
  return smallPicture(await inspect(bufferSource(bytes)), 'cover');
}

async function forTarget(source: Source, target: UploadRecord['target']): Promise<Inspected> {
  const found = await inspect(source);
  if (target !== 'cover' && target !== 'profile') return found;
  const body = { pieces: [await smallPicture(found, target)] };
  return { kind: 'photo', mimeType: 'image/jpeg', extension: '.jpg', body };
}

/**
 * The one gate between an uploaded file and anyone who might fetch it. It writes only into the
 * upload's folder, and the same bytes every time, so it is safe to repeat.
 */
export async function prepare(
  store: ObjectStore,
  source: Source,
  { folder, target }: Pick<UploadRecord, 'folder' | 'target'>,
  statedKind?: MemoryKind,
): Promise<Outcome> {
  const recorded = statedKind === 'audio' || statedKind === 'video';
  if (recorded && source.size < SMALLEST_RECORDING) throw unusable('empty');
  const { body, cover, screen, ...found } = await forTarget(source, target);

  const mediaKey = mediaKeyIn(folder, found.extension);
  await store.write(mediaKey, Readable.from(rewritten(source, body), { objectMode: false }));
  if (cover) await store.write(coverKeyIn(folder), Readable.from(cover));
  if (screen) await store.write(screenKeyOf(mediaKey), Readable.from(screen));

  return {
    media: {
      kind: found.kind,
      mediaKey,
      coverKey: cover ? coverKeyIn(folder) : null,
      mimeType: found.mimeType,
      sizeBytes: sizeOf(body),
      width: found.width || null,
      height: found.height || null,
      durationSec: found.durationSec ? Math.max(1, Math.round(found.durationSec)) : null,
    },
    storedBytes: sizeOf(body) + (cover?.length ?? 0) + (screen?.length ?? 0),
  };
}
