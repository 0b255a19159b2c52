import { createAddressBook, URLS_AT_ONCE, type AddressBook, type PartUrl } from './addressBook';
import type { PartOptions, PartStore, UploadFile, UploadState } from './mediaStore';
import { FIRST_RUN, LONGEST_RUN } from './parts';
import { sleep } from './waiting';

export interface StartedUpload extends UploadState {
  /** For the first of the missing runs, which saves a small file a round trip. */
  urls: PartUrl[];
}

/** "preparing" means that another request is at work on the file. */
export const completions = ['done', 'preparing', 'incomplete'] as const;
export type Completion = (typeof completions)[number];

/** The server's three steps, however they are reached. */
export interface UploadServer<Target> {
  start(file: UploadFile<Target>): Promise<StartedUpload>;
  /** Addresses for a run, and for more of its length after it. None where the upload has to start again. */
  sign(run: { id: string; from: number; sizeBytes: number }): Promise<PartUrl[]>;
  complete(id: string): Promise<Completion>;
}

/** Sends bytes by HTTP PUT and gives the status. Rejects where there was no answer. */
export type Put = (
  url: string,
  bytes: Uint8Array<ArrayBuffer>,
  options?: PartOptions,
) => Promise<number>;

const LONGEST_PAUSE_MS = 30_000;

/** Uploads in which the server only authorises, and the bytes go straight to signed addresses. */
export function signedPartStore<Target>(server: UploadServer<Target>, put: Put): PartStore<Target> {
  const books = new Map<string, AddressBook>();

  function open(id: string, urls: PartUrl[] = []): AddressBook {
    const book = createAddressBook(urls, ({ number, sizeBytes }) =>
      server.sign({ id, from: number, sizeBytes }),
    );
    books.set(id, book);
    return book;
  }

  return {
    async startUpload(file) {
      const { urls, ...state } = await server.start(file);
      const [first] = urls;
      if (!first) return state;
      const book = open(file.id, urls);
      // On a fast link a large file's runs soon grow, and would stop for their addresses at each length.
      if (urls.length === URLS_AT_ONCE)
        for (let count = 2 * FIRST_RUN; count <= LONGEST_RUN; count *= 2)
          book.askAhead({ number: first.number, sizeBytes: count * state.partBytes });
      return state;
    },

    async uploadPart(id, n, bytes, options) {
      const book = books.get(id) ?? open(id);
      const url = await book.urlOf({ number: n, sizeBytes: bytes.length }, options?.signal);
      const status = await put(url, bytes, options);
      if (status >= 200 && status < 300) return;
      // Stores differ in how they answer an expired address, so any refusal gets the retry a new one.
      books.delete(id);
      throw new Error(`The store answered ${status}.`);
    },

    async complete(id) {
      books.delete(id);
      for (let pause = 250; ; pause = Math.min(pause * 2, LONGEST_PAUSE_MS)) {
        const completion = await server.complete(id);
        if (completion === 'done') return;
        if (completion === 'incomplete') throw new Error('The store lacks some of the file.');
        await sleep(pause);
      }
    },
  };
}
