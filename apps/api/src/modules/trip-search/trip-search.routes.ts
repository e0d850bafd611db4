import { searchTrips } from '@intercity/core/contract/trip-search';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { findTrips } from './trip-search.service';

export const tripSearchArea: Area = {
  routes: [
    route(searchTrips, async (context, { caller, query }) => ({
      items: await findTrips(context, query, caller?.id),
      nextCursor: null,
    })),
  ],
};
