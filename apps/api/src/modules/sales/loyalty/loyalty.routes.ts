import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { pointsBalance, pointsHistory } from './points.service';

export const loyaltyModule: Module = {
  routes: [
    route(listLoyalty, async (context, { caller, query }) => {
      return { ...(await pointsHistory(context, caller.id, query)), balance: await pointsBalance(context, caller.id) };
    }),
  ],
};
