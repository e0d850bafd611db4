import {
  cancelRental,
  extendRental,
  getRental,
  listRentals,
  requestRental,
} from '@intercity/core/contract/rental/rentals';
import { transact } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { toAgency } from './agency.notices';
import { cancelAsRenterOrAgency } from './cancellation.service';
import { dateInventory } from './date-inventory.service';
import { eraseRenter, eraseWalkIn } from './erasure.service';
import { askToExtend } from './extensions.service';
import { listOwnRentals, readRental } from './rental-views.service';
import { toRenter } from './renter.notices';
import { sendRequest } from './requests.service';

export const rentalsModule: Module = {
  inventory: dateInventory,
  notices: [...Object.values(toAgency), ...Object.values(toRenter)],
  eraseUser: eraseRenter,
  eraseRepayment: eraseWalkIn,
  routes: [
    route(
      requestRental,
      (context, { caller, body }) => transact(context, (tx) => sendRequest(tx, caller, body), body.vehicleId),
      {
        sameAs: ({ body }) => ['rent', body.vehicleId, body.start, body.end, body.withDriver],
        reread: (context, { caller }, id) => readRental(context, caller, id),
      },
    ),
    route(listRentals, (context, { caller, query }) => listOwnRentals(context, caller.id, query)),
    route(getRental, (context, { caller, params }) => readRental(context, caller, params.id)),
    route(extendRental, (context, { caller, params, body }) =>
      transact(context, async (tx) => readRental(tx, caller, await askToExtend(tx, caller, params.id, body))),
    ),
    route(cancelRental, (context, { caller, params, body }) =>
      transact(context, async (tx) => {
        await cancelAsRenterOrAgency(tx, caller, params.id, body.expectedRefundMRU);
        return readRental(tx, caller, params.id);
      }),
    ),
  ],
};
