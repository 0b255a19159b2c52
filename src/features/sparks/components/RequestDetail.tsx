import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionCells } from '@/components/ActionCells';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { dotted } from '@/lib/dotted';
import { spacing } from '@/lib/tokens';
import { useRequestActions } from '../hooks/useRequestActions';
import type { Request } from '../hooks/useRequests';
import { askedLine } from '../words';
import { AnswerRow } from './AnswerRow';
import { InviteRow } from './InviteRow';

const SHORT_PROMPT = 120;

export function RequestDetail({ request }: { request: Request }): ReactElement {
  const actions = useRequestActions(request);
  const { prompt, invites } = request;
  const open = request.status === 'open';
  const answers = invites.flatMap(({ answer, name }) =>
    answer ? <AnswerRow key={answer.id} answer={answer} from={name} /> : [],
  );
  return (
    <>
      <View style={[styles.padded, styles.head]}>
        <Text variant="label" tone="quiet">
          {dotted(open ? 'Open' : 'Closed', askedLine(request))}
        </Text>
        <Text
          variant="serif"
          heading={1}
          selectable
          style={prompt.length <= SHORT_PROMPT && styles.large}
        >
          {prompt}
        </Text>
      </View>
      <ActionCells actions={actions} />
      <View style={styles.padded}>
        {answers.length > 0 && <SectionLabel>Answers</SectionLabel>}
        {answers}
        <SectionLabel>Asked</SectionLabel>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} open={open} />
        ))}
        {open && (
          <Text variant="caption" tone="quiet" style={styles.note}>
            Each answer arrives here, and as a draft in your Archive.
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.gutter },
  head: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.gutter },
  large: { fontSize: 34, lineHeight: 39 },
  note: { marginTop: spacing.lg },
});
