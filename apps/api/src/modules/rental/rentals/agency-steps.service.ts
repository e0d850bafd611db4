import type { OrderStatus } from '@intercity/core/contract/sales/orders';
import { rentalDeadline } from '@intercity/core/rules/rental/rental';
import type { Tx } from '../../../context';
import { found, Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { advanceOrder, cancelOrder, endOrder, lockOrder, type StoredOrder } from '../../sales';
import { blockFromNow, copyDeadlineToBlock, freeDates } from './date-inventory.service';
import { tellRenter } from './tell.service';

export type Clerk = Pick<Staff, 'id' | 'orgId'>;

interface Step {
  from: readonly OrderStatus[];
  to: OrderStatus;
  apply(tx: Tx, order: StoredOrder): Promise<unknown>;
}

const STEPS = {
  accept: {
    from: ['requested'],
    to: 'pending_payment',
    async apply(tx, order) {
      const accepted = await advanceOrder(tx, order, 'pending_payment', rentalDeadline(tx.now(), order.startsAt));
      await copyDeadlineToBlock(tx, accepted);
      await tellRenter(tx, accepted, 'accepted');
    },
  },
  decline: { from: ['requested'], to: 'declined', apply: (tx, order) => endOrder(tx, order, 'declined', 'provider') },
  cancel: {
    from: ['requested', 'pending_payment', 'confirmed'],
    to: 'cancelled',
    apply: (tx, order) => cancelOrder(tx, order, 'provider'),
  },
  pickup: {
    from: ['confirmed'],
    to: 'active',
    async apply(tx, order) {
      await advanceOrder(tx, order, 'active');
      await blockFromNow(tx, order);
    },
  },
  return: {
    from: ['active'],
    to: 'returned',
    async apply(tx, order) {
      await advanceOrder(tx, order, 'returned');
      await freeDates(tx, order);
      await tellRenter(tx, order, 'returned');
    },
  },
} satisfies Record<string, Step>;
export type AgencyStep = keyof typeof STEPS;

export async function lockAgencyRental(tx: Tx, staff: Clerk, rentalId: string): Promise<StoredOrder> {
  const order = await lockOrder(tx, rentalId);
  return found(order.kind === 'rental' && order.organizationId === staff.orgId && order);
}

/** Repeating a step changes nothing, so a phone that lost the answer can send it again. */
export async function takeAgencyStep(tx: Tx, staff: Clerk, rentalId: string, name: AgencyStep): Promise<void> {
  const step: Step = STEPS[name];
  const order = await lockAgencyRental(tx, staff, rentalId);
  if (order.status === step.to) return;
  if (!step.from.includes(order.status))
    throw new Refusal(name === 'cancel' ? 'not_cancellable' : 'wrong_status', { status: order.status });
  await step.apply(tx, order);
  await recordStaffAction(tx, staff.id, `rental.${name}`, rentalId);
}
