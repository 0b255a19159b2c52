import { MINUTE } from '@domain/limits';
import type { UploadRecord } from '@domain/records/upload';
import { Refusal } from '@domain/refusal';
import type { Completion } from '@domain/upload/signedParts';
import type { Deps } from '../lib/deps';
import { read } from '../lib/records';
import { transact } from '../lib/transact';
import { keepUnprepared } from './keepUnprepared';
import { amend, amendIfUnmoved, discard, requireStore, STALE_MS } from './ledger';
import type { Outcome } from './prepare';
import { putToUse } from './putToUse';
import { receivedFile } from './received';

/** A preparation renews its lease while it lives, so one that died is noticed soon. */
export const LEASE_MS = 2 * MINUTE;

/** The pause after each attempt that failed through no fault of the file. */
export const PAUSES_MS = [0, 0, MINUTE, 5 * MINUTE, 30 * MINUTE];

const GAVE_UP = 'Something went wrong on our side while preparing the file.';
const KEPT = 'The file is kept, and nothing has been sent.';

async function claim(deps: Deps, id: string, now: number): Promise<UploadRecord | Completion> {
  return transact(deps, async (tx) => {
    const upload = await read(deps, 'uploads', id, tx);
    if (!upload || upload.status === 'removing') return 'incomplete';
    if (upload.status === 'done') return 'done';
    if (upload.status === 'preparing' && now < (upload.dueAt ?? 0)) return 'preparing';
    const lease = { attempts: upload.attempts + 1, dueAt: deps.clock() + LEASE_MS };
    amend(deps, tx, upload, { ...lease, status: 'preparing' });
    return { ...upload, ...lease, status: 'preparing' };
  });
}

async function whileLeased<T>(deps: Deps, upload: UploadRecord, work: Promise<T>): Promise<T> {
  const renewal = setInterval(() => {
    amendIfUnmoved(deps, upload, { dueAt: deps.clock() + LEASE_MS }).catch((error: unknown) =>
      deps.log.warn('upload.leaseNotRenewed', { id: upload.id, error }),
    );
  }, LEASE_MS / 4);
  return work.finally(() => clearInterval(renewal));
}

/** Null where the store does not hold every byte that was announced. */
async function prepareIfWhole(deps: Deps, upload: UploadRecord): Promise<Outcome | null> {
  const store = requireStore(deps);
  const [file, memory] = await Promise.all([
    receivedFile(store, upload),
    upload.memoryId ? read(deps, 'memories', upload.memoryId) : null,
  ]);
  if (!file) return null;
  if (upload.attempts > PAUSES_MS.length) throw new Refusal('failed-precondition', GAVE_UP);
  // Loaded on demand, so that the Functions that never prepare a file start without the decoders.
  const { prepare } = await import('./prepare');
  return prepare(store, file, upload, memory?.kind);
}

/** Removes the upload, unless another attempt has brought it through in the meantime. */
async function giveUp(deps: Deps, upload: UploadRecord): Promise<Completion> {
  await discard(deps, upload);
  return (await read(deps, 'uploads', upload.id))?.status === 'done' ? 'done' : 'incomplete';
}

async function refuse(deps: Deps, upload: UploadRecord, reason: Refusal): Promise<Completion> {
  const problem = `${reason.message} ${KEPT}`;
  if (await keepUnprepared(deps, upload, problem)) throw new Refusal(reason.code, problem);
  // A video is whole without its poster.
  if ((await giveUp(deps, upload)) === 'done' || upload.target === 'cover') return 'done';
  throw reason;
}

async function tryLater(deps: Deps, upload: UploadRecord, error: unknown): Promise<Completion> {
  const current = await read(deps, 'uploads', upload.id);
  if (current?.folder !== upload.folder || current.status === 'removing')
    return giveUp(deps, upload);
  deps.log.error('upload.prepareFailed', { id: upload.id, error });
  const pause = PAUSES_MS[Math.min(upload.attempts, PAUSES_MS.length) - 1] ?? 0;
  await amendIfUnmoved(deps, upload, { dueAt: deps.clock() + pause });
  return 'preparing';
}

/** Checks that an upload is whole, prepares it and puts it to use. The sweep calls it too. */
export async function completeUpload(
  deps: Deps,
  id: string,
  now = deps.clock(),
): Promise<Completion> {
  requireStore(deps);
  const upload = await claim(deps, id, now);
  if (typeof upload === 'string') return upload;

  try {
    const outcome = await whileLeased(deps, upload, prepareIfWhole(deps, upload));
    if (outcome)
      return (await putToUse(deps, upload, outcome)) ? 'done' : await giveUp(deps, upload);
  } catch (error) {
    return error instanceof Refusal ? refuse(deps, upload, error) : tryLater(deps, upload, error);
  }
  await amendIfUnmoved(deps, upload, { status: 'open', attempts: 0, dueAt: now + STALE_MS });
  await discard(deps, upload, (current) => current.status === 'removing');
  return 'incomplete';
}
