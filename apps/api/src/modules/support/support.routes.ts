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
  type OrderFile,
} from '@intercity/core/contract/support/desk';
import {
  answerThread,
  closeThread,
  getQueuedThread,
  getThread,
  getThreadPhoto,
  uploadThreadPhoto,
  listQueuedThreads,
  listThreads,
  openThread,
  writeToSupport,
} from '@intercity/core/contract/support/threads';
import { transact, type Context, type Tx } from '../../context';
import { route, type Caller } from '../route';
import type { Module } from '../module';
import {
  claimPayout,
  closeByAgent,
  confirmByAgent,
  lockPayment,
  payOut,
  refundByAgent,
  rejectByAgent,
} from './desk/decisions.service';
import { findOrders, readOrderFile, viewOrderFile } from './desk/order-files.service';
import { countQueues, owedRefunds, unsettledPayments } from './desk/queues.service';
import { paymentRejected, supportReplied } from './support.notices';
import { queuedThreads, readThread, readThreadPhoto, threadsOf } from './threads/thread-views.service';
import {
  endThread,
  eraseSupportRecords,
  followUp,
  reply,
  startThread,
  storeThreadPhoto,
} from './threads/threads.service';

/** Makes a decision, and answers with the file of the order that it changed. */
async function decide(context: Context, agent: Caller, decision: (tx: Tx) => Promise<string>): Promise<OrderFile> {
  return readOrderFile(context, agent, await transact(context, decision));
}

const threadInPath = (context: Context, { params }: { params: { id: string } }): ReturnType<typeof readThread> =>
  readThread(context, params.id);

export const supportModule: Module = {
  notices: [supportReplied, paymentRejected],
  eraseUser: eraseSupportRecords,
  routes: [
    route(
      openThread,
      async (context, { caller, body }) =>
        readThread(context, await transact(context, (tx) => startThread(tx, caller.id, body))),
      { sameAs: ({ body }) => ['thread', body], reread: (context, _request, id) => readThread(context, id) },
    ),
    route(listThreads, (context, { caller, query }) => threadsOf(context, caller.id, query)),
    route(getThread, (context, { caller, params }) => readThread(context, params.id, caller.id)),
    route(
      writeToSupport,
      async (context, { caller, params, body }) => {
        await transact(context, (tx) => followUp(tx, caller.id, params.id, body));
        return readThread(context, params.id);
      },
      { sameAs: ({ params, body }) => ['message', params.id, body], reread: threadInPath },
    ),
    route(uploadThreadPhoto, async (context, { caller, file }) => ({
      id: await storeThreadPhoto(context, caller.id, file),
    })),
    route(getThreadPhoto, (context, { caller, params, query }) =>
      readThreadPhoto(context, caller, params.id, query.size),
    ),

    route(getQueueCounts, countQueues),
    route(listQueuedThreads, (context, { query }) => queuedThreads(context, query)),
    route(getQueuedThread, threadInPath),
    route(
      answerThread,
      async (context, { caller, params, body }) => {
        await transact(context, (tx) => reply(tx, caller.id, params.id, body.text));
        return readThread(context, params.id);
      },
      { sameAs: ({ params, body }) => ['reply', params.id, body.text], reread: threadInPath },
    ),
    route(closeThread, async (context, { caller, params }) => {
      await transact(context, (tx) => endThread(tx, caller.id, params.id));
      return readThread(context, params.id);
    }),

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
        reread: (context, { caller, params }) =>
          decide(context, caller, async (tx) => (await lockPayment(tx, params.id)).order.id),
      },
    ),
    route(listOwedRefunds, (context, { query }) => owedRefunds(context, query)),
    route(claimRefund, async (context, { caller, params }) => {
      await transact(context, (tx) => claimPayout(tx, caller.id, params.id));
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
