import {
  claimRefund,
  closeOrder,
  confirmPayment,
  getOrderFile,
  getQueueCounts,
  grantRefund,
  listOwedRefunds,
  listUnsettledPayments,
  lookUpOrders,
  payOutRefund,
  rejectPayment,
  releaseRefund,
  type OrderFile,
} from '@intercity/core/contract/support/desk';
import { transact, type Context, type Tx } from '../../../kernel/context';
import type { Module } from '../../../kernel/module';
import { route, type Caller } from '../../../kernel/route';
import { closeByAgent, confirmByAgent, eraseClosures, refundByAgent, rejectByAgent } from './decisions.service';
import { passengersClosed, paymentRejected } from './desk.notices';
import { findOrders, readOrderFile, viewOrderFile } from './order-files.service';
import { lockPayment } from './own-money.service';
import { claimPayout, payOut, releasePayout } from './payouts.service';
import { countQueues, owedRefunds, unsettledPayments } from './queues.service';

/** Makes a decision, and answers with the file of the order that it changed. */
async function decide(context: Context, agent: Caller, decision: (tx: Tx) => Promise<string>): Promise<OrderFile> {
  return readOrderFile(context, agent, await transact(context, decision));
}

export const deskModule: Module = {
  notices: [paymentRejected, passengersClosed],
  eraseRepayment: eraseClosures,
  routes: [
    route(getQueueCounts, countQueues),
    route(lookUpOrders, (context, { caller, body }) => transact(context, (tx) => findOrders(tx, caller.id, body))),
    route(getOrderFile, (context, { caller, params }) =>
      transact(context, (tx) => viewOrderFile(tx, caller, params.id)),
    ),
    route(closeOrder, (context, { caller, params, body }) =>
      decide(context, caller, (tx) => closeByAgent(tx, caller.id, params.id, body)),
    ),
    route(
      grantRefund,
      (context, { caller, params, body }) =>
        decide(context, caller, (tx) => refundByAgent(tx, caller.id, params.id, body)),
      {
        sameAs: ({ params, body }) => ['refund', params.id, body],
        reread: (context, { caller, params, body }) =>
          decide(context, caller, async (tx) => body.orderId ?? (await lockPayment(tx, caller.id, params.id)).order.id),
      },
    ),
    route(listOwedRefunds, (context, { query }) => owedRefunds(context, query)),
    route(claimRefund, async (context, { caller, params, body }) => {
      await transact(context, (tx) => claimPayout(tx, caller.id, params.id, body.takeOverFrom));
      return { ok: true as const };
    }),
    route(releaseRefund, async (context, { caller, params }) => {
      await transact(context, (tx) => releasePayout(tx, caller.id, params.id));
      return { ok: true as const };
    }),
    route(payOutRefund, (context, { caller, params, body }) =>
      decide(context, caller, (tx) => payOut(tx, caller.id, params.id, body.reference)),
    ),
    route(listUnsettledPayments, (context, { query }) => unsettledPayments(context, query)),
    route(confirmPayment, (context, { caller, params, body }) =>
      decide(context, caller, (tx) => confirmByAgent(tx, caller.id, params.id, body.reference)),
    ),
    route(rejectPayment, (context, { caller, params }) =>
      decide(context, caller, (tx) => rejectByAgent(tx, caller.id, params.id)),
    ),
  ],
};
