import type { MemoryView } from '../memories/memoryView';
import { useUploadProgress } from '../memories/useMemories';
import { standingOf, type Standing } from './standing';

export interface LiveStanding extends Standing {
  /** From 0 to 1, while the file is on its way. */
  progress?: number;
}

export function useStanding(memory: MemoryView): LiveStanding {
  const upload = useUploadProgress(memory.id);
  if (!upload) return standingOf(memory);
  const stage = upload.stage === 'compressing' ? 'Preparing' : 'Uploading';
  return { label: `${stage} ${Math.floor(upload.fraction * 100)}%`, progress: upload.fraction };
}
