import type { ReactElement } from 'react';
import type { Person } from '@domain/records/person';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { useRefusedIds } from '@/data/people/useDirectory';
import { useAppNavigation } from '@/lib/routes';
import { addressLine, NOT_SAVED, personLine, type Tally } from '../words';

export function PersonRow({ person, tally }: { person: Person; tally?: Tally }): ReactElement {
  const navigation = useAppNavigation();
  const refused = useRefusedIds().includes(person.id);
  return (
    <Row
      title={person.name}
      subtitle={refused ? NOT_SAVED : personLine(person, tally) || addressLine(person)}
      subtitleTone={refused ? 'danger' : 'quiet'}
      leading={<Avatar name={person.name} />}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
    />
  );
}
