import { SELF_ID } from '@domain/recipients';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { IconDisc } from '@/components/IconDisc';
import { OwnerAvatar } from './OwnerAvatar';
import type { RecipientOption } from './recipientOptions';

export function RecipientFace({
  option,
  size,
}: {
  option: RecipientOption;
  size: number;
}): ReactElement {
  if (option.list === 'groupIds') return <IconDisc icon="people-outline" size={size} />;
  return option.id === SELF_ID ? (
    <OwnerAvatar size={size} />
  ) : (
    <Avatar name={option.name} size={size} />
  );
}
