import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { readBirthday } from '@domain/birthday';
import { channelsFor } from '@domain/channels';
import { formatBirthday } from '@domain/contacts/birthdayText';
import { formatPhone } from '@domain/contacts/phone';
import { hasStopped } from '@domain/records/delivery';
import type { Person } from '@domain/records/person';
import { firstName } from '@domain/text';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useLiveRecords } from '@/data/sync/liveRecords';
import { spacing } from '@/lib/tokens';

export function PersonFacts({
  person,
  onEdit,
}: {
  person: Person;
  onEdit?: () => void;
}): ReactElement {
  const stops = useLiveRecords('stops').data ?? [];
  const channels = channelsFor(person, useCapabilities());
  const birthday = readBirthday(person.birthday);
  const name = firstName(person.name);
  return (
    <View style={styles.facts}>
      {hasStopped(person, stops) && (
        <Notice
          icon="notifications-off-outline"
          title={`${name} has stopped your messages`}
          message="Nothing you send will reach them until they allow it again, from the link at the foot of any earlier message."
          style={styles.notice}
        />
      )}
      {channels.length === 0 && onEdit && (
        <Notice
          title={`${name} cannot be reached`}
          message="Texts cannot be sent yet, and there is no email address for them."
          action={{ label: 'Add an email address', onPress: onEdit }}
          style={styles.notice}
        />
      )}
      {person.email ? <Row icon="mail-outline" title={person.email} /> : null}
      {person.phone ? <Row icon="call-outline" title={formatPhone(person.phone)} /> : null}
      {channels.includes('push') && (
        <Row icon="notifications-outline" title="Gets memories in the app" />
      )}
      {birthday && <Row icon="gift-outline" title={`Born ${formatBirthday(birthday)}`} />}
      {person.notes ? (
        <>
          <SectionLabel>Notes</SectionLabel>
          <Text selectable>{person.notes}</Text>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { paddingTop: spacing.xs },
  notice: { marginTop: spacing.md, marginBottom: spacing.xs },
});
