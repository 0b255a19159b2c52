// Every folder in the store has an `uploads` record from before its first byte until after its last,
// so a crash at any point leaves something that the sweep can find and finish.
import { randomUUID } from 'node:crypto';
import { formatBytes } from '@domain/format';
import { DAY, limits, MINUTE } from '@domain/limits';
import type { Account } from '@domain/records/account';
import type { UploadRecord } from '@domain/records/upload';
import { Refusal } from '@domain/refusal';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { find, read, refOf, stored, type Fields } from '../lib/records';
import { transact } from '../lib/transact';
import type { ObjectStore } from './objectStore';

/** How long an upload may rest, or an answer's file wait for its answer, before it is removed. */
export const STALE_MS = 7 * DAY;

/** Longer than any Function runs. */
export const LONGEST_RUN_MS = 15 * MINUTE;

/** By then, every address that was signed has expired, and the last request to one has ended. */
export const LAST_LOOK_MS = limits.signedUrlLifeMs + LONGEST_RUN_MS;

export type Purge = () => Promise<void>;

export function requireStore({ store }: Pick<Deps, 'store'>): ObjectStore {
  if (store) return store;
  throw new Refusal('failed-precondition', 'Tillthen cannot take recordings, photos or files yet.');
}

export function requireRoom(account: Account, bytes: number, message?: string): void {
  if (account.storedBytes + bytes <= limits.accountBytes) return;
  throw new Refusal(
    'resource-exhausted',
    message ??
      `This would take your account past its ${formatBytes(limits.accountBytes)}. Delete something to make room, then try again.`,
  );
}

export function charge(deps: Deps, tx: Transaction, account: Account, bytes: number): void {
  if (bytes === 0) return;
  const fields = stored('accounts', { storedBytes: FieldValue.increment(bytes) });
  tx.set(refOf(deps, 'accounts', account.id), fields, { merge: true });
}

export function amend(
  deps: Deps,
  tx: Transaction,
  upload: UploadRecord,
  fields: Fields<'uploads'>,
): void {
  tx.update(refOf(deps, 'uploads', upload.id), stored('uploads', fields));
}

/** The record as it is now. Null if it is gone, or its id has passed to a new start. */
export async function reread(
  deps: Deps,
  tx: Transaction,
  upload: UploadRecord,
): Promise<UploadRecord | null> {
  const current = await read(deps, 'uploads', upload.id, tx);
  return current?.folder === upload.folder ? current : null;
}

/** The other uploads for the same memory, cover, profile or invite. */
export async function rivalsOf(
  deps: Deps,
  tx: Transaction,
  { id, ownerId, target, memoryId, inviteId }: UploadRecord,
): Promise<UploadRecord[]> {
  const place = { ownerId, target, ...(memoryId && { memoryId }), ...(inviteId && { inviteId }) };
  const uploads = await find(deps, 'uploads', place, tx);
  return uploads.filter((other) => other.id !== id && other.status !== 'removing');
}

/** Changes the record unless its status has moved on since it was read. */
export function amendIfUnmoved(
  deps: Deps,
  upload: UploadRecord,
  fields: Fields<'uploads'>,
): Promise<void> {
  return transact(deps, async (tx) => {
    if ((await reread(deps, tx, upload))?.status === upload.status) amend(deps, tx, upload, fields);
  });
}

/**
 * Bytes may still arrive in a folder after its upload has ended: an address cannot be called back,
 * and a preparation may write and then die. This leaves a record for the sweep to empty it by, which
 * tells nothing of what the upload was for.
 */
export function lookAgainLater(
  deps: Deps,
  tx: Transaction,
  upload: UploadRecord,
  folder: string,
): void {
  const record: Fields<'uploads'> = {
    version: 2,
    ownerId: upload.ownerId,
    target: upload.target,
    status: 'removing',
    folder,
    sizeBytes: 0,
    partBytes: upload.partBytes,
    chargedBytes: 0,
    dueAt: deps.clock() + LAST_LOOK_MS,
  };
  tx.create(refOf(deps, 'uploads', randomUUID()), stored('uploads', record));
}

/** Empties a folder that nothing uses, and gives its bytes back to the account. */
async function purge(deps: Deps, upload: UploadRecord): Promise<void> {
  const { store } = deps;
  if (!store) return;
  await store.removeAll(upload.folder);
  await transact(deps, async (tx) => {
    const current = await reread(deps, tx, upload);
    if (!current) return;
    const account = await liveAccount(deps, upload.ownerId, tx);
    if (account) charge(deps, tx, account, -current.chargedBytes);
    tx.delete(refOf(deps, 'uploads', upload.id));
  });
}

/**
 * Marks folders for removal. Run the result after the commit; failing that, the sweep does.
 * `keys` go as well: a file put into the store directly, as by a restore, has no record.
 */
export function retire(
  deps: Deps,
  tx: Transaction,
  uploads: readonly UploadRecord[],
  keys: readonly string[] = [],
): Purge {
  for (const upload of uploads) {
    amend(deps, tx, upload, { status: 'removing', media: null, dueAt: deps.clock() + MINUTE });
    const settled = upload.status === 'done' || upload.status === 'removing';
    if (!settled) lookAgainLater(deps, tx, upload, upload.folder);
  }
  return async () => {
    for (const key of keys) await deps.store?.remove(key);
    for (const upload of uploads) await purge(deps, upload);
  };
}

/** Removes a folder, provided that its record still passes `unwanted` or is gone. */
export async function discard(
  deps: Deps,
  upload: UploadRecord,
  unwanted = (current: UploadRecord): boolean => current.status !== 'done',
): Promise<void> {
  const run = await transact(deps, async (tx) => {
    const current = await reread(deps, tx, upload);
    if (!current) return () => purge(deps, upload);
    return retire(deps, tx, unwanted(current) ? [current] : []);
  });
  await run();
}
