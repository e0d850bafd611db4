import { compareAmounts } from '@intercity/core/rules/money';
import { rentalDeadline } from '@intercity/core/rules/rental/rental';
import type { Tx } from '../../../kernel/context';
import { assertSelling } from '../../identity';
import { advanceOrder, confirmWithoutPayment, type StoredOrder } from '../../sales';
import { copyDeadlineToBlock } from './date-inventory.service';
import { tellRenter } from './tell.service';

export const costsNothing = ({ totalMRU }: StoredOrder): boolean => compareAmounts(totalMRU, '0') === 0;

/** Starts the renter's time to pay. An extension that costs nothing is confirmed there and then. */
export async function acceptRequest(tx: Tx, order: StoredOrder): Promise<void> {
  await assertSelling(tx, [order.organizationId]);
  const deadline = rentalDeadline(tx.now(), { start: order.startsAt, end: order.endsAt }, order.partOf !== null);
  const accepted = await advanceOrder(tx, order, 'pending_payment', deadline);
  if (costsNothing(order)) return void (await confirmWithoutPayment(tx, [accepted]));
  await copyDeadlineToBlock(tx, accepted);
  await tellRenter(tx, accepted, order.partOf ? 'extensionAccepted' : 'accepted');
}
