import { forgetNextLeg, getJourney, joinOrders, separateOrder } from '@intercity/core/contract/journeys/journeys';
import { getOffers, getPartyVehicle, getRepair, listReplacements } from '@intercity/core/contract/journeys/offers';
import { holdLegs } from '@intercity/core/contract/transport/legs';
import { dayOf } from '@intercity/core/rules/time';
import { publishTrip } from '../../purchases';
import { example, onRecord, type Example } from '../example';

export const JOURNEY_EXAMPLES: Example[] = [
  example(getPartyVehicle, 'anyone', async (scene) => ({
    query: { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf((await scene.trip()).departAt) },
  })),
  ...onRecord(
    'ticket',
    ['traveller'],
    [getJourney, getOffers, listReplacements, getRepair, separateOrder, forgetNextLeg],
  ),
  example(joinOrders, ['traveller'], async (scene) => ({
    params: { id: (await scene.ticket()).id },
    body: { orderId: (await scene.request()).id },
  })),
  example(holdLegs, ['traveller'], async (scene) => {
    const onward = await publishTrip(scene.carrier, { originCity: 'nouadhibou', destCity: 'atar', inMinutes: 6000 });
    const { id, tripId } = await scene.ticket();
    const first = { tripId, seats: ['4A'], replaces: id, fromOrderId: id, thenTripId: onward.id };
    return { body: { legs: [first, { tripId: onward.id, pax: 1 }] } };
  }),
];
