import type { Language } from '../contract/common/fields';
import { addressIn, companyName, placeName, type Named, type WithOffices } from '../rules/identity';
import { wholeOuguiya, type Amount } from '../rules/money';
import { isolate } from '../rules/text';
import { dayOf, daysApart, instantAt, MINUTES_PER_HOUR, timeOf, type Instant } from '../rules/time';
import { townById } from '../rules/towns';
import type { commonWords } from './en/common';
import type { KeyOf } from './en/types';

const NBSP = '\u00a0';
const MARKS = {
  fr: { thousands: NBSP, decimal: ',', arrow: '→', list: ', ' },
  en: { thousands: ',', decimal: '.', arrow: '→', list: ', ' },
  ar: { thousands: NBSP, decimal: '.', arrow: '←', list: '، ' },
};

const RAISED_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

type DayOrInstant = string;
type Translate = (key: KeyOf<{ common: typeof commonWords }>, values?: Record<string, unknown>) => string;

export interface CommonFormat {
  /** "1 200", or "4,8" with one decimal. */
  number: (value: number, decimals?: number) => string;
  /** "1 200 MRU", in whole ouguiya. */
  money: (amount: Amount | number) => string;
  /** "mer." */
  weekday: (when: DayOrInstant) => string;
  /** "10 mars" */
  dayMonth: (when: DayOrInstant) => string;
  /** "mars 2027" */
  month: (when: DayOrInstant) => string;
  /** "mer. 10 mars" */
  day: (when: DayOrInstant) => string;
  /** "10 mars 2027" */
  date: (when: DayOrInstant) => string;
  /** "07:00" */
  time: (instant: Instant) => string;
  /** "mer. 10 mars, 07:00" */
  dayTime: (instant: Instant) => string;
  /** "08:00–12:00". Like a number, it reads from the left in every language. */
  hours: (from: string, to: string) => string;
  /** "07:00–13:30", or "22:00–05:00⁺¹" when it ends on the next day. */
  timeRange: (from: Instant, to: Instant) => string;
  /** "6 h 30" */
  duration: (minutes: number) => string;
  town: (townId: string) => string;
  /** A company's Arabic name in Arabic, if it has one. The same goes for the two below. */
  company: (company: Named) => string;
  /** The address of its office in a town. */
  office: (company: WithOffices, townId: string) => string | undefined;
  /** A departure point, a stop's place or an office's address. */
  place: (company: WithOffices, place: string) => string;
  /** Where a coach stops, in the reader's script if the carrier gave both. */
  stopPlace: (place: string, placeAr: string) => string;
  /** "Nouakchott → Atar" */
  route: (originId: string, destId: string) => string;
  /** A seat, a ticket code or a reference, which keeps its order inside Arabic text. */
  code: (text: string) => string;
  /** "3A, 3B" */
  seats: (codes: readonly string[]) => string;
  list: (items: readonly string[]) => string;
}

// Names come from the locale files: phones differ in what their `Intl` knows of Mauritania.
export function createFormat(language: Language, t: Translate): CommonFormat {
  const marks = MARKS[language];
  const code = (text: string): string => (language === 'ar' ? isolate(text) : text);
  const calendar = (when: string): Date => new Date(instantAt(dayOf(when)));
  const nameAt = (names: 'months' | 'shortMonths' | 'weekdays', index: number): string =>
    t(`common.calendar.${names}`).split(',')[index] ?? '';

  const number = (value: number, decimals = 0): string => {
    const digits = Math.abs(value)
      .toFixed(decimals)
      .replace('.', marks.decimal)
      .replace(/\B(?=(\d{3})+\b)/g, marks.thousands);
    return value < 0 ? code(`−${digits}`) : digits;
  };
  const weekday = (when: string): string => nameAt('weekdays', calendar(when).getUTCDay());
  const dayMonth = (when: string): string =>
    `${calendar(when).getUTCDate()}${NBSP}${nameAt('shortMonths', calendar(when).getUTCMonth())}`;
  const month = (when: string): string =>
    `${nameAt('months', calendar(when).getUTCMonth())} ${calendar(when).getUTCFullYear()}`;
  const day = (when: string): string => `${weekday(when)} ${dayMonth(when)}`;
  const town = (townId: string): string => townById(townId)[language];

  const hours = (from: string, to: string): string => code(`${from}–${to}`);
  const timeRange = (from: Instant, to: Instant): string => {
    const days = daysApart(from, to);
    const later = `⁺${String(days).replace(/\d/g, (digit) => RAISED_DIGITS.charAt(Number(digit)))}`;
    return hours(timeOf(from), timeOf(to) + (days > 0 ? later : ''));
  };

  const duration = (total: number): string => {
    const hours = Math.floor(Math.round(total) / MINUTES_PER_HOUR);
    const minutes = Math.round(total) % MINUTES_PER_HOUR;
    if (hours === 0) return t('common.duration.minutes', { minutes });
    if (minutes === 0) return t('common.duration.hours', { hours });
    return t('common.duration.both', { hours, minutes: String(minutes).padStart(2, '0') });
  };

  return {
    number,
    money: (amount) => `${number(Number(wholeOuguiya(String(amount))))}${NBSP}${t('common.currency')}`,
    weekday,
    dayMonth,
    month,
    day,
    date: (when) => `${calendar(when).getUTCDate()} ${month(when)}`,
    time: timeOf,
    dayTime: (instant) => day(instant) + marks.list + timeOf(instant),
    hours,
    timeRange,
    duration,
    town,
    company: (company) => companyName(company, language),
    office: (company, townId) => addressIn(company, townId, language),
    place: (company, place) => placeName(company, place, language),
    stopPlace: (place, placeAr) => (language === 'ar' ? placeAr || place : place || placeAr),
    route: (originId, destId) => `${town(originId)} ${marks.arrow} ${town(destId)}`,
    code,
    seats: (codes) => code(codes.join(', ')),
    list: (items) => items.join(marks.list),
  };
}
