import { getPayment } from '@intercity/core/contract/sales/payments';
import { cancelBooking, getBooking, holdSeats } from '@intercity/core/contract/transport/bookings';
import { confirmChange, moveSeats } from '@intercity/core/contract/transport/changes';
import { delayTrip } from '@intercity/core/contract/transport/timetable';
import { bookedParty, changeObstacle, fareCredit } from '@intercity/core/rules/transport/changes';
import { partyTotal } from '@intercity/core/rules/transport/offers';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bookSeats, buyTicket, publishTrip } from '../../../../testing/purchases';
import { board } from '../../../../testing/support';
import { startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

it.each([
  ['days ahead', 3000, 0, false, [null, null, null]],
  ['on the day', 600, 0, false, ['late', null, null]],
  ['after a short delay', 600, 60, false, ['late', null, null]],
  ['past its time, while a long delay lasts', 30, 180, false, [null, null, null]],
  ['past its time, while the coach has not left', 30, 0, false, ['departed', null, 'departed']],
  ['once boarded', 100, 0, true, ['boarded', 'boarded', 'boarded']],
])('%s, a ticket offers just the changes that the server accepts', async (_, inMinutes, minutes, boards, obstacles) => {
  const [trip, other] = [await publishTrip(carrier, { inMinutes }), await publishTrip(carrier)];
  const traveller = await api.traveller();
  const params = await buyTicket(traveller, trip.id, ['3A']);
  await carrier.call(delayTrip, { params: trip, body: { minutes } });
  if (boards) await board(carrier, params);
  await api.advance(40);

  const ticket = await traveller.call(getBooking, { params });
  const kinds = ['trip', 'seat', 'cancellation'] as const;
  expect(kinds.map((kind) => changeObstacle(ticket, kind, api.context.now()))).toEqual(obstacles);
  const answers = [
    await traveller.attempt(holdSeats, { body: { tripId: other.id, seats: ['3A'], replaces: ticket.id } }),
    await traveller.attempt(moveSeats, { params, body: { moves: [{ from: '3A', to: '4A' }] } }),
    await traveller.attempt(cancelBooking, { params, body: {} }),
  ];
  expect(answers.map(({ status }) => status < 300)).toEqual(obstacles.map((obstacle) => obstacle === null));
});

it('the difference that the results show is what a change then takes or gives back, in money and in points', async () => {
  const fares = fc.record({ fareMRU: fc.integer({ min: 100, max: 1500 }), childPercent: fc.constantFrom(0, 50, 100) });
  await fc.assert(
    fc.asyncProperty(fares, fares, fc.constantFrom(0, 300, 1000), async (before, after, points) => {
      const traveller = await api.traveller(points);
      const [trip, other] = [await publishTrip(carrier, before), await publishTrip(carrier, after)];
      const ticket = await buyTicket(traveller, trip.id, ['3A', '3B', '4A'], { children: 1 });
      const change = await bookSeats(traveller, other.id, ticket.seats, { replaces: ticket.id });
      const shown = Number(partyTotal(other, bookedParty(ticket))) - Number(fareCredit(ticket));
      const pointsBack = change.creditPoints - change.pointsUsed;
      expect(Number(change.totalMRU) - Number(change.creditMRU) - pointsBack / 2).toBe(shown);
    }),
    { numRuns: 15 },
  );
});

it('a receipt names each ticket that its money was carried to', async () => {
  const traveller = await api.traveller();
  const tickets = [await buyTicket(traveller, (await publishTrip(carrier)).id, ['3A'])];
  for (const fareMRU of [500, 300]) {
    const trip = await publishTrip(carrier, { fareMRU });
    const change = await bookSeats(traveller, trip.id, ['4A'], { replaces: tickets.at(-1).id });
    tickets.push(await traveller.call(confirmChange, { params: change }));
  }
  expect(await traveller.call(getPayment, { params: { id: tickets[2].paymentId } })).toMatchObject({
    refundedMRU: '200',
    carriedTo: [
      { orderId: tickets[1].id, amountMRU: '500' },
      { orderId: tickets[2].id, amountMRU: '300', startsAt: tickets[2].startsAt, subject: { seats: ['4A'] } },
    ],
  });
});

it('a child who travels free keeps no seat without the adult who paid', async () => {
  const [trip, traveller] = [await publishTrip(carrier, { childPercent: 0 }), await api.traveller()];
  const params = await buyTicket(traveller, trip.id, ['3A', '3B'], { children: 1 });
  expect((await traveller.attempt(cancelBooking, { params, body: { seats: ['3A'] } })).code).toBe('adult_required');
  expect((await traveller.call(cancelBooking, { params, body: { seats: ['3B'] } })).seats).toEqual(['3A']);
});
