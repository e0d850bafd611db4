import * as z from 'zod';
import { COLUMN_LETTERS, seatCodes, seatPosition } from '../../rules/transport/seats';
import { itineraryProblem } from '../../rules/transport/itinerary';
import { MAX_STOPS } from '../../rules/transport/stops';
import { compact } from '../../rules/text';
import { defineCall } from '../common/call';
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
} from '../common/fields';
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

/** A town on the way. Its minutes and its fare count from the origin. */
const stop = z.object({ city: z.string(), afterMin: z.int(), fareMRU: amount, place: z.string(), placeAr: z.string() });
export type Stop = z.output<typeof stop>;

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
  departurePointAr: z.string(),
  /** The towns between. */
  stops: z.array(stop),
  /** The pairs of stops whose fare is not the difference. */
  fares: z.array(z.object({ origin: z.string(), dest: z.string(), fareMRU: amount })),
  /** What a child under 12 pays of the fare. */
  childPercent: z.int(),
  /** Included for each passenger. Null when the carrier does not say. */
  luggageKg: z.int().nullable(),
  /** The times stay as they were published: each is expected this much later. */
  delayMin: z.int(),
  delayReason: z.string(),
  /** How many of its stops the coach is known to have left, the first included. */
  stopsPassed: z.int(),
});
export type Trip = z.output<typeof trip>;

const minutesInput = wholeNumberInput(1, 72 * 60);
const placeInput = optionalLineInput(120);
const MAX_PAIRS = ((MAX_STOPS + 2) * (MAX_STOPS + 1)) / 2;

export const stopInput = z.object({
  city: townInput,
  afterMin: minutesInput,
  fareMRU: amountInput(1),
  place: placeInput.default(''),
  placeAr: placeInput.default(''),
});
export const pairFareInput = z.object({ origin: townInput, dest: townInput, fareMRU: amountInput(1) });

export const tripFields = z.object({
  originCity: townInput,
  destCity: townInput,
  departAt: instantInput,
  durationMin: minutesInput,
  fareMRU: amountInput(1),
  layout: layoutInput,
  pickupZone: z.array(point).min(3).max(100).nullish(),
  pickupFeeMRU: amountInput(0).optional(),
  /** By default a coach from 25 seats. */
  vehicleKind: z.enum(VEHICLE_KINDS).optional(),
  amenities: z.array(z.enum(AMENITIES)).max(AMENITIES.length).optional(),
  /** By default the carrier's office in the origin town. */
  departurePoint: placeInput.optional(),
  departurePointAr: placeInput.optional(),
  stops: z.array(stopInput).max(MAX_STOPS).optional(),
  fares: z.array(pairFareInput).max(MAX_PAIRS).optional(),
  childPercent: wholeNumberInput(0, 100).optional(),
  luggageKg: wholeNumberInput(0, 500).nullish(),
});
export type TripFields = z.output<typeof tripFields>;

export const createTrip = defineCall({
  summary: 'Publish a trip',
  method: 'POST',
  path: '/trips',
  access: ['carrier_staff'],
  body: tripFields.superRefine(
    (fields, context) => {
      const problem = itineraryProblem(fields);
      if (problem) context.addIssue({ code: 'custom', message: problem.code, path: problem.path.split('.') });
    },
    { when: ({ issues }) => issues.length === 0 },
  ),
  response: trip,
  status: 201,
});

/** Two stops of a trip. Left out, they are its ends. */
export const stretchInput = z.object({ origin: townInput.optional(), dest: townInput.optional() });
export type StretchInput = z.output<typeof stretchInput>;

export const getTrip = defineCall({
  summary: 'A trip, with its carrier and pick-up zone; with origin or dest, as it runs between those stops',
  method: 'GET',
  path: '/trips/:id',
  access: 'optional',
  params: byId,
  query: stretchInput,
  response: trip,
});
