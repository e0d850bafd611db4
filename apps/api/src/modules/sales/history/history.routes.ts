import { listStaffActions } from '@intercity/core/contract/sales/history';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { staffActionsOn } from './history.service';

export const historyModule: Module = {
  routes: [
    route(listStaffActions, (context, { caller, params, query }) =>
      staffActionsOn(context, caller.orgId, params.id, query),
    ),
  ],
};
