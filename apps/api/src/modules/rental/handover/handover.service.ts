import type { Reading, ReadingFields } from '@intercity/core/contract/rental/handover';
import { extrasAtReturn, extrasTotal } from '@intercity/core/rules/rental/extras';
import { isOut } from '@intercity/core/rules/rental/steps';
import type { Instant } from '@intercity/core/rules/time';
import type { Tx } from '../../../kernel/context';
import { found, invalidField, Refusal } from '../../../lib/refusal';
import { assertOwnPhotos, makePhotosPrivate } from '../../identity';
import { advanceOrder, endOrder, lockInventory } from '../../sales';
import type { Step } from '../agency/agency-steps.service';
import { freeDates } from '../rentals/date-inventory.service';
import { liveExtensionsOf, type StoredRental } from '../rentals/stored-rental';
import { tellRenter } from '../rentals/tell.service';

async function readingOf(tx: Tx, rental: StoredRental, fields: ReadingFields, at: Instant): Promise<Reading> {
  const { odometerKm = null, fuelEighths = null, photos = [], note = '' } = fields;
  await assertOwnPhotos(tx, { agencyId: rental.organizationId }, photos);
  // One that came through the public upload stops being public, unless a listing shows it.
  const unused = await tx.db.many<{ id: string }>(`SELECT id FROM photos WHERE id = ANY($1) AND uses = 0`, [photos]);
  await makePhotosPrivate(
    tx,
    unused.map(({ id }) => id),
  );
  return { at, odometerKm, fuelEighths, photos, note };
}

/** Refuses while another renter has the vehicle, or is to have it before this rental starts. */
async function assertVehicleIsIn(tx: Tx, rental: StoredRental): Promise<void> {
  await lockInventory(tx, rental.inventoryId);
  const other = await tx.db.maybe<{ rentalId: string; isOut: boolean }>(
    `SELECT order_id AS rental_id, is_out FROM vehicle_blocks
     WHERE vehicle_id = $1 AND order_id IS NOT NULL AND (is_out OR (ends_at > $2 AND ends_at <= $3)) ORDER BY is_out DESC`,
    [rental.inventoryId, tx.now(), rental.start],
  );
  if (other) throw new Refusal(other.isOut ? 'vehicle_still_out' : 'vehicle_promised', { rentalId: other.rentalId });
}

export const pickUp = (fields: ReadingFields): Step => ({
  name: 'pickup',
  isDone: isOut,
  async take(tx, rental) {
    await assertVehicleIsIn(tx, rental);
    const reading = await readingOf(tx, rental, fields, tx.now());
    // A plate that the agency entered only after the request is that of the vehicle which leaves now.
    await tx.db.run(
      `UPDATE rentals r SET picked_up = $2, vehicle = r.vehicle || jsonb_build_object('plate', coalesce(r.vehicle ->> 'plate', v.plate))
       FROM vehicles v WHERE r.id = $1 AND v.id = $3`,
      [rental.id, JSON.stringify(reading), rental.inventoryId],
    );
    // A vehicle that leaves early is no longer free in between: its block grows back until it meets another.
    await tx.db.run(
      `UPDATE vehicle_blocks b SET is_out = true, starts_at = least(starts_at, greatest(
         $2, (SELECT max(ends_at) FROM vehicle_blocks WHERE vehicle_id = b.vehicle_id AND ends_at <= b.starts_at)))
       WHERE order_id = $1`,
      [rental.id, tx.now()],
    );
    await advanceOrder(tx, rental, 'active');
  },
});

export const undoPickup: Step = {
  name: 'undo_pickup',
  isDone: ({ status }) => status === 'confirmed',
  async take(tx, rental) {
    await tx.db.run(`UPDATE rentals SET picked_up = NULL WHERE id = $1`, [rental.id]);
    await tx.db.run(
      `UPDATE vehicle_blocks SET is_out = false, overdue_told = false, starts_at = $2 WHERE order_id = $1`,
      [rental.id, rental.start],
    );
    await (rental.endedBy ? freeDates(tx, rental.id) : advanceOrder(tx, rental, 'confirmed'));
  },
};

async function closeAsReturned(tx: Tx, rental: StoredRental): Promise<void> {
  await advanceOrder(tx, rental, 'returned');
  for (const extension of await liveExtensionsOf(tx, rental.id))
    await (extension.paidAt
      ? advanceOrder(tx, extension, 'returned')
      : endOrder(tx, extension, 'cancelled', 'provider'));
}

export const takeBack = ({ at, ...fields }: ReadingFields & { at?: Instant }): Step => ({
  name: 'return',
  isDone: ({ returned }) => returned !== null,
  async take(tx, rental) {
    const out = found(rental.pickedUp);
    const back = await readingOf(tx, rental, fields, at && at < tx.now() ? at : tx.now());
    if (at && at < out.at) throw invalidField('at', 'ends_before_start');
    if (out.odometerKm !== null && back.odometerKm !== null && back.odometerKm < out.odometerKm)
      throw new Refusal('invalid_input', {
        fields: [{ path: 'odometerKm', code: 'too_small', limit: out.odometerKm }],
      });
    const extras = extrasAtReturn(rental, out, back);
    await tx.db.run(`UPDATE rentals SET returned = $2, extras = $3 WHERE id = $1`, [
      rental.id,
      JSON.stringify(back),
      JSON.stringify(extras),
    ]);
    await tx.db.run(`DELETE FROM vehicle_blocks WHERE order_id = $1`, [rental.id]);
    if (extrasTotal(extras) !== '0') await tellRenter(tx, rental, 'extras', extrasTotal(extras));
    // Support may have closed the order while the vehicle was out.
    if (rental.endedBy) return;
    await closeAsReturned(tx, rental);
    await tellRenter(tx, rental, 'returned');
  },
});
