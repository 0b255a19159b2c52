import type { Fragment, Stretch } from '../../../media/stream/shapes';

const SILENCE_MS = 10_000;

/** Requests that end together: when they are closed, or when one of them falls silent. */
export interface Connection {
  /** Null where the server has no stream to give. */
  ask(query: string): Promise<Stretch | null>;
  /** Gives each fragment, heading and all, as soon as the store has sent its bytes. */
  download(url: string, fragments: Fragment[]): AsyncGenerator<Uint8Array<ArrayBuffer>>;
  close(): void;
}

export function bytesOf(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
}

/** Fragments that follow one another in the file, and the range that they make up. */
function rowsOf(fragments: Fragment[]): { start: number; end: number; row: Fragment[] }[] {
  const rows: ReturnType<typeof rowsOf> = [];
  for (const fragment of fragments) {
    const last = rows[rows.length - 1];
    if (last?.end === fragment.start) {
      last.row.push(fragment);
      last.end = fragment.end;
    } else {
      rows.push({ ...fragment, row: [fragment] });
    }
  }
  return rows;
}

export function connect(address: string): Connection {
  const requests = new AbortController();
  const { signal } = requests;
  const close = (): void => requests.abort();

  function heard<T>(answer: Promise<T>): Promise<T> {
    const silence = setTimeout(close, SILENCE_MS);
    return answer.finally(() => clearTimeout(silence));
  }

  return {
    close,

    async ask(query) {
      const response = await heard(fetch(`${address}?${query}`, { signal }));
      return response.status === 200 ? heard<Stretch>(response.json()) : null;
    },

    async *download(url, fragments) {
      for (const { start, end, row } of rowsOf(fragments)) {
        const headers = { Range: `bytes=${start}-${end - 1}` };
        const { status, body } = await heard(fetch(url, { headers, signal }));
        if (status !== 206 || !body) throw new Error('The store gave no range.');
        const reader = body.getReader();
        let held: Uint8Array = new Uint8Array();
        for (const fragment of row) {
          const heading = bytesOf(fragment.heading);
          const bytes = new Uint8Array(heading.length + fragment.end - fragment.start);
          bytes.set(heading);
          for (let filled = heading.length; filled < bytes.length;) {
            const arrived = held.length ? held : (await heard(reader.read())).value;
            if (!arrived) throw new Error('The store gave a part of the range.');
            const taken = arrived.subarray(0, bytes.length - filled);
            bytes.set(taken, filled);
            filled += taken.length;
            held = arrived.subarray(taken.length);
          }
          yield bytes;
        }
        // Left unread, the end of the response would count as a request that was given up.
        await heard(reader.read());
      }
    },
  };
}
