import type { PickedFile, Pickers } from '@/services/pickers';
import { handOver } from './files';

const PORTRAIT_EDGE = 640;

function choose(accept: string): Promise<File | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, accept });
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

function describe(file: File | null): PickedFile | null {
  if (!file) return null;
  return {
    uri: handOver(file),
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
  };
}

async function cropSquare(file: File): Promise<File> {
  const image = await createImageBitmap(file);
  const side = Math.min(image.width, image.height);
  const edge = Math.min(side, PORTRAIT_EDGE);
  const [left, top] = [(image.width - side) / 2, (image.height - side) / 2];
  const canvas = new OffscreenCanvas(edge, edge);
  canvas.getContext('2d')?.drawImage(image, left, top, side, side, 0, 0, edge, edge);
  const type = 'image/jpeg';
  return new File([await canvas.convertToBlob({ type, quality: 0.9 })], 'photo.jpg', { type });
}

export const pickers: Pickers = {
  fromLibrary: () => choose('image/*,video/*').then(describe),
  anyFile: () => choose('').then(describe),
  async profilePhoto() {
    const file = await choose('image/*');
    // What this browser cannot decode, such as HEIC, is left for the server to judge.
    return describe(file && (await cropSquare(file).catch(() => file)));
  },
};
