import { getAgenda, getJourney, listOrders } from '@intercity/core/contract/journeys';
import { getOffers, getPartyVehicle, listReplacements } from '@intercity/core/contract/offers';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readJourney } from './journeys.service';
import { findOffers, findPartyVehicle } from './offers.service';
import { listOwnOrders, readAgenda } from './order-lists.service';
import { findReplacements } from './trip-choices.service';

export const journeysArea: Area = {
  routes: [
    route(listOrders, (context, { caller, query }) => listOwnOrders(context, caller.id, query)),
    route(getAgenda, (context, { caller }) => readAgenda(context, caller.id)),
    route(getJourney, (context, { caller, params }) => readJourney(context, caller.id, params.id)),
    route(getOffers, (context, { caller, params, query }) => findOffers(context, caller.id, params.id, query)),
    route(listReplacements, (context, { caller, params }) => findReplacements(context, caller.id, params.id)),
    route(getPartyVehicle, (context, { query }) => findPartyVehicle(context, query)),
  ],
};
