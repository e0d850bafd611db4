import { getCarrier, listCarrierReviews, listTrackRecords } from '@intercity/core/contract/carriers';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readCarrierPage, readCarrierReviews } from './carriers.service';
import { readTrackRecords } from './track-record.service';

export const carriersArea: Area = {
  routes: [
    route(getCarrier, (context, { params }) => readCarrierPage(context, params.id)),
    route(listCarrierReviews, (context, { params, query }) => readCarrierReviews(context, params.id, query)),
    route(listTrackRecords, async (context, { query }) => ({
      items: await readTrackRecords(context, query.carriers),
      nextCursor: null,
    })),
  ],
};
