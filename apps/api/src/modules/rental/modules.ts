import type { Module } from '../../kernel/module';
import { agencyModule } from './agency/agency.routes';
import { fleetModule } from './fleet/fleet.routes';
import { handoverModule } from './handover/handover.routes';
import { rentalsModule } from './rentals/rentals.routes';
import { vehicleSearchModule } from './search/search.routes';

export const rentalModules: readonly Module[] = [
  vehicleSearchModule,
  rentalsModule,
  agencyModule,
  handoverModule,
  fleetModule,
];
