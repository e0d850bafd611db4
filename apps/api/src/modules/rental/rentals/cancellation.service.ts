import type { Amount } from '@intercity/core/rules/money';
import { stepObstacle } from '@intercity/core/rules/rental/steps';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { assertRefundAsShown, cancelOrder, cancelOwnOrder, lockOrder, markRefundPaid } from '../../sales';
import { readRental } from './rental-views.service';
import { cashRefundsOf } from './stored-rental';

/** Records that a walk-in has had back all the cash that they are owed. */
export async function giveCashBack(tx: Tx, rentalId: string, staffId: string): Promise<void> {
  for (const { id } of await tx.db.many<{ id: string }>(`SELECT owed.id FROM ${cashRefundsOf('$1')}`, [rentalId]))
    await markRefundPaid(tx, id, { paidBy: staffId });
}

/** On the renter's terms or the agency's, by who asks. The expected refund covers the extensions too. */
export async function cancelAsRenterOrAgency(
  tx: Tx,
  caller: Caller,
  rentalId: string,
  expectedRefundMRU?: Amount,
): Promise<void> {
  const order = await lockOrder(tx, rentalId);
  const rental = await readRental(tx, caller, rentalId);
  const { cancellation, status, keptMRU } = rental;
  if (rental.userId === caller.id) {
    if (cancellation) assertRefundAsShown(cancellation, expectedRefundMRU);
    return cancelOwnOrder(tx, order);
  }
  if (status === 'cancelled') return;
  const obstacle = stepObstacle('cancel', rental, tx.now());
  if (obstacle) throw new Refusal(obstacle, { status });
  await cancelOrder(tx, order, 'provider');
  if (rental.userId === null) await giveCashBack(tx, rentalId, caller.id);
  await recordStaffAction(tx, caller.id, 'rental.cancel', rentalId, { totalMRU: keptMRU });
}
