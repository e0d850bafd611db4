import { getAgencyDay, rentAtCounter } from '@intercity/core/contract/rental/agency';
import {
  acceptRental,
  assignDriver,
  declineRental,
  listAgencyRentals,
  markNoShow,
  recordCashBack,
  type Rental,
} from '@intercity/core/contract/rental/rentals';
import { transact, type Context } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { accept, cashBack, decline, noShow, takeStep, type Clerk, type Step } from './agency-steps.service';
import { nameDriver } from './drivers.service';
import { agencyInbox } from './inbox.service';
import { agencyDay } from './today.service';
import { rentForCash } from './walk-ins.service';

const taking =
  (step: Step) =>
  (context: Context, { caller, params }: { caller: Clerk; params: { id: string } }): Promise<Rental> =>
    transact(context, (tx) => takeStep(tx, caller, params.id, step));

export const agencyModule: Module = {
  routes: [
    route(listAgencyRentals, (context, { caller, query }) => agencyInbox(context, caller.orgId, query)),
    route(getAgencyDay, (context, { caller }) => agencyDay(context, caller.orgId)),
    route(rentAtCounter, (context, { caller, body }) =>
      transact(context, (tx) => rentForCash(tx, caller, body), body.vehicleId),
    ),
    route(acceptRental, taking(accept)),
    route(declineRental, taking(decline)),
    route(markNoShow, taking(noShow)),
    route(recordCashBack, taking(cashBack)),
    route(assignDriver, (context, { caller, params, body }) =>
      transact(context, (tx) => nameDriver(tx, caller, params.id, body)),
    ),
  ],
};
