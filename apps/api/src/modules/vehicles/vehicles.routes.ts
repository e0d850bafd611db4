import { getVehicle, listVehicleReviews, searchVehicles } from '@intercity/core/contract/vehicle-search';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { comingBlocks } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { commentsOn } from '../reviews/comments.service';
import { findVehicles } from './search.service';

export const vehiclesArea: Area = {
  routes: [
    route(searchVehicles, (context, { query }) => findVehicles(context, query)),
    route(getVehicle, async (context, { params }) => {
      const [vehicle, blocks] = await Promise.all([readVehicle(context, params.id), comingBlocks(context, params.id)]);
      return { ...vehicle, unavailable: blocks.map(({ start, end }) => ({ start, end })) };
    }),
    route(listVehicleReviews, async (context, { params, query }) =>
      commentsOn(context, (await readVehicle(context, params.id)).id, query),
    ),
  ],
};
