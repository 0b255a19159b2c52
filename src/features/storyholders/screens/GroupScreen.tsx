import { useState, type ReactElement } from 'react';
import { useDirectory } from '@/data/people/useDirectory';
import type { ScreenProps } from '@/lib/routes';
import { Gone } from '../components/Gone';
import { GroupEditor } from '../components/GroupEditor';
import { GroupProfile } from '../components/GroupProfile';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>): ReactElement {
  const groupId = route.params?.groupId;
  const group = useDirectory().groupsById.get(groupId ?? '');
  const [editing, setEditing] = useState(false);
  const stopEditing = (): void => setEditing(false);

  if (!groupId) {
    const show = (id: string): void => navigation.setParams({ groupId: id });
    return <GroupEditor group={undefined} onSaved={show} onCancel={navigation.goBack} />;
  }
  if (!group) return <Gone from="groups" />;
  if (editing) return <GroupEditor group={group} onSaved={stopEditing} onCancel={stopEditing} />;
  return <GroupProfile group={group} onEdit={() => setEditing(true)} />;
}
