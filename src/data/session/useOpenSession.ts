import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { useServices } from '@/services/services';
import { useDevice, useDeviceLoaded, type SignedIn } from './device';
import { openSession } from './openSession';
import type { Session } from './session';

type Opened = { account: SignedIn } & ({ session: Session } | { error: unknown });

/** Two sessions never hold the same files at once. */
let previousClosed: Promise<unknown> = Promise.resolve();

/** The signed-in account's session: null when signed out, and undefined until that is known. */
export function useOpenSession(): Session | null | undefined {
  const services = useServices();
  const loaded = useDeviceLoaded();
  const account = useDevice((device) => device.account);
  const [opened, setOpened] = useState<Opened>();

  useEffect(() => {
    if (!loaded) return undefined;
    return onAuthStateChanged(services.backend.auth, (user) => {
      const known = useDevice.getState().account;
      if (known?.uid === user?.uid && known?.email === user?.email) return;
      useDevice.setState({ account: user && { uid: user.uid, email: user.email } });
    });
  }, [services, loaded]);

  useEffect(() => {
    if (!account) return undefined;
    const opening = previousClosed.then(() => openSession(services, account));
    opening.then(
      (session) => setOpened({ account, session }),
      (error: unknown) => setOpened({ account, error }),
    );
    return () => {
      const signedOut = useDevice.getState().account?.uid !== account.uid;
      previousClosed = Promise.allSettled([
        opening.then((session) => (signedOut ? session.forget() : session.close())),
      ]);
    };
  }, [services, account]);

  if (!loaded) return undefined;
  if (!account) return null;
  if (opened?.account !== account) return undefined;
  if ('error' in opened) throw opened.error;
  return opened.session;
}
