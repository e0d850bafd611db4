import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import { vehicleAsRented, type Rental, type requestRental } from '@intercity/core/contract/rental/rentals';
import { compareAmounts, type Amount } from '@intercity/core/rules/money';
import { isAcceptedAtOnce } from '@intercity/core/rules/rental/destination';
import { rentalCharges } from '@intercity/core/rules/rental/price';
import {
  allowsDriverChoice,
  MAX_OPEN_REQUESTS,
  overdueUntil,
  periodProblem,
  rentalDeadline,
  vehicleTitle,
} from '@intercity/core/rules/rental/rental';
import { sellerOf } from '@intercity/core/rules/sales/seller';
import type { Instant } from '@intercity/core/rules/time';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { lockLiveAccount } from '../../identity';
import {
  createOrder,
  linkOrder,
  lockInventory,
  refuseIfOrdersStayUnpaid,
  unpaidOrdersOf,
  type StoredOrder,
} from '../../sales';
import { isVehicleOverdue, takeBlock } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { readRental } from './rental-views.service';
import { tellAgency } from './tell.service';

type RentalRequest = ParsedRequestOf<typeof requestRental>['body'];

export function assertExpectedTotal({ totalMRU }: StoredOrder, expectedMRU: Amount = totalMRU): void {
  if (compareAmounts(expectedMRU, totalMRU) !== 0) throw new Refusal('price_changed', { totalMRU });
}

/** Writes an unpaid rental, its copy of the locked vehicle and its block together. A walk-in has no user. */
export async function writeRental(
  tx: Tx,
  userId: string | null,
  request: RentalRequest,
  expiresAt: Instant,
): Promise<StoredOrder> {
  const { vehicleId, start, end, withDriver, usePoints, destination, note = '' } = request;
  const vehicle = await readVehicle(tx, vehicleId);
  const isOverdue = await isVehicleOverdue(tx, vehicleId);
  if (vehicle.retired || (isOverdue && start < overdueUntil(tx.now()))) throw new Refusal('vehicle_unavailable');
  if (!allowsDriverChoice(vehicle, withDriver))
    throw new Refusal(withDriver ? 'driver_not_offered' : 'driver_required');
  const isAccepted = userId === null || (!isOverdue && isAcceptedAtOnce(vehicle, destination));
  const order = await createOrder(tx, {
    ...{ userId, usePoints, expiresAt },
    organizationId: vehicle.agencyId,
    inventoryId: vehicleId,
    status: isAccepted ? 'pending_payment' : 'requested',
    subject: { kind: 'rental', ...sellerOf(vehicle.agency), city: vehicle.city, vehicle: vehicleTitle(vehicle) },
    startsAt: start,
    endsAt: end,
    charges: rentalCharges(vehicle, request, withDriver),
  });
  await takeBlock(tx, { vehicleId, start, end, order });
  await tx.db.run(
    `INSERT INTO rentals (id, vehicle, with_driver, deposit_mru, destination, note) VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      order.id,
      JSON.stringify(vehicleAsRented.parse(vehicle)),
      withDriver,
      vehicle.depositMRU,
      destination ?? null,
      note,
    ],
  );
  return order;
}

export async function openRental(tx: Tx, userId: string, request: RentalRequest): Promise<StoredOrder> {
  await lockInventory(tx, request.vehicleId, userId);
  const problem = periodProblem(request, tx.now());
  if (problem) throw new Refusal(problem);
  const { open, ended } = await unpaidOrdersOf(tx, userId, 'rental');
  // Taken dates are reported first, since nothing that the traveller does about the other refusals would free them.
  const order = await writeRental(tx, userId, request, rentalDeadline(tx.now(), request));
  if (open.length >= MAX_OPEN_REQUESTS)
    throw new Refusal('too_many_open_rentals', { rentalIds: open.map(({ id }) => id) });
  await refuseIfOrdersStayUnpaid(tx, ended);
  assertExpectedTotal(order, request.expectedTotalMRU);
  await linkOrder(tx, order, request);
  if (order.status === 'requested') await tellAgency(tx, order, 'requested');
  return order;
}

export async function sendRequest(tx: Tx, caller: Caller, request: RentalRequest): Promise<Rental> {
  await lockLiveAccount(tx, caller.id);
  return readRental(tx, caller, (await openRental(tx, caller.id, request)).id);
}
