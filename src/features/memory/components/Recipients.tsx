import { channelLabels } from '@domain/channels';
import { SELF_ID } from '@domain/recipients';
import { listNames } from '@domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { shownAddress } from '@/data/people/routeWords';
import { useDirectory } from '@/data/people/useDirectory';
import type { Route } from '@/data/people/useRoutes';
import { useAppNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { PersonFace } from './PersonFace';

/** Whom an unsent memory would reach, and how. */
export function Recipients({
  routes,
  groupIds,
}: {
  routes: readonly Route[];
  groupIds: readonly string[];
}): ReactElement {
  const navigation = useAppNavigation();
  const { groupsById } = useDirectory();
  const groups = groupIds.flatMap((id) => groupsById.get(id)?.name ?? []);
  return (
    <>
      <SectionLabel>Will go to</SectionLabel>
      {routes.length === 0 && (
        <Notice tone="danger" message="No one is left to get it. Edit it to choose someone." />
      )}
      {routes.map(({ person, channel, obstacle }) => (
        <Row
          key={person.id}
          leading={<PersonFace person={person} />}
          title={person.name}
          subtitle={
            channel
              ? [channelLabels[channel], shownAddress(person, channel)].filter(Boolean).join(' · ')
              : obstacle
          }
          subtitleTone={channel ? 'quiet' : 'danger'}
          onPress={
            person.id === SELF_ID
              ? undefined
              : () => navigation.push('Person', { personId: person.id })
          }
        />
      ))}
      {groups.length > 0 && (
        <Text variant="caption" tone="quiet" style={styles.note}>
          {`It goes to whoever is in ${listNames(groups)} on the day.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { marginTop: spacing.sm } });
