import {
  claimSeat,
  getCounterSale,
  listCashRefunds,
  listSeatClaims,
  listTripSales,
  payCashRefund,
  releaseSeatClaim,
  sellAtCounter,
  textTicket,
  voidCounterSale,
} from '@intercity/core/contract/transport/counter';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { transact } from '../../../kernel/context';
import { pruning } from '../../../kernel/pruning';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { recordCashRefund, voidSale } from './cash-refunds.service';
import { claimForCounter, claimsOn, releaseClaim } from './claims.service';
import { eraseCounterBuyer, eraseCounterPassengers, sellForCash } from './counter.service';
import { cashRefundsDue, readOwnSale, salesOn } from './sale-views.service';
import { sendTicketSms, textOwnTicket, TICKET_SMS_JOB } from './ticket-messages.service';

const DONE = { ok: true } as const;

export const counterModule: Module = {
  eraseUser: eraseCounterPassengers,
  eraseRepayment: eraseCounterBuyer,
  jobs: { [TICKET_SMS_JOB]: sendTicketSms },
  dueWork: [
    pruning('counter_claims', 'expires_at < $1', 0),
    pruning('ticket_messages', 'created_at < $1', 2 * MINUTES_PER_DAY),
  ],
  routes: [
    route(
      sellAtCounter,
      (context, { caller, params, body }) =>
        transact(context, (tx) => sellForCash(tx, caller, params.id, body), params.id),
      {
        sameAs: ({ params, body }) => [params.id, body],
        reread: (context, { caller }, id) => readOwnSale(context, caller.orgId, id),
      },
    ),
    route(listTripSales, (context, { caller, params, query }) => salesOn(context, caller.orgId, params.id, query)),
    route(getCounterSale, (context, { caller, params }) => readOwnSale(context, caller.orgId, params.id)),
    route(voidCounterSale, (context, { caller, params, body }) =>
      transact(context, (tx) => voidSale(tx, caller, params.id, body)),
    ),
    route(listCashRefunds, (context, { caller, query }) => cashRefundsDue(context, caller.orgId, query)),
    route(payCashRefund, (context, { caller, params, body }) =>
      transact(context, (tx) => recordCashRefund(tx, caller, params.id, body.expectedRefundMRU)),
    ),
    route(listSeatClaims, async (context, { caller, params, query }) => ({
      items: await claimsOn(context, caller.orgId, params.id, query),
      nextCursor: null,
    })),
    route(claimSeat, (context, { caller, params, body }) =>
      transact(context, (tx) => claimForCounter(tx, caller.orgId, params.id, body), params.id),
    ),
    route(releaseSeatClaim, async (context, { caller, params }) => {
      await transact(context, (tx) => releaseClaim(tx, caller.orgId, params.id, params.seat));
      return DONE;
    }),
    route(textTicket, async (context, { caller, params, body }) => {
      await transact(context, (tx) => textOwnTicket(tx, caller, params.id, body));
      return DONE;
    }),
  ],
};
