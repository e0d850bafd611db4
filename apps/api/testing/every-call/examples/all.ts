import type { Example } from '../example';
import { BOOKKEEPING_EXAMPLES } from './bookkeeping';
import { IDENTITY_EXAMPLES } from './identity';
import { JOURNEY_EXAMPLES } from './journeys';
import { RENTAL_EXAMPLES } from './rental';
import { SALES_EXAMPLES } from './sales';
import { SUPPORT_EXAMPLES } from './support';
import { BOARDING_EXAMPLES } from './transport-boarding';
import { BOOKING_EXAMPLES } from './transport-bookings';
import { TRIP_SEARCH_EXAMPLES } from './transport-search';
import { TIMETABLE_EXAMPLES } from './transport-timetable';
import { TRACKING_EXAMPLES } from './transport-tracking';

export const WRITTEN_EXAMPLES: Example[] = [
  ...IDENTITY_EXAMPLES,
  ...SALES_EXAMPLES,
  ...BOOKKEEPING_EXAMPLES,
  ...BOOKING_EXAMPLES,
  ...TRIP_SEARCH_EXAMPLES,
  ...TIMETABLE_EXAMPLES,
  ...BOARDING_EXAMPLES,
  ...TRACKING_EXAMPLES,
  ...RENTAL_EXAMPLES,
  ...JOURNEY_EXAMPLES,
  ...SUPPORT_EXAMPLES,
];
