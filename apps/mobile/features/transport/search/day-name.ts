import { plusDays, type Day } from '@intercity/core/rules/time';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

/** "Today", "Tomorrow" or "Wed 10 Mar". */
export function useDayName(): (day: Day) => string {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  return (day) => {
    if (day === today) return t('common.today');
    return day === plusDays(today, 1) ? t('common.tomorrow') : format.day(day);
  };
}
