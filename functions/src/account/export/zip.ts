import { MB } from '@domain/limits';
import archiver from 'archiver';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';

export const CHECKSUMS_FILE = 'SHA256SUMS.txt';

/** Media is compressed already, and a shorter text is not worth a compressor. */
const DEFLATE_FROM = 4096;

export interface ZipEntry {
  path: string;
  at: number;
  /** A text, a long text in pieces, or a file's bytes. */
  body: string | Generator<string> | AsyncIterable<Uint8Array>;
}

export interface ZipOrder {
  /** The one folder that the zip unpacks to. */
  folder: string;
  madeAt: number;
  entries: AsyncIterable<ZipEntry>;
  save: (zip: Readable) => Promise<void>;
  onBytes: (count: number) => void;
  signal: AbortSignal;
}

/** Streams the entries, then their checksums, as ZIP64 at the pace of `save`. Returns its size. */
export async function writeZip(order: ZipOrder): Promise<number> {
  const zip = archiver('zip', { forceZip64: true, highWaterMark: MB });
  const output = Readable.from(zip, { objectMode: false });
  const failed = new AbortController();
  const signal = AbortSignal.any([order.signal, failed.signal]);

  async function append({ path, at, body }: ZipEntry): Promise<string> {
    const hash = createHash('sha256');
    async function* hashed(): AsyncGenerator<Uint8Array> {
      for await (const piece of typeof body === 'string' ? [body] : body) {
        const chunk = typeof piece === 'string' ? Buffer.from(piece) : piece;
        hash.update(chunk);
        order.onBytes(chunk.length);
        yield chunk;
      }
    }
    // Archiver does not watch a source for errors: it would wait for the rest for ever.
    const source = Readable.from(hashed(), { objectMode: false });
    source.on('error', (error) => failed.abort(error));
    try {
      const store =
        typeof body === 'string' ? body.length < DEFLATE_FROM : Symbol.asyncIterator in body;
      zip.append(source, { name: `${order.folder}/${path}`, date: new Date(at), store });
      await once(zip, 'entry', { signal });
    } finally {
      source.destroy();
    }
    return `${hash.digest('hex')}  ${path}\n`;
  }

  async function fill(): Promise<void> {
    let checksums = '';
    for await (const entry of order.entries) checksums += await append(entry);
    await append({ path: CHECKSUMS_FILE, at: order.madeAt, body: checksums });
    await zip.finalize();
  }

  output.on('error', (error) => failed.abort(error));
  try {
    await Promise.all([fill(), order.save(output)]);
    return zip.pointer();
  } catch (error) {
    failed.abort(error);
    output.destroy(new Error('The zip was given up'));
    throw signal.reason;
  }
}
