import type { Module } from '../../kernel/module';
import { tripsModule } from './trips/trips.routes';
import { tripSearchModule } from './search/trip-search.routes';
import { sharedPagesModule } from './shared-pages/shared-pages.routes';
import { carriersModule } from './carriers/carriers.routes';
import { bookingsModule } from './bookings/bookings.routes';
import { changesModule } from './changes/changes.routes';
import { counterModule } from './counter/counter.routes';
import { timetableModule } from './timetable/timetable.routes';
import { boardingModule } from './boarding/boarding.routes';
import { trackingModule } from './tracking/tracking.routes';

export const transportModules: readonly Module[] = [
  tripsModule,
  tripSearchModule,
  sharedPagesModule,
  carriersModule,
  bookingsModule,
  changesModule,
  counterModule,
  timetableModule,
  boardingModule,
  trackingModule,
];
