import fc from 'fast-check';
import { expect, it } from 'vitest';
import { asTyped } from '../../../testing/typing';
import { internationalPhone, localPhone } from '../../rules/phone';
import { foldSpelling } from '../../rules/text';
import { check } from './field-problems';
import {
  amountInput,
  dayInput,
  digitsInput,
  instantInput,
  languageInput,
  lineInput,
  paragraphInput,
  phoneInput,
  townInput,
  walletPhoneInput,
  wholeNumberInput,
} from './fields';

const read = (field, typed) => {
  const result = check(field, typed);
  return 'value' in result ? result.value : result.issues[0]?.code;
};
const fare = amountInput(1);
const mobile = fc.stringMatching(/^[234][0-46-9]\d{6}$/);

it('a phone reads the same however it is typed, and as it is shown', () => {
  const typedPhones = fc
    .tuple(fc.constantFrom('', '+222', '00222'), mobile)
    .chain(([prefix, digits]) => fc.tuple(fc.constant(`+222${digits}`), asTyped(prefix + digits)));
  fc.assert(
    fc.property(typedPhones, ([phone, typed]) => {
      for (const text of [typed, localPhone(phone), internationalPhone(phone)])
        expect(read(phoneInput, text)).toBe(phone);
    }),
  );
});

it('an amount reads the same in any digits, with a point or a comma', () => {
  const typedAmounts = fc
    .tuple(fc.integer({ min: 100, max: 999_999_999 }), fc.constantFrom('.', ',', '٫'))
    .chain(([cents, mark]) =>
      fc.tuple(fc.constant(String(cents / 100)), asTyped((cents / 100).toFixed(2).replace('.', mark))),
    );
  fc.assert(fc.property(typedAmounts, ([amount, typed]) => read(fare, typed) === amount));
});

it('no input makes a field throw, and what it accepts it reads back unchanged', () => {
  const fields = [
    phoneInput,
    townInput,
    fare,
    dayInput,
    instantInput,
    digitsInput(6),
    lineInput(80),
    paragraphInput(500),
  ];
  const anything = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.stringMatching(/^[\d.,: +TZ-]{1,25}$/),
  );
  fc.assert(
    fc.property(anything, (input) => {
      for (const field of [...fields, wholeNumberInput(1, 9)]) {
        const result = check(field, input);
        if ('value' in result) expect(check(field, result.value)).toEqual(result);
      }
    }),
    { numRuns: 500 },
  );
});

it('spellings that differ by case, accents or spacing fold alike', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-zéèïôç' -]{1,20}$/), (name) => {
      const plain = name.normalize('NFD').replace(/[^a-z]/g, '');
      expect([name, name.toUpperCase(), name.normalize('NFD')].map(foldSpelling)).toEqual([plain, plain, plain]);
    }),
  );
});

it.each([
  ['22212345', phoneInput, '+22222212345'],
  ['45 25 00 01', phoneInput, 'invalid_phone'],
  ['+33 6 12 34 56 78', phoneInput, '+33612345678'],
  ['+33 6 12 34 56 78', walletPhoneInput, 'wallet_not_mauritanian'],
  ['۸۰۰', fare, '800'],
  ['1 200', fare, '1200'],
  ['1,200', fare, 'ambiguous_number'],
  ['-5', fare, 'invalid_number'],
  ['0.5', fare, 'too_small'],
  ['2.5', wholeNumberInput(1, 9), 'not_whole'],
  [' NÉMA ', townInput, 'nema'],
  ['2027-02-30', dayInput, 'invalid_date'],
  ['10/03/2027', dayInput, 'invalid_date'],
  ['2027-03-10 07:00', instantInput, '2027-03-10T07:00:00.000Z'],
  ['2027-03-10T08:00+01:00', instantInput, '2027-03-10T07:00:00.000Z'],
  ['2027-03-10T08:00:00+0100', instantInput, '2027-03-10T07:00:00.000Z'],
  [' FR', languageInput, 'fr'],
  [' \u200f ', lineInput(80), 'required'],
  ['a\u0000', lineInput(80), 'invalid_characters'],
])('%j is read rightly, or refused with its cause', (typed, field, outcome) => {
  expect(read(field, typed)).toBe(outcome);
});
