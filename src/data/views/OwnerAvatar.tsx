import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { tints } from '@/lib/tokens';
import { useProfile } from '../profile/useProfile';
import { useImageSource } from './useImageSource';

export function OwnerAvatar({ size }: { size: number }): ReactElement {
  const { displayName, photoKey } = useProfile();
  return (
    <Avatar name={displayName} photo={useImageSource(photoKey)} tint={tints.rose} size={size} />
  );
}
