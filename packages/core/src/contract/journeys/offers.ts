import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport';
import { defineCall } from '../call';
import { amount, byId, id, instant, townInput, wholeNumberInput } from '../fields';
import { tripOffer, tripQuery } from '../transport';
import { VEHICLE_TYPES } from '../rental';

/** The best few trips, and the search that shows the others. */
const tripChoices = z.object({
  origin: z.string(),
  dest: z.string(),
  date: z.iso.date(),
  pax: z.int(),
  trips: z.array(tripOffer),
});
export type TripChoices = z.output<typeof tripChoices>;

/** A vehicle search, and what it finds of each type, cheapest first. */
const vehicleChoices = z.object({
  city: z.string(),
  start: instant,
  end: instant,
  minSeats: z.int(),
  types: z.array(z.object({ type: z.enum(VEHICLE_TYPES), count: z.int(), fromDayMRU: amount, photo: id.nullable() })),
});
export type VehicleChoices = z.output<typeof vehicleChoices>;

export const getOffers = defineCall({
  summary: 'What an order’s journey still lacks: a vehicle on arrival, a trip there, a trip back',
  method: 'GET',
  path: '/orders/:id/offers',
  access: 'signed_in',
  params: byId,
  /** Both count only for a rental whose journey has no booking to tell them. */
  query: z.object({
    home: townInput.default('nouakchott'),
    pax: wholeNumberInput(1, MAX_SEATS_PER_BOOKING).default(1),
  }),
  response: z.object({
    vehicles: vehicleChoices.nullable(),
    there: tripChoices.nullable(),
    back: tripChoices.nullable(),
  }),
});

export const listReplacements = defineCall({
  summary: 'Other trips for a booking’s party and route, those that fit the rest of its journey first',
  method: 'GET',
  path: '/bookings/:id/replacements',
  access: 'signed_in',
  params: byId,
  response: tripChoices,
});

export const getPartyVehicle = defineCall({
  summary: 'The cheapest vehicle with a driver that holds a party, for 24 hours from a town',
  method: 'GET',
  path: '/offers/party-vehicle',
  access: 'optional',
  query: tripQuery.omit({ dest: true }),
  response: z.object({
    offer: z
      .object({
        vehicleId: id,
        title: z.string(),
        agencyName: z.string(),
        seats: z.int(),
        photo: id.nullable(),
        start: instant,
        end: instant,
        perDayMRU: amount,
        perPersonMRU: amount,
      })
      .nullable(),
  }),
});
