import type { Period } from '@intercity/core/rules/rental/rental';
import { plusMinutes, timeOf } from '@intercity/core/rules/time';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';

/** Whole days need no times, and the last of them is included. */
export function blockPeriod({ start, end }: Period, t: Translate, format: Format): string {
  return t('fleet.period', {
    from: timeOf(start) === '00:00' ? format.day(start) : format.dayTime(start),
    to: timeOf(end) === '00:00' ? format.day(plusMinutes(end, -1)) : format.dayTime(end),
  });
}
