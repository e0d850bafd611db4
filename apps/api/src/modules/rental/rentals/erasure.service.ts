import type { Tx } from '../../../kernel/context';
import type { OrdersToErase } from '../../../kernel/module';

const BLANK = `'{"photos": [], "note": ""}'`;

/** All that could lead back to a renter, or to a walk-in who gave the same number. The readings and the sums stay. */
export async function eraseRenter({ db }: Tx, userId: string, phone: string): Promise<void> {
  await db.run(
    `UPDATE rentals SET driver_name = NULL, driver_phone = NULL, destination = NULL, note = '',
                        picked_up = picked_up || ${BLANK}, returned = returned || ${BLANK}
     WHERE id IN (SELECT id FROM orders WHERE user_id = $1 UNION SELECT id FROM rentals WHERE walk_in_phone = $2)`,
    [userId, phone],
  );
  await db.run(`UPDATE rentals SET driver_name = NULL, driver_phone = NULL WHERE driver_phone = $1`, [phone]);
}

export async function eraseWalkIn({ db }: Tx, { settledIds }: OrdersToErase): Promise<void> {
  await db.run(`UPDATE rentals SET walk_in_name = NULL, walk_in_phone = NULL WHERE id = ANY($1)`, [settledIds]);
}
