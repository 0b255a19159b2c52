const PCM = 1;
const MONO = 1;
const SAMPLE_BYTES = 2;

/** One channel of sound as a 16-bit WAV file. */
export function toWav(samples: Float32Array, rate: number): Blob {
  const data = new Int16Array(samples.length);
  samples.forEach((sample, at) => (data[at] = Math.max(-1, Math.min(1, sample)) * 0x7fff));
  const format = new Blob([
    Uint16Array.of(PCM, MONO),
    Uint32Array.of(rate, rate * SAMPLE_BYTES),
    Uint16Array.of(SAMPLE_BYTES, SAMPLE_BYTES * 8),
  ]);
  const body = new Blob([
    'WAVEfmt ',
    Uint32Array.of(format.size),
    format,
    'data',
    Uint32Array.of(data.byteLength),
    data,
  ]);
  return new Blob(['RIFF', Uint32Array.of(body.size), body], { type: 'audio/wav' });
}
