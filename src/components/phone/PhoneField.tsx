import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { callingCode, countryName, type Country } from '@domain/contacts/countries';
import { formatPhone, isNational, readPhone } from '@domain/contacts/phone';
import { spacing } from '@/lib/tokens';
import { Chip } from '../Chip';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../TextField';
import { CountrySheet } from './CountrySheet';

interface PhoneFieldProps extends TextFieldProps {
  value: string;
  country: Country;
  onChangeCountry: (country: Country) => void;
}

/** A phone number. Where it names no country, the one assumed is shown and can be changed. */
export function PhoneField({
  country,
  onChangeCountry,
  style,
  ...field
}: PhoneFieldProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const number = readPhone(field.value, country).value;
  const assumed = `${countryName(country)} ${callingCode(country)}`;

  function choose(): void {
    void KeyboardController.dismiss().then(() => setChoosing(true));
  }

  return (
    <View style={style}>
      <TextField inputMode="tel" autoComplete="off" {...field} />
      {isNational(field.value) && (
        <View style={styles.assumed}>
          <Chip
            dropdown
            label={assumed}
            spokenLabel={`${assumed}, change country`}
            onPress={choose}
          />
          {number && (
            <Text variant="caption" tone="quiet">
              {formatPhone(number)}
            </Text>
          )}
        </View>
      )}
      <CountrySheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        value={country}
        onChange={onChangeCountry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  assumed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
