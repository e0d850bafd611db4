import { getTrip } from '@intercity/core/contract/transport/trips';
import { tripBetween } from '@intercity/core/rules/transport/stops';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { askedStretch, readTrip } from './trips.service';

export const tripsModule: Module = {
  routes: [
    route(getTrip, async (context, { params, query }) => {
      const trip = await readTrip(context, params.id);
      return (query.origin ?? query.dest) ? tripBetween(trip, askedStretch(trip, query)) : trip;
    }),
  ],
};
