import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useProfile } from '@/data/profile/useProfile';
import { useProfileUpkeep } from '@/data/profile/useProfileUpkeep';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useOutbox } from '@/data/session/session';
import { useAccountGuard } from '@/data/session/useAccountGuard';
import { NameScreen } from '@/features/auth/screens/NameScreen';
import { KeepAwake } from '@/features/capture/components/KeepAwake';
import { useTakeRecovery } from '@/features/capture/hooks/useTakeRecovery';
import { Navigator } from './navigation/Navigator';

/** A phone that locks itself suspends the app, and a long video would then never get through. */
function AwakeWhileUploading(): ReactElement | null {
  const { activity } = useOutbox();
  return useStore(activity, ({ progress }) => Object.keys(progress).length > 0) ? (
    <KeepAwake />
  ) : null;
}

export function SignedInApp(): ReactElement {
  useAccountGuard();
  useProfileUpkeep();
  useTakeRecovery();
  // Asked now, so that Compose knows it even if it is first opened offline.
  useCapabilities();
  const { known, displayName } = useProfile();
  return (
    <>
      {known && !displayName ? <NameScreen /> : <Navigator />}
      <AwakeWhileUploading />
    </>
  );
}
