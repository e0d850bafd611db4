import { getCarrier, listCarrierReviews, listTrackRecords } from '@intercity/core/contract/transport/carriers';
import * as search from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import { example, type Example } from '../example';

export const TRIP_SEARCH_EXAMPLES: Example[] = [
  ...[search.searchTrips, search.listDayFares, search.getAlternatives, search.suggestRoutes].map((call) =>
    example(call, 'anyone', async (scene) => ({
      query: { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf((await scene.trip()).departAt) },
    })),
  ),
  example(search.compareTrips, 'anyone', async (scene) => ({ query: { ids: (await scene.trip()).id } })),
  example(listTrackRecords, 'anyone', async (scene) => ({ query: { carriers: (await scene.trip()).carrierId } })),
  ...[getCarrier, listCarrierReviews].map((call) =>
    example(call, 'anyone', async (scene) => ({ params: { id: (await scene.trip()).carrierId }, query: {} })),
  ),
];
