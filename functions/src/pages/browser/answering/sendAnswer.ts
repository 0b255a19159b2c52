import { Refusal } from '@domain/refusal';
import { signedPartStore } from '@domain/upload/signedParts';
import { uploadFile } from '@domain/upload/uploadFile';
import { sleep, unlessAborted } from '@domain/upload/waiting';
import { xhrPut } from '@domain/upload/xhrPut';
import { INVITE_ENDED, type AnswerFile } from '../../answer/answerRules';
import type { Attachment } from './attachment';

export class InviteEnded extends Refusal {}

export interface Sending {
  /** The invite's address. */
  url: string;
  text: string;
  attachment: Attachment | null;
  signal: AbortSignal;
  onProgress: (share: number) => void;
  onInterrupted: () => void;
}

const RETRY_MS = 3_000;
const PATIENCE_MS = 40_000;
const SLOWEST_BYTES_PER_MS = 1;

async function post<T>(url: string, body: object): Promise<T> {
  const payload =
    body instanceof Blob ? body : new Blob([JSON.stringify(body)], { type: 'application/json' });
  // With a weak signal a request can hang for minutes, and never fail.
  const limit = new AbortController();
  setTimeout(() => limit.abort(), PATIENCE_MS + payload.size / SLOWEST_BYTES_PER_MS);
  const response = await fetch(url, { method: 'POST', body: payload, signal: limit.signal });
  if (response.ok) return (await response.json()) as T;
  if (response.status === INVITE_ENDED)
    throw new InviteEnded('failed-precondition', 'The question has ended.');
  if (response.status === 404) {
    throw new Refusal(
      'not-found',
      'This question is no longer available, so your answer did not go. It is still here.',
    );
  }
  if (response.status !== 400) throw new Error(`The server answered ${response.status}.`);
  const { code, message } = (await response.json()) as Refusal;
  throw new Refusal(code, message);
}

async function upload(
  { url, signal, onProgress }: Sending,
  { blob, poster, ...file }: Attachment,
): Promise<void> {
  await uploadFile({
    store: signedPartStore<{ kind: 'answer' }>(
      {
        start: ({ id, sizeBytes }) => post(`${url}/start`, { id, sizeBytes }),
        sign: (run) => post(`${url}/sign`, run),
        complete: (id) => post(`${url}/complete`, { id }),
      },
      // Chromium sends a Blob several times faster than the same bytes in an array.
      (to, bytes, options) => xhrPut(to, new Blob([bytes]), options),
    ),
    file: { id: file.id, target: { kind: 'answer' }, sizeBytes: blob.size },
    readPart: (offset, length) =>
      blob
        .slice(offset, offset + length)
        .arrayBuffer()
        .then(
          (bytes) => new Uint8Array(bytes),
          () =>
            Promise.reject(
              new Refusal(
                'not-found',
                'The file can no longer be read. Please remove it and add it again.',
              ),
            ),
        ),
    onProgress: (sentBytes) => onProgress(sentBytes / blob.size),
    signal,
  });
  if (poster) await post(`${url}/poster/${file.id}`, poster);
}

async function sendOnce(sending: Sending): Promise<void> {
  const { url, text, attachment } = sending;
  if (!attachment) return post(`${url}/answer`, { text, file: null });
  await upload(sending, attachment).catch((error: unknown) => {
    // It may have ended with this very answer, whose reply was lost. The server can tell.
    if (!(error instanceof InviteEnded)) throw error;
  });
  const { id, name, durationSec, waveform } = attachment;
  const file: AnswerFile = { id, name, durationSec, waveform };
  if (!sending.signal.aborted) await post(`${url}/answer`, { text, file });
}

/** Carries on through lost connections until the server has the answer, refuses it, or it is cancelled. */
export async function sendAnswer(sending: Sending): Promise<void> {
  const { signal } = sending;
  for (;;) {
    try {
      return await unlessAborted(signal, () => sendOnce(sending));
    } catch (error) {
      if (error instanceof Refusal || signal.aborted) throw error;
      sending.onInterrupted();
      await unlessAborted(signal, () => sleep(RETRY_MS));
    }
  }
}
