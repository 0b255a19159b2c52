import { limits } from '@domain/limits';
import { toStored } from '@domain/records/fields';
import { userSchema } from '@domain/records/user';
import { cleanLine, shorten } from '@domain/text';
import { useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { doc, runTransaction } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import type { Backend } from '@/lib/firebase';
import { useServices } from '@/services/services';
import { useDevice } from '../session/device';
import { useSession } from '../session/session';
import { useOwnRecord } from '../sync/liveRecords';
import { rememberedName } from './firstName';
import { useProfile } from './useProfile';

async function createProfile(
  { auth, db }: Backend,
  uid: string,
  timeZone: string | null,
): Promise<null> {
  await auth.authStateReady();
  const user = auth.currentUser;
  const profile = userSchema.parse({
    id: uid,
    appleSub: user?.providerData.find(({ providerId }) => providerId === 'apple.com')?.uid,
    displayName: shorten(cleanLine(rememberedName() || (user?.displayName ?? '')), limits.name),
    timeZone,
    createdAt: Date.now(),
  });
  await runTransaction(db, async (tx) => {
    const snapshot = await tx.get(doc(db, 'users', uid));
    if (!snapshot.exists()) tx.set(snapshot.ref, toStored({ ...profile, photoKey: undefined }));
  });
  return null;
}

/** Makes the profile at the first sign-in, and keeps its time zone and this phone's theme in step. */
export function useProfileUpkeep(): void {
  const { backend } = useServices();
  const { uid, outbox } = useSession();
  const [{ timeZone }] = useCalendars();
  const missing = useOwnRecord('users') === null;
  const profile = useProfile();
  const { known, theme } = profile;

  useQuery({
    queryKey: ['createProfile'],
    queryFn: () => createProfile(backend, uid, timeZone),
    enabled: missing,
    retry: true,
  });

  useEffect(() => {
    if (known) useDevice.setState({ theme });
  }, [known, theme]);

  // Only when this phone's zone changes: two devices in two zones would overwrite each other for ever.
  const noteZone = useEffectEvent((zone: string) => {
    if (zone !== profile.timeZone) outbox.changeProfile({ timeZone: zone });
  });
  useEffect(() => {
    if (known && timeZone) noteZone(timeZone);
  }, [known, timeZone]);
}
