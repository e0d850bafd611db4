import { randomUUID } from 'node:crypto';
import type { Scan, ScanResult } from '@intercity/core/contract/transport/boarding';
import type { Instant } from '@intercity/core/rules/time';
import {
  believedTime,
  boardingOf,
  judgeScan,
  ticketsInSeats,
  type DoorRecord,
  type Verdict,
} from '@intercity/core/rules/transport/scans';
import { isYetToBoard } from '@intercity/core/rules/transport/stops';
import { readTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { readTicketToken, type Seated } from '@intercity/core/rules/transport/ticket-token';
import { transact, type Context, type Tx } from '../../../kernel/context';
import { insertRows } from '../../../db/rows';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';
import { advanceOrder, lockInventory } from '../../sales';
import { legOf, SELECT_BOOKINGS, type StoredBooking } from '../bookings/stored-booking';
import { partyOf } from '../bookings/tickets.service';
import { readTrip } from '../trips/trips.service';

type StoredScan = DoorRecord & Pick<Scan, 'id' | 'revision'>;

async function findBooking({ db, keys }: Tx, { qrToken, code = '' }: Scan): Promise<StoredBooking | undefined> {
  if (qrToken) {
    const claims = readTicketToken(qrToken, keys.ticketPublicKey);
    return claims ? db.maybe(`${SELECT_BOOKINGS} WHERE b.id = $1`, [claims.bookingId]) : undefined;
  }
  const typed = readTicketCode(code);
  return /^\w+$/.test(typed) ? db.maybe(`${SELECT_BOOKINGS} WHERE b.code = $1`, [typed]) : undefined;
}

async function ticketsNamedBy(
  { db }: Tx,
  booking: StoredBooking,
  { tickets, seats, scannedAt }: Scan,
): Promise<number[] | undefined> {
  if (tickets || !seats) return tickets;
  const former = await db.many<{ party: Seated[]; endedAt: Instant }>(
    `SELECT party, ended_at FROM former_seatings WHERE booking_id = $1 ORDER BY version`,
    [booking.id],
  );
  return ticketsInSeats(seats, scannedAt, [...former, { party: partyOf(booking.tickets), endedAt: null }]);
}

/** A trip that closed by itself has no time of arrival, and is taken to have kept its timetable. */
async function hadArrived({ db }: Tx, { tripId, scannedAt }: Scan): Promise<boolean> {
  const arrived = await db.maybe(
    `SELECT FROM trips WHERE id = $1 AND status = 'arrived'
       AND coalesce(arrived_at, depart_at + make_interval(mins => duration_min + delay_min)) <= $2`,
    [tripId, scannedAt],
  );
  return arrived !== undefined;
}

/** A booking is used while anyone is aboard. Once the coach has left their stop it stays used, which rules out a refund. */
async function followBoardings(tx: Tx, booking: StoredBooking, records: DoorRecord[]): Promise<void> {
  const isAnyoneAboard = partyOf(booking.tickets).some(({ number }) => boardingOf(number, records).boardedAt);
  const status = isAnyoneAboard ? 'used' : 'confirmed';
  if (status === booking.status) return;
  if (isAnyoneAboard || isYetToBoard(legOf(booking, await readTrip(tx, booking.tripId))))
    await advanceOrder(tx, booking, status);
}

/** Another carrier's trip is answered like a forged ticket: refusing the batch would hold up the phone's other scans. */
export async function recordScan(tx: Tx, staff: Staff, sent: Scan): Promise<Verdict> {
  const isOwnTrip = await tx.db.maybe(`SELECT 1 FROM trips WHERE id = $1 AND carrier_id = $2`, [
    sent.tripId,
    staff.orgId,
  ]);
  if (!isOwnTrip) return judgeScan(null, sent);
  await lockInventory(tx, sent.tripId);
  const booking = await findBooking(tx, sent);
  if (!booking?.paidAt) return judgeScan(null, sent);

  const known = await tx.db.many<StoredScan>(
    `SELECT id, revision, tickets, scanned_at, is_undo FROM scans WHERE booking_id = $1 ORDER BY scanned_at, received`,
    [booking.id],
  );
  const stored = known.find(({ id }) => id === sent.id);
  const isRepeat = stored !== undefined && stored.revision >= sent.revision;
  const isUndo = stored?.isUndo ?? sent.isUndo ?? false;
  const scannedAt = stored?.scannedAt ?? believedTime(sent.scannedAt, booking.paidAt, tx.now());
  const scan = { ...sent, isUndo, scannedAt };
  const named = isRepeat ? stored.tickets : await ticketsNamedBy(tx, booking, scan);
  const verdict = judgeScan(
    {
      bookingId: booking.id,
      tripId: booking.tripId,
      party: booking.endedBy === null ? partyOf(booking.tickets) : [],
      records: stored ? known.slice(0, known.indexOf(stored)) : known,
    },
    { ...scan, tickets: named },
  );
  if (isRepeat || !verdict.tickets) return verdict;
  if (isUndo && (await hadArrived(tx, scan))) return { result: 'too_late' };

  const tickets = named ?? verdict.tickets;
  await tx.db.run(
    `INSERT INTO scans (booking_id, id, revision, tickets, is_undo, scanned_by, scanned_at) VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (booking_id, id) DO UPDATE SET revision = $3, tickets = $4`,
    [booking.id, scan.id, scan.revision, tickets, isUndo, staff.id, scannedAt],
  );
  await followBoardings(tx, booking, [...known.filter((each) => each !== stored), { tickets, isUndo, scannedAt }]);
  const details = { result: verdict.result, seats: verdict.seats };
  await recordStaffAction(tx, staff.id, isUndo ? 'ticket.unboard' : 'ticket.scan', booking.id, details);
  return verdict;
}

/** Earliest first, each in its own transaction, since a batch may cover several trips. Results keep the batch's order. */
export async function recordScans(context: Context, staff: Staff, scans: Scan[]): Promise<ScanResult[]> {
  const results: ScanResult[] = [];
  const byTime = [...scans.entries()].sort(([, first], [, second]) => first.scannedAt.localeCompare(second.scannedAt));
  for (const [index, scan] of byTime)
    results[index] = { id: scan.id, ...(await transact(context, (tx) => recordScan(tx, staff, scan), scan.tripId)) };
  return results;
}

/** Puts everyone in a locked booking back to expected, whatever scans phones have yet to send. */
export async function undoBoarding(tx: Tx, booking: StoredBooking): Promise<void> {
  if (!booking.paidAt) return;
  const undoing = { tickets: booking.tickets.map(({ number }) => number), isUndo: true, scannedAt: tx.now() };
  await insertRows(tx.db, 'scans', [{ ...undoing, bookingId: booking.id, id: randomUUID(), revision: 0 }]);
  await followBoardings(tx, booking, [undoing]);
}
