import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export { readOfficePhone, readPhone } from './phone-reader';

const MAURITANIA = '+222';

/** Its country's ISO code. A satellite number has none. */
export function countryOf(phone: string): string | undefined {
  return parsePhoneNumberFromString(phone)?.country;
}

export function isCountry(code: string): boolean {
  return isSupportedCountry(code);
}

export function isMauritanian(phone: string): boolean {
  return phone.startsWith(MAURITANIA);
}

/** "36 12 34 56" for a Mauritanian number; a foreign one keeps its country code. */
export function localPhone(phone: string): string {
  return isMauritanian(phone) ? phone.slice(MAURITANIA.length).replace(/(\d\d)(?=\d)/g, '$1 ') : phone;
}

/** "+222 36 12 34 56" */
export function internationalPhone(phone: string): string {
  return isMauritanian(phone) ? `${MAURITANIA} ${localPhone(phone)}` : phone;
}
