// For pictures that cannot be encoded anew without loss, such as a camera's raw file. Whatever
// the format, the place is in a TIFF directory, XMP or IPTC, so those are wiped where they lie.

const GPS_DIRECTORY = 0x8825;
/** IPTC and Photoshop's resources, which name a town. */
const PLACE_NAMES = [0x83bb, 0x8649];
const BYTES_OF_TYPE = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const MAX_ENTRIES = 512;
const MAX_DIRECTORIES = 20_000;

interface Entry {
  tag: number;
  /** The value itself if it fits in four bytes, and else where it lies. */
  value: number;
  bytes: number;
}

interface Directory {
  entries: Entry[];
  start: number;
  end: number;
  next: number;
}

function* positionsOf(file: Buffer, text: string): Generator<number> {
  const wanted = Buffer.from(text, 'latin1');
  for (let at = file.indexOf(wanted); at >= 0; at = file.indexOf(wanted, at + 1)) yield at;
}

/** Null unless every entry is well formed, since picture data can spell a TIFF heading by chance. */
function directoryAt(tiff: Buffer, start: number): Directory | null {
  const number = (at: number, bytes: number): number =>
    tiff[0] === 0x49 ? tiff.readUIntLE(at, bytes) : tiff.readUIntBE(at, bytes);
  if (start < 8 || start + 2 > tiff.length) return null;
  const count = number(start, 2);
  const end = start + 2 + count * 12;
  if (count === 0 || count > MAX_ENTRIES || end + 4 > tiff.length) return null;
  const entries: Entry[] = [];
  for (let at = start + 2; at < end; at += 12) {
    const size = BYTES_OF_TYPE[number(at + 2, 2)];
    if (size === undefined) return null;
    entries.push({ tag: number(at, 2), value: number(at + 8, 4), bytes: size * number(at + 4, 4) });
  }
  return { entries, start, end, next: number(end, 4) };
}

function firstDirectory(tiff: Buffer): Directory | null {
  if (tiff.length < 8) return null;
  return directoryAt(tiff, tiff[0] === 0x49 ? tiff.readUInt32LE(4) : tiff.readUInt32BE(4));
}

function blankDirectories(file: Buffer): void {
  let directories = 0;
  let wiped = 0;

  function wipeValue(tiff: Buffer, { value, bytes }: Entry): void {
    if (bytes > 4) wiped += tiff.subarray(value, value + bytes).fill(0).length;
    if (wiped > file.length) throw new RangeError('The notes overlap.');
  }

  function wipeDirectory(tiff: Buffer, directory: Directory | null): void {
    if (!directory) return;
    for (const entry of directory.entries) wipeValue(tiff, entry);
    tiff.fill(0, directory.start, directory.end);
  }

  // Some makers change the heading's third byte. Each preview inside has a heading of its own.
  const outermost = /^(II|MM)/.test(file.toString('latin1', 0, 2)) ? [0] : [];
  for (const positions of [outermost, positionsOf(file, 'II*\0'), positionsOf(file, 'MM\0*')]) {
    for (const start of positions) {
      const tiff = file.subarray(start);
      // Canon's CR3 gives the GPS directory a box to itself.
      const isGps = file.toString('latin1', start - 4, start) === 'CMT4';
      if (isGps) wipeDirectory(tiff, firstDirectory(tiff));
      for (let page = firstDirectory(tiff); page; page = directoryAt(tiff, page.next)) {
        if (++directories > MAX_DIRECTORIES) throw new RangeError('The directories never end.');
        for (const entry of page.entries) {
          if (entry.tag === GPS_DIRECTORY) wipeDirectory(tiff, directoryAt(tiff, entry.value));
          if (PLACE_NAMES.includes(entry.tag)) wipeValue(tiff, entry);
        }
      }
    }
  }
}

/** Stops where the text does, so that a missing closing tag costs none of the picture. */
function blankXmp(file: Buffer): void {
  const closing = '</rdf:RDF>';
  const closesAt = (end: number): boolean =>
    file[end - 1] === 0x3e && file.toString('latin1', end - closing.length, end) === closing;
  for (const start of positionsOf(file, '<rdf:RDF')) {
    let end = start + 1;
    while ((file[end] ?? 0) >= 0x09 && !closesAt(end)) end++;
    file.fill(' ', start, end);
  }
}

/** IPTC as Photoshop wraps it, in its own files and in JPEG previews. */
function blankIptc(file: Buffer): void {
  for (const start of positionsOf(file, '8BIM\x04\x04\0\0')) {
    file.subarray(start + 12, start + 12 + file.readUInt32BE(start + 8)).fill(0);
  }
}

export function withoutPlace(original: Buffer): Buffer {
  const file = Buffer.from(original);
  blankDirectories(file);
  blankXmp(file);
  blankIptc(file);
  return file;
}
