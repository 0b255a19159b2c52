import type { Memory } from '@domain/records/memory';
import type { MediaFields } from '@domain/records/upload';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { newFolder } from '../../functions/src/media/keys';
import { prepare } from '../../functions/src/media/prepare';
import { bufferSource } from '../../functions/src/media/prepare/source';
import { ROOT } from '../stack/stack';
import { drawLandscape } from './landscape';
import waveforms from './recordings/waveforms.json';
import type { Seeding } from './seeding';
import type { SampleMedia } from './stories';

function recording(name: string): Promise<Buffer> {
  return readFile(path.join(ROOT, 'dev/sample/recordings', name));
}

/** Puts a memory's file through the server's own preparation, and gives the memory's fields for it. */
export async function storeMedia(
  { ownerId, store, add }: Seeding,
  memoryId: string,
  media: SampleMedia | undefined,
): Promise<Partial<Memory>> {
  async function upload(
    bytes: Buffer,
    target: 'memory' | 'cover' = 'memory',
  ): Promise<MediaFields> {
    const file = { folder: newFolder(ownerId), sizeBytes: bytes.length, target };
    const source = bufferSource(bytes);
    const { media: fields, storedBytes: chargedBytes } = await prepare(store, source, file);
    add('uploads', {
      ...file,
      memoryId,
      status: 'done',
      partBytes: bytes.length,
      chargedBytes,
      media: fields,
    });
    return fields;
  }

  switch (media?.kind) {
    case undefined:
      return { kind: 'text' };
    case 'photo':
      return upload(await drawLandscape(media.scene, 1_200).jpeg({ quality: 90 }).toBuffer());
    case 'audio':
      return {
        ...(await upload(await recording(`${media.tune}.m4a`))),
        waveform: waveforms[media.tune],
      };
    case 'upload':
      return { ...(await upload(Buffer.from(media.contents))), fileName: media.fileName };
    case 'video': {
      const poster = await upload(
        await drawLandscape(media.scene, 900).jpeg({ quality: 90 }).toBuffer(),
        'cover',
      );
      return {
        ...(await upload(await recording(`${media.scene}.mp4`))),
        coverKey: poster.mediaKey,
      };
    }
  }
}
