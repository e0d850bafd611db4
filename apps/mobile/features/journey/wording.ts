import type { Journey } from '@intercity/core/contract/journeys';
import { journeyTowns } from '@intercity/core/rules/journey';
import type { Advice } from '@intercity/core/rules/journey-advice';
import { dayOf } from '@intercity/core/rules/time';
import { subjectTitle } from '@/features/orders/subject';
import type { Format } from '@/lib/format';
import type { Translate } from '@/lib/i18n/language';

/** "Nouakchott ⇄ Atar", or each town in turn. */
export function journeyTitle(journey: Journey, t: Translate, format: Format): string {
  const towns = journeyTowns(journey).map(format.town);
  const isRoundTrip = towns.length === 3 && towns[0] === towns[2];
  return isRoundTrip ? towns.slice(0, 2).join(' ⇄ ') : towns.join(` ${t('journey.arrow')} `);
}

/** "10 mars – 13 mars · 3 étapes" */
export function journeySummary({ orders, nextLeg }: Journey, t: Translate, format: Format): string {
  const times = orders.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  const days = [...times, ...(nextLeg ? [nextLeg.arriveAt] : [])].map(dayOf).sort();
  const span = [...new Set([...days.slice(0, 1), ...days.slice(-1)])].map(format.dayMonth).join(' – ');
  return `${span} · ${t('journey.steps', { count: orders.length + (nextLeg ? 1 : 0) })}`;
}

export function adviceTitle({ cause, booking }: Advice, t: Translate, format: Format): string {
  return t(`journey.advice.${cause}`, { route: subjectTitle(booking.subject, format) });
}
