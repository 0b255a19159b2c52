import type { Area } from '../lib/area';
import { completeUpload } from './completeUpload';
import { removeMedia } from './removeMedia';
import { startUpload, uploadIdOf } from './startUpload';
import { tendUploads } from './tendUploads';
import { signParts } from './uploadParts';
import { mediaUrls } from './urls';

export const mediaArea = {
  handlers: {
    startUpload: (deps, uid, { id, target, sizeBytes }) =>
      startUpload(deps, {
        id: uploadIdOf(uid, id),
        ownerId: uid,
        target: target.kind,
        memoryId: target.kind === 'profile' ? null : target.memoryId,
        inviteId: null,
        sizeBytes,
      }),
    signParts: (deps, uid, { id, ...run }) => signParts(deps, uploadIdOf(uid, id), run),
    completeUpload: (deps, uid, { id }) => completeUpload(deps, uploadIdOf(uid, id)),
    mediaUrls,
    removeMedia,
  },
  chores: { tendUploads },
} satisfies Area;
