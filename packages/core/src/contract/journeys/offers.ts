import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport';
import { defineCall } from '../common/call';
import { amount, byId, dayInput, id, instant, townInput, wholeNumberInput } from '../common/fields';
import { tripOffer, tripQuery } from '../transport';
import { VEHICLE_TYPES } from '../rental';

/** The best few trips, and the search that shows the others. */
const tripChoices = z.object({
  origin: z.string(),
  dest: z.string(),
  date: z.iso.date(),
  pax: z.int(),
  children: z.int().optional(),
  infants: z.int().optional(),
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
  summary: 'What an order’s journey still lacks: a vehicle on arrival, a trip there, onward or back',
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
    /** The same without the stay's last, part day, which would be charged in full. */
    shorterVehicles: vehicleChoices.nullable(),
    there: tripChoices.nullable(),
    /** Trips that connect, in place of a second leg that has a problem. */
    onward: tripChoices.nullable(),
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

const repairStep = z.object({
  bookingId: id,
  trip: tripOffer,
  /** Whether the new ticket takes over the old one's money. If not, that one was refunded or can no longer be changed. */
  isChange: z.boolean(),
  /** Its fares less that credit, before any points. Negative for a refund. */
  differenceMRU: amount,
});
export type RepairStep = z.output<typeof repairStep>;

const repair = z.object({
  steps: z.array(repairStep),
  dueMRU: amount,
  refundMRU: amount,
  /** The rentals that would still be reached late or left early. */
  shortenedIds: z.array(id),
});
export type Repair = z.output<typeof repair>;

export const getRepair = defineCall({
  summary: 'The fewest new tickets that let a journey be travelled again, if it needs any and direct trips allow',
  method: 'GET',
  path: '/journeys/:id/repair',
  access: 'signed_in',
  params: byId,
  response: z.object({ repair: repair.nullable() }),
});

export const getPartyVehicle = defineCall({
  summary:
    'The cheapest vehicle with a driver that may take a party to a town and come back; without dest, for 24 hours',
  method: 'GET',
  path: '/offers/party-vehicle',
  access: 'optional',
  query: tripQuery.extend({ dest: townInput.optional(), returnDate: dayInput.optional() }),
  response: z.object({
    offer: z
      .object({
        vehicleId: id,
        title: z.string(),
        agencyName: z.string(),
        agencyNameAr: z.string().nullable(),
        seats: z.int(),
        photo: id.nullable(),
        start: instant,
        end: instant,
        perDayMRU: amount,
        /** All its days with the driver, and `extraKmMRU`. */
        totalMRU: amount,
        /** For the kilometres there and back that its terms do not include. It is settled at the agency. */
        extraKmMRU: amount,
        perPersonMRU: amount,
      })
      .nullable(),
  }),
});
