import { FILTER_NAMES, getVehicle, searchVehicles, VEHICLE_SORTS } from '@intercity/core/contract/rental/search';
import {
  blockVehicle,
  DRIVER_OPTIONS,
  editVehicle,
  FUELS,
  TRANSMISSIONS,
  VEHICLE_TYPES,
} from '@intercity/core/contract/rental/vehicles';
import { FUEL_POLICIES, INSURANCES } from '@intercity/core/contract/rental/terms';
import { lineAmount, percentOf, shareOf, subtractAmount, sumAmounts } from '@intercity/core/rules/money';
import { plusMinutes } from '@intercity/core/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startTestApi } from '../../../../testing/test-api';
import { publishVehicle } from '../../../../testing/vehicles';

const SEED = 5;
const api = await startTestApi();
const agencies = [await api.staff('agency'), await api.staff('agency'), await api.staff('agency')];
// Half an hour off the grid, so that the two hours' notice falls on no period's start while the test runs.
const origin = plusMinutes(api.context.now(), 30);
const atHour = (hour: number) => plusMinutes(origin, hour * 60);
const oneOf = (values) => fc.constantFrom(...values);

const NAMES = [
  ['Toyota', 'Hilux'],
  ['Toyota', 'Land Cruiser'],
  ['Nissan', 'Patrol'],
  ['Nissan', 'Sahara'],
  ['Zotye', 'Sahara'],
];
const AS_LISTED = { تويوتا: 'Toyota', 'NISSAN ': 'Nissan', landcruiser: 'Land Cruiser' };

const anyListing = fc.record({
  agency: oneOf(agencies),
  names: oneOf(NAMES),
  specs: fc.record({
    city: oneOf(['atar', 'atar', 'atar', 'rosso']),
    type: oneOf(VEHICLE_TYPES),
    year: fc.integer({ min: 2015, max: 2026 }),
    transmission: oneOf(TRANSMISSIONS),
    fuel: oneOf(FUELS),
    seats: oneOf([2, 5, 7, 15, 30]),
    // 2000.25 and 2000.40 give one total on a short rental, and two on a long one.
    dayRateMRU: oneOf(['1000', '1499.99', '2000', '2000.25', '2000.40', '3000.50', '7000']),
    driverDayRateMRU: oneOf(['0', '500.50', '1000']),
    driverOption: oneOf(DRIVER_OPTIONS),
    instantBooking: fc.boolean(),
    depositMRU: oneOf([0, 10_000, 25_000]),
    weekPercent: oneOf([0, 10, 33]),
    monthPercent: oneOf([0, 15, 50]),
    terms: fc.record(
      {
        outOfTown: fc.boolean(),
        offRoad: fc.boolean(),
        kmPerDay: oneOf([0, 150, 300]),
        fuelPolicy: oneOf(FUEL_POLICIES),
        insurance: oneOf(INSURANCES),
        minAge: oneOf([18, 23, 30]),
      },
      { requiredKeys: [] },
    ),
  }),
  retired: oneOf([true, ...Array(9).fill(false)]),
  stars: fc.array(fc.integer({ min: 2, max: 5 }), { maxLength: 3 }),
  blocks: fc.array(fc.tuple(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 16 })), { maxLength: 4 }),
});

const fleet = [];
for (const { agency, names, specs, retired, stars, blocks } of fc.sample(fc.noBias(anyListing), {
  seed: SEED,
  numRuns: 90,
})) {
  const params = { id: (await publishVehicle(agency, { ...specs, make: names[0], model: names[1] })).id };
  for (const [from, length] of blocks)
    await agency.attempt(blockVehicle, { params, body: { start: atHour(from * 6), end: atHour((from + length) * 6) } });
  await api.context.db.run(
    `INSERT INTO reviews (target_type, target_id, organization_id, stars, created_at) SELECT 'vehicle', $1, $2, unnest($3::int[]), now()`,
    [params.id, agency.orgId, stars],
  );
  if (retired) await agency.call(editVehicle, { params, body: { retired } });
  fleet.push(await agency.call(getVehicle, { params }));
}

const driverOf = (vehicle, { withDriver }) =>
  vehicle.driverOption === 'driver' || (vehicle.driverOption === 'both' && withDriver === 'true');
const daysOf = ({ start, end }) => Math.ceil((Date.parse(end) - Date.parse(start)) / 86_400_000);
const percentOff = ({ weekPercent, monthPercent }, query) =>
  daysOf(query) >= 30 ? Math.max(weekPercent, monthPercent) : daysOf(query) >= 7 ? weekPercent : 0;
const driverRate = (vehicle, query) => (driverOf(vehicle, query) ? vehicle.driverDayRateMRU : '0');

function totalOf(vehicle, query) {
  const days = lineAmount(vehicle.dayRateMRU, daysOf(query));
  const driver = lineAmount(driverRate(vehicle, query), daysOf(query));
  return subtractAmount(sumAmounts([days, driver]), percentOf(days, percentOff(vehicle, query)));
}

function dayPriceOf(vehicle, query) {
  const hundredDays = [
    lineAmount(vehicle.dayRateMRU, 100 - percentOff(vehicle, query)),
    lineAmount(driverRate(vehicle, query), 100),
  ];
  return Number(shareOf(sumAmounts(hundredDays), 100));
}

function naiveSearch(query) {
  const among = (name, value) =>
    query[name]?.split(',').some((typed) => (AS_LISTED[typed] ?? typed) === String(value)) ?? true;
  return fleet.filter((vehicle) => {
    const { terms } = vehicle;
    const within = (name, test) => query[name] === undefined || test(Number(query[name]));
    return (
      vehicle.city === query.city &&
      !vehicle.retired &&
      vehicle.unavailable.every(({ start, end }) => end <= query.start || start >= query.end) &&
      ['type', 'make', 'model', 'transmission', 'fuel', 'instantBooking'].every((name) => among(name, vehicle[name])) &&
      among('agency', vehicle.agencyId) &&
      among('withDriver', driverOf(vehicle, query)) &&
      vehicle.seats >= Number(query.minSeats ?? 0) &&
      vehicle.year >= Number(query.minYear ?? 0) &&
      vehicle.ratingAvg >= Number(query.minRating ?? 0) &&
      ['outOfTown', 'offRoad', 'insurance', 'fuelPolicy'].every((name) => among(name, terms[name])) &&
      among('unlimitedKm', terms.kmPerDay === undefined ? 'not stated' : terms.kmPerDay === 0) &&
      within('minKmPerDay', (km) => terms.kmPerDay === 0 || terms.kmPerDay >= km) &&
      within('renterAge', (age) => terms.minAge <= age) &&
      within('maxDeposit', (deposit) => vehicle.depositMRU <= deposit) &&
      within('minPrice', (price) => dayPriceOf(vehicle, query) >= price) &&
      within('maxPrice', (price) => dayPriceOf(vehicle, query) <= price)
    );
  });
}

function naiveOffers(query) {
  const field = { rating: 'ratingAvg', year: 'year', seats: 'seats' }[query.sort];
  return naiveSearch(query)
    .sort(
      (a, b) => (field ? b[field] - a[field] : 0) || totalOf(a, query) - totalOf(b, query) || (a.id < b.id ? -1 : 1),
    )
    .map((vehicle) => ({ id: vehicle.id, totalMRU: totalOf(vehicle, query), withDriver: driverOf(vehicle, query) }));
}

function naiveRemedy(query) {
  const drops = FILTER_NAMES.filter((filter) => query[filter]).map((filter) => ({
    kind: 'filter',
    filter,
    count: naiveSearch({ ...query, [filter]: undefined }).length,
  }));
  const shifts = [1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7].flatMap((shiftDays) => {
    const [start, end] = [query.start, query.end].map((instant) => plusMinutes(instant, shiftDays * 1440));
    return start < atHour(2)
      ? []
      : { kind: 'dates', shiftDays, start, end, count: naiveSearch({ ...query, start, end }).length };
  });
  return [...drops, ...shifts].reduce((best, remedy) => (remedy.count > (best?.count ?? 0) ? remedy : best), null);
}

const someOf = (values) => fc.subarray([...values], { minLength: 1, maxLength: 2 }).map(String);
const FILTERS = {
  type: someOf(VEHICLE_TYPES),
  make: someOf(['Toyota', 'تويوتا', 'NISSAN ', 'Zotye', 'Lada']),
  model: someOf(['Hilux', 'landcruiser', 'Patrol', 'Sahara']),
  transmission: someOf(TRANSMISSIONS),
  fuel: someOf(FUELS),
  agency: someOf(agencies.map(({ orgId }) => orgId)),
  withDriver: fc.boolean().map(String),
  instantBooking: fc.boolean().map(String),
  outOfTown: fc.boolean().map(String),
  offRoad: fc.boolean().map(String),
  unlimitedKm: fc.boolean().map(String),
  insurance: someOf(INSURANCES),
  fuelPolicy: someOf(FUEL_POLICIES),
  minKmPerDay: oneOf(['150', '200']),
  renterAge: oneOf(['19', '23']),
  maxDeposit: oneOf(['0', '15000']),
  minSeats: oneOf(['3', '5', '15']),
  minYear: oneOf(['2016', '2021', '2026']),
  minRating: oneOf(['0', '3.33', '4']),
  minPrice: oneOf(['1500', '2000.25', '3000']),
  maxPrice: oneOf(['1500.50', '2000', '3000.40']),
};
const anyQuery = fc.noBias(
  fc
    .record({
      filters: fc.record(FILTERS),
      used: fc.subarray(FILTER_NAMES, { maxLength: 5 }),
      city: oneOf(['atar', 'atar', 'atar', 'rosso']),
      from: fc.integer({ min: 1, max: 70 }),
      // In quarters of a day, with both sides of the 7th and the 30th day.
      length: fc.oneof(fc.integer({ min: 1, max: 20 }), oneOf([24, 25, 33, 116, 117, 140])),
      sort: oneOf(VEHICLE_SORTS),
      limit: fc.integer({ min: 3, max: 20 }),
    })
    .map(({ filters, used, from, length, ...rest }) => ({
      ...rest,
      ...Object.fromEntries(used.map((name) => [name, filters[name]])),
      start: atHour(from * 6),
      end: atHour((from + length) * 6),
    })),
);

const search = (query) => api.anonymous.call(searchVehicles, { query });
const forAnyQuery = (numRuns, check) => fc.assert(fc.asyncProperty(anyQuery, check), { seed: SEED, numRuns });

it('pages through what a naive filter finds, in its order and at its totals, with no repeat and no gap', () =>
  forAnyQuery(120, async (query) => {
    const pages = [await search(query)];
    while (pages.at(-1).nextCursor) pages.push(await search({ ...query, cursor: pages.at(-1).nextCursor }));
    const expected = naiveOffers(query);
    expect(pages.flatMap(({ items }) => items)).toMatchObject(expected);
    expect(pages.map(({ total }) => total)).toEqual(
      Array(Math.ceil(expected.length / query.limit) || 1).fill(expected.length),
    );
  }));

it('counts for each option what choosing it would find, and offers every make, model and agency of the town', () =>
  forAnyQuery(80, async (query) => {
    const { facets } = await search(query);
    for (const name of FILTER_NAMES) {
      const counts = facets[name].map(({ value }) => [value, naiveSearch({ ...query, [name]: value }).length]);
      expect([name, facets[name].map(({ value, count }) => [value, count])]).toEqual([name, counts]);
    }
    const listed = (field, make?) => [
      ...new Set(naiveSearch({ city: query.city, start: '', end: '', make }).map((vehicle) => vehicle[field])),
    ];
    const offered = (name) => facets[name].map(({ value }) => value);
    expect(offered('make')).toEqual(listed('make').sort());
    expect(offered('model')).toEqual(listed('model', query.make).sort());
    expect(offered('agency').sort()).toEqual(listed('agencyId').sort());
  }));

it('with no result, names the one filter or shift of dates that brings the most back', async () => {
  const seen = new Set();
  await forAnyQuery(300, async (query) => {
    const { total, relaxation } = await search(query);
    expect(relaxation).toEqual(naiveSearch(query).length === 0 ? naiveRemedy(query) : null);
    if (total === 0) seen.add(relaxation?.kind);
  });
  expect(seen).toEqual(new Set(['filter', 'dates', undefined]));
});

it('in a town with no vehicle, names the nearest towns that have some', async () => {
  const query = { city: 'chinguetti', start: atHour(6), end: atHour(30), type: 'car' };
  expect(await search(query)).toMatchObject({
    items: [],
    relaxation: null,
    facets: { make: [] },
    nearbyTowns: ['atar', 'rosso'].map((city) => ({
      city,
      passFilters: true,
      count: naiveSearch({ ...query, city }).length,
    })),
  });
});

it('leaves out the vehicle that was just declined, from the counts too', async () => {
  const query = { city: 'atar', start: atHour(6), end: atHour(30), limit: 100 };
  const [declined, ...others] = naiveOffers(query);
  const { items, facets } = await search({ ...query, except: declined.id });
  expect(items).toMatchObject(others);
  expect(facets.type.reduce((sum, { count }) => sum + count, 0)).toBe(others.length);
});
