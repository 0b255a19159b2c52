import { useMemo, type ReactElement } from 'react';
import { recipientIdsOf, SELF_ID } from '@domain/recipients';
import type { Memory } from '@domain/records/memory';
import type { Person } from '@domain/records/person';
import { firstName } from '@domain/text';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { useMemories } from '@/data/memories/useMemories';
import { useDirectory } from '@/data/people/useDirectory';
import { standings } from '@/data/views/standing';
import { useAppNavigation } from '@/lib/routes';
import { useRemoval } from '../hooks/useRemoval';
import { useShortcuts } from '../hooks/useShortcuts';
import { memorySections } from '../sections';
import { personLine } from '../words';
import { OnceKnown } from './OnceKnown';
import { PersonFacts } from './PersonFacts';
import { Profile } from './Profile';
import { RefusedNotice } from './RefusedNotice';

/** That a memory for several people was opened, or failed, may be true only of the others. */
function statusFor(personId: string, { recipientIds, failedIds }: Memory): string | undefined {
  const aboutThem = recipientIds.length < 2 || failedIds.includes(personId);
  return aboutThem ? undefined : standings.sent.label;
}

export function PersonProfile({ person }: { person: Person }): ReactElement {
  const navigation = useAppNavigation();
  const { groups, groupsById } = useDirectory();
  const memories = useMemories();
  const { id } = person;
  const { record, ask } = useShortcuts({ personIds: [id], groupIds: [] });
  const remove = useRemoval(person);
  const isOwner = id === SELF_ID;
  const name = isOwner ? 'you' : firstName(person.name);
  const edit = (): void => navigation.navigate('PersonEdit', { personId: id });

  const shared = useMemo(() => {
    const theirs = memories.filter((memory) => recipientIdsOf(memory, groupsById).includes(id));
    const answers = memories.filter(({ source }) => source?.personId === id);
    return [...memorySections(theirs, name), { label: `From ${name}`, rows: answers }];
  }, [memories, groupsById, id, name]);

  return (
    <Profile
      portrait={<Avatar name={person.name} size={68} />}
      name={person.name}
      caption={personLine(person)}
      actions={
        isOwner
          ? [record]
          : [record, ask, { icon: 'create-outline', label: 'Edit', onPress: edit }, remove]
      }
      sections={[
        { label: 'Groups', rows: groups.filter(({ memberIds }) => memberIds.includes(id)) },
        ...shared,
      ]}
      statusOf={(memory) => statusFor(id, memory)}
      ending={
        shared.every(({ rows }) => rows.length === 0) && (
          <OnceKnown name="memories">
            <Text tone="quiet" center>
              {`Nothing shared with ${name} yet. What you record will be gathered here.`}
            </Text>
          </OnceKnown>
        )
      }
    >
      <RefusedNotice id={id} onEdit={edit} />
      <PersonFacts person={person} onEdit={isOwner ? undefined : edit} />
    </Profile>
  );
}
