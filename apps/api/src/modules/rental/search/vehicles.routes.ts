import { getVehicle, listVehicleReviews, searchVehicles } from '@intercity/core/contract/rental/search';
import { route } from '../../route';
import type { Module } from '../../module';
import { comingBlocks } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { commentsOn } from '../../sales';
import { findVehicles } from './search.service';

export const vehiclesModule: Module = {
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
