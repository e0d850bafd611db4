import { getAgenda, getJourney, listOrders } from '@intercity/core/contract/journeys/journeys';
import { getOffers, getPartyVehicle, listReplacements } from '@intercity/core/contract/journeys/offers';
import { route } from '../route';
import type { Module } from '../module';
import { readJourney } from './plans/journeys.service';
import { joinJourney } from './plans/links.service';
import { findOffers, findPartyVehicle } from './offers/offers.service';
import { listOwnOrders, readAgenda } from './agenda/order-lists.service';
import { findReplacements } from './offers/trip-choices.service';

export const journeysModule: Module = {
  joinJourney,
  routes: [
    route(listOrders, (context, { caller, query }) => listOwnOrders(context, caller.id, query)),
    route(getAgenda, (context, { caller }) => readAgenda(context, caller.id)),
    route(getJourney, (context, { caller, params }) => readJourney(context, caller.id, params.id)),
    route(getOffers, (context, { caller, params, query }) => findOffers(context, caller.id, params.id, query)),
    route(listReplacements, (context, { caller, params }) => findReplacements(context, caller.id, params.id)),
    route(getPartyVehicle, (context, { query }) => findPartyVehicle(context, query)),
  ],
};
