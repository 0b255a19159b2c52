import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { formatLongDate } from '@domain/format';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTime } from '@/lib/dates';
import { makeStyles, useTheme } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import type { DateTimeFieldProps } from '@/services/dateTimeField';

const PARTS = {
  date: { icon: 'calendar-outline', format: formatLongDate },
  time: { icon: 'time-outline', format: formatTime },
} as const;

export function DateTimeField({
  label,
  mode,
  value,
  minimum,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const picker = {
    value: new Date(value),
    // iOS would show the minimum in place of an earlier value, without reporting the change.
    minimumDate:
      minimum === undefined ? undefined : dayjs(Math.min(minimum, value)).startOf('day').toDate(),
    onValueChange: (_event: unknown, chosen: Date) => onChange(chosen.setUTCSeconds(0, 0)),
  };

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.field}>
        <DateTimePicker
          {...picker}
          mode={mode}
          display="compact"
          accessibilityLabel={label}
          accentColor={colors.ink}
          themeVariant={scheme}
        />
      </View>
    );
  }

  // Android has one dialog for the date and another for the time. Each keeps the other's part.
  const parts = mode === 'date' ? (['date'] as const) : (['date', 'time'] as const);
  return (
    <View style={styles.field}>
      {parts.map((part) => (
        <Touchable
          key={part}
          label={`${label}, ${part}`}
          aria-valuetext={PARTS[part].format(value)}
          onPress={() => DateTimePickerAndroid.open({ ...picker, mode: part })}
          style={styles.part}
        >
          <Text variant="large">{PARTS[part].format(value)}</Text>
          <Icon name={PARTS[part].icon} tone="quiet" />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  part: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
}));
