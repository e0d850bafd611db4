import { getTrip } from '@intercity/core/contract/transport/trips';
import { route } from '../../route';
import type { Module } from '../../module';
import { readTrip } from './trips.service';

export const tripsModule: Module = {
  routes: [route(getTrip, (context, { params }) => readTrip(context, params.id))],
};
