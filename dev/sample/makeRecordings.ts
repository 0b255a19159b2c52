// Remakes dev/sample/recordings, which is committed since this alone needs ffmpeg:
// npx tsx dev/sample/makeRecordings.ts
import { levelOfSamples, toWaveform } from '@domain/waveform';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { drawLandscape } from './landscape';

const RATE = 32_000;
const RING_SEC = 2.5;
const CLIP = { seconds: 12, fps: 24, width: 540 };

/** Semitones above the C over middle C, one a beat. A dot is a rest. */
const TUNES = {
  waltz: {
    beatSec: 0.42,
    notes:
      '4 7 12 11 . 7 9 . 5 7 . . 2 5 9 7 . 4 2 4 0 2 . . . . . 4 7 12 14 . 12 16 . 12 9 . . 7 9 5 4 . 2 0 . . . . . 12 . 7 9 . 4 5 4 2 0',
  },
  lullaby: {
    beatSec: 0.55,
    notes: '7 . 4 7 9 7 4 . 2 . 4 0 2 . . . 7 . 4 7 9 12 9 . 7 4 2 4 0 . . . 9 . 7 . 4 2 0',
  },
  ramble: {
    beatSec: 0.3,
    notes:
      '0 2 4 7 . 7 9 7 4 . 2 4 . . . . 9 12 9 7 . 4 7 4 2 . 0 2 . . . . . . 0 2 4 7 . 9 12 14 16 . 14 12 . . . 9 7 9 4 . 2 . 0',
  },
};
const CLIPS = { lake: 'ramble', winter: 'lullaby', coast: 'waltz', harbour: 'waltz' } as const;

const fileOf = (name: string): string => path.join(__dirname, 'recordings', name);

function tine(semitones: number, age: number): number {
  if (age < 0 || age > RING_SEC) return 0;
  const angle = 2 * Math.PI * 523.25 * 2 ** (semitones / 12) * age;
  const tone =
    Math.sin(angle / 2) + 0.5 * Math.sin(angle) + 0.2 * Math.sin(2 * angle) * 0.01 ** age;
  return 0.2 * tone * Math.min(1, age * 150) * 0.07 ** age;
}

function musicBox({ beatSec, notes }: (typeof TUNES)['waltz']): Float32Array {
  const beats = notes.split(' ');
  return Float32Array.from({ length: (beats.length * beatSec + RING_SEC) * RATE }, (_, index) =>
    beats.reduce(
      (sum, note, beat) =>
        sum + (note === '.' ? 0 : tine(Number(note), index / RATE - beat * beatSec)),
      0,
    ),
  );
}

function ffmpeg(input: NodeJS.ArrayBufferView, options: string, output: string): void {
  const args = `-v error -y ${options} -movflags +faststart -bitexact ${output}`.split(/\s+/);
  execFileSync('ffmpeg', args, { input, cwd: fileOf('') });
}

async function main(): Promise<void> {
  const waveforms = Object.entries(TUNES).map(([name, tune]) => {
    const samples = musicBox(tune);
    ffmpeg(samples, `-f f32le -ar ${RATE} -i - -c:a aac -b:a 40k`, `${name}.m4a`);
    const levels = Array.from({ length: samples.length / 2_000 }, (_, index) =>
      levelOfSamples(samples.subarray(index * 2_000, (index + 1) * 2_000)),
    );
    return [name, toWaveform(levels)];
  });
  writeFileSync(fileOf('waveforms.json'), JSON.stringify(Object.fromEntries(waveforms)));

  for (const scene of Object.keys(CLIPS) as (keyof typeof CLIPS)[]) {
    const frames = Array.from({ length: CLIP.seconds * CLIP.fps }, (_, frame) =>
      drawLandscape(scene, CLIP.width, frame / CLIP.fps)
        .png({ compressionLevel: 1 })
        .toBuffer(),
    );
    ffmpeg(
      Buffer.concat(await Promise.all(frames)),
      `-f image2pipe -framerate ${CLIP.fps} -i - -i ${CLIPS[scene]}.m4a -t ${CLIP.seconds}
       -c:v libx264 -crf 23 -pix_fmt yuv420p -af afade=t=out:st=${CLIP.seconds - 2}:d=2 -b:a 40k`,
      `${scene}.mp4`,
    );
  }
}

void main();
