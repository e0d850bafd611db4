import type { Rental } from '@intercity/core/contract/rental/rentals';
import { stepObstacle, type AgencyStep } from '@intercity/core/rules/rental/steps';
import type { Tx } from '../../../kernel/context';
import { found, Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { cancelOrder, endOrder } from '../../sales';
import { isVehicleOverdue } from '../fleet/blocks.service';
import { acceptRequest } from '../rentals/acceptance.service';
import { giveCashBack } from '../rentals/cancellation.service';
import { readRental } from '../rentals/rental-views.service';
import { lockRental, type StoredRental } from '../rentals/stored-rental';

export type Clerk = Pick<Staff, 'id' | 'orgId'>;

export interface Step {
  name: AgencyStep;
  isDone(rental: StoredRental): boolean;
  take(tx: Tx, rental: StoredRental, staff: Clerk): Promise<unknown>;
}

export async function lockAgencyRental(tx: Tx, staff: Clerk, rentalId: string): Promise<StoredRental> {
  const rental = await lockRental(tx, rentalId);
  return found(rental.organizationId === staff.orgId && rental);
}

/** Repeating a step changes nothing, so a phone that lost the answer can send it again. */
export async function takeStep(tx: Tx, staff: Clerk, rentalId: string, step: Step): Promise<Rental> {
  const rental = await lockAgencyRental(tx, staff, rentalId);
  if (!step.isDone(rental)) {
    const obstacle = stepObstacle(step.name, rental, tx.now());
    if (obstacle) throw new Refusal(obstacle, { status: rental.status });
    await step.take(tx, rental, staff);
    await recordStaffAction(tx, staff.id, `rental.${step.name}`, rentalId);
  }
  return readRental(tx, staff, rentalId);
}

export const accept: Step = {
  name: 'accept',
  isDone: ({ status, totalMRU }) => status === (totalMRU === '0' ? 'confirmed' : 'pending_payment'),
  take: acceptRequest,
};

export const decline: Step = {
  name: 'decline',
  isDone: ({ status }) => status === 'declined',
  take: (tx, rental) => endOrder(tx, rental, 'declined', 'provider'),
};

export const noShow: Step = {
  name: 'no_show',
  isDone: (rental) => rental.noShow,
  async take(tx, rental) {
    // The renter could not have had it.
    if (await isVehicleOverdue(tx, rental.inventoryId)) throw new Refusal('vehicle_still_out');
    await tx.db.run(`UPDATE rentals SET no_show = true WHERE id = $1`, [rental.id]);
    await cancelOrder(tx, rental, 'provider', '0');
  },
};

/** For a walk-in's rental that support has closed with a refund. */
export const cashBack: Step = {
  name: 'cash_back',
  isDone: ({ userId, refundedMRU, cashBackMRU }) => userId === null && refundedMRU !== '0' && cashBackMRU === '0',
  take: (tx, rental, staff) => giveCashBack(tx, rental.id, staff.id),
};
