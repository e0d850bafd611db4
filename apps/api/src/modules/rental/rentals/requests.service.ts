import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { Rental, requestRental } from '@intercity/core/contract/rental/rentals';
import { compareAmounts } from '@intercity/core/rules/money';
import {
  allowsDriverChoice,
  MAX_OPEN_REQUESTS,
  periodProblem,
  rentalCharges,
  rentalDeadline,
  vehicleTitle,
  type Period,
} from '@intercity/core/rules/rental/rental';
import type { Scope, Tx } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Caller } from '../../route';
import { lockLiveAccount } from '../../identity';
import { takeBlock } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import {
  createOrder,
  linkOrder,
  lockInventory,
  refuseIfOrdersStayUnpaid,
  unpaidOrdersOf,
  type StoredOrder,
} from '../../sales';
import { readRental } from './rental-views.service';
import { tellAgency } from './tell.service';

type RentalRequest = ParsedRequestOf<typeof requestRental>['body'];

export function assertValidPeriod(scope: Scope, period: Period): void {
  const problem = periodProblem(period, scope.now());
  if (problem) throw new Refusal(problem);
}

/** Writes a request and its block together. */
export async function openRental(tx: Tx, userId: string, request: RentalRequest): Promise<StoredOrder> {
  const { vehicleId, start, end, withDriver, usePoints, expectedTotalMRU } = request;
  await lockInventory(tx, vehicleId, userId);
  const vehicle = await readVehicle(tx, vehicleId);
  assertValidPeriod(tx, request);
  if (vehicle.retired) throw new Refusal('vehicle_unavailable');
  if (!allowsDriverChoice(vehicle, withDriver))
    throw new Refusal(withDriver ? 'driver_not_offered' : 'driver_required');
  const { open, ended } = await unpaidOrdersOf(tx, userId, 'rental');
  const order = await createOrder(tx, {
    userId,
    organizationId: vehicle.agencyId,
    inventoryId: vehicleId,
    status: vehicle.instantBooking ? 'pending_payment' : 'requested',
    subject: { kind: 'rental', provider: vehicle.agency.name, city: vehicle.city, vehicle: vehicleTitle(vehicle) },
    startsAt: start,
    endsAt: end,
    charges: rentalCharges(vehicle, request, withDriver),
    usePoints,
    expiresAt: rentalDeadline(tx.now(), start),
  });
  // Taken dates are reported first, since nothing that the traveller does about the other refusals would free them.
  await takeBlock(tx, { vehicleId, start, end, order });
  if (open.length >= MAX_OPEN_REQUESTS)
    throw new Refusal('too_many_open_rentals', { rentalIds: open.map(({ id }) => id) });
  await refuseIfOrdersStayUnpaid(tx, ended);
  if (compareAmounts(expectedTotalMRU ?? order.totalMRU, order.totalMRU) !== 0)
    throw new Refusal('price_changed', { totalMRU: order.totalMRU });
  await tx.db.run(`INSERT INTO rentals (id, with_driver, deposit_mru) VALUES ($1, $2, $3)`, [
    order.id,
    withDriver,
    vehicle.depositMRU,
  ]);
  await linkOrder(tx, order, request);
  if (order.status === 'requested') await tellAgency(tx, order, 'requested');
  return order;
}

export async function sendRequest(tx: Tx, caller: Caller, request: RentalRequest): Promise<Rental> {
  await lockLiveAccount(tx, caller.id);
  return readRental(tx, caller, (await openRental(tx, caller.id, request)).id);
}
