import { child, isWide, readTime, required } from '../prepare/mp4/boxes';
import { scaleOf, secondsOf, type Track } from '../prepare/mp4/tracks';

/** Fragments play to their end, so an edit may leave out no more of it than this. */
const LONGEST_TRIM_SEC = 0.25;

/**
 * What a track's edit list adds to its times, in its own units. Browsers differ in what they make of
 * such a list in a stream, so the fragments' times have it worked in. Null if it does more than shift.
 */
export function shiftOf(track: Track, movieScale: number): number | null {
  const list = child(track.box, 'edts', 'elst');
  const count = list?.body.readUInt32BE(4);
  if (!list || !count) return 0;
  const timeBytes = isWide(list) ? 8 : 4;
  const scale = scaleOf(track);

  let waitSec = 0;
  for (let index = 0; index < count; index++) {
    const at = 8 + index * (2 * timeBytes + 4);
    const seconds = readTime(list, at) / movieScale;
    const isEmpty = list.body.readInt32BE(at + timeBytes) < 0;
    if (isEmpty) {
      waitSec += seconds;
      continue;
    }
    const from = readTime(list, at + timeBytes);
    const speed = list.body.readInt32BE(at + 2 * timeBytes) / 0x10000;
    const trimSec = secondsOf(required(track.box, 'mdia', 'mdhd')) - from / scale - seconds;
    const onlyShifts = index === count - 1 && speed === 1 && trimSec <= LONGEST_TRIM_SEC;
    return onlyShifts ? Math.round(waitSec * scale) - from : null;
  }
  return null;
}
