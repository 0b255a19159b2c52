import { formatBytes } from '@domain/format';
import { limits } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import type { NewRecording } from '@/data/outbox/captureActions';
import type { PickedFile } from '@/services/pickers';

/** What the app can show or play, by extension or media type. The server decides from the bytes. */
const KINDS = [
  ['photo', /^(image\/)?(jpe?g|png|heic|heif|webp|avif|gif)$/],
  ['audio', /^audio\/|^(m4a|mp3|aac|wav|ogg|opus|flac)$/],
  ['video', /^(video\/)?(x-)?(mp4|m4v|mov|quicktime|webm|3gpp?)$/],
] as const;

function kindOf(hint: string): NewRecording['kind'] | undefined {
  return KINDS.find(([, pattern]) => pattern.test(hint.toLowerCase()))?.[0];
}

/** Refuses a file that is too large before any of it is copied. */
export function recordingOf({ uri, name, mimeType, sizeBytes }: PickedFile): NewRecording {
  if (sizeBytes !== null && sizeBytes > limits.fileBytes) {
    const [size, limit] = [formatBytes(sizeBytes), formatBytes(limits.fileBytes)];
    throw new Refusal(
      'invalid-argument',
      `That file is ${size === limit ? `just over ${limit}` : size}, and a memory can be up to ${limit}.`,
    );
  }
  const extension = /\.([^.]+)$/.exec(name)?.[1] ?? '';
  const kind = kindOf(mimeType ?? '') ?? kindOf(extension) ?? 'upload';
  return { uri, kind, extension, fileName: name };
}
