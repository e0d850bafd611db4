import type { Journey } from '@intercity/core/contract/journeys/journeys';
import type { Effect } from '@intercity/core/rules/journeys/clashes';
import { expectedStart, journeyTowns, stepsOf } from '@intercity/core/rules/journeys/journey';
import type { Advice } from '@intercity/core/rules/journeys/journey-advice';
import { dayOf } from '@intercity/core/rules/time';
import { subjectTitle } from '@/features/sales';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';

/** "Nouakchott ⇄ Atar" for a journey that comes back the way it went, or else each town in turn. */
export function journeyTitle(journey: Journey, t: Translate, format: Format): string {
  const towns = journeyTowns(journey).map(format.town);
  const isRoundTrip = towns.length > 2 && towns.every((town, index) => town === towns.at(-1 - index));
  return isRoundTrip ? [towns[0], towns[(towns.length - 1) / 2]].join(' ⇄ ') : towns.join(` ${t('journey.arrow')} `);
}

/** "10 mars – 13 mars · 3 étapes" */
export function journeySummary(journey: Journey, t: Translate, format: Format): string {
  const { nextLeg } = journey;
  const orders = stepsOf(journey);
  const times = orders.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  const days = [...times, ...(nextLeg ? [nextLeg.arriveAt] : [])].map(dayOf).sort();
  const span = [...new Set([...days.slice(0, 1), ...days.slice(-1)])].map(format.dayMonth).join(' – ');
  return `${span} · ${t('journey.steps', { count: orders.length + (nextLeg ? 1 : 0) })}`;
}

export function adviceTitle({ cause, booking }: Advice, t: Translate, format: Format): string {
  return t(`journey.advice.${cause}`, { route: subjectTitle(booking.subject, format) });
}

export function sayEffect({ order, kind }: Effect, t: Translate, format: Format): string {
  return t(`journey.advice.effect.${kind}`, {
    name: subjectTitle(order.subject, format),
    when: format.dayTime(kind === 'overrun' ? order.endsAt : expectedStart(order)),
  });
}
