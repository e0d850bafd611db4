import {
  getAgenda,
  getJourney,
  joinOrders,
  listOrders,
  separateOrder,
} from '@intercity/core/contract/journeys/journeys';
import { getOffers, listReplacements } from '@intercity/core/contract/journeys/offers';
import { cancelRental, declineRental, pickUpRental, returnRental } from '@intercity/core/contract/rental/rentals';
import { cancelBooking, holdSeats, namePassengers } from '@intercity/core/contract/transport/bookings';
import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import { basketAfter } from '@intercity/core/rules/journeys/basket';
import { journeyTotals, journeyTowns } from '@intercity/core/rules/journeys/journey';
import { plusMinutes } from '@intercity/core/rules/time';
import { describe, expect, it } from 'vitest';
import { buy, ids, journeyOf, offersOf, startJourneyScene } from '../../../testing/journeys';
import { bookSeats } from '../../../testing/purchases';
import { askForVehicle } from '../../../testing/rentals';

const { advanceTo, agency, api, at, carrier, needsOf, now, roundTrip, trip } = await startJourneyScene();

describe('journeys', () => {
  it('orders made from one another form one timeline with one total, which no one else can read or join', async () => {
    const { traveller, out, rental, back } = await roundTrip('atar');
    const journey = await journeyOf(traveller, back);
    expect(ids(journey.orders)).toEqual([out.id, rental.id, back.id]);
    expect(journeyTowns(journey)).toEqual(['nouakchott', 'atar', 'nouakchott']);
    expect(journeyTotals(journey)).toEqual({ totalMRU: '5000', toPayMRU: '0', refundedMRU: '0' });
    expect((await traveller.call(getAgenda)).journeys).toEqual([journey]);

    const stranger = await api.traveller();
    for (const call of [getJourney, getOffers, listReplacements])
      expect((await stranger.attempt(call, { params: { id: out.id } })).status).toBe(404);
    const own = await buy(stranger, await trip('atar', 'choum', at(5, '08:00')), { fromOrderId: out.id });
    expect(await journeyOf(stranger, own)).toMatchObject({ id: own.id, orders: [{ id: own.id }] });
    expect(await journeyOf(traveller, out)).toEqual(journey);
  });

  it('a paid first leg leads to the second, also after its hold was retaken, and stops once that is booked', async () => {
    const traveller = await api.traveller();
    const first = await trip('nouadhibou', 'nouakchott', at(3, '07:00'));
    const second = await trip('nouakchott', 'kiffa', at(3, '16:00'));
    const lapsed = await traveller.call(holdSeats, {
      body: { tripId: first.id, seats: ['3A'], thenTripId: second.id },
    });
    await api.advance(11);
    const leg = await buy(traveller, first, { fromOrderId: String(lapsed.bookingId) });
    const journey = await journeyOf(traveller, leg);
    expect(journey).toMatchObject({ orders: [{ id: leg.id }], nextLeg: { id: second.id, pax: 2, isOnSale: true } });
    expect((await needsOf(traveller))[0]).toBe('next_leg');
    expect(await offersOf(traveller, leg)).toEqual({
      vehicles: null,
      shorterVehicles: null,
      there: null,
      onward: null,
      back: null,
    });

    const onward = await buy(traveller, second, { fromOrderId: leg.id });
    expect(await journeyOf(traveller, journey)).toMatchObject({
      orders: [{ id: leg.id }, { id: onward.id }],
      nextLeg: null,
    });
    expect((await offersOf(traveller, onward)).back).toMatchObject({ origin: 'kiffa', dest: 'nouadhibou' });
  });

  it('a second leg that does not leave from where the first arrives is left out', async () => {
    const traveller = await api.traveller();
    const elsewhere = await trip('rosso', 'aleg', at(4, '07:00'));
    const booking = await buy(traveller, await trip('nouakchott', 'boghe', at(3, '07:00')), {
      thenTripId: elsewhere.id,
    });
    expect(await traveller.call(getAgenda)).toMatchObject({
      upcoming: [{ id: booking.id, journeyId: null }],
      journeys: [],
    });
  });

  it('orders bought apart are joined, and any of them, the first too, leaves while the rest stay together', async () => {
    const { traveller, out, rental, back } = await roundTrip('ouadane');
    const apart = await buy(traveller, await trip('nouakchott', 'rosso', at(6, '07:00')));
    const join = () => traveller.call(joinOrders, { params: { id: apart.id }, body: { orderId: back.id } });
    expect(ids((await join()).orders)).toEqual(ids([out, rental, back, apart]));
    expect(await join()).toEqual(await journeyOf(traveller, out));

    for (const [leaving, staying] of [
      [apart, [out, rental, back]],
      [rental, [out, back]],
      [out, [back]],
      [out, [back]],
    ] as const) {
      expect(ids((await traveller.call(separateOrder, { params: { id: leaving.id } })).orders)).toEqual([leaving.id]);
      expect(ids((await journeyOf(traveller, back)).orders)).toEqual(ids(staying));
    }
    expect(await traveller.call(getAgenda)).toMatchObject({
      upcoming: Array(4).fill({ status: 'confirmed', journeyId: null }),
      journeys: [],
    });
  });

  it('a changed booking stays in its journey and counts once, and a lone one does not become a journey', async () => {
    const { traveller, out, back } = await roundTrip('boutilimit');
    const later = await trip('boutilimit', 'nouakchott', at(5, '15:00'), { fareMRU: 600 });
    const changed = await buy(traveller, later, { replaces: back.id });
    const journey = await journeyOf(traveller, changed);
    expect([journey.id, journeyTowns(journey)]).toEqual([out.id, ['nouakchott', 'boutilimit', 'nouakchott']]);
    expect(journeyTotals(journey)).toEqual({ totalMRU: '5200', toPayMRU: '0', refundedMRU: '0' });

    await traveller.call(separateOrder, { params: { id: changed.id } });
    expect((await traveller.call(getAgenda)).upcoming.at(-1)).toMatchObject({ id: changed.id, journeyId: null });
    expect(journeyTotals(await journeyOf(traveller, out)).totalMRU).toBe('4000');
  });

  it('the way back takes the passengers of the way out, and a second choice of it outdoes the first', async () => {
    const traveller = await api.traveller();
    const out = await bookSeats(traveller, (await trip('nouakchott', 'atar', at(3, '07:00'))).id, ['3A', '3B'], {
      children: 1,
    });
    await traveller.call(namePassengers, {
      params: { id: out.id },
      body: { passengers: [{ seat: '3B', name: 'Mariem', idNumber: 'B123' }] },
    });
    const holdBack = async (time: string, children: number) =>
      bookSeats(traveller, (await trip('atar', 'nouakchott', at(5, time))).id, ['5A', '5B'], {
        fromOrderId: out.id,
        children,
      });
    const [first, second] = [await holdBack('07:00', 1), await holdBack('09:00', 0)];
    expect(first.passengers[1]).toMatchObject({ seat: '5B', name: 'Mariem', idNumber: 'B123', kind: 'child' });
    expect(second.passengers[1]).toMatchObject({ name: '', kind: 'adult' });
    const { basket, outdone } = basketAfter(await journeyOf(traveller, second), [second.id], now());
    expect([ids(basket), ids(outdone)]).toEqual([[second.id, out.id], [first.id]]);
  });
});

describe('one list of orders', () => {
  it('pages both kinds by date, and expired holds do not bury them', async () => {
    const { traveller, out, rental, back } = await roundTrip('akjoujt');
    const list = async (query: object) => ids((await traveller.call(listOrders, { query })).items);
    const first = await traveller.call(listOrders, { query: { limit: 2 } });
    expect(first.items).toMatchObject([
      { id: out.id, journeyId: out.id },
      { id: rental.id, journeyId: out.id },
    ]);
    expect(await list({ cursor: String(first.nextCursor) })).toEqual([back.id]);
    expect(await list({ kind: 'rental' })).toEqual([rental.id]);

    await traveller.call(cancelBooking, { params: { id: back.id }, body: {} });
    const later = await trip('nouakchott', 'akjoujt', at(9, '07:00'));
    const holds: string[] = [];
    for (const seat of ['3A', '4A', '5A']) {
      holds.push((await bookSeats(traveller, later.id, [seat])).id);
      await api.advance(11, { dueWork: false });
    }
    expect(await list({ when: 'past' })).toEqual([holds[2], back.id]);
    await api.advance(24 * 60);
    expect(await list({ when: 'past' })).toEqual([back.id]);
  });

  it('Home follows a journey from paying to returning the vehicle, and a late coach stays upcoming', async () => {
    const { traveller, out, rental, back } = await roundTrip('aleg');
    const upcoming = async () => ids((await traveller.call(getAgenda)).upcoming);
    expect(await needsOf(traveller)).toEqual([]);
    await bookSeats(traveller, back.tripId, ['6A']);
    expect((await needsOf(traveller))[0]).toBe('pay');
    await advanceTo(plusMinutes(out.startsAt, -45));
    expect((await needsOf(traveller))[0]).toBe('board');
    await carrier.call(setTripStatus, { params: { id: out.tripId }, body: { status: 'en_route' } });
    expect((await needsOf(traveller))[0]).toBe('track');
    await advanceTo(plusMinutes(out.endsAt, 60));
    expect(await upcoming()).toEqual([out.id, rental.id, back.id]);
    await carrier.call(setTripStatus, { params: { id: out.tripId }, body: { status: 'arrived' } });
    expect((await needsOf(traveller))[0]).toBe('collect');
    await agency.call(pickUpRental, { params: { id: rental.id } });
    await advanceTo(plusMinutes(rental.end, -60));
    expect((await needsOf(traveller))[0]).toBe('return');
    await advanceTo(plusMinutes(back.endsAt, 1));
    expect(await upcoming()).toEqual([rental.id]);
    await agency.call(returnRental, { params: { id: rental.id } });
    expect(ids((await traveller.call(listOrders, { query: { when: 'past' } })).items)).toEqual([
      back.id,
      rental.id,
      out.id,
    ]);
  });

  it('Home shows a hold that is running out before a coach that boards later, and both', async () => {
    const traveller = await api.traveller();
    await buy(traveller, await trip('nouakchott', 'rosso', plusMinutes(now(), 15)));
    const later = await trip('nouakchott', 'atar', at(3, '07:00'));
    await bookSeats(traveller, later.id, ['3A']);
    expect(await needsOf(traveller)).toEqual(['pay', 'board']);
    await api.advance(11);
    await bookSeats(traveller, later.id, ['3A']);
    expect(await needsOf(traveller)).toEqual(['board', 'pay']);
  });

  it('Home shows a journey’s rental that the agency cancelled or declined, until it is read or replaced', async () => {
    const { traveller, out, rental } = await roundTrip('oualata');
    await agency.call(cancelRental, { params: { id: rental.id }, body: {} });
    expect([await needsOf(traveller), await needsOf(traveller, [rental.id])]).toEqual([['lost_rental'], []]);
    expect((await offersOf(traveller, out)).vehicles).not.toBeNull();
    const request = await askForVehicle(traveller, rental.vehicleId, {
      start: rental.start,
      end: rental.end,
      fromOrderId: out.id,
    });
    expect(await needsOf(traveller)).toEqual([]);
    await agency.call(declineRental, { params: { id: request.id }, body: {} });
    expect(await needsOf(traveller, [rental.id])).toEqual(['lost_rental']);
  });
});
