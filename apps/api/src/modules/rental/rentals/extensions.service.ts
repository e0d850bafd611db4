import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { extendRental } from '@intercity/core/contract/rental/rentals';
import { extensionCharges } from '@intercity/core/rules/rental/price';
import { rentalDeadline } from '@intercity/core/rules/rental/rental';
import { isExtendable, newEndProblem } from '@intercity/core/rules/rental/steps';
import type { Tx } from '../../../kernel/context';
import { found, invalidField, Refusal } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import {
  createOrder,
  lockInventory,
  payInCash,
  refuseIfOrdersStayUnpaid,
  unpaidOrdersOf,
  type StoredOrder,
} from '../../sales';
import { isVehicleOverdue, takeBlock } from '../fleet/blocks.service';
import { readVehicle } from '../fleet/fleet.service';
import { acceptRequest, costsNothing } from './acceptance.service';
import { assertExpectedTotal } from './requests.service';
import { liveExtensionsOf, lockRental, type StoredRental } from './stored-rental';
import { tellAgency } from './tell.service';

type ExtensionRequest = ParsedRequestOf<typeof extendRental>['body'];

async function writeExtension(
  tx: Tx,
  rental: StoredRental & { extensions: StoredOrder[] },
  { end, usePoints }: ExtensionRequest,
): Promise<StoredOrder> {
  const { userId, organizationId, inventoryId, subject } = rental;
  const added = { start: rental.end, end };
  const { instantBooking, retired } = await readVehicle(tx, inventoryId);
  const isAccepted = userId === null || (instantBooking && !retired && !(await isVehicleOverdue(tx, inventoryId)));
  const order = await createOrder(tx, {
    ...{ userId, organizationId, inventoryId, subject, usePoints },
    partOf: rental.id,
    status: isAccepted ? 'pending_payment' : 'requested',
    startsAt: added.start,
    endsAt: end,
    charges: extensionCharges(rental, end),
    expiresAt: rentalDeadline(tx.now(), added, true),
  });
  await takeBlock(tx, { ...added, vehicleId: inventoryId, order });
  await tx.db.run(
    `INSERT INTO rentals (id, vehicle, with_driver, deposit_mru, destination, walk_in_name, walk_in_phone)
     SELECT $1, vehicle, with_driver, 0, destination, walk_in_name, walk_in_phone FROM rentals WHERE id = $2`,
    [order.id, rental.id],
  );
  return order;
}

/** The renter asks, and the agency for a walk-in, who pays cash. Asking again for the same end gives the same extension. */
export async function askToExtend(
  tx: Tx,
  caller: Pick<Caller, 'id' | 'orgId'>,
  rentalId: string,
  request: ExtensionRequest,
): Promise<string> {
  const rental = await lockRental(tx, rentalId);
  found(rental.userId === null ? rental.organizationId === caller.orgId : rental.userId === caller.id);
  await lockInventory(tx, rental.inventoryId);
  const extensions = await liveExtensionsOf(tx, rentalId);
  const latest = extensions.at(-1);
  if (latest?.endsAt === request.end) return latest.id;
  if (!isExtendable(rental, tx.now())) throw new Refusal('not_extendable');
  if (latest?.expiresAt) throw new Refusal('extension_waiting', { rentalId: latest.id });
  const problem = newEndProblem(rental, request.end);
  if (problem) throw new Refusal(problem);
  if (request.end <= tx.now()) throw invalidField('end', 'in_the_past');

  const order = await writeExtension(tx, { ...rental, extensions }, request);
  if (rental.userId) await refuseIfOrdersStayUnpaid(tx, (await unpaidOrdersOf(tx, rental.userId, 'rental')).ended);
  assertExpectedTotal(order, request.expectedTotalMRU);
  if (order.status === 'requested') await tellAgency(tx, order, 'extensionRequested');
  else if (costsNothing(order)) await acceptRequest(tx, order);
  else if (order.userId === null) await payInCash(tx, order, caller.id);
  if (order.userId === null)
    await recordStaffAction(tx, caller.id, 'rental.extend', rentalId, { end: request.end, totalMRU: order.totalMRU });
  return order.id;
}
