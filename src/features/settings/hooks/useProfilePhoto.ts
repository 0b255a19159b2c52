import { uploadFile } from '@domain/upload/uploadFile';
import { useProfile } from '@/data/profile/useProfile';
import { requireConnection } from '@/data/server/errors';
import { useAction, type RunningAction } from '@/data/server/useAction';
import { useSession } from '@/data/session/session';
import { announce } from '@/lib/announce';
import { newId } from '@/lib/ids';
import { isOnline } from '@/lib/network';
import type { MediaStore } from '@/services/mediaStore';
import { useServices } from '@/services/services';

interface ProfilePhoto {
  hasPhoto: boolean;
  choose: RunningAction<[]>;
  remove: RunningAction<[]>;
}

export function useProfilePhoto(store: MediaStore): ProfilePhoto {
  const { files, pickers } = useServices();
  const { photoKey } = useProfile();
  const path = `${useSession().uid}/profile-photo`;

  const choose = useAction(async () => {
    requireConnection(isOnline());
    const picked = await pickers.profilePhoto();
    if (!picked) return;
    try {
      const sizeBytes = await files.adopt(picked.uri, path);
      await uploadFile({
        store,
        file: { id: newId(), target: { kind: 'profile' }, sizeBytes },
        readPart: (offset, length) => files.readPart(path, offset, length),
      });
      announce('Photo saved');
    } finally {
      await files.remove(path);
    }
  });

  const remove = useAction(async () => {
    requireConnection(isOnline());
    if (photoKey) await store.remove(photoKey);
    announce('Photo removed');
  });

  return { hasPhoto: photoKey !== null, choose, remove };
}
