import dayjs from 'dayjs';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/dates';
import { useTheme } from '@/lib/theme';
import { fonts, radii, spacing } from '@/lib/tokens';
import type { DateTimeFieldProps } from '@/services/dateTimeField';

interface Parts {
  date: string;
  time: string;
}

function partsOf(at: number): Parts {
  return { date: dayjs(at).format('YYYY-MM-DD'), time: dayjs(at).format('HH:mm') };
}

/** Null while a part is empty, or the year has only its first digits. */
function instantOf({ date, time }: Parts): number | null {
  return /^[1-9]\d{3}-/.test(date) && time ? new Date(`${date}T${time}`).getTime() : null;
}

export function DateTimeField({
  label,
  mode,
  value,
  minimum,
  onChange,
}: DateTimeFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  // What is being typed is left alone until the field is left, so that no digit jumps.
  const [typed, setTyped] = useState<Parts | null>(null);
  const shown = typed ?? partsOf(value);
  const meant = instantOf(shown);
  const skipped = mode === 'datetime' && meant !== null && partsOf(meant).time !== shown.time;

  function input(part: keyof Parts, extra: object): ReactElement {
    return (
      <input
        required
        type={part}
        aria-label={`${label}, ${part}`}
        value={shown[part]}
        onChange={(event) => {
          const parts = { ...shown, [part]: event.target.value };
          const at = instantOf(parts);
          setTyped(parts);
          if (at !== null) onChange(at);
        }}
        onBlur={() => setTyped(null)}
        style={{ ...field, color: colors.ink, background: colors.well, colorScheme: scheme }}
        {...extra}
      />
    );
  }

  return (
    <View style={styles.field}>
      <View style={styles.inputs}>
        {input('date', { min: minimum && partsOf(minimum).date, max: '9999-12-31' })}
        {mode === 'datetime' && input('time', {})}
      </View>
      {skipped && (
        <Text role="status" variant="caption" tone="quiet">
          {`The clocks skip that time, so it becomes ${formatTime(meant)}.`}
        </Text>
      )}
    </View>
  );
}

const field: CSSProperties = {
  flex: '1 1 auto',
  boxSizing: 'border-box',
  minWidth: 0,
  minHeight: 50,
  padding: `0 ${spacing.md}px`,
  border: 0,
  borderRadius: radii.sm,
  font: `16px ${fonts.medium}`,
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
