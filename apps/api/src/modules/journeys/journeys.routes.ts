import {
  forgetNextLeg,
  getAgenda,
  getJourney,
  joinOrders,
  listOrders,
  separateOrder,
} from '@intercity/core/contract/journeys/journeys';
import { getOffers, getPartyVehicle, getRepair, listReplacements } from '@intercity/core/contract/journeys/offers';
import { transact } from '../../kernel/context';
import { route } from '../../kernel/route';
import type { Module } from '../../kernel/module';
import { readJourney } from './plans/journeys.service';
import { dropNextLeg, joinJourney, joinJourneys, leaveJourney } from './plans/links.service';
import { watchNextLegs } from './plans/next-leg-watch.service';
import { nextLegUpset } from './plans/next-leg.notices';
import { findOffers, findPartyVehicle } from './offers/offers.service';
import { listOwnOrders, readAgenda } from './agenda/order-lists.service';
import { findRepair, findReplacements } from './offers/trip-choices.service';

export const journeysModule: Module = {
  joinJourney,
  notices: [nextLegUpset],
  dueWork: [watchNextLegs],
  routes: [
    route(listOrders, (context, { caller, query }) => listOwnOrders(context, caller.id, query)),
    route(getAgenda, (context, { caller }) => readAgenda(context, caller.id)),
    route(getJourney, (context, { caller, params }) => readJourney(context, caller.id, params.id)),
    route(joinOrders, (context, { caller, params, body }) =>
      transact(context, (tx) => joinJourneys(tx, caller.id, params.id, body.orderId)),
    ),
    route(separateOrder, (context, { caller, params }) =>
      transact(context, (tx) => leaveJourney(tx, caller.id, params.id)),
    ),
    route(forgetNextLeg, (context, { caller, params }) =>
      transact(context, (tx) => dropNextLeg(tx, caller.id, params.id)),
    ),
    route(getRepair, async (context, { caller, params }) => ({
      repair: await findRepair(context, caller.id, params.id),
    })),
    route(getOffers, (context, { caller, params, query }) => findOffers(context, caller.id, params.id, query)),
    route(listReplacements, (context, { caller, params }) => findReplacements(context, caller.id, params.id)),
    route(getPartyVehicle, (context, { query }) => findPartyVehicle(context, query)),
  ],
};
