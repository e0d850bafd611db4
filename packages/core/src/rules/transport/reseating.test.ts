import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LAYOUT_TEMPLATES } from './layout-templates';
import { overcrowding, reseat, type SeatedPassenger } from './reseating';
import { seatCodes } from './seats';

const STOPS = [0, 1, 2, 3, 4];
const OLD_SEATS = ['1A', '1B', '2A', '2B', '3A', '3B'];

const overlap = (one: SeatedPassenger, other: SeatedPassenger): boolean =>
  one.seat === other.seat && one.fromStop < other.toStop && other.fromStop < one.toStop;

const soldOut = fc
  .array(
    fc.record({
      party: fc.constantFrom('a', 'b', 'c', 'd'),
      seat: fc.constantFrom(...OLD_SEATS),
      ends: fc.subarray(STOPS, { minLength: 2, maxLength: 2 }),
    }),
    { minLength: 4, maxLength: 16, size: 'max' },
  )
  .map((asked) =>
    asked.reduce<SeatedPassenger[]>((sold, { party, seat, ends: [fromStop, toStop] }) => {
      const passenger = { party: `${party}${fromStop}${toStop}`, seat, fromStop, toStop };
      return sold.some((other) => overlap(passenger, other)) ? sold : [...sold, passenger];
    }, []),
  );

function canAllSit(seated: SeatedPassenger[], [next, ...others]: SeatedPassenger[], seats: string[]): boolean {
  if (!next) return true;
  return seats
    .map((seat) => ({ ...next, seat }))
    .some((tried) => !seated.some((other) => overlap(tried, other)) && canAllSit([...seated, tried], others, seats));
}

it('everyone gets a seat of their own if there is room, and keeps their code unless no arrangement allows it', () => {
  const seen = { tooSmall: 0, allKept: 0, someGaveWay: 0 };
  fc.assert(
    fc.property(soldOut, fc.subarray([...OLD_SEATS, '1C'], { minLength: 2, maxLength: 6 }), (passengers, seats) => {
      const loads = STOPS.map((stop) => passengers.filter((one) => one.fromStop <= stop && stop < one.toStop).length);
      const missing = Math.max(0, Math.max(...loads) - seats.length);
      expect(overcrowding(passengers, seats.length).missingSeats).toBe(missing);
      const given = reseat(passengers, seats);
      expect(given === null).toBe(missing > 0);
      if (!given) return void seen.tooSmall++;

      const seated = passengers.map((passenger, index) => ({ ...passenger, seat: given[index] }));
      expect(given.filter((seat) => !seats.includes(seat))).toEqual([]);
      expect(seated.filter((one) => seated.some((other) => one !== other && overlap(one, other)))).toEqual([]);
      const keepers = passengers.filter(({ seat }) => seats.includes(seat));
      const others = passengers.filter((passenger) => !keepers.includes(passenger));
      const areAllKept = keepers.every((keeper) => given[passengers.indexOf(keeper)] === keeper.seat);
      expect(areAllKept).toBe(canAllSit(keepers, others, seats));
      seen[areAllKept ? 'allKept' : 'someGaveWay']++;
    }),
    { seed: 15, numRuns: 2000 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
});

const wholeWay = (party: string, ...seats: string[]): SeatedPassenger[] =>
  seats.map((seat) => ({ party, seat, fromStop: 0, toStop: 1 }));
const MINIBUS = seatCodes(LAYOUT_TEMPLATES.minibus14);

it('someone who loses their seat sits beside the rest of their party', () => {
  expect(reseat([...wholeWay('alone', '9A'), ...wholeWay('couple', '4A', '4E')], MINIBUS)).toEqual(['1C', '4A', '4B']);
});

it('a party that loses all its seats stays together, ahead of someone who travels alone', () => {
  const passengers = [...wholeWay('kept', '2A'), ...wholeWay('alone', '8A'), ...wholeWay('couple', '9A', '9B')];
  expect(reseat(passengers, ['1A', '1B', '2A', '2B'])).toEqual(['2A', '2B', '1A', '1B']);
});

it('a party that boards down the road is not split by someone who boards before it', () => {
  const couple = ['9A', '9B'].map((seat) => ({ party: 'couple', seat, fromStop: 1, toStop: 2 }));
  const alone = { party: 'alone', seat: '8A', fromStop: 0, toStop: 2 };
  expect(reseat([alone, ...couple], ['1A', '1B', '3A'])).toEqual(['3A', '1A', '1B']);
});

it('two passengers on adjoining stretches share one seat, which leaves the others free from end to end', () => {
  const passengers = [
    { party: 'first', seat: '3A', fromStop: 0, toStop: 1 },
    { party: 'second', seat: '9A', fromStop: 1, toStop: 2 },
  ];
  expect(reseat(passengers, MINIBUS)).toEqual(['3A', '3A']);
});
