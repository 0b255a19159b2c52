import type { ReactElement } from 'react';
import { useDirectory } from '@/data/people/useDirectory';
import type { ScreenProps } from '@/lib/routes';
import { Gone } from '../components/Gone';
import { PersonProfile } from '../components/PersonProfile';

export function PersonScreen({ route }: ScreenProps<'Person'>): ReactElement {
  const person = useDirectory().peopleById.get(route.params.personId);
  return person ? <PersonProfile person={person} /> : <Gone from="people" />;
}
