import { cancelBooking, getSeatMap, holdSeats, priceBooking } from '@intercity/core/contract/transport/bookings';
import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import { plusMinutes } from '@intercity/core/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ZONE } from '../../../../testing/every-call/scene';
import { bookSeats, buyTicket, publishTrip, WITH_STOPS } from '../../../../testing/purchases';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';

const api = await startTestApi();
const carrier = await api.staff('carrier');

async function stateOf(seat: string, tripId: string, query: object): Promise<string | undefined> {
  const { seats } = await api.anonymous.call(getSeatMap, { params: { id: tripId }, query });
  return seats.find(({ code }) => code === seat)?.state;
}

it('a seat sold to Aleg is on sale again from Aleg, at the difference in fare and with that stop’s times', async () => {
  const trip = await publishTrip(carrier, WITH_STOPS);
  const first = await buyTicket(await api.traveller(), trip.id, ['3A'], { dest: 'aleg' });
  expect(await stateOf('3A', trip.id, {})).toBe('taken');
  expect(await stateOf('3A', trip.id, { origin: 'boutilimit' })).toBe('taken');
  expect(await stateOf('3A', trip.id, { origin: 'aleg' })).toBe('free');

  const second = await buyTicket(await api.traveller(), trip.id, ['3A'], { origin: 'aleg' });
  expect([first.totalMRU, second.totalMRU]).toEqual(['400', '500']);
  expect(first.trip.arriveAt).toBe(plusMinutes(trip.departAt, 230));
  expect(second).toMatchObject({
    status: 'confirmed',
    startsAt: first.trip.arriveAt,
    trip: { originCity: 'aleg', destCity: 'kiffa', durationMin: 310 },
  });
});

it('a pair’s own fare replaces the difference, and a child pays the carrier’s share of it', async () => {
  const fares = [{ origin: 'aleg', dest: 'kiffa', fareMRU: 555 }];
  const trip = await publishTrip(carrier, { ...WITH_STOPS, fares, childPercent: 50 });
  const party = { origin: 'aleg', children: 1, infants: 1 };
  const booking = await bookSeats(await api.traveller(), trip.id, ['3A', '3B'], party);
  expect(booking.totalMRU).toBe('833');
  expect(booking.passengers).toMatchObject([
    { kind: 'adult', fareMRU: '555', infantName: '' },
    { kind: 'child', fareMRU: '278', infantName: null },
  ]);
});

it.each([{ origin: 'aleg', dest: 'boutilimit' }, { origin: 'aleg', dest: 'aleg' }, { dest: 'atar' }])(
  'the way %j is refused, since the trip does not run it',
  async (way) => {
    const body = { tripId: (await publishTrip(carrier, WITH_STOPS)).id, seats: ['3A'], ...way };
    expect(await (await api.traveller()).attempt(holdSeats, { body })).toMatchObject({ code: 'unknown_stop' });
  },
);

it('a later stop stays on sale while the coach is on its way, until its own time', async () => {
  const trip = await publishTrip(carrier, { ...WITH_STOPS, inMinutes: 5 });
  await api.advance(10);
  await carrier.call(setTripStatus, { params: trip, body: { status: 'en_route' } });
  const holdFrom = async (origin: string) =>
    (await (await api.traveller()).attempt(holdSeats, { body: { tripId: trip.id, seats: ['3A'], origin } })).code;
  expect([await holdFrom('nouakchott'), await holdFrom('boutilimit')]).toEqual(['sales_closed', undefined]);
  await api.advance(130);
  expect([await holdFrom('boutilimit'), await holdFrom('aleg')]).toEqual(['sales_closed', undefined]);
});

it('the 24 hours count from the passenger’s own stop', async () => {
  const trip = await publishTrip(carrier, { ...WITH_STOPS, inMinutes: 22 * 60 });
  const refunds = [];
  for (const way of [{ dest: 'aleg' }, { origin: 'aleg' }]) {
    const traveller = await api.traveller();
    const ticket = await buyTicket(traveller, trip.id, ['3A'], way);
    refunds.push((await traveller.call(cancelBooking, { params: ticket, body: {} })).refundedMRU);
  }
  expect(refunds).toEqual(['0', '500']);
});

it('a home pick-up is for the origin only, and closes once its time is past', async () => {
  const pickUp = async (inMinutes: number, origin: string) => {
    const [trip, traveller] = [
      await publishTrip(carrier, { ...WITH_STOPS, inMinutes, pickupZone: ZONE }),
      await api.traveller(),
    ];
    const { id: bookingId } = await bookSeats(traveller, trip.id, ['3A'], { origin });
    return (await traveller.attempt(priceBooking, { body: { bookingId, pickupPoint: { lat: 18.1, lng: -15.9 } } }))
      .code;
  };
  expect([await pickUp(60, 'nouakchott'), await pickUp(60, 'aleg'), await pickUp(10, 'nouakchott')]).toEqual([
    undefined,
    'outside_pickup_area',
    'pickup_closed',
  ]);
});

it.skipIf(!hasPostgres)(
  '50 buyers who race for stretches of one seat never overlap, and none is wrongly refused',
  async () => {
    const towns = ['nouakchott', 'boutilimit', 'aleg', 'guerou', 'kiffa', 'tintane', 'aioun', 'nema'];
    const stops = towns.slice(1, -1).map((city, index) => ({ city, afterMin: 100 * ++index, fareMRU: 100 * index }));
    const buyers = await Promise.all(Array.from({ length: 50 }, () => api.traveller()));
    const anyStretch = fc
      .tuple(fc.nat(6), fc.integer({ min: 1, max: 3 }))
      .map(([from, legs]) => ({ from, to: Math.min(from + legs, 7) }));
    for (const seed of [1, 2, 3]) {
      const trip = await publishTrip(carrier, { destCity: 'nema', durationMin: 900, fareMRU: 900, stops });
      const tries = await Promise.all(
        fc.sample(anyStretch, { seed, numRuns: 50 }).map(async ({ from, to }, index) => {
          const body = { tripId: trip.id, seats: ['3A'], origin: towns[from], dest: towns[to] };
          return { from, to, code: (await buyers[index]!.attempt(holdSeats, { body })).code };
        }),
      );
      const winners = tries.filter(({ code }) => !code);
      const isBlocked = (one) => winners.some((other) => other !== one && other.from < one.to && one.from < other.to);
      expect(tries.map(({ code }) => code)).toEqual(tries.map((one) => (isBlocked(one) ? 'seat_taken' : undefined)));
      expect(winners.length).toBeGreaterThan(1);
    }
  },
);
