import { isDeepStrictEqual } from 'node:util';
import type { PriceLine } from '@intercity/core/contract/sales/orders';
import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Amount } from '@intercity/core/rules/money';
import { bookingCharges, faresOf, ticketFares, type Fares } from '@intercity/core/rules/transport/fares';
import { expectedArrival, expectedDeparture } from '@intercity/core/rules/transport/stops';
import type { Tx } from '../../../kernel/context';
import { insertRows, updateRow } from '../../../db/rows';
import { Refusal } from '../../../lib/refusal';
import { assertNoPaymentUnderWay, createOrder, reviseOrder, type NewOrder, type Revision } from '../../sales';
import { stretchOf, subjectOf, type BookingRow, type StoredBooking } from './stored-booking';
import { assertSeatsExist, partyOf, seatsOf, storeTickets, withParty, type Ticket } from './tickets.service';

// In this file a leg is the trip between the tickets' stops, and its trip is locked.

type Contents = Pick<BookingRow, 'tickets' | 'pickupPoint'>;
type Goods = Pick<NewOrder, 'subject' | 'startsAt' | 'endsAt' | 'cancellableUntil' | 'charges'>;

function priced(tickets: Ticket[], fares: Fares): Ticket[] {
  const result = withParty(tickets, (ticket) => {
    const alike = partyOf(tickets).filter(({ kind }) => kind === ticket.kind);
    return { fareMRU: ticketFares(fares, ticket.kind, alike.length)[alike.indexOf(ticket)] };
  });
  const party = partyOf(result);
  const isInfantWithChild = party.some(({ kind, infantName }) => kind === 'child' && infantName !== null);
  if (isInfantWithChild || party.every(({ fareMRU }) => fareMRU === '0')) throw new Refusal('adult_required');
  return result;
}

function chargesFor({ tickets, pickupPoint }: Contents, fares: Fares, pickupFeeMRU: Amount): PriceLine[] {
  const party = partyOf(tickets);
  const children = party.filter(({ kind }) => kind === 'child').length;
  return bookingCharges(fares, { adults: party.length - children, children }, pickupPoint && pickupFeeMRU);
}

function goodsOf(leg: Trip, contents: Contents, fares: Fares, pickupFeeMRU = leg.pickupFeeMRU): Goods {
  assertSeatsExist(leg.layout, seatsOf(contents.tickets));
  return {
    subject: subjectOf(leg, contents.tickets),
    startsAt: leg.departAt,
    endsAt: expectedArrival(leg),
    charges: chargesFor(contents, fares, pickupFeeMRU),
  };
}

const cancellableUntil = (leg: Trip): string | null => (leg.delayMin > 0 ? expectedDeparture(leg) : null);

/** Writes an unpaid booking and its hold together. */
export async function openBooking(
  tx: Tx,
  leg: Trip,
  draft: Contents & Pick<NewOrder, 'userId' | 'expiresAt' | 'usePoints' | 'replaces'>,
): Promise<StoredBooking> {
  const fares = faresOf(leg);
  const tickets = priced(draft.tickets, fares);
  const order = await createOrder(tx, {
    ...draft,
    ...goodsOf(leg, draft, fares),
    cancellableUntil: cancellableUntil(leg),
    organizationId: leg.carrierId,
    inventoryId: leg.id,
    status: 'pending_payment',
  });
  const row = { id: order.id, tripId: leg.id, pickupPoint: draft.pickupPoint, ...fares };
  await insertRows(tx.db, 'bookings', [row]);
  await storeTickets(tx, order, tickets);
  return { ...order, ...row, tickets, soldDepartAt: null, code: null, qrToken: null, version: 0 };
}

/** Changes an unpaid booking. Between the same stops it keeps the prices that it was made with, whatever the trip costs now. */
export async function reviseBooking(
  tx: Tx,
  booking: StoredBooking,
  leg: Trip,
  { usePoints, replaces, ...contents }: Contents & Pick<Revision, 'usePoints' | 'replaces'>,
): Promise<StoredBooking> {
  const isSameWay = isDeepStrictEqual(stretchOf(contents), stretchOf(booking));
  const { adultFareMRU, childFareMRU } = isSameWay ? booking : faresOf(leg);
  const row = { adultFareMRU, childFareMRU, pickupPoint: contents.pickupPoint };
  const tickets = priced(contents.tickets, row);
  const goods = goodsOf(leg, contents, row, booking.lines.find(({ kind }) => kind === 'pickup')?.unitMRU);
  if (!isSameWay) goods.cancellableUntil = cancellableUntil(leg);
  const order = await reviseOrder(tx, booking, { ...goods, usePoints, replaces });
  if (!isSameWay || !isDeepStrictEqual(row.pickupPoint, booking.pickupPoint)) {
    assertNoPaymentUnderWay(booking);
    await updateRow(tx.db, 'bookings', booking.id, row);
  }
  if (!isDeepStrictEqual(tickets, booking.tickets)) await storeTickets(tx, order, tickets);
  return { ...booking, ...order, ...row, tickets };
}
