import { ar } from './ar/all';
import { en } from './en/all';
import { FORMATS } from './formats';
import { fr } from './fr/all';

function flatten(texts: object, prefix = ''): [string, string][] {
  return Object.entries(texts).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value] as [string, string]] : flatten(value, `${prefix}${key}.`),
  );
}

/** A plural may spell its count out, as Arabic does for one and two. */
function placeholders(text = '') {
  return [...new Set(text.match(/\{\{\w+/g))].filter((name) => name !== '{{count').sort();
}

test.each([
  ['fr', fr],
  ['ar', ar],
])('every text in %s is filled in, and takes the same values as the English', (_, texts) => {
  const english = new Map(flatten(en));
  const faulty = flatten(texts).filter(([key, text]) => {
    const source = english.get(key) ?? english.get(key.replace(/_[a-z]+$/, '_other'));
    return text.trim() === '' || String(placeholders(text)) !== String(placeholders(source));
  });
  expect(faulty).toEqual([]);
});

test('the six Arabic plurals are right on an engine without Intl.PluralRules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.isolateModules(() => {
    const t = jest.requireActual<typeof import('./translator')>('./translator').translator('ar');
    expect([0, 1, 2, 3, 11, 100].map((count) => t('common.seats', { count }))).toEqual([
      'لا مقاعد',
      'مقعد واحد',
      'مقعدان',
      '3 مقاعد',
      '11 مقعدًا',
      '100 مقعد',
    ]);
  });
});

test('a phone number, a seat and a time range are isolated in Arabic', () => {
  expect(FORMATS.ar.phone('+22222000001')).toMatch(/^\u2066\+222\s22\s00\s00\s01\u2069$/);
  expect(FORMATS.ar.seats(['3A', '3B'])).toBe('\u20663A, 3B\u2069');
  expect(FORMATS.ar.timeRange('2027-03-10T07:00:00.000Z', '2027-03-10T13:30:00.000Z')).toBe('\u206607:00–13:30\u2069');
});

test('days and times are Nouakchott’s on a phone in New York', () => {
  const afterMidnight = '2027-08-10T00:30:00.000Z';
  expect(new Date(afterMidnight).getDate()).toBe(9);
  expect(FORMATS.fr.dayTime(afterMidnight)).toBe('mar. 10\u00a0août, 00:30');
  expect(FORMATS.ar.date(afterMidnight)).toBe('10 أغشت 2027');
});

test('amounts are rounded half up to whole ouguiya, and grouped as each language does', () => {
  expect(FORMATS.en.money('1234566.50')).toBe('1,234,567\u00a0MRU');
  expect(FORMATS.fr.money('-1200')).toBe('−1\u00a0200\u00a0MRU');
  expect(FORMATS.fr.number(4.75, 1)).toBe('4,8');
});
