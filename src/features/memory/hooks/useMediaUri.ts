import { Refusal } from '@domain/refusal';
import type { MemoryView } from '@/data/memories/memoryView';
import { useServices } from '@/services/services';

/** False while the file is only on another of the owner's devices. */
export function hasFile({ pending, mediaKey }: MemoryView): boolean {
  return Boolean(mediaKey ?? pending?.filePath);
}

/** Gives a fresh address for the memory's file: this phone's copy while there is one. */
export function useMediaUri({ pending, mediaKey }: MemoryView): () => Promise<string> {
  const { files, mediaStore } = useServices();
  return async () => {
    const path = pending?.filePath;
    if (path && (await files.size(path)) !== null) return files.uri(path);
    if (mediaKey && mediaStore) return mediaStore.getUrl(mediaKey);
    throw new Refusal('not-found', 'The file has not arrived from the phone that it was made on.');
  };
}
