import { getLocales } from 'expo-localization';
import { isCountry, type Country } from '@domain/contacts/countries';

/** The country that a national phone number is taken to be in, until the owner says otherwise. */
export function deviceCountry(): Country {
  const regions = getLocales().map((locale) => locale.regionCode);
  return regions.find(isCountry) ?? 'US';
}
