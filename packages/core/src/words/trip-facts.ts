import type { TripOffer } from '../contract/transport';
import { hasRoom } from '../rules/transport';
import { FEATURES, hasFeature, type Feature } from '../rules/transport/offers';
import type { commonWords } from './en/common';
import type { tripWords } from './en/trips';
import type { CommonFormat } from './formats';
import type { KeyOf } from './en/types';

export const FEW_SEATS = 5;

/** The words and formats of one language. */
export interface Wording {
  t: (key: KeyOf<{ common: typeof commonWords; search: typeof tripWords }>, values?: Record<string, unknown>) => string;
  format: CommonFormat;
}

function sayFeature({ luggageKg: kg, pickupFeeMRU: fee }: TripOffer, feature: Feature, { t, format }: Wording): string {
  if (feature === 'luggage' && kg) return t('search.trip.luggage', { kg });
  if (feature === 'pickup' && fee)
    return fee === '0' ? t('search.trip.freePickup') : t('search.trip.pickup', { fee: format.money(fee) });
  return t(`search.features.${feature}`);
}

/** What comes with a seat on this trip, in words. */
export function sayFeatures(trip: TripOffer, wording: Wording): { feature: Feature; words: string }[] {
  return FEATURES.filter((feature) => hasFeature(trip, feature)).map((feature) => ({
    feature,
    words: sayFeature(trip, feature, wording),
  }));
}

export function sayStops({ stopCount: count }: Pick<TripOffer, 'stopCount'>, t: Wording['t']): string {
  return count === 0 ? t('search.trip.direct') : t('search.trip.stops', { count });
}

/** Empty for a trip that is on time. */
export function sayDelay({ delayMin, departAt }: TripOffer, { t, format }: Wording): string {
  return delayMin > 0
    ? t('search.trip.late', { duration: format.duration(delayMin), time: format.time(departAt) })
    : '';
}

export function saySeatsLeft(trip: Pick<TripOffer, 'seatsLeft'>, pax: number, t: Wording['t']): string {
  const count = trip.seatsLeft;
  if (count === 0) return t('search.trip.full');
  if (!hasRoom(trip, pax)) return t('search.trip.noRoom', { count, pax });
  return t(count <= FEW_SEATS ? 'search.trip.fewSeats' : 'search.trip.seatsLeft', { count });
}
