import * as z from 'zod';
import { defineCall } from '../call';
import { byId, idInput, instant, instantInput, point } from '../fields';
import { trip } from './trips';

const position = point.extend({ speedKmh: z.number(), recordedAt: instant });
export type Position = z.output<typeof position>;

export const MAX_POSITIONS_PER_REPORT = 500;

export const reportPositions = defineCall({
  summary: 'Record where a trip’s vehicle was; positions outside its tracking period are dropped',
  method: 'POST',
  path: '/positions',
  access: ['carrier_staff'],
  level: 'driver',
  body: z.object({
    tripId: idInput,
    positions: z
      .array(point.extend({ speedKmh: z.number().min(0).max(1000).default(0), recordedAt: instantInput }))
      .max(MAX_POSITIONS_PER_REPORT),
  }),
  /** `isTracked` is false once the phone can stop sending. */
  response: z.object({ isTracked: z.boolean() }),
});

const tracking = z.object({
  state: z.enum(['unavailable', 'live', 'delayed', 'hidden']),
  /** Why it is unavailable. */
  reason: z.enum(['too_early', 'no_position', 'arrived', 'cancelled']).optional(),
  /** These three are given while the state is live or delayed. */
  position: position.optional(),
  etaAt: instant.optional(),
  kmLeft: z.int().optional(),
  /** Of the newest position, from when it was recorded. */
  ageSeconds: z.int().optional(),
  lastSeen: z.object({ at: instant, nearTown: z.string() }).optional(),
  trip: trip.omit({ layout: true, pickupZone: true }),
});
export type Tracking = z.output<typeof tracking>;

export const getTracking = defineCall({
  summary: 'Where a trip’s vehicle is, for its ticket holders and its carrier',
  method: 'GET',
  path: '/trips/:id/tracking',
  access: 'signed_in',
  level: 'driver',
  params: byId,
  response: tracking,
});
