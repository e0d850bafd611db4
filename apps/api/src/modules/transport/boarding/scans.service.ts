import type { Scan, ScanResult } from '@intercity/core/contract/transport/boarding';
import { judgeScan, type SeatScan, type Verdict } from '@intercity/core/rules/transport/scans';
import { readTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { readTicketToken } from '@intercity/core/rules/transport/ticket-token';
import { transact, type Context, type Tx } from '../../../context';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { SELECT_BOOKINGS, type StoredBooking } from '../bookings/stored-booking';
import { seatsOf } from '../bookings/tickets.service';
import { advanceOrder, lockInventory } from '../../sales';

type StoredScan = SeatScan & Pick<Scan, 'id' | 'revision'>;

async function findTicket({ db, keys }: Tx, { qrToken, code = '' }: Scan): Promise<StoredBooking | undefined> {
  if (qrToken) {
    const claims = readTicketToken(qrToken, keys.ticketPublicKey);
    return claims ? db.maybe(`${SELECT_BOOKINGS} WHERE b.id = $1`, [claims.bookingId]) : undefined;
  }
  const typed = readTicketCode(code);
  return /^\w+$/.test(typed) ? db.maybe(`${SELECT_BOOKINGS} WHERE b.code = $1`, [typed]) : undefined;
}

/** Another carrier's trip is answered like a forged ticket: refusing the batch would hold up the phone's other scans. */
export async function recordScan(tx: Tx, staff: Staff, scan: Scan): Promise<Verdict> {
  const isOwnTrip = await tx.db.maybe(`SELECT 1 FROM trips WHERE id = $1 AND carrier_id = $2`, [
    scan.tripId,
    staff.orgId,
  ]);
  if (!isOwnTrip) return judgeScan(null, scan);
  await lockInventory(tx, scan.tripId);
  const booking = await findTicket(tx, scan);
  if (!booking) return judgeScan(null, scan);

  const known = await tx.db.many<StoredScan>(
    `SELECT id, revision, seats, scanned_at FROM scans WHERE booking_id = $1 ORDER BY scanned_at, received`,
    [booking.id],
  );
  const stored = known.find(({ id }) => id === scan.id);
  const isRepeat = stored !== undefined && stored.revision >= scan.revision;
  const scannedAt = stored?.scannedAt ?? scan.scannedAt;
  const seats = isRepeat ? [...stored.seats] : scan.seats?.filter((seat) => seatsOf(booking.tickets).includes(seat));
  const scans = stored ? known.slice(0, known.indexOf(stored)) : known;
  const verdict = judgeScan(
    {
      bookingId: booking.id,
      tripId: booking.tripId,
      seats: seatsOf(booking.tickets),
      isCancelled: booking.endedBy !== null,
      scans,
    },
    { tripId: scan.tripId, seats, scannedAt },
  );
  if (isRepeat || !verdict.seats) return verdict;

  await tx.db.run(
    `INSERT INTO scans (booking_id, id, revision, seats, scanned_by, scanned_at) VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (booking_id, id) DO UPDATE SET revision = $3, seats = $4`,
    [booking.id, scan.id, scan.revision, seats ?? verdict.seats, staff.id, scannedAt],
  );
  if (booking.status === 'confirmed') await advanceOrder(tx, booking, 'used');
  await recordStaffAction(tx, staff.id, 'ticket.scan', booking.id, { result: verdict.result, seats: verdict.seats });
  return verdict;
}

/** Earliest first, each in its own transaction, since a batch may cover several trips. Results keep the batch's order. */
export async function recordScans(context: Context, staff: Staff, scans: Scan[]): Promise<ScanResult[]> {
  const results: ScanResult[] = [];
  const byTime = [...scans.entries()].sort(([, first], [, second]) => first.scannedAt.localeCompare(second.scannedAt));
  for (const [index, scan] of byTime)
    results[index] = { id: scan.id, ...(await transact(context, (tx) => recordScan(tx, staff, scan))) };
  return results;
}
