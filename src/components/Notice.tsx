import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/lib/announce';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: 'info' | 'danger';
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** Something to know, or something that went wrong, said in place. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const danger = tone === 'danger';
  useAnnouncement(danger ? message : null);
  return (
    <View
      role={danger ? 'alert' : 'status'}
      style={[styles.notice, danger && styles.danger, style]}
    >
      <Icon
        name={icon ?? (danger ? 'alert-circle-outline' : 'information-circle-outline')}
        tone={danger ? 'danger' : 'ink'}
      />
      <View style={styles.words}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text>{message}</Text>
        {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: 14,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
  danger: { backgroundColor: colors.dangerWell },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
