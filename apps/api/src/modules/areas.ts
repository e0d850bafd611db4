import type { Area } from './area';
import { systemArea } from './system/system.routes';
import { accountsArea } from './accounts/accounts.routes';
import { tripsArea } from './trips/trips.routes';
import { tripSearchArea } from './trip-search/trip-search.routes';
import { carriersArea } from './carriers/carriers.routes';
import { bookingsArea } from './bookings/bookings.routes';
import { paymentsArea } from './payments/payments.routes';
import { walletPagesArea } from './wallet-pages/wallet-pages.routes';
import { ordersArea } from './orders/orders.routes';
import { loyaltyArea } from './loyalty/loyalty.routes';
import { vehiclesArea } from './vehicles/vehicles.routes';
import { rentalsArea } from './rentals/rentals.routes';
import { fleetArea } from './fleet/fleet.routes';
import { photosArea } from './photos/photos.routes';
import { journeysArea } from './journeys/journeys.routes';
import { timetableArea } from './timetable/timetable.routes';
import { boardingArea } from './boarding/boarding.routes';
import { trackingArea } from './tracking/tracking.routes';
import { notificationsArea } from './notifications/notifications.routes';
import { supportArea } from './support/support.routes';
import { reviewsArea } from './reviews/reviews.routes';
import { deletionArea } from './deletion/deletion.routes';

// Due work runs in this order: wallets are heard before orders expire.
export const AREAS: readonly Area[] = [
  systemArea,
  accountsArea,
  tripsArea,
  tripSearchArea,
  carriersArea,
  bookingsArea,
  paymentsArea,
  walletPagesArea,
  ordersArea,
  loyaltyArea,
  vehiclesArea,
  rentalsArea,
  fleetArea,
  photosArea,
  journeysArea,
  timetableArea,
  boardingArea,
  trackingArea,
  notificationsArea,
  supportArea,
  reviewsArea,
  deletionArea,
];
