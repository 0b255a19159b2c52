// The one file of a Spark answer. Whoever calls these has checked that the invite is still open.
import { Readable } from 'node:stream';
import { MINUTE } from '@domain/limits';
import type { SparkInvite } from '@domain/records/spark';
import type { MediaFields, UploadRecord } from '@domain/records/upload';
import { Refusal } from '@domain/refusal';
import type { PartUrl } from '@domain/upload/addressBook';
import type { Completion, StartedUpload } from '@domain/upload/signedParts';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { find, read } from '../lib/records';
import { transact } from '../lib/transact';
import { completeUpload } from './completeUpload';
import { coverKeyIn } from './keys';
import { amend, charge, requireStore, reread, retire, type Purge } from './ledger';
import { awaitsAnswer } from './putToUse';
import { startUpload, uploadIdOf } from './startUpload';
import { signParts } from './uploadParts';

type Invite = Pick<SparkInvite, 'id' | 'ownerId'>;

function idOf(invite: Invite, fileId: string): string {
  return uploadIdOf(invite.ownerId, fileId, invite.id);
}

function isUnsent(upload: UploadRecord): boolean {
  return awaitsAnswer(upload) && upload.status !== 'removing';
}

/** A new id replaces whatever the invite has stored so far. */
export function startAnswerUpload(
  deps: Deps,
  invite: Invite,
  { id, sizeBytes }: { id: string; sizeBytes: number },
): Promise<StartedUpload> {
  return startUpload(deps, {
    id: idOf(invite, id),
    ownerId: invite.ownerId,
    target: 'answer',
    memoryId: null,
    inviteId: invite.id,
    sizeBytes,
  });
}

export function signAnswerParts(
  deps: Deps,
  invite: Invite,
  { id, ...run }: { id: string; from: number; sizeBytes: number },
): Promise<PartUrl[]> {
  return signParts(deps, idOf(invite, id), run);
}

export function completeAnswerUpload(
  deps: Deps,
  invite: Invite,
  { id }: { id: string },
): Promise<Completion> {
  return completeUpload(deps, idOf(invite, id));
}

/** Gives a completed video the frame that the browser drew. An unreadable one is passed over. */
export async function setAnswerPoster(
  deps: Deps,
  invite: Invite,
  fileId: string,
  picture: Buffer,
): Promise<void> {
  const upload = await read(deps, 'uploads', idOf(invite, fileId));
  if (upload?.media?.kind !== 'video' || upload.media.coverKey) return;
  const { preparePoster } = await import('./prepare');
  const poster = await preparePoster(picture).catch(() => null);
  if (!poster) return;

  const store = requireStore(deps);
  const coverKey = coverKeyIn(upload.folder);
  await store.write(coverKey, Readable.from(poster));
  const wanted = await transact(deps, async (tx) => {
    const current = await reread(deps, tx, upload);
    const account = await liveAccount(deps, upload.ownerId, tx);
    if (!current?.media || !account) return false;
    if (current.media.coverKey) return true;
    const chargedBytes = current.chargedBytes + poster.length;
    amend(deps, tx, upload, { media: { ...current.media, coverKey }, chargedBytes });
    charge(deps, tx, account, poster.length);
    return true;
  });
  if (!wanted) await store.remove(coverKey);
}

/**
 * Hands the answer's file to its new memory, and leaves any other file of the invite to the sweep.
 * It reads and then writes, so it is the last read of the transaction that stores the answer.
 */
export async function attachAnswerFile(
  deps: Deps,
  tx: Transaction,
  invite: Invite,
  fileId: string | null,
  memoryId: string,
): Promise<MediaFields | null> {
  const uploads = await find(deps, 'uploads', { ownerId: invite.ownerId, inviteId: invite.id }, tx);
  const chosen = uploads.find((upload) => fileId !== null && upload.id === idOf(invite, fileId));
  if (fileId !== null && !chosen?.media) {
    throw new Refusal('failed-precondition', 'Your file has not arrived yet. Please send again.');
  }
  retire(
    deps,
    tx,
    uploads.filter((other) => other !== chosen && isUnsent(other)),
  );
  if (chosen) amend(deps, tx, chosen, { memoryId, dueAt: deps.clock() + MINUTE });
  return chosen?.media ?? null;
}

/** Marks for removal what these invites uploaded and never sent. It reads and then writes. */
export async function retireUnsentFiles(
  deps: Deps,
  tx: Transaction,
  ownerId: string,
  invites: readonly Invite[],
): Promise<Purge> {
  const inviteIds = new Set<string | null>(invites.map(({ id }) => id));
  const uploads = await find(deps, 'uploads', { ownerId, target: 'answer' }, tx);
  const unsent = uploads.filter((upload) => inviteIds.has(upload.inviteId) && isUnsent(upload));
  return retire(deps, tx, unsent);
}
