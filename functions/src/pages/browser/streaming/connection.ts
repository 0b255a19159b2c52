import type { Fragment, Stretch } from '../../../media/stream/shapes';
import { SILENCE_MS } from '../trouble';

/** About what a slow link carries while a request is on its way. */
const OVERLAP_BYTES = 48 * 1024;

/** Fragments that follow one another in the file, so that one request fetches them. */
interface Row {
  start: number;
  end: number;
  fragments: Fragment[];
}

/** Requests that end together: when they are closed, or when one of them falls silent. */
export interface Connection {
  ask(query: string): Promise<Stretch | null>;
  /** Asks for the stretch that will be downloaded next, so that the link does not idle between two. */
  askAhead(query: string): void;
  /** Gives each fragment, heading and all, as soon as the store has sent its bytes. */
  download(url: string, fragments: Fragment[]): AsyncGenerator<Uint8Array<ArrayBuffer>>;
  close(): void;
}

export function bytesOf(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
}

function rowsOf(fragments: Fragment[]): Row[] {
  const rows: Row[] = [];
  for (const fragment of fragments) {
    const last = rows[rows.length - 1];
    if (last?.end === fragment.start) {
      last.fragments.push(fragment);
      last.end = fragment.end;
    } else {
      rows.push({ start: fragment.start, end: fragment.end, fragments: [fragment] });
    }
  }
  return rows;
}

/** Keeps a failure quiet until its promise is awaited. */
function forLater<T>(answer: Promise<T>): Promise<T> {
  answer.catch(() => undefined);
  return answer;
}

/** The server was reached, and failed. */
export class ServerFault extends Error {}

/** Null where the server has no stream to give. */
export async function fetchStretch(
  address: string,
  query: string,
  signal?: AbortSignal,
): Promise<Stretch | null> {
  const response = await fetch(`${address}?${query}`, { signal });
  if (response.status >= 500 || response.status === 429) throw new ServerFault();
  return response.status === 200 ? response.json() : null;
}

export function connect(address: string): Connection {
  const requests = new AbortController();
  const { signal } = requests;
  const close = (): void => requests.abort();
  let nextStretch: Promise<Stretch | null> | undefined;
  let nextRange: Promise<Response | undefined> | undefined;

  function heard<T>(answer: Promise<T>): Promise<T> {
    const silence = setTimeout(close, SILENCE_MS);
    return answer.finally(() => clearTimeout(silence));
  }

  function fetchRange(url: string, { start, end }: Row): Promise<Response> {
    return heard(fetch(url, { headers: { Range: `bytes=${start}-${end - 1}` }, signal }));
  }

  function fetchAhead(url: string, row: Row | undefined): typeof nextRange {
    const range = row
      ? fetchRange(url, row)
      : nextStretch?.then((stretch) => {
          const [first] = rowsOf(stretch?.fragments ?? []);
          return stretch && first ? fetchRange(stretch.url, first) : undefined;
        });
    return range && forLater(range);
  }

  return {
    close,

    ask(query) {
      const stretch = nextStretch ?? heard(fetchStretch(address, query, signal));
      nextStretch = undefined;
      return stretch;
    },

    askAhead(query) {
      nextStretch ??= forLater(heard(fetchStretch(address, query, signal)));
    },

    async *download(url, fragments) {
      const rows = rowsOf(fragments);
      for (const [index, row] of rows.entries()) {
        const { status, body } = (await nextRange) ?? (await fetchRange(url, row));
        nextRange = undefined;
        if (status !== 206 || !body) throw new Error('The store gave no range.');
        const reader = body.getReader();
        let held: Uint8Array = new Uint8Array();
        for (const { heading: text, start, end } of row.fragments) {
          const heading = bytesOf(text);
          const bytes = new Uint8Array(heading.length + end - start);
          bytes.set(heading);
          for (let filled = heading.length; filled < bytes.length;) {
            if (row.end - end + bytes.length - filled <= OVERLAP_BYTES) {
              nextRange ??= fetchAhead(url, rows[index + 1]);
            }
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
