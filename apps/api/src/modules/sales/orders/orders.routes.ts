import { getOrder, setOrderPoints } from '@intercity/core/contract/sales/orders';
import { transact } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { endOverdueOrders, lockOwnOrder } from './locks.service';
import { orderClosed } from './orders.notices';
import { reviseOrder } from './orders.service';
import { readShownOrder } from './shown-orders.service';
import { presentOrder } from './stored-order';

export const ordersModule: Module = {
  notices: [orderClosed],
  dueWork: [endOverdueOrders],
  routes: [
    route(getOrder, (context, { caller, params }) => readShownOrder(context, caller.id, params.id)),
    route(setOrderPoints, (context, { caller, params, body }) =>
      transact(context, async (tx) =>
        presentOrder(await reviseOrder(tx, await lockOwnOrder(tx, caller.id, params.id), body), tx.now()),
      ),
    ),
  ],
};
