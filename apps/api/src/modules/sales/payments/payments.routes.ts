import {
  abandonPayment,
  getPayment,
  listPayments,
  listWallets,
  startPayment,
} from '@intercity/core/contract/sales/payments';
import { confirmCheckout } from '@intercity/core/contract/sales/checkouts';
import { transact } from '../../../kernel/context';
import { lockOwnCheckout, presentCheckout } from '../checkouts/checkouts.service';
import { confirmWithoutPayment } from './confirmation.service';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { eraseWalletNumbers, lastWalletUsed, paymentHistory, presentPayment, readOwnPayment } from './history.service';
import { refundOwed, refundPaid } from './payments.notices';
import { abandonHostedPage, pay, pollPayment } from './payments.service';
import { walletLanes } from './wallet-answers.service';

export const paymentsModule: Module = {
  notices: [refundOwed, refundPaid],
  dueWork: walletLanes,
  eraseRepayment: eraseWalletNumbers,
  routes: [
    route(listWallets, async (context, { caller }) => ({
      items: context.wallets.map(({ offer }) => offer),
      nextCursor: null,
      lastUsed: caller ? await lastWalletUsed(context, caller.id) : null,
    })),
    route(startPayment, (context, { caller, body }) => pay(context, caller, body), {
      sameAs: ({ body }) => ['pay', body.targetId, body.wallet, body.walletPhone],
      reread: async (context, { caller }, id) => presentPayment(context, await readOwnPayment(context, caller.id, id)),
    }),
    route(confirmCheckout, (context, { caller, params }) =>
      transact(context, async (tx) => {
        const orders = await lockOwnCheckout(tx, caller.id, params.id);
        return presentCheckout(await confirmWithoutPayment(tx, orders), tx.now());
      }),
    ),
    route(listPayments, (context, { caller, query }) => paymentHistory(context, caller.id, query)),
    route(getPayment, (context, { caller, params, query }) =>
      pollPayment(context, caller.id, params.id, query.waitSeconds),
    ),
    route(abandonPayment, (context, { caller, params }) => abandonHostedPage(context, caller.id, params.id)),
  ],
};
