import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { route } from '../../route';
import type { Module } from '../../module';
import { endOverdueOrders } from '../orders/lifecycle.service';
import { pointsBalance, pointsHistory } from './ledger.service';

export const loyaltyModule: Module = {
  routes: [
    route(listLoyalty, async (context, { caller, query }) => {
      await endOverdueOrders(context, caller.id);
      return { ...(await pointsHistory(context, caller.id, query)), balance: await pointsBalance(context, caller.id) };
    }),
  ],
};
