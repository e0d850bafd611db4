import { getManifest } from '@intercity/core/contract/transport/boarding';
import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import {
  getCounterSale,
  listCashRefunds,
  listSeatClaims,
  listTripSales,
} from '@intercity/core/contract/transport/counter';
import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';

/** What a change to a trip, or to its sales, makes stale. */
export const TRIP_VIEWS = [
  getManifest,
  getSeatMap,
  listCarrierTrips,
  listCashRefunds,
  listTripSales,
  getCounterSale,
  listSeatClaims,
];
