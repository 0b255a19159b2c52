import { limits, MINUTE } from '../limits';
import type { PartOptions, PartStore, UploadFile, UploadState } from './mediaStore';
import { sleep } from './waiting';

export interface PartUrl {
  number: number;
  url: string;
}

export interface StartedUpload extends UploadState {
  /** For the first of the missing parts, which saves a small file a round trip. */
  urls: PartUrl[];
}

/** "preparing" means that another request is at work on the file. */
export const completions = ['done', 'preparing', 'incomplete'] as const;
export type Completion = (typeof completions)[number];

/** The server's three steps, however they are reached. */
export interface UploadServer<Target> {
  start(file: UploadFile<Target>): Promise<StartedUpload>;
  /** Addresses for the part `from` and some after it. None where the upload has to start again. */
  sign(id: string, from: number): Promise<PartUrl[]>;
  complete(id: string): Promise<Completion>;
}

/** Sends bytes by HTTP PUT and gives the status. Rejects where there was no answer. */
export type Put = (
  url: string,
  bytes: Uint8Array<ArrayBuffer>,
  options?: PartOptions,
) => Promise<number>;

const RENEW_AFTER_MS = limits.signedUrlLifeMs - 10 * MINUTE;
const LONGEST_PAUSE_MS = 30_000;

/** Uploads in which the server only authorises, and the bytes go straight to signed addresses. */
export function signedPartStore<Target>(server: UploadServer<Target>, put: Put): PartStore<Target> {
  const signed = new Map<string, { urls: PartUrl[]; at: number }>();

  async function urlOf(id: string, n: number): Promise<string> {
    const among = (urls: PartUrl[]): string | undefined =>
      urls.find((part) => part.number === n)?.url;
    const held = signed.get(id);
    const known = held && Date.now() - held.at < RENEW_AFTER_MS && among(held.urls);
    if (known) return known;
    const urls = await server.sign(id, n);
    signed.set(id, { urls, at: Date.now() });
    const url = among(urls);
    if (!url) throw new Error('The upload has to start again.');
    return url;
  }

  return {
    async startUpload(file) {
      const { urls, ...state } = await server.start(file);
      if (urls.length) signed.set(file.id, { urls, at: Date.now() });
      return state;
    },

    async uploadPart(id, n, bytes, options) {
      const status = await put(await urlOf(id, n), bytes, options);
      if (status >= 200 && status < 300) return;
      // Stores differ in how they answer an expired address, so any refusal gets the retry a new one.
      signed.delete(id);
      throw new Error(`The store answered ${status}.`);
    },

    async complete(id) {
      signed.delete(id);
      for (let pause = 250; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
        const completion = await server.complete(id);
        if (completion === 'done') return;
        if (completion === 'incomplete') throw new Error('The store lacks some of the file.');
        await sleep(pause);
      }
    },
  };
}
