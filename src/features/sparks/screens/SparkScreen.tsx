import { useState, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { ScreenProps } from '@/lib/routes';
import { NotHeard } from '../components/NotHeard';
import { RequestDetail } from '../components/RequestDetail';
import { useRequests } from '../hooks/useRequests';

export function SparkScreen({ navigation, route }: ScreenProps<'Spark'>): ReactElement {
  const { requests, ...listening } = useRequests();
  const request = requests?.find(({ id }) => id === route.params.sparkId);
  // A request that was just made may take a moment to arrive. Only one seen here can have gone.
  const [seen, setSeen] = useState(false);
  if (request && !seen) setSeen(true);

  return (
    <Screen
      header={<TopBar title={request ? undefined : 'Request'} onBack={navigation.goBack} />}
      padded={!request}
    >
      {request ? (
        <RequestDetail request={request} />
      ) : seen ? (
        <EmptyState
          icon="sparkles-outline"
          title="This request was deleted"
          message="Its answers are still in your Archive."
        />
      ) : (
        <NotHeard {...listening} />
      )}
    </Screen>
  );
}
