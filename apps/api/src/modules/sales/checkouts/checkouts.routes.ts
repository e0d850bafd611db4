import { getCheckout, openCheckout, setCheckoutPoints } from '@intercity/core/contract/sales/checkouts';
import { transact } from '../../../kernel/context';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { gatherCheckout, lockOwnCheckout, presentCheckout, priceCheckout, readOwnCheckout } from './checkouts.service';

export const checkoutsModule: Module = {
  routes: [
    route(openCheckout, (context, { caller, body }) =>
      transact(context, async (tx) =>
        presentCheckout(await gatherCheckout(tx, caller.id, body.items, body.usePoints), tx.now()),
      ),
    ),
    route(getCheckout, async (context, { caller, params }) =>
      presentCheckout(await readOwnCheckout(context, caller.id, params.id), context.now()),
    ),
    route(setCheckoutPoints, (context, { caller, params, body }) =>
      transact(context, async (tx) => {
        const orders = await lockOwnCheckout(tx, caller.id, params.id);
        return presentCheckout(await priceCheckout(tx, caller.id, orders, body.usePoints), tx.now());
      }),
    ),
  ],
};
