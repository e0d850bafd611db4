import type { TripOffer } from '../contract/transport';
import { hasRoom } from '../rules/transport';
import type { commonWords } from './en/common';
import type { tripWords } from './en/trips';
import type { CommonFormat } from './formats';
import type { KeyOf } from './types';

export const FEW_SEATS = 5;

/** The words and formats of one language. */
export interface Wording {
  t: (key: KeyOf<{ common: typeof commonWords; search: typeof tripWords }>, values?: Record<string, unknown>) => string;
  format: CommonFormat;
}

type Feature = TripOffer['amenities'][number] | 'pickup';

/** What comes with a seat on this trip, in words. */
export function sayFeatures(trip: TripOffer, { t, format }: Wording): { feature: Feature; words: string }[] {
  const { amenities, pickupFeeMRU: fee } = trip;
  const features = amenities.map((feature): { feature: Feature; words: string } => ({
    feature,
    words: t(`search.features.${feature}`),
  }));
  if (fee !== null)
    features.push({
      feature: 'pickup',
      words: fee === '0' ? t('search.trip.freePickup') : t('search.trip.pickup', { fee: format.money(fee) }),
    });
  return features;
}

export function saySeatsLeft(trip: Pick<TripOffer, 'seatsLeft'>, pax: number, t: Wording['t']): string {
  const count = trip.seatsLeft;
  if (count === 0) return t('search.trip.full');
  if (!hasRoom(trip, pax)) return t('search.trip.noRoom', { count, pax });
  return t(count <= FEW_SEATS ? 'search.trip.fewSeats' : 'search.trip.seatsLeft', { count });
}
