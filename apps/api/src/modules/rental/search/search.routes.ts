import { getVehicle, listVehicleReviews, searchVehicles } from '@intercity/core/contract/rental/search';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { readVehicle } from '../fleet/fleet.service';
import { commentsOn } from '../../sales';
import { findVehicles, vehicleDetail } from './search.service';

export const vehicleSearchModule: Module = {
  routes: [
    route(searchVehicles, (context, { query }) => findVehicles(context, query)),
    route(getVehicle, (context, { params }) => vehicleDetail(context, params.id)),
    route(listVehicleReviews, async (context, { params, query }) =>
      commentsOn(context, (await readVehicle(context, params.id)).id, query),
    ),
  ],
};
