import { unusable, type Prepared } from '../prepared';
import { sizeOf, type Patch } from '../rewrite';
import type { Source } from '../source';
import {
  bodyOf,
  element,
  elementsIn,
  ID,
  idBytes,
  LONGEST_HEADER,
  numberElement,
  numberOf,
  sizeBytes,
  type Header,
} from './ebml';
import { loadBody, readSegment, type Cluster } from './segment';

const VIDEO_TRACK = 1;
const AUDIO_TRACK = 2;
const USUAL_TICK_NS = 1_000_000;

function statedTicks(info: Buffer): number {
  const duration = bodyOf(info, ID.duration);
  const ticks =
    duration?.length === 4
      ? duration.readFloatBE()
      : duration?.length === 8
        ? duration.readDoubleBE()
        : 0;
  return Number.isFinite(ticks) ? ticks : 0;
}

function infoWith(info: Buffer, ticks: number): Buffer {
  const duration = Buffer.alloc(8);
  duration.writeDoubleBE(ticks);
  const kept = elementsIn(info).filter(({ id }) => id !== ID.duration && id !== ID.checksum);
  return element(ID.info, [...kept.map(({ bytes }) => bytes), element(ID.duration, [duration])]);
}

function cuesFor(clusters: readonly Cluster[], track: number, shift: number): Buffer {
  const points = clusters.flatMap(({ start, keyTimes }) => {
    const time = keyTimes.get(track);
    if (time === undefined) return [];
    return element(ID.cuePoint, [
      numberElement(ID.cueTime, time),
      element(ID.cueTrackPositions, [
        numberElement(ID.cueTrack, track),
        numberElement(ID.cueClusterPosition, start + shift),
      ]),
    ]);
  });
  return element(ID.cues, points);
}

function seekHeadFor(cuesPosition: number): Buffer {
  const target = element(ID.seekId, [idBytes(ID.cues)]);
  const position = numberElement(ID.seekPosition, cuesPosition);
  return element(ID.seekHead, [element(ID.seek, [target, position])]);
}

function voided({ start, end }: Header): Patch {
  const size =
    end - start < 0x7f ? Buffer.of(0x80 | (end - start - 2)) : sizeBytes(end - start - 9);
  return { start, end, bytes: Buffer.concat([idBytes(ID.void), size]) };
}

/** Writes in a cluster's true size, where the recorder left room for it. */
function closed({ start, bodyStart, end }: Cluster): Patch[] {
  if (bodyStart - start !== LONGEST_HEADER) return [];
  return [{ start: bodyStart - 8, end: bodyStart, bytes: sizeBytes(end - bodyStart) }];
}

/**
 * WebM and Matroska. A browser records with no length and no index, so both are worked out and put
 * in front of the untouched frames. Tags go, since a converted phone video has its place there.
 */
export async function prepareWebm(source: Source, detectedType: string): Promise<Prepared> {
  const { preamble, clusters, others, understood } = await readSegment(source);
  const [infoAt, tracksAt] = [ID.info, ID.tracks].map((id) =>
    others.find((part) => part.id === id),
  );
  const [first, last] = [clusters[0], clusters.at(-1)];
  const lastTime = clusters.reduce((latest, cluster) => Math.max(latest, cluster.lastTime), -1);
  if (!infoAt || !tracksAt || !first || !last || lastTime < 0) throw unusable('empty');

  const info = await loadBody(source, infoAt);
  const tracks = await loadBody(source, tracksAt);
  const [picture, sound] = [VIDEO_TRACK, AUDIO_TRACK].map(
    (type) =>
      elementsIn(tracks).find(
        ({ id, body }) => id === ID.trackEntry && numberOf(body, ID.trackType) === type,
      )?.body,
  );
  const mainTrack = numberOf(picture ?? sound, ID.trackNumber);
  if (mainTrack === undefined) throw unusable('empty');

  // What could not be understood stays: a player may find its way back in after the damage.
  const frames = { start: first.start, end: understood < source.size ? source.size : last.end };
  const amongFrames = ({ start }: Header): boolean => start > frames.start && start < frames.end;
  const isContent = ({ id }: Header): boolean => id === ID.chapters || id === ID.attachments;
  const ticks = Math.max(statedTicks(info), lastTime, 1);
  const heading = [
    infoWith(info, ticks),
    element(ID.tracks, [tracks]),
    ...others.filter((part) => isContent(part) && !amongFrames(part)),
  ];
  const cuesPosition = sizeOf({ pieces: [seekHeadFor(0), ...heading] });
  const framesPosition = cuesPosition + cuesFor(clusters, mainTrack, 0).length;

  const kind = picture ? 'video' : 'audio';
  const size = bodyOf(picture, ID.video);
  return {
    kind,
    mimeType: detectedType.replace('video', kind),
    durationSec: (ticks * (numberOf(info, ID.timestampScale) ?? USUAL_TICK_NS)) / 1e9,
    width: numberOf(size, ID.pixelWidth),
    height: numberOf(size, ID.pixelHeight),
    body: {
      pieces: [
        preamble,
        idBytes(ID.segment),
        sizeBytes(framesPosition + frames.end - frames.start),
        seekHeadFor(cuesPosition),
        ...heading,
        cuesFor(clusters, mainTrack, framesPosition - frames.start),
        frames,
      ],
      patches: [
        ...clusters.flatMap(closed),
        ...others.filter((part) => amongFrames(part) && !isContent(part)).map(voided),
      ],
    },
  };
}
