import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { rentAtCounter } from '@intercity/core/contract/rental/agency';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import { lengthProblem } from '@intercity/core/rules/rental/rental';
import type { Tx } from '../../../kernel/context';
import { invalidField, Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { payInCash } from '../../sales';
import { lockOwnVehicle } from '../fleet/fleet.service';
import { readRental } from '../rentals/rental-views.service';
import { assertExpectedTotal, writeRental } from '../rentals/requests.service';

/** The same order, price and block as a traveller's rental, paid on the spot. It may have started already. */
export async function rentForCash(
  tx: Tx,
  staff: Staff,
  { name, phone, ...sale }: ParsedRequestOf<typeof rentAtCounter>['body'],
): Promise<Rental> {
  await lockOwnVehicle(tx, staff, sale.vehicleId);
  const request = { ...sale, start: sale.start ?? tx.now(), usePoints: false };
  const problem = lengthProblem(request);
  if (problem) throw new Refusal(problem);
  if (request.end <= tx.now()) throw invalidField('end', 'in_the_past');
  const order = await writeRental(tx, null, request, request.end);
  assertExpectedTotal(order, sale.expectedTotalMRU);
  await tx.db.run(`UPDATE rentals SET walk_in_name = $2, walk_in_phone = $3 WHERE id = $1`, [
    order.id,
    name,
    phone ?? null,
  ]);
  await payInCash(tx, order, staff.id);
  await recordStaffAction(tx, staff.id, 'rental.walk_in', order.id, { totalMRU: order.totalMRU });
  return readRental(tx, staff, order.id);
}
