import { randomUUID } from 'node:crypto';
import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Language } from '@intercity/core/contract/common/fields';
import type { textTicket } from '@intercity/core/contract/transport/counter';
import { isMauritanian } from '@intercity/core/rules/phone';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { isClosed } from '@intercity/core/rules/transport/timetable';
import type { Context, Tx } from '../../../kernel/context';
import { insertRows } from '../../../db/rows';
import { Refusal } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { sendNews, sendWithinBudget } from '../../identity';
import { lockOwnOrder } from '../../sales';
import { legOf, readBooking, withBookingAndTrip } from '../bookings/stored-booking';
import { partyOf, seatsOf } from '../bookings/tickets.service';
import { readTrip } from '../trips/trips.service';
import { ticketSms } from './ticket-sms';

export const TICKET_SMS_JOB = 'ticket-sms';
const A_DAY = { perPassenger: 3, perAccount: 20 };

interface Message {
  bookingId: string;
  ticket: number | null;
  language: Language;
  userId: string | null;
}

export async function queueTicketSms(tx: Tx, phone: string, message: Message): Promise<void> {
  const id = randomUUID();
  await insertRows(tx.db, 'ticket_messages', [
    { ...message, id, phoneSealed: tx.keys.seal(phone), createdAt: tx.now() },
  ]);
  await tx.jobs.send(tx.db, TICKET_SMS_JOB, id);
}

export async function textOwnTicket(
  tx: Tx,
  traveller: Caller,
  bookingId: string,
  { seat, phone, language = traveller.language }: ParsedRequestOf<typeof textTicket>['body'],
): Promise<void> {
  const { booking, trip } = await withBookingAndTrip(tx, await lockOwnOrder(tx, traveller.id, bookingId, 'booking'));
  if (!booking.paidAt || booking.endedBy || isClosed(legOf(booking, trip))) throw new Refusal('wrong_status');
  const ticket = partyOf(booking.tickets).find((passenger) => passenger.seat === seat)?.number;
  if (ticket === undefined) throw new Refusal('unknown_seat', { seats: [seat] });
  const today = await tx.db.many<Pick<Message, 'bookingId' | 'ticket'>>(
    `SELECT booking_id, ticket FROM ticket_messages WHERE user_id = $1 AND created_at > $2`,
    [traveller.id, plusMinutes(tx.now(), -MINUTES_PER_DAY)],
  );
  const theirs = today.filter((sent) => sent.bookingId === bookingId && sent.ticket === ticket);
  if (today.length >= A_DAY.perAccount || theirs.length >= A_DAY.perPassenger)
    throw new Refusal('too_many_ticket_sms', A_DAY);
  await queueTicketSms(tx, phone, { bookingId, ticket, language, userId: traveller.id });
}

/** It tells the ticket as it stands when the job runs, and nothing of one that has been cancelled since. */
export async function sendTicketSms(context: Context, messageId: string): Promise<void> {
  const message = await context.db.maybe<Message & { phoneSealed: string }>(
    `SELECT * FROM ticket_messages WHERE id = $1 AND phone_sealed IS NOT NULL`,
    [messageId],
  );
  if (!message) return;
  const booking = await readBooking(context, message.bookingId);
  const seats = seatsOf(booking.tickets.filter(({ number }) => number === (message.ticket ?? number)));
  if (booking.code && booking.endedBy === null && seats.length > 0) {
    const leg = legOf(booking, await readTrip(context, booking.tripId));
    const phone = context.keys.unseal(message.phoneSealed);
    // A clerk can type any number, and some abroad cost more than a ticket.
    const send = isMauritanian(phone) ? sendNews : sendWithinBudget;
    await send(context, phone, ticketSms(leg, seats, booking.code, message.language));
  }
  await context.db.run(`UPDATE ticket_messages SET phone_sealed = NULL WHERE id = $1`, [messageId]);
}
