import * as z from 'zod';
import { defineCall } from '../common/call';
import { byId, idInput, instant, instantInput, point } from '../common/fields';
import { trip } from './trips';

const position = point.extend({ speedKmh: z.number(), recordedAt: instant });
export type Position = z.output<typeof position>;

export const MAX_POSITIONS_PER_REPORT = 500;

export const reportPositions = defineCall({
  summary:
    'Record where a trip’s vehicle was; impossible positions, and those outside its tracking period, are dropped',
  method: 'POST',
  path: '/positions',
  access: ['carrier_staff'],
  level: 'driver',
  body: z.object({
    tripId: idInput,
    positions: z
      .array(point.extend({ speedKmh: z.number().min(0).max(1000).default(0), recordedAt: instantInput }))
      .max(MAX_POSITIONS_PER_REPORT),
    /** One phone shares a trip. With this, the caller's takes the place of another that is still sending. */
    takeOver: z.boolean().optional(),
  }),
  response: z.object({
    /** Whether this phone's positions are wanted at present. */
    isTracked: z.boolean(),
    /** Why none of them was kept. */
    reason: z.enum(['too_early', 'arrived', 'cancelled', 'other_phone', 'impossible']).optional(),
  }),
});

const tracking = z.object({
  state: z.enum(['unavailable', 'live', 'delayed', 'hidden']),
  /** Why it is unavailable. */
  reason: z.enum(['too_early', 'no_position', 'arrived', 'cancelled']).optional(),
  /** These four are given while the state is live or delayed. */
  position: position.optional(),
  etaAt: instant.optional(),
  kmLeft: z.int().optional(),
  /** The towns called at up to the passenger's destination, from their own stop or from one that the coach left before it. */
  route: z.array(z.string()).optional(),
  /** For a passenger who waits at a later stop, when the coach should reach it. */
  boardingEtaAt: instant.optional(),
  /** Of the newest position, from when it was recorded. */
  ageSeconds: z.int().optional(),
  lastSeen: z.object({ at: instant, nearTown: z.string() }).optional(),
  /** Between the passenger's own stops. */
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
  /** Tells apart one traveller's tickets for different stops. */
  query: z.object({ bookingId: idInput.optional() }),
  response: tracking,
});
