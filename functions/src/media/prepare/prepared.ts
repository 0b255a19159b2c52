import type { MemoryKind } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import type { Rewrite } from './rewrite';

/** What a file turned out to be, and what recipients get in its place. */
export interface Prepared {
  kind: MemoryKind;
  mimeType: string;
  body: Rewrite;
  width?: number;
  height?: number;
  durationSec?: number;
  cover?: Buffer;
  screen?: Buffer;
}

const PROBLEMS = {
  empty: 'The recording holds no sound or picture. It may have been cut off before it was saved.',
  damaged: 'The recording is damaged and could not be read.',
  picture: 'The picture is damaged or could not be read.',
  hugePicture: 'The picture is too large. The limit is 256 MB and 268 megapixels.',
  hiddenPlace: 'This kind of picture may say where it was taken. Save it as a JPEG and add that.',
};

/** For a fault in the file itself, which trying again will not mend. */
export function unusable(problem: keyof typeof PROBLEMS): Refusal {
  return new Refusal('failed-precondition', PROBLEMS[problem]);
}
