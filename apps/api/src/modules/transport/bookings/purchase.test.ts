import { getMe } from '@intercity/core/contract/identity/accounts';
import {
  cancelBooking,
  getBooking,
  getSeatMap,
  holdSeats,
  listBookings,
} from '@intercity/core/contract/transport/bookings';
import { listLoyalty } from '@intercity/core/contract/sales/loyalty';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { readTicketToken } from '@intercity/core/rules/transport/ticket-token';
import { dayOf } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, publishTrip } from '../../../../testing/purchases';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

it('acceptance 2: a published trip is found with its fare and every seat free', async () => {
  const trip = await publishTrip(carrier, { fareMRU: '۸۰۰' });
  const { items } = await api.anonymous.call(searchTrips, {
    query: { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf(trip.departAt), pax: 2 },
  });
  expect(items.find(({ id }) => id === trip.id)).toMatchObject({ fareMRU: '800', totalMRU: '1600', seatsLeft: 41 });
});

it('a paid booking has a genuine ticket and a line in the payment history', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller()];
  const ticket = await buyTicket(traveller, trip.id, ['3b', ' ٣A']);
  expect(ticket).toMatchObject({ status: 'confirmed', totalMRU: '1000', seats: ['3A', '3B'] });
  expect(readTicketToken(ticket.qrToken, api.context.keys.ticketPublicKey)).toEqual({
    bookingId: ticket.id,
    tripId: trip.id,
    version: 1,
    origin: 'nouakchott',
    dest: 'nouadhibou',
    party: [
      { number: 1, seat: '3A' },
      { number: 2, seat: '3B' },
    ],
  });
  expect((await traveller.call(listPayments, { query: {} })).items).toMatchObject([
    { status: 'succeeded', amountMRU: '1000' },
  ]);
  expect((await traveller.call(listBookings, { query: {} })).items).toEqual([ticket]);
});

it.skipIf(!hasPostgres)('of 50 travellers who ask for 3A at once, one gets it and 49 get 409', async () => {
  const trip = await publishTrip(carrier);
  const travellers = await Promise.all(Array.from({ length: 50 }, () => api.traveller()));
  const replies = await Promise.all(
    travellers.map((traveller) => traveller.attempt(holdSeats, { body: { tripId: trip.id, seats: ['3A'] } })),
  );
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(replies.filter(({ status, code }) => status === 409 && code === 'seat_taken')).toHaveLength(49);
});

it('an overdue hold frees its seat and its points even while the timer is stopped', async () => {
  const [trip, traveller] = [await publishTrip(carrier), await api.traveller(300)];
  const booking = await bookSeats(traveller, trip.id, ['3A']);
  await api.advance(11, { dueWork: false });
  expect((await traveller.call(getBooking, { params: { id: booking.id } })).status).toBe('expired');
  expect((await traveller.call(getMe)).loyaltyPoints).toBe(300);
  expect(
    (await traveller.call(getSeatMap, { params: { id: trip.id } })).seats.every(({ state }) => state === 'free'),
  ).toBe(true);
  expect((await buyTicket(await api.traveller(), trip.id, ['3A'])).status).toBe('confirmed');
});

it('cancelling 48 h ahead gives back the 350 MRU and the 300 points', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { inMinutes: 48 * 60 }), await api.traveller(300)];
  const ticket = await buyTicket(traveller, trip.id, ['3A']);
  expect(ticket).toMatchObject({ totalMRU: '350', discountMRU: '150', cancellation: { refundMRU: '350' } });
  await traveller.call(cancelBooking, { params: { id: ticket.id }, body: {} });
  expect((await traveller.call(listPayments, { query: {} })).items).toMatchObject([
    { status: 'refunded', refunds: [{ amountMRU: '350', status: 'paid' }] },
  ]);
  const { balance, items } = await traveller.call(listLoyalty, { query: {} });
  expect(balance).toBe(300);
  expect(items.map(({ points }) => points).sort((a, b) => a - b)).toEqual([-300, -3, 3, 300, 300]);
});
