import { getManifest } from '@intercity/core/contract/boarding';
import { getSeatMap } from '@intercity/core/contract/bookings';
import { listCashRefunds } from '@intercity/core/contract/counter';
import { listCarrierTrips } from '@intercity/core/contract/timetable';

/** What a change to a trip, or to its sales, makes stale. */
export const TRIP_VIEWS = [getManifest, getSeatMap, listCarrierTrips, listCashRefunds];
