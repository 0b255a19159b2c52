import { useMemories } from '@/data/memories/useMemories';

/** How many memories have something on this phone that the server lacks. */
export function useOnPhoneCount(): number {
  return useMemories().filter(({ pending }) => pending?.waiting).length;
}
