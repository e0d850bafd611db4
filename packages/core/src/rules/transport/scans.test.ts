import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plusMinutes } from '../time';
import { boardingOf, judgeScan } from './scans';

const NOON = '2027-03-10T12:00:00.000Z';
const party = ['1A', '1B', '2A'].map((seat, index) => ({ number: index + 1, seat }));
const anyRecord = fc.record({
  tickets: fc.subarray([1, 2, 3], { minLength: 1 }),
  isUndo: fc.boolean(),
  minute: fc.nat(60),
});

it('in whatever order scans and undoings are synced, each has the result that it would have had at the door', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyRecord, { selector: ({ minute }) => minute }), (drawn) => {
      const records = drawn.map((each) => ({ ...each, tripId: 'trip', scannedAt: plusMinutes(NOON, each.minute) }));
      const aboard = new Map();
      for (const record of [...records].sort((one, other) => one.minute - other.minute)) {
        const booking = {
          bookingId: 'booking',
          tripId: 'trip',
          party,
          records: records.filter((each) => each !== record),
        };
        const verdict = judgeScan(booking, record);
        const boarding = record.isUndo ? [] : record.tickets.filter((number) => !aboard.has(number));
        expect(verdict.result === 'boarded' ? verdict.tickets : []).toEqual(boarding);
        for (const number of boarding) aboard.set(number, record.scannedAt);
        if (record.isUndo) for (const number of record.tickets) aboard.delete(number);
      }
      for (const { number } of party) expect(boardingOf(number, records).boardedAt).toBe(aboard.get(number) ?? null);
    }),
    { seed: 7 },
  );
});
