import { getMe } from '@intercity/core/contract/identity/accounts';
import { cancelBooking, holdSeats } from '@intercity/core/contract/transport/bookings';
import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { setOrderPoints } from '@intercity/core/contract/sales/orders';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { grantRefund } from '@intercity/core/contract/support/desk';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { MINUTES_PER_DAY, plusMinutes } from '@intercity/core/rules/time';
import { afterEach, expect, it } from 'vitest';
import type { Client } from '../../../../testing/client';
import { bookSeats, buyTicket, publishTrip } from '../../../../testing/purchases';
import { bookingNow, busySeats } from '../../../../testing/real-wallets';
import { startTestApi } from '../../../../testing/test-api';

let stoppedAt: string | undefined;
const api = await startTestApi(({ now }) => ({ now: () => stoppedAt ?? now() }));
const [carrier, agent] = [await api.staff('carrier'), await api.agent()];
afterEach(() => void (stoppedAt = undefined));

const pointsOf = async (traveller: Client) => (await traveller.call(getMe)).loyaltyPoints;
const cancel = (traveller: Client, { id }: { id: string }, expectedRefundMRU?: string) =>
  traveller.attempt(cancelBooking, { params: { id }, body: { expectedRefundMRU } });

it('cancelling is free until a millisecond before 24 h, and exactly 24 h before refunds nothing', async () => {
  const [trip, early, late] = [await publishTrip(carrier), await api.traveller(), await api.traveller(300)];
  const [earlyTicket, lateTicket] = [await buyTicket(early, trip.id, ['3A']), await buyTicket(late, trip.id, ['3B'])];
  stoppedAt = plusMinutes(trip.departAt, -MINUTES_PER_DAY - 1 / 60_000);
  expect((await cancel(early, earlyTicket, '500')).body.refundedMRU).toBe('500');
  stoppedAt = plusMinutes(trip.departAt, -MINUTES_PER_DAY);
  expect(await cancel(late, lateTicket, '350')).toMatchObject({ code: 'refund_changed', details: { refundMRU: '0' } });
  expect((await cancel(late, lateTicket, '0')).body).toMatchObject({ status: 'cancelled', refundedMRU: '0' });
  expect(await pointsOf(late)).toBe(3);
  expect(await busySeats(late, trip.id)).toEqual({});
});

it('a ticket cannot be cancelled once its trip has left', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  stoppedAt = trip.departAt;
  expect((await cancel(traveller, ticket)).code).toBe('not_cancellable');
});

it('a traveller and a carrier who cancel at once refund each ticket once', async () => {
  const trip = await publishTrip(carrier);
  const travellers = await Promise.all([1, 2, 3, 4].map(() => api.traveller(300)));
  const tickets = await Promise.all(travellers.map((one, row) => buyTicket(one, trip.id, [`${row + 2}A`])));
  await Promise.all([
    ...travellers.map((one, index) => cancel(one, tickets[index]!)),
    carrier.call(cancelTrip, { params: { id: trip.id } }),
  ]);
  for (const one of travellers) {
    expect((await one.call(listPayments, { query: {} })).items).toMatchObject([{ refunds: [{ amountMRU: '350' }] }]);
    expect(await pointsOf(one)).toBe(300);
  }
});

it.each([
  ['acceptance 10: 300 points', 300, '150', 0],
  ['1,000 points', 1000, '150', 700],
  ['an odd 101 points', 101, '50', 1],
])('%s on a 500 MRU order give the capped discount', async (_, points, discountMRU, left) => {
  const traveller = await api.traveller(points);
  expect(await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A'])).toMatchObject({ discountMRU });
  expect(await pointsOf(traveller)).toBe(left);
});

it('the reserved points follow the seats and the switch, and leave no line once they are all back', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller(1000)];
  const booking = await bookSeats(traveller, trip.id, ['3A']);
  await traveller.call(holdSeats, { body: { tripId: trip.id, seats: ['3A', '3B'] } });
  expect(await bookingNow(traveller, booking)).toMatchObject({ totalMRU: '700', pointsUsed: 600 });
  const plain = await traveller.call(setOrderPoints, { params: { id: booking.id }, body: { usePoints: false } });
  expect(plain.totalMRU).toBe('1000');
  expect(await traveller.call(listLoyalty, { query: {} })).toMatchObject({
    balance: 1000,
    items: [{ reason: 'granted' }],
  });
});

it('three orders priced at once cannot spend the same points', async () => {
  const traveller = await api.traveller(400);
  const trips = await Promise.all([1, 2, 3].map(() => publishTrip(carrier)));
  const bookings = await Promise.all(trips.map(({ id }) => bookSeats(traveller, id, ['3A'])));
  expect(bookings.map(({ pointsUsed }) => pointsUsed).sort()).toEqual([0, 100, 300]);
});

it('a partial refund takes earned points back in proportion, and cancelling refunds only the rest', async () => {
  const traveller = await api.traveller();
  const ticket = await buyTicket(traveller, (await publishTrip(carrier, { fareMRU: 1000 })).id, ['3A']);
  await agent.call(grantRefund, {
    params: { id: String(ticket.paymentId) },
    body: { amountMRU: 400, reason: 'Delay' },
  });
  expect(await pointsOf(traveller)).toBe(6);
  expect((await cancel(traveller, ticket, '600')).body.refundedMRU).toBe('1000');
  expect(await pointsOf(traveller)).toBe(0);
});

it('points taken back after they were spent leave a balance below zero, which buys nothing', async () => {
  const traveller = await api.traveller();
  const dear = await buyTicket(traveller, (await publishTrip(carrier, { fareMRU: 20_000 })).id, ['3A']);
  const trip = await publishTrip(carrier);
  await buyTicket(traveller, trip.id, ['3A']);
  await cancel(traveller, dear);
  expect(await pointsOf(traveller)).toBe(-196);
  expect((await bookSeats(traveller, trip.id, ['3B'])).totalMRU).toBe('500');
});

it('an order keeps when it ended: at its cancellation, or at its deadline however late the timer came', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  const hold = await bookSeats(traveller, trip.id, ['4A']);
  stoppedAt = plusMinutes(hold.createdAt, 45);
  await cancel(traveller, ticket);
  await api.advance(0);
  expect(
    await api.context.db.many(`SELECT id, ended_at FROM orders WHERE user_id = $1 ORDER BY ended_at`, [traveller.id]),
  ).toEqual([
    { id: hold.id, endedAt: hold.expiresAt },
    { id: ticket.id, endedAt: stoppedAt },
  ]);
});
