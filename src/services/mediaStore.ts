export type { MediaStore } from '@domain/upload/mediaStore';
