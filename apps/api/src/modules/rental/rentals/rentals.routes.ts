import {
  acceptRental,
  assignDriver,
  cancelRental,
  declineRental,
  getRental,
  listAgencyRentals,
  listRentals,
  pickUpRental,
  requestRental,
  returnRental,
  type Rental,
} from '@intercity/core/contract/rental/rentals';
import { transact, type Context } from '../../../context';
import { route, type Staff } from '../../route';
import type { Module } from '../../module';
import { cancelOwnOrder, lockOrder } from '../../sales';
import { takeAgencyStep, type AgencyStep } from './agency-steps.service';
import { dateInventory } from './date-inventory.service';
import { eraseDriverNames, nameDriver } from './drivers.service';
import { agencyInbox } from './inbox.service';
import { listOwnRentals, readRental } from './rental-views.service';
import { toAgency, toRenter } from './rentals.notices';
import { sendRequest } from './requests.service';

function step(name: AgencyStep) {
  return async (context: Context, { caller, params }: { caller: Staff; params: { id: string } }): Promise<Rental> => {
    await transact(context, (tx) => takeAgencyStep(tx, caller, params.id, name));
    return readRental(context, caller, params.id);
  };
}

export const rentalsModule: Module = {
  inventory: dateInventory,
  notices: [...Object.values(toAgency), ...Object.values(toRenter)],
  eraseUser: eraseDriverNames,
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
    route(cancelRental, async (context, { caller, params, body }) => {
      const { userId, vehicle } = await readRental(context, caller, params.id);
      if (userId !== caller.id)
        return step('cancel')(context, { caller: { ...caller, orgId: vehicle.agency.id }, params });
      await transact(context, async (tx) => cancelOwnOrder(tx, await lockOrder(tx, params.id), body.expectedRefundMRU));
      return readRental(context, caller, params.id);
    }),
    route(listAgencyRentals, (context, { caller, query }) => agencyInbox(context, caller.orgId, query)),
    route(acceptRental, step('accept')),
    route(declineRental, step('decline')),
    route(pickUpRental, step('pickup')),
    route(returnRental, step('return')),
    route(assignDriver, async (context, { caller, params, body }) => {
      await transact(context, (tx) => nameDriver(tx, caller, params.id, body.driverName));
      return readRental(context, caller, params.id);
    }),
  ],
};
