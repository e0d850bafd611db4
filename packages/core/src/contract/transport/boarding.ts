import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport/seats';
import { defineCall } from '../common/call';
import { amount, byId, id, idInput, instant, instantInput, lineInput, point } from '../common/fields';
import { booking } from './bookings';
import { seatCodeInput, trip } from './trips';

const passenger = z.object({
  seat: z.string(),
  bookingId: id,
  /** Names the passenger within the booking, whatever becomes of their seat. */
  number: z.int(),
  /** Of the booking's newest QR. */
  version: z.int(),
  code: z.string(),
  /** The towns where they board and leave. */
  origin: z.string(),
  dest: z.string(),
  ...booking.shape.passengers.element.pick({ kind: true, infantName: true }).shape,
  /** Empty when the seat was not named. */
  name: z.string(),
  idNumber: z.string().nullable(),
  bookedBy: z.string(),
  /** What the whole booking cost at the counter. Null for an online sale. */
  cashMRU: amount.nullable(),
  /** The clerk who sold it at the counter. */
  soldBy: z.string().nullable(),
  boardedAt: instant.nullable(),
  /** When their boarding was last undone. No scan up to then counts. */
  undoneAt: instant.nullable(),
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
  /** Of a cancelled trip, those that it had. */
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
  level: 'driver',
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
    /** In place of `seats`, the passengers' numbers, which no change of seat can confuse. */
    tickets: z.array(z.int().min(1).max(99)).min(1, 'no_seats').max(MAX_SEATS_PER_BOOKING).optional(),
    /** Takes these passengers' boarding back, until arrival. */
    isUndo: z.boolean().optional(),
    /** A time before the sale, or in the future, gives way to the time at which the scan is received. */
    scannedAt: instantInput,
    /** Send a scan again with a higher revision to change its seats. */
    revision: z.int32().min(0).default(0),
  })
  .refine(({ qrToken, code }) => qrToken !== undefined || code !== undefined, { error: 'required', path: ['qrToken'] });
export type Scan = z.output<typeof scanInput>;

export const scanResult = z.object({
  id: z.string(),
  /** Only an undoing is answered `undone` or `too_late`. */
  result: z.enum(['boarded', 'already_boarded', 'wrong_trip', 'cancelled', 'invalid', 'undone', 'too_late']),
  boardedAt: instant.optional(),
  undoneAt: instant.optional(),
  bookingId: id.optional(),
  /** Those whom the result is about: their present seats, and their numbers. */
  seats: z.array(z.string()).optional(),
  tickets: z.array(z.int()).optional(),
});
export type ScanResult = z.output<typeof scanResult>;

export const syncScans = defineCall({
  summary: 'Record scans; any of them may be sent again, and a seat’s earliest scan wins',
  method: 'POST',
  path: '/scans/sync',
  access: ['carrier_staff'],
  level: 'driver',
  body: z.object({ scans: z.array(scanInput).max(MAX_SCANS_PER_SYNC) }),
  response: z.object({ results: z.array(scanResult) }),
});
