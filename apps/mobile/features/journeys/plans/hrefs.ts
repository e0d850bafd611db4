import type { Journey } from '@intercity/core/contract/journeys/journeys';
import { dayOf } from '@intercity/core/rules/time';
import type { Href } from 'expo-router';

export function journeyHref(id: string): Href {
  return { pathname: '/traveller/journeys/[id]', params: { id } };
}

/** The seats of the trip that was chosen, or the day's search once that trip is off sale. */
export function nextLegHref(leg: NonNullable<Journey['nextLeg']>): Href {
  const { id, originCity: origin, destCity: dest, pax, afterOrderId: from } = leg;
  return leg.isOnSale
    ? { pathname: '/traveller/trips/[id]/seats', params: { id, pax, from } }
    : { pathname: '/traveller/trips', params: { origin, dest, date: dayOf(leg.departAt), pax, from } };
}
