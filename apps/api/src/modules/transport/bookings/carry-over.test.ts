import { updateMe } from '@intercity/core/contract/identity/accounts';
import { holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { expect, it } from 'vitest';
import { ZONE } from '../../../../testing/every-call/scene';
import { bookSeats, buyTicket, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');
const pickupPoint = { lat: 18.1, lng: -15.9, note: 'Blue door' };
const named = { name: 'Mariem Ba', idNumber: 'B123' };

async function detailedHold(seats: string[]) {
  const trip = await publishTrip(carrier, { pickupZone: ZONE, pickupFeeMRU: 150 });
  const traveller = await api.traveller(300);
  const { id: bookingId } = await bookSeats(traveller, trip.id, seats);
  const body = { bookingId, passengers: [{ seat: '7A', ...named }], pickupPoint, usePoints: false };
  return { trip, traveller, booking: await traveller.call(priceBooking, { body }) };
}

it('unticking the only seat and ticking another keeps the name, ID, pick-up, points switch and countdown', async () => {
  const { trip, traveller, booking } = await detailedHold(['7A']);
  await api.advance(3);
  await traveller.call(holdSeats, { body: { tripId: trip.id, seats: [] } });
  const swapped = await bookSeats(traveller, trip.id, ['7B']);
  expect(swapped).toMatchObject({
    passengers: [{ seat: '7B', ...named }],
    pickupPoint,
    totalMRU: '650',
    pointsUsed: 0,
  });
  expect(swapped.expiresAt).toBe(booking.expiresAt);
});

it('swapping one of a party’s seats moves that passenger, and no other', async () => {
  const { trip, traveller } = await detailedHold(['7A', '7B']);
  await bookSeats(traveller, trip.id, ['7B']);
  expect((await bookSeats(traveller, trip.id, ['7B', '8A'])).passengers).toMatchObject([
    { seat: '7B', idNumber: null },
    { seat: '8A', ...named },
  ]);
});

it('other seats chosen after a hold has ended get all that was typed', async () => {
  const { trip, traveller } = await detailedHold(['7A']);
  await api.advance(11);
  const again = await bookSeats(traveller, trip.id, ['2A']);
  expect(again).toMatchObject({ passengers: [{ seat: '2A', ...named }], pickupPoint, pointsUsed: 0 });
});

it('a ticket bought without opening the names is in the buyer’s name', async () => {
  const traveller = await api.traveller();
  await traveller.call(updateMe, { body: { name: 'Sidi Vall' } });
  const { passengers } = await buyTicket(traveller, (await publishTrip(carrier)).id, ['3A', '3B']);
  expect(passengers.map(({ name }) => name)).toEqual(['Sidi Vall', '']);
});
