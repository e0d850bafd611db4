import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/mobile';
import { compact } from './text';

function parse(typed: string): PhoneNumber | undefined {
  // People write "(+222) 36 12 34 56", and the library wants the plus first.
  return parsePhoneNumberFromString(compact(typed).replace('(+', '+('), { defaultCountry: 'MR', extract: false });
}

/** A mobile number in E.164, or null. A number without a country code is Mauritanian. */
export function readPhone(typed: string): string | null {
  const phone = parse(typed);
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

/** An office's number, which may be a fixed line, in E.164, or null. */
export function readOfficePhone(typed: string): string | null {
  const phone = parse(typed);
  return phone?.isPossible() ? phone.number : null;
}
