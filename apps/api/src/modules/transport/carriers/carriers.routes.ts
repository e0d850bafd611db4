import { getCarrier, listCarrierReviews, listTrackRecords } from '@intercity/core/contract/transport/carriers';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { readCarrierPage, readCarrierReviews } from './carriers.service';
import { readTrackRecords } from './track-record.service';

export const carriersModule: Module = {
  routes: [
    route(getCarrier, (context, { params, query }) => readCarrierPage(context, params.id, query)),
    route(listCarrierReviews, (context, { params, query }) => readCarrierReviews(context, params.id, query)),
    route(listTrackRecords, async (context, { query }) => ({
      items: await readTrackRecords(context, query.carriers),
      nextCursor: null,
    })),
  ],
};
