import type { MemoryKind } from '@domain/records/memory';
import type { IconName } from '@/components/Icon';

/** Filled icons. Each has an outline twin, `${name}-outline`. */
export const kindIcons = {
  video: 'videocam',
  audio: 'mic',
  photo: 'image',
  text: 'document-text',
  upload: 'attach',
} as const satisfies Record<MemoryKind, IconName>;
