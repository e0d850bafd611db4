import type { Trip } from '@intercity/core/contract/transport/trips';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';

/** The expected and the published departure. Empty for a trip that is on time. */
export function sayDelay(trip: Pick<Trip, 'departAt' | 'delayMin'>, t: Translate, format: Format): string {
  const times = { expected: format.time(expectedDeparture(trip)), published: format.time(trip.departAt) };
  return trip.delayMin > 0 ? t('ticket.delay.times', times) : '';
}
