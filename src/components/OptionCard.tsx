import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { spoken } from '@/lib/announce';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string | null;
  /** Leave it out for a card that is a plain button, with no tick. */
  selected?: boolean;
  onPress: () => void;
  disabled?: boolean;
  /** The option's own controls, shown inside the card while it is selected. */
  children?: ReactNode;
}

export function OptionCard({
  icon,
  title,
  subtitle,
  selected,
  children,
  ...rest
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  const choice = selected !== undefined;
  return (
    <View style={[styles.card, selected && styles.selected]}>
      <Touchable
        {...rest}
        role={choice ? 'radio' : 'button'}
        aria-checked={selected}
        label={spoken(title, subtitle)}
        style={styles.head}
      >
        <IconDisc icon={icon} size={36} />
        <View style={styles.words}>
          <Text variant="strong" tone={rest.disabled ? 'quiet' : 'ink'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="quiet">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {choice && <Tick checked={selected} />}
      </Touchable>
      {selected && children ? <View style={styles.body}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { borderRadius: radii.md, borderWidth: 1, borderColor: colors.outline },
  selected: { borderColor: colors.ink },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    // Not faded when disabled, since its subtitle then says why.
    opacity: 1,
  },
  words: { flex: 1 },
  body: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: 14 },
}));
