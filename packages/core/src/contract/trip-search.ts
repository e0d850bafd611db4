import { z } from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../rules/seats';
import { defineCall } from './call';
import { amount, choiceInput, dayInput, pageOf, townInput, wholeNumberInput } from './fields';
import { organizationRating } from './organizations';
import { trip } from './trips';

export const TRIP_SORTS = ['departure', 'price', 'duration', 'rating'] as const;

const tripOffer = trip
  .pick({
    id: true,
    departAt: true,
    arriveAt: true,
    durationMin: true,
    fareMRU: true,
    vehicleKind: true,
    amenities: true,
  })
  .extend({
    carrier: organizationRating,
    /** For the whole party. */
    totalMRU: amount,
    seatsLeft: z.int(),
    /** Null where there is no home pick-up. */
    pickupFeeMRU: amount.nullable(),
  });
export type TripOffer = z.output<typeof tripOffer>;

export const searchTrips = defineCall({
  summary: 'A day’s direct trips, from all carriers',
  method: 'GET',
  path: '/trips',
  access: 'optional',
  query: z.object({
    origin: townInput,
    dest: townInput,
    date: dayInput,
    pax: wholeNumberInput(1, MAX_SEATS_PER_BOOKING).default(1),
    sort: choiceInput(TRIP_SORTS).default('departure'),
  }),
  response: pageOf(tripOffer),
});
