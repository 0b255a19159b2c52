import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { UploadProgress } from '../outbox/context';
import { useOutbox, useSession } from '../session/session';
import { useDerived, useDerivedWhileShown } from '../sync/derived';
import type { MemoryView } from './memoryView';

/** The whole archive, newest first. A memory that has not changed stays the same object. */
export function useMemories(): readonly MemoryView[] {
  return useDerivedWhileShown(useSession().memories.all);
}

export function useMemory(memoryId: string): MemoryView | undefined {
  const { memories } = useSession();
  return useDerived(useMemo(() => memories.one(memoryId), [memories, memoryId]));
}

/** Undefined unless the memory's file is being compressed or sent right now. */
export function useUploadProgress(memoryId: string): UploadProgress | undefined {
  return useStore(useOutbox().activity, ({ progress }) => progress[memoryId]);
}
