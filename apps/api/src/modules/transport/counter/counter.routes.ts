import {
  listCashRefunds,
  payCashRefund,
  sellAtCounter,
  voidCounterSale,
} from '@intercity/core/contract/transport/counter';
import { transact } from '../../../context';
import type { Module } from '../../module';
import { route } from '../../route';
import {
  cashRefundsDue,
  eraseCounterBuyer,
  readOwnSale,
  recordCashRefund,
  sellForCash,
  voidSale,
} from './counter.service';

export const counterModule: Module = {
  eraseUser: eraseCounterBuyer,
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
    route(voidCounterSale, (context, { caller, params }) => transact(context, (tx) => voidSale(tx, caller, params.id))),
    route(listCashRefunds, (context, { caller, query }) => cashRefundsDue(context, caller.orgId, query)),
    route(payCashRefund, (context, { caller, params }) =>
      transact(context, (tx) => recordCashRefund(tx, caller, params.id)),
    ),
  ],
};
