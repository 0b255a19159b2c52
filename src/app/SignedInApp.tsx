import type { ReactElement } from 'react';
import { useProfile } from '@/data/profile/useProfile';
import { useProfileUpkeep } from '@/data/profile/useProfileUpkeep';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useAccountGuard } from '@/data/session/useAccountGuard';
import { NameScreen } from '@/features/auth/screens/NameScreen';
import { useTakeRecovery } from '@/features/capture/hooks/useTakeRecovery';
import { Navigator } from './navigation/Navigator';

export function SignedInApp(): ReactElement {
  useAccountGuard();
  useProfileUpkeep();
  useTakeRecovery();
  // Asked now, so that Compose knows it even if it is first opened offline.
  useCapabilities();
  const { known, displayName } = useProfile();
  return known && !displayName ? <NameScreen /> : <Navigator />;
}
