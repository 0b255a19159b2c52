import { child, children, makeBox, required, words, type Box } from '../prepare/mp4/boxes';
import type { Track } from '../prepare/mp4/tracks';

export interface Codec {
  /** As a MIME type names it. */
  name: string;
  /** The track's sample description, as MediaSource takes it. */
  description: Buffer;
}

const PICTURE_FIELD_BYTES = 78;
const HEIGHT_AT = 26;
const HD_LINES = 720;
/** BT.601 in its limited range. Colours that the picture itself names outrank these. */
const SD_COLOURS = makeBox('colr', [Buffer.from('nclx'), Buffer.of(0, 6, 0, 6, 0, 6, 0)]);
/** By the description's version. QuickTime's own versions add fields. */
const SOUND_FIELD_BYTES = [28, 44];
const MPEG4_SOUND = 0x40;
/** Low complexity, and both kinds of high efficiency. */
const AAC_KINDS = [2, 5, 29];

/** The boxes that follow a box's own fields. */
function after(box: Box, fieldBytes: number): Box {
  return { ...box, body: box.body.subarray(fieldBytes) };
}

function described(name: string, entry: Buffer): Codec {
  return { name, description: makeBox('stsd', [words([0, 1]), entry]) };
}

function h264(entry: Box): Codec | null {
  const settings = child(after(entry, PICTURE_FIELD_BYTES), 'avcC');
  if (!settings) return null;
  // QuickTime may end the list with four zeros, which are no box.
  const parts = children(after(entry, PICTURE_FIELD_BYTES)).map((part) => part.bytes);
  // Where a small picture names no colours, Chromium takes HD's in a stream and SD's in a file.
  const isSmall = entry.body.readUInt16BE(HEIGHT_AT) < HD_LINES;
  if (isSmall && !child(after(entry, PICTURE_FIELD_BYTES), 'colr')) parts.push(SD_COLOURS);
  const bytes = makeBox('avc1', [entry.body.subarray(0, PICTURE_FIELD_BYTES), ...parts]);
  return described(`avc1.${settings.body.toString('hex', 1, 4)}`, bytes);
}

/** What follows a descriptor's tag and its length, which goes on while the top bit is set. */
function contentOf(descriptor: Buffer): Buffer {
  let at = 1;
  while (descriptor.readUInt8(at++) & 0x80);
  return descriptor.subarray(at);
}

function aac(entry: Box): Codec | null {
  const fieldBytes = SOUND_FIELD_BYTES[entry.body.readUInt16BE(8)];
  if (!fieldBytes) return null;
  const parts = after(entry, fieldBytes);
  const settings = child(parts, 'esds') ?? child(parts, 'wave', 'esds');
  if (!settings) return null;

  const stream = contentOf(settings.body.subarray(4));
  const hasOptionalFields = stream.readUInt8(2) >= 0x20;
  if (hasOptionalFields) return null;
  const decoder = contentOf(stream.subarray(3));
  if (decoder[0] !== MPEG4_SOUND) return null;
  const kind = contentOf(decoder.subarray(13)).readUInt8(0) >> 3;
  if (!AAC_KINDS.includes(kind)) return null;

  // Without QuickTime's version, vendor and compression fields, it is an MP4's description.
  const fields = Buffer.from(entry.body.subarray(0, 28)).fill(0, 8, 16).fill(0, 20, 24);
  return described(`mp4a.40.${kind}`, makeBox('mp4a', [fields, settings.bytes]));
}

/** Null unless the track is H.264 or AAC, with the same settings throughout. */
export function codecOf({ table }: Track): Codec | null {
  const [entry, another] = children(after(required(table, 'stsd'), 8));
  if (!entry || another) return null;
  if (entry.type === 'avc1') return h264(entry);
  return entry.type === 'mp4a' ? aac(entry) : null;
}
