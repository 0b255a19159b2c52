import { Refusal } from '@domain/refusal';
import type { Handler } from '../lib/area';
import type { Deps } from '../lib/deps';
import { find, read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { isKeyOf } from './keys';
import { discard, requireStore, retire } from './ledger';
import { uploadIdOf } from './startUpload';

async function removePhoto(deps: Deps, uid: string, key: string): Promise<void> {
  const store = requireStore(deps);
  const purge = await transact(deps, async (tx) => {
    const [user, photos] = await Promise.all([
      read(deps, 'users', uid, tx),
      find(deps, 'uploads', { ownerId: uid, target: 'profile' }, tx),
    ]);
    if (user?.photoKey !== key) {
      const leaving = photos.some(
        ({ status, folder }) => status === 'removing' && key.startsWith(folder),
      );
      return leaving ? () => store.remove(key) : null;
    }
    tx.update(refOf(deps, 'users', uid), stored('users', { photoKey: null }));
    const inUse = photos.filter(({ status }) => status === 'done');
    return retire(deps, tx, inUse, [key]);
  });
  if (purge) await purge();
  else if ((await store.size(key)) !== null) {
    throw new Refusal(
      'failed-precondition',
      'That file is in use. Delete its memory to remove it.',
    );
  }
}

export const removeMedia: Handler<'removeMedia'> = async (deps, uid, { key }) => {
  if (isKeyOf(uid, key)) await removePhoto(deps, uid, key);
  else if (key.includes('/')) throw new Refusal('not-found', 'That file is not in your account.');
  else {
    const upload = await read(deps, 'uploads', uploadIdOf(uid, key));
    if (upload)
      await discard(deps, upload, ({ status }) => status !== 'done' && status !== 'failed');
  }
  return null;
};
