import type { Ending, Recording } from '@/services/recording';
import { writeBlob } from './files';

const CHUNK_MS = 1000;
const FORMATS = {
  video: ['video/mp4;codecs=avc1.42E01F,mp4a.40.2', 'video/webm;codecs=vp8,opus'],
  audio: ['audio/mp4;codecs=mp4a.40.2', 'audio/webm;codecs=opus'],
};

export function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Records into a folder of numbered chunks, so that a closed tab loses a second at most. */
export function recordStream(
  stream: MediaStream,
  path: string,
  level: () => number = () => 0,
): Required<Recording> {
  const formats = FORMATS[stream.getVideoTracks().length ? 'video' : 'audio'];
  const mimeType = formats.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType });
  const writes: Promise<unknown>[] = [];
  let ending: Ending | null = null;
  let bytes = 0;
  let earlierMs = 0;
  let runningSince: number | null = performance.now();

  function elapsedMs(): number {
    return earlierMs + (runningSince === null ? 0 : performance.now() - runningSince);
  }

  function setRunning(running: boolean): void {
    earlierMs = elapsedMs();
    runningSince = running ? performance.now() : null;
  }

  function end(why: Ending): void {
    ending ??= why;
    setRunning(false);
    recorder.stop();
  }

  recorder.ondataavailable = ({ data }) => {
    if (data.size === 0) return;
    bytes += data.size;
    const name = String(writes.length).padStart(8, '0');
    writes.push(writeBlob(`${path}/${name}`, data).catch(() => end('disk-full')));
  };
  recorder.onerror = () => end('failed');
  for (const track of stream.getTracks()) track.onended = () => end('interrupted');

  const written = new Promise((resolve) => (recorder.onstop = resolve))
    .then(() => Promise.all(writes))
    .then(() => ending ?? 'interrupted');
  recorder.start(CHUNK_MS);

  return {
    path,
    // The lock tells another tab that this take has not been abandoned.
    ended: navigator.locks.request(path, () => written),
    progress: () => ({ seconds: elapsedMs() / 1000, bytes, level: level() }),
    stop: () => end('stopped'),
    setPaused(paused) {
      if (recorder.state === 'inactive') return;
      setRunning(!paused);
      if (paused) recorder.pause();
      else recorder.resume();
    },
  };
}
