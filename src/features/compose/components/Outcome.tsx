import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import type { Route } from '@/data/people/useRoutes';
import { useAnnouncement } from '@/lib/announce';
import { useOnline } from '@/lib/network';
import type { TimingForm } from '../hooks/useTimingForm';
import { whatWillHappen } from '../timing/sentence';

interface OutcomeProps {
  when: TimingForm;
  routes: readonly Route[];
  problem: string | null;
}

/** The line over the button: what pressing it will do, or what stands in the way. */
export function Outcome({ when: { timing, errors }, routes, problem }: OutcomeProps): ReactElement {
  const online = useOnline();
  const obstacle =
    problem ??
    (errors.label && 'The milestone needs a name that fits.') ??
    (errors.date && 'It cannot go out at that time.');
  useAnnouncement(problem);
  return (
    <Text role="status" variant="caption" tone={obstacle ? 'danger' : 'quiet'} center>
      {obstacle ?? whatWillHappen(timing, routes, online)}
    </Text>
  );
}
