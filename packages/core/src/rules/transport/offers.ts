import type { Party } from '../../contract/transport/party';
import type { TripOffer } from '../../contract/transport/search';
import type { Amount } from '../money';
import { sumLines } from '../sales';
import { plusMinutes, type Instant } from '../time';
import { bookingCharges, faresOf } from './fares';
import { headcountOf } from './party';
import { expectedDeparture } from './stops';

/** What the checkout will charge for the party's seats. */
export function partyTotal(trip: Pick<TripOffer, 'fareMRU' | 'childPercent'>, party: Party): Amount {
  return sumLines(bookingCharges(faresOf(trip), headcountOf(party), null));
}

export function expectedTimes(
  trip: Pick<TripOffer, 'departAt' | 'arriveAt' | 'delayMin'>,
): [departAt: Instant, arriveAt: Instant] {
  return trip.delayMin === 0
    ? [trip.departAt, trip.arriveAt]
    : [expectedDeparture(trip), plusMinutes(trip.arriveAt, trip.delayMin)];
}

/** A stated weight says more than the amenity, which names none. */
export function includesLuggage({ luggageKg, amenities }: Pick<TripOffer, 'luggageKg' | 'amenities'>): boolean {
  return luggageKg === null ? amenities.includes('luggage') : luggageKg > 0;
}

export const FEATURES = ['luggage', 'air_conditioning', 'usb', 'pickup'] as const;
export type Feature = (typeof FEATURES)[number];

export function hasFeature(trip: TripOffer, feature: Feature): boolean {
  if (feature === 'pickup') return trip.pickupFeeMRU !== null;
  return feature === 'luggage' ? includesLuggage(trip) : trip.amenities.includes(feature);
}
