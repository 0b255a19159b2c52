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

export function recordingOf({ uri, name, mimeType, sizeBytes }: PickedFile): NewRecording {
  const extension = /\.([^.]+)$/.exec(name)?.[1] ?? '';
  const kind = kindOf(mimeType ?? '') ?? kindOf(extension) ?? 'upload';
  return { uri, kind, extension, fileName: name, sizeBytes };
}
