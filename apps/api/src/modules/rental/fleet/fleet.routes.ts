import {
  blockVehicle,
  createVehicle,
  editVehicle,
  getFleetVehicle,
  listFleet,
  unblockVehicle,
} from '@intercity/core/contract/rental/vehicles';
import { transact } from '../../../context';
import { route } from '../../route';
import type { Module } from '../../module';
import { blockForMaintenance, comingBlocks, endMaintenance } from './blocks.service';
import { addVehicle, changeVehicle, fleetOf, readOwnVehicle } from './fleet.service';

export const fleetModule: Module = {
  routes: [
    route(createVehicle, (context, { caller, body }) => transact(context, (tx) => addVehicle(tx, caller, body))),
    route(editVehicle, (context, { caller, params, body }) =>
      transact(context, (tx) => changeVehicle(tx, caller, params.id, body)),
    ),
    route(listFleet, (context, { caller, query }) => fleetOf(context, caller.orgId, query)),
    route(getFleetVehicle, async (context, { caller, params }) => ({
      ...(await readOwnVehicle(context, caller, params.id)),
      blocks: await comingBlocks(context, params.id),
    })),
    route(blockVehicle, (context, { caller, params, body }) =>
      transact(context, (tx) => blockForMaintenance(tx, caller, { vehicleId: params.id, ...body })),
    ),
    route(unblockVehicle, async (context, { caller, params }) => {
      await transact(context, (tx) => endMaintenance(tx, caller, params.id, params.blockId));
      return { ok: true as const };
    }),
  ],
};
