import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Booking } from '../../contract/transport/bookings';
import type { AnyOrder, Journey } from '../../contract/journeys/journeys';
import { endTown, isBooking, journeyTotals, journeyTowns, startTown } from './journey';
import { journeyAdvice } from './journey-advice';
import { journeyGaps, orderToComplete } from './journey-gaps';
import { planRepair } from './repair';
import { adviceKey, urgentNeeds } from './urgent-needs';
import { periodProblem, rentalDays } from '../rental/rental';
import { minutesBetween, plusMinutes } from '../time';

const SEEDED = { seed: 6, numRuns: 400 };
const BOUGHT = '2027-03-01T00:00:00.000Z';
const HOME = 'nouakchott';
const TOWNS = [HOME, 'atar', 'zouerat'];

const step = fc.record({
  /** How many towns on; none for a rental. */
  hop: fc.nat(2),
  wait: fc.integer({ min: 30, max: 3000 }),
  minutes: fc.integer({ min: 60, max: 1500 }),
  price: fc.integer({ min: 1, max: 50_000 }),
});

/** Paid orders that can be travelled one after the other, from home. */
const itinerary = fc.array(step, { minLength: 1, maxLength: 5 }).map((steps) => {
  let [place, endsAt] = [0, plusMinutes(BOUGHT, 5000)];
  return steps.map(({ hop, wait, minutes, price }, index) => {
    const [originCity, startsAt] = [TOWNS[place], plusMinutes(endsAt, wait)];
    [place, endsAt] = [(place + (index === 0 ? 1 : hop)) % TOWNS.length, plusMinutes(startsAt, minutes)];
    const order = {
      ...{ id: `order ${index}`, createdAt: plusMinutes(BOUGHT, index - 9), startsAt, endsAt },
      ...{ status: 'confirmed', endedBy: null, expiresAt: null, totalMRU: String(price), refundedMRU: '0' },
      ...{ keptMRU: String(price), replacesId: null, replacedById: null, checkoutId: `order ${index}` },
    };
    if (TOWNS[place] === originCity)
      return { ...order, kind: 'rental', city: originCity, start: startsAt, end: endsAt };
    const trip = {
      originCity,
      destCity: TOWNS[place],
      departAt: startsAt,
      arriveAt: endsAt,
      status: 'scheduled',
      delayMin: 0,
      stopsPassed: 0,
    };
    const passengers = ['0', String(price)].map((fareMRU) => ({ kind: 'adult', infantName: null, fareMRU }));
    const cancellation = { refundMRU: String(price), points: 0, freeUntil: plusMinutes(startsAt, -1440) };
    return {
      ...order,
      kind: 'booking',
      code: 'CODE',
      seats: ['3A', '3B'],
      soldDepartAt: null,
      trip,
      passengers,
      cancellation,
    };
  }) as AnyOrder[];
});

const withOneTrip = itinerary.chain((orders) =>
  fc.tuple(fc.constant(orders), fc.constantFrom(...orders.filter(isBooking))),
);
const someTime = fc.nat(15_000).map((minutes) => plusMinutes(BOUGHT, minutes));

const journeyOf = (orders: AnyOrder[], ...changed: AnyOrder[]): Journey => ({
  id: 'journey',
  nextLeg: null,
  orders: [...orders.filter(({ id }) => !changed.some((order) => order.id === id)), ...changed].sort((one, other) =>
    one.startsAt.localeCompare(other.startsAt),
  ),
});
const agendaOf = (journey: Journey) => ({
  upcoming: journey.orders.map((order) => ({ ...order, journeyId: journey.id })),
  journeys: [journey],
});
const cancelled = (booking: Booking): Booking => ({
  ...booking,
  status: 'cancelled',
  endedBy: 'provider',
  refundedMRU: booking.totalMRU,
  keptMRU: '0',
});

function moved(booking: Booking, minutes: number): Booking {
  const [startsAt, endsAt] = [plusMinutes(booking.startsAt, minutes), plusMinutes(booking.endsAt, minutes)];
  const trip = { ...booking.trip, departAt: startsAt, arriveAt: endsAt };
  return { ...booking, startsAt, endsAt, trip, soldDepartAt: booking.startsAt };
}

const adviceOn = (journey: Journey) =>
  journeyAdvice(journey, BOUGHT).map(({ cause, booking, effects }) => [
    cause,
    booking.id,
    effects.map(({ order, kind }) => [order.id, kind]),
  ]);

it('a journey that nobody changed needs no advice, and names its towns in turn', () => {
  fc.assert(
    fc.property(itinerary, someTime, (orders, now) => {
      expect(journeyAdvice(journeyOf(orders), now)).toEqual([]);
      expect(journeyTowns(journeyOf(orders))).toEqual([HOME, ...orders.filter(isBooking).map(endTown)]);
    }),
    SEEDED,
  );
});

it('a cancelled trip leaves the total, and strands what it led to until it is booked again', () => {
  fc.assert(
    fc.property(withOneTrip, ([orders, lost]) => {
      const journey = journeyOf(orders, cancelled(lost));
      const kept = orders.reduce((sum, order) => sum + (order === lost ? 0 : Number(order.totalMRU)), 0);
      expect(journeyTotals(journey)).toEqual({ totalMRU: String(kept), toPayMRU: '0', refundedMRU: lost.totalMRU });
      const stranded = [];
      for (const order of orders.slice(orders.indexOf(lost) + 1)) {
        if (startTown(order) === startTown(lost)) break;
        stranded.push([order.id, 'stranded']);
      }
      expect(adviceOn(journey)).toEqual([['cancelled', lost.id, stranded]]);
      expect(journeyTowns(journey)).toEqual(journeyTowns(journeyOf(orders)));

      const mended = journeyOf(orders, cancelled(lost), { ...lost, id: 'again', createdAt: BOUGHT });
      expect(adviceOn(mended)).toEqual([]);
      expect(journeyTowns(mended)).toEqual(journeyTowns(journeyOf(orders)));
    }),
    SEEDED,
  );
});

it('a moved trip names exactly the orders that can no longer be reached, or left, in time', () => {
  fc.assert(
    fc.property(withOneTrip, fc.integer({ min: -2000, max: 2000 }), ([orders, leg], minutes) => {
      const { startsAt, endsAt } = moved(leg, minutes);
      const upset = orders.flatMap((order, index) => {
        const needed = isBooking(order) ? 30 : 0;
        if (index > orders.indexOf(leg))
          return minutesBetween(endsAt, order.startsAt) < needed ? [[order.id, 'missed']] : [];
        const isTooLate = endTown(order) === startTown(leg) && minutesBetween(order.endsAt, startsAt) < needed;
        return isTooLate ? [[order.id, 'overrun']] : [];
      });
      expect(adviceOn(journeyOf(orders, moved(leg, minutes)))).toEqual([['moved', leg.id, upset]]);
    }),
    SEEDED,
  );
});

it('a ticket offers only a rental that can be requested and fits the stay, and a way home after it', () => {
  fc.assert(
    fc.property(withOneTrip, someTime, ([orders, ticket], now) => {
      const { vehicles, back } = journeyGaps(journeyOf(orders), ticket.id, { home: 'kiffa', pax: 9 }, now);
      const following = orders.slice(orders.indexOf(ticket) + 1);
      expect(new Set(vehicles.map(rentalDays)).size).toBe(vehicles.length);
      for (const vehicle of vehicles) {
        expect(vehicle).toMatchObject({ city: endTown(ticket), minSeats: 2 });
        expect(periodProblem(vehicle, now)).toBeNull();
        expect(vehicle.start >= ticket.endsAt && following.every(({ startsAt }) => vehicle.end < startsAt)).toBe(true);
      }
      if (now >= ticket.startsAt) return;
      expect(back !== null).toBe(endTown(ticket) !== HOME && !following.some(isBooking));
      if (!back) return;
      expect(back).toMatchObject({ origin: endTown(ticket), dest: HOME, pax: 2 });
      expect(orders.every(({ endsAt }) => endsAt <= back.limit)).toBe(true);
    }),
    SEEDED,
  );
});

it('a journey offers the way home from where it ends, unless it ends there', () => {
  fc.assert(
    fc.property(itinerary, (orders) => {
      const journey = journeyOf(orders);
      const last = journeyTowns(journey).at(-1);
      const { back } = journeyGaps(journey, String(orderToComplete(journey)?.id), { home: 'kiffa', pax: 9 }, BOUGHT);
      expect(back && [back.origin, back.dest]).toEqual(last === HOME ? null : [last, HOME]);
    }),
    SEEDED,
  );
});

it('the way back from a rental asks for the way there, and not for a return to the rental’s town', () => {
  const stay = itinerary.filter(
    ([, rental, back]) => rental?.kind === 'rental' && back !== undefined && endTown(back) === HOME,
  );
  fc.assert(
    fc.property(stay, (orders) => {
      const journey = journeyOf(orders.slice(1, 3));
      const gapsOf = (order?: AnyOrder) => journeyGaps(journey, String(order?.id), { home: 'kiffa', pax: 9 }, BOUGHT);
      expect(gapsOf(orders[2])).toEqual({ vehicles: [], there: null, onward: null, back: null });
      expect(gapsOf(orderToComplete(journey)).there).toMatchObject({
        origin: HOME,
        dest: 'atar',
        pax: 2,
        limit: orders[1]?.startsAt,
      });
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

it('Home shows every coach to board, order to pay and vehicle to collect, and of the first two the sooner lost first', () => {
  const deadlines = fc.array(fc.option(fc.integer({ min: -10, max: 120 }), { freq: 2 }), {
    minLength: 5,
    maxLength: 5,
  });
  fc.assert(
    fc.property(withOneTrip, fc.integer({ min: -300, max: 3000 }), deadlines, ([paid, trip], minutes, due) => {
      const now = plusMinutes(trip.startsAt, minutes);
      const orders = paid.map((order, index): AnyOrder => {
        const left = due[index] ?? null;
        return left === null ? order : { ...order, status: 'pending_payment', expiresAt: plusMinutes(now, left) };
      });
      const ahead = orders.filter(({ endsAt }) => endsAt > now);
      const needOf = ({ kind, expiresAt, startsAt }: AnyOrder) => {
        if (expiresAt) return expiresAt > now && 'pay';
        return (
          minutesBetween(now, startsAt) <= (kind === 'booking' ? 120 : 360) &&
          (kind === 'booking' ? 'board' : 'collect')
        );
      };
      const needs = urgentNeeds(agendaOf(journeyOf(orders)), now, []);
      expect(needs.map(({ need, order }) => [order.id, need]).sort()).toEqual(
        ahead.filter(needOf).map((order) => [order.id, needOf(order)]),
      );
      const losses = needs.flatMap(({ need, order }) =>
        need === 'collect' ? [] : (order.expiresAt ?? order.startsAt),
      );
      expect(losses).toEqual([...losses].sort());
    }),
    SEEDED,
  );
});

it('advice stays on Home after it was read only while another order is upset', () => {
  fc.assert(
    fc.property(withOneTrip, ([orders, lost]) => {
      const journey = journeyOf(orders, cancelled(lost));
      const needAfter = (read: string[]) => urgentNeeds(agendaOf(journey), BOUGHT, read)[0]?.need;
      expect(needAfter([])).toBe('rearrange');
      expect(needAfter(journeyAdvice(journey, BOUGHT).map(adviceKey))).toBe(
        lost === orders.at(-1) ? undefined : 'rearrange',
      );
    }),
    SEEDED,
  );
});

it('a repair is found whenever some choice of trips connects, connects, and changes no more legs than any other', () => {
  const shifts = fc.array(fc.array(fc.integer({ min: -1500, max: 4000 }), { maxLength: 2 }), {
    minLength: 5,
    maxLength: 5,
  });
  const connects = (trips: Booking['trip'][]) =>
    trips.slice(1).every(({ departAt }, index) => minutesBetween(trips[index].arriveAt, departAt) >= 30);
  fc.assert(
    fc.property(withOneTrip, shifts, ([orders, lost], minutes) => {
      const legs = orders.filter(isBooking);
      const offers = new Map(
        legs.map((leg, index) => [
          leg.id,
          minutes[index].map((shift) => ({ ...moved(leg, shift).trip, totalMRU: '700' })),
        ]),
      );
      const everyWay = legs.reduce(
        (ways, leg) =>
          ways.flatMap((way) =>
            [...offers.get(leg.id), ...(leg === lost ? [] : [leg.trip])].map((trip) => [...way, trip]),
          ),
        [[]],
      );
      const changes = everyWay
        .filter(connects)
        .map((way) => way.filter((trip, index) => trip !== legs[index].trip).length);

      const repair = planRepair(journeyOf(legs, cancelled(lost)), offers, BOUGHT);
      expect(repair?.steps.length ?? 5).toBe(Math.min(5, ...changes));
      if (!repair) return;
      const stepOf = (leg: Booking) => repair.steps.find(({ bookingId }) => bookingId === leg.id);
      expect(connects(legs.map((leg) => stepOf(leg)?.trip ?? leg.trip))).toBe(true);
      const owed = legs.filter(stepOf).reduce((sum, leg) => sum + 700 - (leg === lost ? 0 : Number(leg.totalMRU)), 0);
      expect(Number(repair.dueMRU) - Number(repair.refundMRU)).toBe(owed);
    }),
    SEEDED,
  );
});
