import { getAgenda, getJourney, listOrders } from '@intercity/core/contract/journeys';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { readJourney } from './journeys.service';
import { listOwnOrders, readAgenda } from './order-lists.service';

export const journeysArea: Area = {
  routes: [
    route(listOrders, (context, { caller, query }) => listOwnOrders(context, caller.id, query)),
    route(getAgenda, (context, { caller }) => readAgenda(context, caller.id)),
    route(getJourney, (context, { caller, params }) => readJourney(context, caller.id, params.id)),
  ],
};
