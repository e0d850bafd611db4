import * as z from 'zod';
import { defineCall } from '../common/call';
import { amount, byId, commaListInput, id, idInput, instant, pageOf, pageQuery } from '../common/fields';
import { organization } from '../identity';
import { stretchInput } from './trips';

/** Counted over the last 90 days. A share is null while it rests on fewer than ten trips. */
export const trackRecord = z.object({
  /** Trips that left or were cancelled. */
  trips: z.int(),
  departures: z.int(),
  /** Of the departures. */
  onTimePercent: z.int().nullable(),
  /** Of the trips. */
  cancelledPercent: z.int().nullable(),
});
export type TrackRecord = z.output<typeof trackRecord>;

const carrierPage = organization.extend({
  /** How many reviews give one, two, three, four and five stars. */
  starCounts: z.array(z.int()),
  record: trackRecord,
  /** The one asked for, then its lines from end to end, busiest first. The fare is the lowest of their next day of service. */
  routes: z.array(
    z.object({
      originCity: z.string(),
      destCity: z.string(),
      via: z.array(z.string()),
      nextDepartAt: instant,
      lowestFareMRU: amount,
    }),
  ),
});
export type CarrierPage = z.output<typeof carrierPage>;

export const getCarrier = defineCall({
  summary: 'A carrier, with its ratings, punctuality and routes',
  method: 'GET',
  path: '/carriers/:id',
  access: 'public',
  params: byId,
  query: stretchInput,
  response: carrierPage,
});

export const listTrackRecords = defineCall({
  summary: 'The punctuality and cancellations of those of the given carriers that have a recorded trip',
  method: 'GET',
  path: '/track-records',
  access: 'public',
  query: z.object({ carriers: commaListInput(idInput).default([]) }),
  response: pageOf(trackRecord.extend({ carrierId: id })),
});

export const listCarrierReviews = defineCall({
  summary: 'A carrier’s reviews that have a comment, newest first',
  method: 'GET',
  path: '/carriers/:id/reviews',
  access: 'public',
  params: byId,
  query: z.object(pageQuery),
  response: pageOf(z.object({ id, stars: z.int(), text: z.string(), createdAt: instant })),
});
