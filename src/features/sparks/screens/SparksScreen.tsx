import { useState, type ReactElement } from 'react';
import type { Spark } from '@domain/records/spark';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { TabHeader } from '@/data/views/TabHeader';
import { useAppNavigation } from '@/lib/routes';
import { NotHeard } from '../components/NotHeard';
import { RequestCard } from '../components/RequestCard';
import { useRequests } from '../hooks/useRequests';

export function SparksScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { requests, ...listening } = useRequests();
  const [tab, setTab] = useState<Spark['status']>('open');
  const open = requests?.filter(({ status }) => status === 'open');
  const closed = requests?.filter(({ status }) => status === 'closed');
  const ask = (): void => navigation.navigate('NewSpark');
  const action = <Button label="New request" icon="add" size="small" onPress={ask} />;

  const none =
    tab === 'open' ? (
      <EmptyState
        icon="sparkles-outline"
        title="Ask for a"
        accent="memory"
        message="Send someone a question. They answer from their own phone, in words, voice or pictures, and need no app."
        action={{ label: 'Ask a question', onPress: ask }}
      />
    ) : (
      <EmptyState
        icon="lock-closed-outline"
        title="Nothing closed"
        accent="yet"
        message="Once you close a request, it rests here with its answers."
      />
    );

  return (
    <Screen
      header={<TabHeader title="Sparks" actions={action} />}
      scroll={false}
      padded={false}
      edges={['top']}
    >
      <UnderlineTabs
        tabs={[
          { value: 'open', label: 'Open', count: open?.length },
          { value: 'closed', label: 'Closed', count: closed?.length },
        ]}
        value={tab}
        onChange={setTab}
      />
      <RowList
        data={(tab === 'open' ? open : closed) ?? []}
        query={tab}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RequestCard request={item} />}
        empty={requests ? none : <NotHeard {...listening} />}
      />
    </Screen>
  );
}
