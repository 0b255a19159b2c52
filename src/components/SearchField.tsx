import { useState, type ReactElement } from 'react';
import { TextInput, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/lib/theme';
import { fonts, radii, sizes, spacing, typography } from '@/lib/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 200;
const LABEL_FITS_UP_TO = 1.3;

interface SearchFieldProps {
  /** Both the placeholder and the spoken label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChangeText, style }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const largeText = useWindowDimensions().fontScale > LABEL_FITS_UP_TO;
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.well, focused && styles.focused, style]}>
      <Icon name="search" size={17} tone="quiet" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={largeText ? 'Search' : label}
        placeholderTextColor={colors.quiet}
        cursorColor={colors.ink}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={2}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="quiet"
          label="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
