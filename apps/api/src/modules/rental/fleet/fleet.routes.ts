import {
  blockVehicle,
  createVehicle,
  editUsualTerms,
  editVehicle,
  getFleetCalendar,
  getFleetVehicle,
  getUsualTerms,
  listFleet,
  unblockVehicle,
} from '@intercity/core/contract/rental/vehicles';
import { transact } from '../../../kernel/context';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { blocksOf } from './blocks.service';
import { fleetCalendar } from './calendar.service';
import { addVehicle, changeVehicle, fleetOf, readOwnVehicle } from './fleet.service';
import { blockForMaintenance, endMaintenance } from './maintenance.service';
import { changeUsualTerms, usualTermsOf } from './usual-terms.service';

export const fleetModule: Module = {
  routes: [
    route(createVehicle, (context, { caller, body }) => transact(context, (tx) => addVehicle(tx, caller, body))),
    route(editVehicle, (context, { caller, params, body }) =>
      transact(context, (tx) => changeVehicle(tx, caller, params.id, body)),
    ),
    route(listFleet, (context, { caller, query }) => fleetOf(context, caller.orgId, query)),
    route(getFleetVehicle, async (context, { caller, params }) => ({
      ...(await readOwnVehicle(context, caller, params.id)),
      blocks: await blocksOf(context, [params.id]),
    })),
    route(blockVehicle, (context, { caller, params, body }) =>
      transact(context, (tx) => blockForMaintenance(tx, caller, params.id, body)),
    ),
    route(unblockVehicle, async (context, { caller, params }) => {
      await transact(context, (tx) => endMaintenance(tx, caller, params.id, params.blockId));
      return { ok: true as const };
    }),
    route(getFleetCalendar, (context, { caller, query }) => fleetCalendar(context, caller.orgId, query)),
    route(getUsualTerms, (context, { caller }) => usualTermsOf(context, caller.orgId)),
    route(editUsualTerms, (context, { caller, body }) => transact(context, (tx) => changeUsualTerms(tx, caller, body))),
  ],
};
