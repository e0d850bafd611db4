import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TRIP_SORTS, type ComparedTrip, type TripLeg, type TripOffer } from '../../contract/transport/search';
import { AMENITIES, VEHICLE_KINDS } from '../../contract/transport/trips';
import { bestConnections, changeTowns, connectionBadges } from './connections';
import { plusMinutes } from '../time';
import { trackRecordOf } from './track-record';
import { bestOn } from './trip-comparison';
import {
  countWith,
  filterTrips,
  NO_TRIP_FILTERS,
  toggleFilter,
  type FilterOption,
  type TripFilters,
} from './trip-filters';
import { sortTrips, tripBadges } from './trip-ranking';

const SEEDED = { seed: 4, numRuns: 300 };
const MIDNIGHT = '2027-03-10T00:00:00.000Z';
const CARRIERS = [
  { id: 'one review', name: 'A', ratingAvg: 5, ratingCount: 1 },
  { id: 'many reviews', name: 'B', ratingAvg: 4.8, ratingCount: 200 },
  { id: 'poor', name: 'C', ratingAvg: 2.1, ratingCount: 40 },
  { id: 'unrated', name: 'D', ratingAvg: 0, ratingCount: 0 },
];
const BEST_RATED_FIRST = ['many reviews', 'one review', 'poor', 'unrated'];
const FARES = ['90', '700', '700.5', '1200'];
const HOURS = { early: [0, 8], morning: [8, 12], afternoon: [12, 18], evening: [18, 24] } as const;
const PARTS = ['early', 'morning', 'afternoon', 'evening'] as const;
const FEATURES = [...AMENITIES, 'pickup', 'nonStop'] as const;

const anyTrip = fc
  .record({
    id: fc.uuid(),
    minute: fc.constantFrom(0, 479, 480, 719, 720, 1079, 1080, 1439),
    durationMin: fc.constantFrom(90, 360, 1000),
    fareMRU: fc.constantFrom(...FARES),
    carrier: fc.constantFrom(...CARRIERS),
    seatsLeft: fc.integer({ min: 0, max: 6 }),
    vehicleKind: fc.constantFrom(...VEHICLE_KINDS),
    amenities: fc.subarray([...AMENITIES]),
    pickupFeeMRU: fc.constantFrom(null, '0', '100'),
    totalMRU: fc.constantFrom('180', '1050', '1400'),
    luggageKg: fc.constantFrom(null, 0, 20),
    stopCount: fc.constantFrom(0, 3),
    delayMin: fc.constantFrom(0, 0, 1, 120),
  })
  .map(({ minute, ...trip }): TripOffer => {
    const departAt = plusMinutes(MIDNIGHT, minute);
    return { ...trip, departAt, arriveAt: plusMinutes(departAt, trip.durationMin) };
  });
const anyTrips = fc.uniqueArray(anyTrip, { selector: ({ id }) => id, maxLength: 12 });
const anyParty = fc.integer({ min: 1, max: 5 });
const anyFilters: fc.Arbitrary<TripFilters> = fc.record({
  dayPart: fc.subarray([...PARTS]),
  carrier: fc.subarray(BEST_RATED_FIRST),
  maxFare: fc.subarray(FARES, { maxLength: 1 }),
  vehicleKind: fc.subarray([...VEHICLE_KINDS]),
  feature: fc.subarray([...FEATURES], { maxLength: 2 }),
});
const OPTIONS: FilterOption[] = [
  ...PARTS.map((value) => ({ group: 'dayPart', value }) as const),
  ...BEST_RATED_FIRST.map((value) => ({ group: 'carrier', value }) as const),
  ...FARES.map((value) => ({ group: 'maxFare', value }) as const),
  ...VEHICLE_KINDS.map((value) => ({ group: 'vehicleKind', value }) as const),
  ...FEATURES.map((value) => ({ group: 'feature', value }) as const),
];

const minuteOf = (trip: TripOffer, time: 'departAt' | 'arriveAt') => Date.parse(trip[time]) / 60_000 + trip.delayMin;

const MEASURES = {
  departure: (trip: TripOffer) => minuteOf(trip, 'departAt'),
  price: (trip: TripOffer) => Number(trip.totalMRU),
  duration: (trip: TripOffer) => trip.durationMin,
  rating: (trip: TripOffer) => BEST_RATED_FIRST.indexOf(trip.carrier.id),
};

function passes(trip: TripOffer, { dayPart, carrier, maxFare, vehicleKind, feature }: TripFilters) {
  const hour = (minuteOf(trip, 'departAt') / 60) % 24;
  const offered = [
    ...trip.amenities.filter((amenity) => amenity !== 'luggage' || trip.luggageKg !== 0),
    trip.luggageKg && 'luggage',
    trip.pickupFeeMRU && 'pickup',
    trip.stopCount === 0 && 'nonStop',
  ];
  if (dayPart.length > 0 && !dayPart.some((part) => hour >= HOURS[part][0] && hour < HOURS[part][1])) return false;
  if (carrier.length > 0 && !carrier.includes(trip.carrier.id)) return false;
  if (Number(trip.fareMRU) > Number(maxFare[0] ?? Infinity)) return false;
  if (vehicleKind.length > 0 && !vehicleKind.includes(trip.vehicleKind)) return false;
  return feature.every((wanted) => offered.includes(wanted));
}

it('sorts as a naive key does, whatever order the trips came in', () => {
  fc.assert(
    fc.property(anyTrips, fc.constantFrom(...TRIP_SORTS), anyParty, (trips, sort, pax) => {
      const key = (trip: TripOffer) =>
        [
          Number(trip.seatsLeft < pax),
          MEASURES[sort](trip).toFixed(2).padStart(20, '0'),
          MEASURES.departure(trip),
          trip.id,
        ].join();
      const expected = trips.map(key).sort();
      expect(sortTrips(trips, sort, pax).map(key)).toEqual(expected);
      expect(sortTrips([...trips].reverse(), sort, pax).map(key)).toEqual(expected);
    }),
    SEEDED,
  );
});

it('filters, and counts each option, as a naive test of each trip does', () => {
  fc.assert(
    fc.property(anyTrips, anyFilters, (trips, filters) => {
      expect(filterTrips(trips, filters)).toEqual(trips.filter((trip) => passes(trip, filters)));
      for (const option of OPTIONS) {
        const others = option.group === 'feature' ? filters : { ...filters, [option.group]: [] };
        const alone = toggleFilter(NO_TRIP_FILTERS, option);
        const expected = trips.filter((trip) => passes(trip, others) && passes(trip, alone));
        expect(countWith(trips, filters, option)).toBe(expected.length);
      }
    }),
    SEEDED,
  );
});

it('badges the best trips that have room, and never ranks one five-star review above two hundred at 4.8', () => {
  const measures = { cheapest: MEASURES.price, fastest: MEASURES.duration, bestRated: MEASURES.rating };
  fc.assert(
    fc.property(anyTrips, anyParty, (trips, pax) => {
      const bookable = trips.filter(({ seatsLeft }) => seatsLeft >= pax);
      for (const trip of trips) {
        const earned = Object.entries(measures).filter(([, measure]) => {
          const values = bookable.map(measure);
          return bookable.includes(trip) && measure(trip) === Math.min(...values) && new Set(values).size > 1;
        });
        expect(tripBadges(trips, pax).get(trip.id) ?? []).toEqual(earned.map(([badge]) => badge));
      }
    }),
    SEEDED,
  );
});

it('offers only changes with a safe gap, and always the quickest of them', () => {
  const leg =
    (originCity: string, destCity: string) =>
    (trip: TripOffer): TripLeg => ({ ...trip, originCity, destCity, via: [] });
  fc.assert(
    fc.property(anyTrips, anyTrips, (early, late) => {
      const [firsts, seconds] = [early.map(leg('nouadhibou', 'nouakchott')), late.map(leg('nouakchott', 'kiffa'))];
      const isSafe = (first: TripLeg, second: TripLeg) => {
        const gap = minuteOf(second, 'departAt') - minuteOf(first, 'arriveAt');
        return gap >= Math.max(90, first.durationMin / 4) && gap <= 1440;
      };
      const durations = firsts.flatMap((first) =>
        seconds
          .filter((second) => isSafe(first, second))
          .map((second) => minuteOf(second, 'arriveAt') - minuteOf(first, 'departAt')),
      );
      const connections = bestConnections(firsts, seconds);
      expect(connections[0]?.durationMin ?? Infinity).toBe(Math.min(...durations));
      expect(connections.every(({ first, second }) => isSafe(first, second))).toBe(true);
      const totals = connections.map(({ totalMRU }) => Number(totalMRU));
      expect(connections.map((one) => connectionBadges(one, connections).includes('cheapest'))).toEqual(
        totals.map((total) => total === Math.min(...totals) && total < Math.max(...totals)),
      );
    }),
    SEEDED,
  );
});

it('changes only in towns that are roughly on the way', () => {
  expect(changeTowns('nouadhibou', 'kiffa', false)).toContain('nouakchott');
  expect(changeTowns('aleg', 'guerou', true)).toEqual(['magta-lahjar', 'sangrava']);
  expect(changeTowns('rosso', 'aleg', false)).not.toContain('nema');
});

it('withholds a share under ten trips, and never rounds one lapse away', () => {
  expect(trackRecordOf({ trips: 10, departures: 9, onTime: 9, cancelled: 1 })).toMatchObject({
    onTimePercent: null,
    cancelledPercent: 10,
  });
  expect(trackRecordOf({ trips: 500, departures: 499, onTime: 498, cancelled: 1 })).toMatchObject({
    onTimePercent: 99,
    cancelledPercent: 1,
  });
});

it('side by side, a withheld figure or a trip without room never wins', () => {
  const compared = (id: string, cancelledPercent: number | null, totalMRU: string, seatsLeft: number) =>
    ({ id, totalMRU, seatsLeft, record: { cancelledPercent } }) as ComparedTrip;
  const trips = [compared('new', null, '600', 9), compared('good', 1, '700', 9), compared('poor', 8, '500', 2)];
  expect(bestOn('cancellations', trips, 1)).toEqual(['good']);
  expect(bestOn('total', trips, 1)).toEqual(['poor']);
  expect(bestOn('total', trips, 3)).toEqual(['new']);
});
