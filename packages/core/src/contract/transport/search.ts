import * as z from 'zod';
import { defineCall } from '../common/call';
import { trackRecord } from './carriers';
import { amount, choiceInput, commaListInput, dayInput, idInput, pageOf, townInput } from '../common/fields';
import { organizationBadge, organizationRating } from '../identity';
import { partyQuery } from './party';
import { stretchInput, trip } from './trips';

export const TRIP_SORTS = ['departure', 'price', 'duration', 'rating'] as const;
export type TripSort = (typeof TRIP_SORTS)[number];
export const STRIP_DAYS = 7;
export const MOST_COMPARED = 3;
export const MOST_RECENT_ROUTES = 3;

/** A trip between the passenger's own stops. Its times are the published ones, to which `delayMin` adds. */
export const tripOffer = trip
  .pick({
    id: true,
    departAt: true,
    arriveAt: true,
    durationMin: true,
    fareMRU: true,
    vehicleKind: true,
    amenities: true,
    delayMin: true,
    childPercent: true,
    luggageKg: true,
    departurePoint: true,
    departurePointAr: true,
  })
  .extend({
    carrier: organizationRating.extend(organizationBadge.shape),
    /** How many times it stops between the two. */
    stopCount: z.int(),
    /** For the whole party, with children at the carrier's child fare. */
    totalMRU: amount,
    seatsLeft: z.int(),
    /** Null where there is no home pick-up. */
    pickupFeeMRU: amount.nullable(),
  });
export type TripOffer = z.output<typeof tripOffer>;

const towns = { originCity: z.string(), destCity: z.string() };

const tripLeg = tripOffer.extend({
  ...towns,
  /** The towns where it stops between the two. */
  via: z.array(z.string()),
});
export type TripLeg = z.output<typeof tripLeg>;

export const tripQuery = z.object({ origin: townInput, dest: townInput, date: dayInput, ...partyQuery.shape });
export type TripQuery = z.output<typeof tripQuery>;

export const searchTrips = defineCall({
  summary: 'A day’s direct trips, from all carriers',
  method: 'GET',
  path: '/trips',
  access: 'optional',
  query: tripQuery.extend({ sort: choiceInput(TRIP_SORTS).default('departure') }),
  response: pageOf(tripOffer),
});

const dayFare = z.object({
  date: z.iso.date(),
  /** An adult's, among the trips with room for the party; null when there is none. */
  lowestFareMRU: amount.nullable(),
});
export type DayFare = z.output<typeof dayFare>;

export const listDayFares = defineCall({
  summary: 'The lowest available fare on each of seven days, from the given one',
  method: 'GET',
  path: '/trips/days',
  access: 'optional',
  query: tripQuery,
  response: pageOf(dayFare),
});

const connection = z.object({
  first: tripLeg,
  second: tripLeg,
  /** The wait between the two, at their expected times. */
  gapMin: z.int(),
  durationMin: z.int(),
  /** Both tickets, for the whole party. */
  totalMRU: amount,
});
export type Connection = z.output<typeof connection>;

export const getAlternatives = defineCall({
  summary: 'The nearest other days with room for the party, and journeys with one change',
  method: 'GET',
  path: '/trips/alternatives',
  access: 'optional',
  query: tripQuery,
  response: z.object({ days: z.array(dayFare), connections: z.array(connection) }),
});

const comparedTrip = tripLeg.extend({ record: trackRecord });
export type ComparedTrip = z.output<typeof comparedTrip>;

export const compareTrips = defineCall({
  summary: 'Those of up to three trips that are still on sale between two stops, with their carriers’ punctuality',
  method: 'GET',
  path: '/trips/compare',
  access: 'optional',
  query: z.object({
    ids: commaListInput(idInput).pipe(z.array(z.string()).min(1).max(MOST_COMPARED)),
    ...stretchInput.shape,
    ...partyQuery.shape,
  }),
  response: pageOf(comparedTrip),
});

/** With its first day that has room for the party, and that day's lowest fare. Both are null without a direct trip. */
const suggestedRoute = z.object({ ...towns, date: z.iso.date().nullable(), lowestFareMRU: amount.nullable() });
export type SuggestedRoute = z.output<typeof suggestedRoute>;

const routeInput = z
  .string()
  .transform((text) => text.split(':'))
  .pipe(z.tuple([townInput, townInput]));

export const suggestRoutes = defineCall({
  summary: 'Routes that the caller searched or booked lately, and the busiest from a town',
  method: 'GET',
  path: '/routes/suggested',
  access: 'optional',
  query: tripQuery.omit({ dest: true }).extend({
    /** `origin:dest` pairs, newest first. The phone keeps them; the server stores no searches. */
    searched: commaListInput(routeInput).default([]),
  }),
  response: z.object({ recent: z.array(suggestedRoute), popular: z.array(suggestedRoute) }),
});
