import { minutesBetween, type Instant } from '@intercity/core/rules/time';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

/** Says "just now" or "5 min ago". */
export function useAge(): (since: Instant, now: Instant) => string {
  const t = useT();
  const format = useFormat();
  return (since, now) => {
    const minutes = Math.floor(minutesBetween(since, now));
    return minutes < 1 ? t('tracking.justNow') : t('tracking.ago', { duration: format.duration(minutes) });
  };
}
