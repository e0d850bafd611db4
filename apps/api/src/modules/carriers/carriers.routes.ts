import { getCarrier, listCarrierReviews } from '@intercity/core/contract/carriers';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readCarrierPage, readCarrierReviews } from './carriers.service';

export const carriersArea: Area = {
  routes: [
    route(getCarrier, (context, { params }) => readCarrierPage(context, params.id)),
    route(listCarrierReviews, (context, { params, query }) => readCarrierReviews(context, params.id, query)),
  ],
};
