import { MB } from '@domain/limits';
import { unusable } from '../prepared';
import type { Source, Span } from '../source';
import { headerOf, ID, LONGEST_HEADER, numberIn, valueAt, widthAt, type Header } from './ebml';

export interface Cluster extends Header {
  /** By track number, the time of the first frame at which playing can start. */
  keyTimes: Map<number, number>;
  lastTime: number;
}

export interface Segment {
  /** The bytes before the segment, which name the format. */
  preamble: Span;
  clusters: Cluster[];
  /** Everything in the segment but its clusters. */
  others: Header[];
  /** Where the part that could be understood ends. */
  understood: number;
}

const MAX_ELEMENTS = 500_000;
const MAX_BLOCKS = 20_000_000;
const MAX_HEADING_BYTES = MB;

/** Enough for an element's header and, after it, a block's track, time and flags. */
const BLOCK_HEAD = LONGEST_HEADER + 11;

async function headerAt(source: Source, at: number): Promise<Header | null> {
  return headerOf(await source.read(at, LONGEST_HEADER), at);
}

export async function loadBody(source: Source, { bodyStart, end }: Header): Promise<Buffer> {
  if (end - bodyStart > MAX_HEADING_BYTES) throw unusable('damaged');
  return Buffer.from(await source.read(bodyStart, end - bodyStart));
}

/** An open cluster ends where the next part of the segment starts, or after its last whole block. */
async function readCluster(source: Source, header: Header, count: () => void): Promise<Cluster> {
  const cluster: Cluster = { ...header, end: header.bodyStart, keyTimes: new Map(), lastTime: -1 };
  let clusterTime = 0;

  function note(block: Buffer, isKey?: boolean): void {
    const at = widthAt(block, 0);
    const track = valueAt(block, 0);
    const time = Math.max(0, clusterTime + block.readInt16BE(at));
    cluster.lastTime = Math.max(cluster.lastTime, time);
    const key = isKey ?? block.readUInt8(at + 2) >= 0x80;
    if (key && !cluster.keyTimes.has(track)) cluster.keyTimes.set(track, time);
  }

  async function noteGroup(group: Header): Promise<void> {
    let block: Buffer | undefined;
    let isKey = true;
    for (let at = group.bodyStart; at < group.end; count()) {
      const part = await headerAt(source, at);
      if (part?.id === ID.block) block = await source.read(part.bodyStart, BLOCK_HEAD);
      if (part?.id === ID.referenceBlock) isKey = false;
      at = part?.end ?? Infinity;
    }
    if (block) note(block, isKey);
  }

  for (; cluster.end < header.end; count()) {
    const bytes = await source.read(cluster.end, BLOCK_HEAD);
    const part = headerOf(bytes, cluster.end);
    // Only the parts of a segment have ids of four bytes.
    if (!part || part.id > 0xffffff || part.end > source.size) break;
    const body = bytes.subarray(part.bodyStart - part.start, part.end - part.start);
    if (part.id === ID.timestamp) clusterTime = numberIn(body);
    else if (part.id === ID.simpleBlock) note(body);
    else if (part.id === ID.blockGroup) await noteGroup(part);
    cluster.end = part.end;
  }
  return header.end <= source.size ? { ...cluster, end: header.end } : cluster;
}

export async function readSegment(source: Source): Promise<Segment> {
  const file = await headerAt(source, 0);
  const whole = file && !file.open ? await headerAt(source, file.end) : null;
  if (whole?.id !== ID.segment) throw unusable('empty');

  let blocks = 0;
  function count(): void {
    if (++blocks > MAX_BLOCKS) throw unusable('damaged');
  }

  const clusters: Cluster[] = [];
  const others: Header[] = [];
  let at = whole.bodyStart;
  for (let header; (header = await headerAt(source, at));) {
    if (clusters.length + others.length > MAX_ELEMENTS) throw unusable('damaged');
    if (header.id === ID.cluster) {
      const cluster = await readCluster(source, header, count);
      clusters.push(cluster);
      at = cluster.end;
    } else {
      const belongs = header.id > 0xffffff || header.id === ID.void || header.id === ID.checksum;
      if (!belongs || header.id === ID.file || header.end > source.size) break;
      others.push(header);
      at = header.end;
    }
  }
  return { preamble: { start: 0, end: whole.start }, clusters, others, understood: at };
}
