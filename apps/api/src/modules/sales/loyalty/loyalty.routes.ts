import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { route } from '../../route';
import type { Module } from '../../module';
import { pointsBalance, pointsHistory } from './points.service';

export const loyaltyModule: Module = {
  routes: [
    route(listLoyalty, async (context, { caller, query }) => {
      return { ...(await pointsHistory(context, caller.id, query)), balance: await pointsBalance(context, caller.id) };
    }),
  ],
};
