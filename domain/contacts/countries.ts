import { getCountryCallingCode, isSupportedCountry, type CountryCode } from 'libphonenumber-js/max';
// Hermes has no Intl.DisplayNames.
import names from './countryNames.json';

export type Country = CountryCode;

const namesByCode: Partial<Record<Country, string>> = names;

export function isCountry(code: unknown): code is Country {
  return typeof code === 'string' && isSupportedCountry(code);
}

/** Every place with a numbering plan, in order of name. */
export const countries: readonly Country[] = Object.keys(names).filter(isCountry);

export function countryName(country: Country): string {
  return namesByCode[country] ?? country;
}

/** "+44". */
export function callingCode(country: Country): string {
  return `+${getCountryCallingCode(country)}`;
}
