import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport/seats';
import { defineCall } from '../call';
import { amount, byId, id, idInput, instant, instantInput, lineInput, point } from '../fields';
import { seatCodeInput, trip } from './trips';

const passenger = z.object({
  seat: z.string(),
  bookingId: id,
  code: z.string(),
  /** Empty when the seat was not named. */
  name: z.string(),
  idNumber: z.string().nullable(),
  bookedBy: z.string(),
  /** What the whole booking cost at the counter. Null for an online sale. */
  cashMRU: amount.nullable(),
  boardedAt: instant.nullable(),
  /** Later scans of a seat that had already boarded. */
  duplicateScans: z.array(instant),
});
export type Passenger = z.output<typeof passenger>;

const pickup = point.extend({
  bookingId: id,
  seats: z.array(z.string()),
  name: z.string(),
  phone: z.string().nullable(),
  note: z.string(),
  /** The id of the nearest Nouakchott district; null in other towns. */
  district: z.string().nullable(),
});
export type Pickup = z.output<typeof pickup>;

const manifest = z.object({
  trip,
  passengers: z.array(passenger),
  passengerCount: z.int(),
  boardedCount: z.int(),
  pickups: z.array(pickup),
  /** Tickets that are genuine but no longer valid. */
  cancelled: z.array(z.object({ bookingId: id, code: z.string() })),
  ticketPublicKey: z.string(),
  generatedAt: instant,
});
export type Manifest = z.output<typeof manifest>;

export const getManifest = defineCall({
  summary: 'A trip’s passengers by seat, with all that a phone needs to check tickets offline',
  method: 'GET',
  path: '/trips/:id/manifest',
  access: ['carrier_staff'],
  params: byId,
  response: manifest,
});

export const MAX_SCANS_PER_SYNC = 200;

const scanInput = z
  .object({
    id: lineInput(100),
    tripId: idInput,
    qrToken: z.string().max(8000).optional(),
    code: z.string().max(200).optional(),
    /** By default every seat that has not boarded. */
    seats: z.array(seatCodeInput).min(1, 'no_seats').max(MAX_SEATS_PER_BOOKING).optional(),
    scannedAt: instantInput,
    /** Send a scan again with a higher revision to change its seats. */
    revision: z.int32().min(0).default(0),
  })
  .refine(({ qrToken, code }) => qrToken !== undefined || code !== undefined, { error: 'required', path: ['qrToken'] });
export type Scan = z.output<typeof scanInput>;

const scanResult = z.object({
  id: z.string(),
  result: z.enum(['boarded', 'already_boarded', 'wrong_trip', 'cancelled', 'invalid']),
  boardedAt: instant.optional(),
  bookingId: id.optional(),
  seats: z.array(z.string()).optional(),
});
export type ScanResult = z.output<typeof scanResult>;

export const syncScans = defineCall({
  summary: 'Record scans; any of them may be sent again, and a seat’s earliest scan wins',
  method: 'POST',
  path: '/scans/sync',
  access: ['carrier_staff'],
  body: z.object({ scans: z.array(scanInput).max(MAX_SCANS_PER_SYNC) }),
  response: z.object({ results: z.array(scanResult) }),
});
