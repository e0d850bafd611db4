import {
  compareTrips,
  getAlternatives,
  listDayFares,
  searchTrips,
  suggestRoutes,
} from '@intercity/core/contract/transport/search';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { findConnections } from './connections.service';
import { findNearestDays, findWeekOfFares } from './day-fares.service';
import { findSuggestedRoutes } from './suggestions.service';
import { findComparedTrips, findTrips } from './trip-search.service';

export const tripSearchModule: Module = {
  routes: [
    route(searchTrips, async (context, { caller, query }) => ({
      items: await findTrips(context, query, caller?.id),
      nextCursor: null,
    })),
    route(listDayFares, async (context, { caller, query }) => ({
      items: await findWeekOfFares(context, query, caller?.id),
      nextCursor: null,
    })),
    route(getAlternatives, async (context, { caller, query }) => {
      const [days, connections] = await Promise.all([
        findNearestDays(context, query, caller?.id),
        findConnections(context, query, caller?.id),
      ]);
      return { days, connections };
    }),
    route(compareTrips, async (context, { caller, query }) => ({
      items: await findComparedTrips(context, query, caller?.id),
      nextCursor: null,
    })),
    route(suggestRoutes, (context, { caller, query }) => findSuggestedRoutes(context, query, caller?.id)),
  ],
};
