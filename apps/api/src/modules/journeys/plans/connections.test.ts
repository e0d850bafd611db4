import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { forgetNextLeg, getAgenda } from '@intercity/core/contract/journeys/journeys';
import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import { holdLegs } from '@intercity/core/contract/transport/legs';
import { cancelTrip, editTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { journeyTowns } from '@intercity/core/rules/journeys/journey';
import { urgentNeeds } from '@intercity/core/rules/journeys/urgent-needs';
import { describe, expect, it } from 'vitest';
import { buy, ids, journeyOf, offersOf, startJourneyScene } from '../../../../testing/journeys';
import { payOrder } from '../../../../testing/purchases';
import { hasPostgres } from '../../../../testing/test-api';

const { adviceOf, api, at, carrier, needsOf, now, trip } = await startJourneyScene();

/** Boghé to Néma: both coaches are left or boarded at Aleg, part of the way along their roads. */
async function connection(changes = {}) {
  const first = await trip('boghe', 'nouakchott', at(3, '07:00'), {
    stops: [{ city: 'aleg', afterMin: 60, fareMRU: 100 }],
  });
  const second = await towardsNema('09:00', changes);
  const legs = [
    { tripId: first.id, dest: 'aleg', pax: 2, thenTripId: second.id, thenDest: 'nema' },
    { tripId: second.id, origin: 'aleg', dest: 'nema', pax: 2 },
  ];
  return { first, second, legs };
}

/** At Aleg two hours after this time. */
function towardsNema(time: string, changes = {}) {
  const stops = [
    { city: 'aleg', afterMin: 120, fareMRU: 100 },
    { city: 'nema', afterMin: 300, fareMRU: 400 },
  ];
  return trip('nouakchott', 'bassikounou', at(3, time), { stops, ...changes });
}

async function firstLegAlone(changes = {}) {
  const [traveller, trips] = [await api.traveller(), await connection(changes)];
  return { traveller, ...trips, ticket: await buy(traveller, trips.first, trips.legs[0]) };
}

const heldOn = async ({ id }: Trip) =>
  (await api.anonymous.call(getSeatMap, { params: { id }, query: {} })).seats.filter(({ state }) => state === 'held')
    .length;

describe('holding both legs', () => {
  it('gives one checkout and one journey, and a repeat moves no one', async () => {
    const [traveller, { legs }] = [await api.traveller(), await connection()];
    const checkout = await traveller.call(holdLegs, { body: { legs } });
    expect(checkout).toMatchObject({ dueMRU: '800', orders: [{ totalMRU: '200' }, { totalMRU: '600' }] });
    expect(await traveller.call(holdLegs, { body: { legs } })).toEqual(checkout);
    expect(await needsOf(traveller)).toEqual(['pay']);

    await payOrder(traveller, { id: checkout.id, kind: 'checkout' });
    const journey = await journeyOf(traveller, checkout.orders[1]);
    expect(journey).toMatchObject({ orders: Array(2).fill({ status: 'confirmed' }), nextLeg: null });
    expect(journeyTowns(journey)).toEqual(['boghe', 'aleg', 'nema']);
  });

  it('holds neither when the second is full or off sale', async () => {
    const [traveller, { first, second, legs }] = [
      await api.traveller(),
      await connection({ layout: { rows: 1, cols: 1 } }),
    ];
    const hold = () => traveller.attempt(holdLegs, { body: { legs } });
    expect(await hold()).toMatchObject({ status: 409, code: 'too_few_seats' });
    await carrier.call(cancelTrip, { params: { id: second.id } });
    legs[1].pax = 1;
    expect(await hold()).toMatchObject({ status: 409, code: 'sales_closed' });
    expect([await heldOn(first), (await traveller.call(getAgenda)).upcoming]).toEqual([0, []]);
  });

  it.skipIf(!hasPostgres)(
    'in a race for the last seats, in either order, each party gets both legs or neither',
    async () => {
      const { first, second, legs } = await connection({ layout: { rows: 3, cols: 2 } });
      const travellers = await Promise.all(Array.from({ length: 16 }, () => api.traveller()));
      const answers = await Promise.all(
        travellers.map((traveller, index) =>
          traveller.attempt(holdLegs, { body: { legs: index % 2 ? legs : legs.toReversed() } }),
        ),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([...Array(3).fill(201), ...Array(13).fill(409)]);
      for (const [index, traveller] of travellers.entries())
        expect((await traveller.call(getAgenda)).upcoming).toHaveLength(answers[index].status === 201 ? 2 : 0);
      expect([await heldOn(first), await heldOn(second)]).toEqual([6, 6]);
      expect(
        await api.context.db.one(`SELECT deadlocks::int FROM pg_stat_database WHERE datname = current_database()`),
      ).toEqual({ deadlocks: 0 });
    },
  );
});

describe('a first leg bought alone', () => {
  const mishaps = {
    moved: ({ id }: Trip) => carrier.call(editTrip, { params: { id }, body: { departAt: at(3, '20:00') } }),
    missed: ({ id }: Trip) => carrier.call(editTrip, { params: { id }, body: { departAt: at(3, '06:15') } }),
    cancelled: ({ id }: Trip) => carrier.call(cancelTrip, { params: { id } }),
    full: async (second: Trip) => buy(await api.traveller(), second, {}, ['1A']),
  };

  it.for(Object.entries(mishaps))(
    'is told when the second is %s, and offered trips that connect',
    async ([problem, happen]) => {
      const { traveller, second, ticket } = await firstLegAlone({ layout: { rows: 1, cols: 2 } });
      const leg = { id: second.id, originCity: 'aleg', destCity: 'nema' };
      expect((await journeyOf(traveller, ticket)).nextLeg).toMatchObject({
        ...leg,
        departAt: at(3, '11:00'),
        fareMRU: '300',
        problem: null,
      });
      const [tooSoon, connecting] = [await towardsNema('06:29'), await towardsNema('06:30')];
      await happen(second);

      expect(urgentNeeds(await traveller.call(getAgenda), now(), [])).toMatchObject([
        { need: 'next_leg', leg: { ...leg, problem } },
      ]);
      for (const minutes of [5, 5]) await api.advance(minutes);
      const { items } = await traveller.call(listNotifications, { query: {} });
      expect(items.filter(({ key }) => key === 'next_leg_upset')).toMatchObject([{ link: { id: ticket.id } }]);
      const offered = ids((await offersOf(traveller, ticket)).onward?.trips ?? []);
      expect([offered[0], offered.includes(tooSoon.id)]).toEqual([connecting.id, false]);
      await carrier.call(cancelTrip, { params: { id: connecting.id } });
      await traveller.call(forgetNextLeg, { params: { id: ticket.id } });
      expect(await needsOf(traveller)).toEqual([]);
    },
  );

  it('keeps its destination when it is cancelled, and its replacement ends the warning', async () => {
    const { traveller, first, ticket } = await firstLegAlone();
    await carrier.call(cancelTrip, { params: { id: first.id } });
    expect(journeyTowns(await journeyOf(traveller, ticket))).toEqual(['boghe', 'aleg', 'nema']);
    expect(await needsOf(traveller)).toEqual(['rearrange']);

    const again = await buy(traveller, await trip('boghe', 'aleg', at(2, '22:00')), { fromOrderId: ticket.id });
    const journey = await journeyOf(traveller, again);
    expect(journeyTowns(journey)).toEqual(['boghe', 'aleg', 'nema']);
    expect(journey.nextLeg).toMatchObject({ afterOrderId: again.id, problem: null });
    expect(await needsOf(traveller)).toEqual(['next_leg']);
  });
});

it('a first leg that is booked again for after the second keeps the towns in order, and says that the second is missed', async () => {
  const { traveller, first, second, legs, ticket } = await firstLegAlone();
  const onward = await buy(traveller, second, { ...legs[1], fromOrderId: ticket.id });
  await carrier.call(cancelTrip, { params: { id: first.id } });
  const again = await buy(traveller, await trip('boghe', 'aleg', at(4, '07:00')), { fromOrderId: ticket.id });
  expect(journeyTowns(await journeyOf(traveller, again))).toEqual(['boghe', 'aleg', 'nema']);
  expect(await adviceOf(traveller, again)).toEqual([
    { cause: 'replaced', about: again.id, effects: [[onward.id, 'missed']] },
  ]);
});
