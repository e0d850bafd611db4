import type { NextLeg } from '@intercity/core/contract/journeys/journeys';
import type { Href } from 'expo-router';

export function journeyHref(id: string): Href {
  return { pathname: '/traveller/journeys/[id]', params: { id } };
}

export function nextLegHref({ id, originCity: origin, destCity: dest, pax, afterOrderId: from }: NextLeg): Href {
  return { pathname: '/traveller/trips/[id]/seats', params: { id, pax, from, origin, dest } };
}
