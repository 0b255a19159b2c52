import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rewritten, sizeOf } from './rewrite';
import { sourceOf } from './source';

const SIZE = 200;
const file = Buffer.from(Array.from({ length: SIZE }, (_, index) => index + 1));
const span = fc
  .tuple(fc.nat(SIZE), fc.nat(SIZE))
  .map(([a, b]) => ({ start: Math.min(a, b), end: Math.max(a, b) }));

function storeOf(bytes: Buffer, chunkBytes: number) {
  function* chunks(start: number, end: number) {
    for (let at = start; at < end; at += chunkBytes)
      yield bytes.subarray(at, Math.min(end, at + chunkBytes));
  }
  return { read: async (_key, { start, end }) => Readable.from(chunks(start, end + 1)) };
}

test('streaming gives what editing in memory would, however the store cuts the bytes', async () => {
  const patches = fc.array(fc.tuple(span, fc.uint8Array({ maxLength: 12 })), { maxLength: 6 });
  const chunkBytes = fc.integer({ min: 1, max: 64 });
  await fc.assert(
    fc.asyncProperty(fc.array(span), patches, chunkBytes, async (pieces, edits, chunk) => {
      const rewrite = {
        pieces,
        patches: edits.map(([at, bytes]) => ({ ...at, bytes: Buffer.from(bytes) })),
      };
      const edited = Buffer.from(file);
      for (const { start, end, bytes } of rewrite.patches
        .toSorted((a, b) => a.start - b.start)
        .reverse()) {
        bytes.copy(edited.subarray(start, end).fill(0));
      }

      const result = await buffer(rewritten(sourceOf(storeOf(file, chunk), 'key', SIZE), rewrite));

      expect(result).toEqual(
        Buffer.concat(pieces.map(({ start, end }) => edited.subarray(start, end))),
      );
      expect(result).toHaveLength(sizeOf(rewrite));
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('a read that the store cuts short is an error, never a shorter file', async () => {
  const source = sourceOf(storeOf(file.subarray(0, 100), 50), 'key', SIZE);
  await expect(buffer(rewritten(source, { pieces: [{ start: 0, end: SIZE }] }))).rejects.toThrow(
    'a part',
  );
});
