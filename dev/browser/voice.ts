import { levelOfSamples } from '@domain/waveform';
import type { Voice } from '@/services/voice';
import { mediaPermission } from './permission';
import { recordStream, release } from './recorder';

export const voice: Voice = {
  permission: mediaPermission('microphone'),

  async record(stem) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const meter = new AnalyserNode(context, { fftSize: 4096 });
    const samples = new Float32Array(meter.fftSize);
    context.createMediaStreamSource(stream).connect(meter);

    const recording = recordStream(stream, stem, () => {
      meter.getFloatTimeDomainData(samples);
      return levelOfSamples(samples);
    });
    void recording.ended.then(() => {
      release(stream);
      return context.close();
    });
    return recording;
  },
};
