import type { Call } from '@intercity/core/contract/common/call';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getAgenda, getJourney, listOrders } from '@intercity/core/contract/journeys/journeys';
import { getRental } from '@intercity/core/contract/rental/rentals';
import { getPayment, listPayments } from '@intercity/core/contract/sales/payments';
import { listOwnReviews } from '@intercity/core/contract/sales/reviews';
import { getThread, listThreads } from '@intercity/core/contract/support/threads';
import { getManifest } from '@intercity/core/contract/transport/boarding';
import { getBooking } from '@intercity/core/contract/transport/bookings';
import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';

/** The calls whose answers the phone may keep. Each is checked against its call's schema when it is read back. */
export const KEPT_CALLS = [
  listNotifications,
  getPayment,
  listPayments,
  listOwnReviews,
  getBooking,
  getManifest,
  listCarrierTrips,
  getRental,
  getAgenda,
  getJourney,
  listOrders,
  getThread,
  listThreads,
];

export type Keep<C extends Call> = C['path'] extends (typeof KEPT_CALLS)[number]['path']
  ? boolean
  : 'Add the call to KEPT_CALLS';
