import { SELF_ID } from '@domain/recipients';
import type { Person } from '@domain/records/person';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/Avatar';
import { IconDisc } from '@/components/IconDisc';
import { OwnerAvatar } from '@/data/views/OwnerAvatar';

const SIZE = 48;

/** A recipient, who may be the owner or someone since removed. */
export function PersonFace({ person }: { person: Person | undefined }): ReactElement {
  if (!person) return <IconDisc icon="person-outline" size={SIZE} />;
  return person.id === SELF_ID ? (
    <OwnerAvatar size={SIZE} />
  ) : (
    <Avatar name={person.name} size={SIZE} />
  );
}
