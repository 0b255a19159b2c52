import { createHash } from 'node:crypto';
import { formatBytes } from '@domain/format';
import { limits, MB } from '@domain/limits';
import { uploadSchema, type UploadRecord } from '@domain/records/upload';
import { Refusal } from '@domain/refusal';
import type { UploadTarget } from '@domain/upload/mediaStore';
import { FIRST_RUN, missingRuns, PART_BYTES } from '@domain/upload/parts';
import type { StartedUpload } from '@domain/upload/signedParts';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { requireLiveAccount } from '../lib/liveAccount';
import { read, readOwned, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { newFolder } from './keys';
import {
  charge,
  discard,
  requireRoom,
  requireStore,
  retire,
  rivalsOf,
  STALE_MS,
  type Purge,
} from './ledger';
import { isJoined, storedParts } from './received';
import { partUrls } from './uploadParts';

export type UploadRequest = Pick<
  UploadRecord,
  'id' | 'ownerId' | 'memoryId' | 'inviteId' | 'sizeBytes'
> & { target: UploadTarget['kind'] };

const MAX_BYTES: Record<UploadRequest['target'], number> = {
  memory: limits.fileBytes,
  answer: limits.answerBytes,
  cover: 50 * MB,
  profile: 50 * MB,
};

const ASKER_IS_FULL =
  'The person who asked has no room for a file this large. You can still write.';

/** Callers choose their own file ids, so a record's id also holds who is uploading. */
export function uploadIdOf(ownerId: string, fileId: string, inviteId = ''): string {
  return createHash('sha256').update([ownerId, inviteId, fileId].join('/')).digest('hex');
}

function checkSize({ target, sizeBytes }: UploadRequest): void {
  if (sizeBytes === 0) throw new Refusal('invalid-argument', 'This file is empty.');
  if (sizeBytes <= MAX_BYTES[target]) return;
  const [size, limit] = [sizeBytes, MAX_BYTES[target]].map(formatBytes);
  throw new Refusal(
    'invalid-argument',
    `This file is ${size === limit ? 'just over ' : ''}${size}, and the limit is ${limit}.`,
  );
}

async function checkMemory(deps: Deps, tx: Transaction, upload: UploadRecord): Promise<void> {
  if (!upload.memoryId) return;
  const memory = await readOwned(deps, upload.ownerId, 'memories', upload.memoryId, tx);
  if (memory.kind === 'text') throw new Refusal('failed-precondition', 'A letter has no file.');
  if (upload.target === 'memory' && memory.mediaKey) {
    throw new Refusal('failed-precondition', 'This memory already has its file.');
  }
}

/** Null where another request recorded the same upload first. */
async function record(deps: Deps, tx: Transaction, upload: UploadRecord): Promise<Purge | null> {
  if (await read(deps, 'uploads', upload.id, tx)) return null;
  const [account, rivals] = await Promise.all([
    requireLiveAccount(deps, upload.ownerId, tx),
    rivalsOf(deps, tx, upload),
    checkMemory(deps, tx, upload),
  ]);
  if (upload.inviteId && rivals.some((rival) => rival.memoryId)) {
    throw new Refusal('failed-precondition', 'This has already been answered.');
  }
  // A photo or cover in use stays until its successor is ready. An invite holds one file at a time.
  const replaced = rivals.filter((rival) => upload.inviteId || rival.status !== 'done');
  const needed = replaced.reduce((sum, rival) => sum - rival.chargedBytes, upload.sizeBytes);
  requireRoom(account, needed, upload.inviteId ? ASKER_IS_FULL : undefined);

  charge(deps, tx, account, upload.sizeBytes);
  tx.create(refOf(deps, 'uploads', upload.id), stored('uploads', upload));
  return retire(deps, tx, replaced);
}

async function begin(deps: Deps, request: UploadRequest): Promise<UploadRecord | null> {
  const upload = uploadSchema.parse({
    ...request,
    version: 2,
    status: 'open',
    folder: newFolder(request.ownerId),
    partBytes: PART_BYTES,
    chargedBytes: request.sizeBytes,
    dueAt: deps.clock() + STALE_MS,
  });
  const purgeReplaced = await transact(deps, (tx) => record(deps, tx, upload));
  await purgeReplaced?.();
  return purgeReplaced && upload;
}

async function started(deps: Deps, upload: UploadRecord, parts: number[]): Promise<StartedUpload> {
  return {
    completed: upload.status === 'done',
    partBytes: upload.partBytes,
    storedParts: parts,
    urls: await partUrls(
      deps,
      upload,
      missingRuns(upload, new Set(parts), () => FIRST_RUN),
    ),
  };
}

/** Authorises an upload, or says how far the one with this id has come. */
export async function startUpload(deps: Deps, request: UploadRequest): Promise<StartedUpload> {
  const store = requireStore(deps);
  checkSize(request);

  const earlier = await read(deps, 'uploads', request.id);
  if (earlier) {
    const sameMemory = request.inviteId !== null || earlier.memoryId === request.memoryId;
    if (earlier.target !== request.target || !sameMemory) {
      throw new Refusal('invalid-argument', 'That upload belongs to something else.');
    }
    if (earlier.status === 'done') return started(deps, earlier, []);
    const sameFile = earlier.status !== 'removing' && earlier.sizeBytes === request.sizeBytes;
    if (sameFile && (earlier.version === 2 || (await isJoined(store, earlier))))
      return started(deps, earlier, await storedParts(store, earlier));
    await discard(deps, earlier);
  }

  const upload = await begin(deps, request);
  if (!upload) return startUpload(deps, request);
  return started(deps, upload, []);
}
