import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { makeStyles, useTheme } from '@/lib/theme';
import { fonts, mostGrowth, radii, sizes, spacing, typography } from '@/lib/tokens';
import { FieldError } from './FieldError';
import { Text } from './Text';

const COUNT_FROM = 0.8;
const TITLE_SIZE = 24;
// A phone grows a multiline field with its text; a browser has to be told.
const GROWING: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, where the placeholder says enough. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string | null;
  /** Shows a count near this length. Longer text is never cut off: the form refuses it. */
  limit?: number;
  /** A filled well, a large underlined title, or bare text. */
  variant?: 'well' | 'title' | 'plain';
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  limit,
  variant = 'well',
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const length = input.value?.length ?? 0;
  const counted = limit !== undefined && length >= limit * COUNT_FROM;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="label" tone="quiet">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.ink}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={variant === 'title' ? mostGrowth(TITLE_SIZE) : 2}
        // Moving on to the next field would otherwise drop the keyboard and raise it again.
        submitBehavior={input.enterKeyHint === 'next' ? 'submit' : undefined}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[variant],
          input.multiline && styles.multiline,
          input.multiline && variant === 'well' && styles.tall,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          inputStyle,
        ]}
      />
      {error || hint || counted ? (
        <View style={styles.below}>
          <View style={styles.message}>
            <FieldError message={error} />
            {!error && hint ? (
              <Text variant="caption" tone="quiet">
                {hint}
              </Text>
            ) : null}
          </View>
          {counted && (
            <Text variant="caption" tone={length > limit ? 'danger' : 'quiet'}>
              {`${length.toLocaleString('en')} of ${limit.toLocaleString('en')}`}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  well: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  title: {
    paddingVertical: spacing.xs,
    fontFamily: fonts.semibold,
    fontSize: TITLE_SIZE,
    borderBottomWidth: 1,
    borderColor: colors.ink,
  },
  plain: { paddingVertical: spacing.sm },
  multiline: { textAlignVertical: 'top', ...GROWING },
  tall: { minHeight: 104 },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  below: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
}));
