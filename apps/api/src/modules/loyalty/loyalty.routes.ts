import { listLoyalty } from '@intercity/core/contract/loyalty';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { endOverdueOrders } from '../orders/lifecycle.service';
import { pointsBalance, pointsHistory } from './ledger.service';

export const loyaltyArea: Area = {
  routes: [
    route(listLoyalty, async (context, { caller, query }) => {
      await endOverdueOrders(context, caller.id);
      return { ...(await pointsHistory(context, caller.id, query)), balance: await pointsBalance(context, caller.id) };
    }),
  ],
};
