import { limits } from '@domain/limits';
import type { Memory } from '@domain/records/memory';
import type { Handler } from '../lib/area';
import type { Deps } from '../lib/deps';
import {
  dispositionFor,
  fileNameOf,
  shownExtension,
  shownTypeOfKey,
  type NamedFile,
} from './fileNames';
import { isKeyOf, screenKeyOf } from './keys';

type Signer = Pick<Deps, 'store' | 'clock'>;
type StoredFile = NamedFile & Pick<Memory, 'title' | 'kind'>;

const OPAQUE = 'application/octet-stream';

async function sign(
  { store, clock }: Signer,
  key: string | null,
  contentType: string,
  disposition: string,
): Promise<string | null> {
  if (!store || !key) return null;
  const expiresAt = clock() + limits.signedUrlLifeMs;
  return store.signUrl({ method: 'GET', key, expiresAt, contentType, disposition });
}

function shownTypeOf({ kind, mimeType }: StoredFile): string | null {
  return kind !== 'upload' && shownExtension(mimeType) ? mimeType : null;
}

/** Saves the full file under a name made from the title. Like all here, null where there is none. */
export function downloadUrl(deps: Signer, memory: StoredFile): Promise<string | null> {
  return sign(
    deps,
    memory.mediaKey,
    shownTypeOf(memory) ?? OPAQUE,
    dispositionFor(fileNameOf(memory)),
  );
}

/** Plays or shows a photo, video or sound. Any other file is a download. */
export function inlineUrl(deps: Signer, memory: StoredFile): Promise<string | null> {
  const type = shownTypeOf(memory);
  return type
    ? sign(deps, memory.mediaKey, type, dispositionFor(fileNameOf(memory), 'inline'))
    : downloadUrl(deps, memory);
}

/** For a key with no record beside it, such as a cover or a profile photo. */
export function pictureUrl(deps: Signer, key: string | null): Promise<string | null> {
  const type = shownTypeOfKey(key ?? '');
  return sign(deps, key, type ?? OPAQUE, type ? 'inline' : 'attachment');
}

/** A photo at the size of a screen, or the photo itself where it has no smaller copy. */
export async function screenUrl(deps: Signer, memory: StoredFile): Promise<string | null> {
  const key = memory.mediaKey && screenKeyOf(memory.mediaKey);
  return key && (await deps.store?.size(key)) ? pictureUrl(deps, key) : inlineUrl(deps, memory);
}

export const mediaUrls: Handler<'mediaUrls'> = (deps, uid, { keys }) =>
  Promise.all(keys.map((key) => pictureUrl(deps, isKeyOf(uid, key) ? key : null)));
