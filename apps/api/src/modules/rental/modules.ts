import type { Module } from '../module';
import { vehiclesModule } from './search/vehicles.routes';
import { rentalsModule } from './rentals/rentals.routes';
import { fleetModule } from './fleet/fleet.routes';

export const rentalModules: readonly Module[] = [vehiclesModule, rentalsModule, fleetModule];
