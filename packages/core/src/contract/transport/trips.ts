import * as z from 'zod';
import { COLUMN_LETTERS, seatCodes, seatPosition } from '../../rules/transport/seats';
import { compact } from '../../rules/text';
import { defineCall } from '../call';
import {
  amount,
  amountInput,
  byId,
  id,
  instant,
  instantInput,
  optionalLineInput,
  point,
  townInput,
  wholeNumberInput,
} from '../fields';
import { organization } from '../identity';

export const TRIP_STATUSES = ['scheduled', 'boarding', 'en_route', 'arrived', 'cancelled'] as const;
export const VEHICLE_KINDS = ['minibus', 'coach'] as const;
export const AMENITIES = ['air_conditioning', 'usb', 'luggage'] as const;

export const seatCodeInput = z
  .string()
  .max(16)
  .transform((typed) => compact(typed).toUpperCase())
  .refine((code) => /^[1-9]\d?[A-Z]$/.test(code), 'invalid_seat');

export const layout = z.object({ rows: z.int(), cols: z.int(), blocked: z.array(z.string()) });

export const layoutInput = z
  .object({
    rows: wholeNumberInput(1, 30),
    cols: wholeNumberInput(1, COLUMN_LETTERS.length),
    blocked: z.array(seatCodeInput).max(240).default([]),
  })
  .refine(
    ({ rows, cols, blocked }) =>
      blocked.map(seatPosition).every(({ row, col }) => row < rows && col >= 0 && col < cols),
    {
      error: 'invalid_seat',
      path: ['blocked'],
      when: ({ issues }) => issues.length === 0,
    },
  )
  .refine((cells) => seatCodes(cells).length > 0, { error: 'no_seats', when: ({ issues }) => issues.length === 0 });

export const trip = z.object({
  id,
  routeId: id,
  carrierId: id,
  carrier: organization,
  originCity: z.string(),
  destCity: z.string(),
  departAt: instant,
  arriveAt: instant,
  durationMin: z.int(),
  fareMRU: amount,
  layout,
  pickupZone: z.array(point).nullable(),
  pickupFeeMRU: amount,
  status: z.enum(TRIP_STATUSES),
  vehicleKind: z.enum(VEHICLE_KINDS),
  amenities: z.array(z.enum(AMENITIES)),
  /** Where the vehicle leaves from, in the carrier's words. */
  departurePoint: z.string(),
});
export type Trip = z.output<typeof trip>;

export const tripFields = z.object({
  originCity: townInput,
  destCity: townInput,
  departAt: instantInput,
  durationMin: wholeNumberInput(1, 72 * 60),
  fareMRU: amountInput(1),
  layout: layoutInput,
  pickupZone: z.array(point).min(3).max(100).nullish(),
  pickupFeeMRU: amountInput(0).optional(),
  /** By default a coach from 25 seats. */
  vehicleKind: z.enum(VEHICLE_KINDS).optional(),
  amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).optional(),
  /** By default the carrier's office in the origin town. */
  departurePoint: optionalLineInput(120).optional(),
});
export type TripFields = z.output<typeof tripFields>;

export const createTrip = defineCall({
  summary: 'Publish a trip',
  method: 'POST',
  path: '/trips',
  access: ['carrier_staff'],
  body: tripFields.refine(({ originCity, destCity }) => originCity !== destCity, {
    error: 'same_town',
    path: ['destCity'],
  }),
  response: trip,
  status: 201,
  idempotent: true,
});

export const getTrip = defineCall({
  summary: 'A trip, with its carrier and pick-up zone',
  method: 'GET',
  path: '/trips/:id',
  access: 'optional',
  params: byId,
  response: trip,
});
