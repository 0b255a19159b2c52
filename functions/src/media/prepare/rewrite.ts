import type { Source, Span } from './source';

/** Overwrites a span of the source with `bytes`, and with zeros after them. */
export interface Patch extends Span {
  bytes?: Buffer;
}

/** A new file, told as new bytes and spans of the old, so that it never has to be in memory. */
export interface Rewrite {
  pieces: (Buffer | Span)[];
  patches?: Patch[];
}

export function sizeOf({ pieces }: Rewrite): number {
  return pieces.reduce(
    (sum, piece) => sum + (Buffer.isBuffer(piece) ? piece.length : piece.end - piece.start),
    0,
  );
}

/** In order and without overlap. Where two overlapped, the one that starts first holds. */
function disjoint(patches: readonly Patch[]): Patch[] {
  let reached = 0;
  return [...patches]
    .sort((a, b) => a.start - b.start)
    .flatMap((patch) => {
      const start = Math.max(patch.start, reached);
      if (patch.end <= start) return [];
      reached = patch.end;
      return { start, end: patch.end, bytes: patch.bytes?.subarray(start - patch.start) };
    });
}

async function* patched(source: Source, span: Span, patches: Patch[]): AsyncGenerator<Buffer> {
  let next = 0;
  let start = span.start;
  for await (const original of source.stream(span)) {
    const end = start + original.length;
    let chunk = original;
    for (let patch = patches[next]; patch && patch.start < end; patch = patches[++next]) {
      if (patch.end <= start) continue;
      if (chunk === original) chunk = Buffer.from(original);
      const from = Math.max(patch.start, start);
      const target = chunk.subarray(from - start, patch.end - start).fill(0);
      patch.bytes?.subarray(from - patch.start).copy(target);
      if (patch.end > end) break;
    }
    yield chunk;
    start = end;
  }
}

export async function* rewritten(source: Source, rewrite: Rewrite): AsyncGenerator<Buffer> {
  const patches = disjoint(rewrite.patches ?? []);
  for (const piece of rewrite.pieces) {
    if (Buffer.isBuffer(piece)) yield piece;
    else yield* patched(source, piece, patches);
  }
}
