// Taking a picture's notes out without decoding it, so that not one pixel changes.

const MARK = 0xff;
const SCAN = 0xda;
const END = 0xd9;
const PROFILE = 0xe2;
const PROFILE_NAME = 'ICC_PROFILE\0';

/** The frames that every browser decodes, their tables, the restart interval and the scans. */
const PICTURE_MARKERS = [0xc0, 0xc1, 0xc2, 0xc4, 0xdb, 0xdd, SCAN];

/** The only notes that bear on how the picture looks. */
const COLOUR_NOTES = new Map([
  [0xe0, 'JFIF\0'],
  [PROFILE, PROFILE_NAME],
  [0xee, 'Adobe'],
]);

/** Within a scan, a mark is followed by zero or by a restart number. Any other ends the scan. */
function endOfScan(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(MARK, from); at >= 0; at = jpeg.indexOf(MARK, at + 1)) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker !== 0 && marker !== MARK && (marker & 0xf8) !== 0xd0) return at;
  }
  return jpeg.length;
}

/**
 * The picture alone: no EXIF, XMP or IPTC, and nothing after its end, where a motion photo keeps
 * its video. Null for a JPEG so unusual that it is better encoded anew.
 */
export function bareJpeg(jpeg: Buffer): Buffer | null {
  const kept = Buffer.allocUnsafe(jpeg.length);
  let length = jpeg.copy(kept, 0, 0, 2);
  for (let at = 2; jpeg[at] === MARK;) {
    const marker = jpeg[at + 1] ?? 0;
    if (marker === END) return kept.subarray(0, length + jpeg.copy(kept, length, at, at + 2));
    if (at + 4 > jpeg.length) break;
    const headingEnd = at + 2 + jpeg.readUInt16BE(at + 2);
    const end = marker === SCAN ? endOfScan(jpeg, headingEnd) : headingEnd;
    const name = COLOUR_NOTES.get(marker);
    const isColour = name && jpeg.toString('latin1', at + 4, at + 4 + name.length) === name;
    if (isColour || PICTURE_MARKERS.includes(marker)) length += jpeg.copy(kept, length, at, end);
    else if (marker < 0xe0 || marker === MARK) break;
    at = end;
  }
  return null;
}

/** Says which colours a JPEG's numbers mean, without converting them. */
export function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const perSegment = 65_000;
  const count = Math.ceil(profile.length / perSegment);
  const segments = Array.from({ length: count }, (_, index) => {
    const part = profile.subarray(index * perSegment, (index + 1) * perSegment);
    const length = PROFILE_NAME.length + 4 + part.length;
    const heading = Buffer.of(MARK, PROFILE, length >> 8, length & 0xff);
    return Buffer.concat([heading, Buffer.from(PROFILE_NAME), Buffer.of(index + 1, count), part]);
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);
}

const PICTURE_CHUNKS = /^(IHDR|PLTE|IDAT|IEND|tRNS|cHRM|gAMA|iCCP|sRGB|cICP|acTL|fcTL|fdAT)$/;

/** The same for an animated PNG, of which sharp would keep only the first frame. */
export function barePng(png: Buffer): Buffer {
  const kept = Buffer.allocUnsafe(png.length);
  let length = png.copy(kept, 0, 0, 8);
  for (let at = 8, type = ''; type !== 'IEND';) {
    const end = at + 12 + png.readUInt32BE(at);
    type = png.toString('latin1', at + 4, at + 8);
    if (PICTURE_CHUNKS.test(type)) length += png.copy(kept, length, at, end);
    at = end;
  }
  return kept.subarray(0, length);
}
