import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listNames } from '@domain/text';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spoken } from '@/lib/announce';
import { useAppNavigation } from '@/lib/routes';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import type { Request } from '../hooks/useRequests';
import { progressLine } from '../words';
import { AnswerRow } from './AnswerRow';

const MOST_FACES = 4;
const MOST_ANSWERS = 3;

export function RequestCard({ request }: { request: Request }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, prompt, status, invites } = request;
  const progress = progressLine(request);
  const failed = invites.filter(({ state }) => state === 'notDelivered').length;
  const trouble = status === 'open' && failed > 0 && `${failed} not delivered`;

  return (
    <View style={styles.card}>
      <Touchable
        label={spoken(prompt, listNames(invites.map(({ name }) => name)), progress, trouble)}
        onPress={() => navigation.navigate('Spark', { sparkId: id })}
        style={styles.question}
      >
        <Text variant="serif" numberOfLines={5}>
          {prompt}
        </Text>
        <View style={styles.standing}>
          <View style={styles.faces}>
            {invites.slice(0, MOST_FACES).map((invite) => (
              <Avatar key={invite.id} name={invite.person?.name ?? ''} size={30} />
            ))}
          </View>
          <Text variant="caption" tone="quiet">
            {progress}
          </Text>
          {trouble && (
            <Text variant="caption" tone="danger">
              {trouble}
            </Text>
          )}
        </View>
      </Touchable>
      {invites.slice(0, MOST_ANSWERS).map(
        ({ answer, name }) =>
          answer && (
            <View key={answer.id} style={styles.answer}>
              <AnswerRow answer={answer} from={name} divider={false} />
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 6,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  question: { gap: spacing.md, paddingTop: spacing.gutter, paddingBottom: 14 },
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  faces: { flexDirection: 'row', gap: 3 },
  answer: { borderTopWidth: 1, borderTopColor: colors.hairline },
}));
