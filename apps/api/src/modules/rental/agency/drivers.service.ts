import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { assignDriver, Rental } from '@intercity/core/contract/rental/rentals';
import { isOpen } from '@intercity/core/rules/rental/steps';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { recordStaffAction } from '../../identity';
import { readRental } from '../rentals/rental-views.service';
import { tellRenter } from '../rentals/tell.service';
import { lockAgencyRental, type Clerk } from './agency-steps.service';

export async function nameDriver(
  tx: Tx,
  staff: Clerk,
  rentalId: string,
  driver: ParsedRequestOf<typeof assignDriver>['body'],
): Promise<Rental> {
  const { driverName, driverPhone = null } = driver;
  const rental = await lockAgencyRental(tx, staff, rentalId);
  if (!isOpen(rental)) throw new Refusal('wrong_status', { status: rental.status });
  if (!rental.withDriver) throw new Refusal('rental_without_driver');
  if (rental.driverName !== driverName || rental.driverPhone !== driverPhone) {
    await tx.db.run(`UPDATE rentals SET driver_name = $2, driver_phone = $3 WHERE id = $1`, [
      rentalId,
      driverName,
      driverPhone,
    ]);
    await recordStaffAction(tx, staff.id, 'rental.driver', rentalId);
    await tellRenter(tx, rental, 'driverNamed');
  }
  return readRental(tx, staff, rentalId);
}
