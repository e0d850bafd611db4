import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compareSeats, seatCodeAt, seatCodes, seatPosition } from './seats';

const cell = fc.record({ row: fc.nat(19), col: fc.nat(7) });

it('a seat’s code gives back its place', () => {
  expect(seatCodeAt(2, 0)).toBe('3A');
  fc.assert(fc.property(cell, ({ row, col }) => void expect(seatPosition(seatCodeAt(row, col))).toEqual({ row, col })));
});

it('a layout lists each cell that is not blocked once, front to back', () => {
  fc.assert(
    fc.property(cell, fc.array(cell), (last, cells) => {
      const [rows, cols] = [last.row + 1, last.col + 1];
      const blocked = cells.map(({ row, col }) => seatCodeAt(row % rows, col % cols));
      const seats = seatCodes({ rows, cols, blocked });
      expect(seats.filter((seat) => blocked.includes(seat))).toEqual([]);
      expect(seats).toHaveLength(rows * cols - new Set(blocked).size);
      expect([...new Set(seats)].sort().sort(compareSeats)).toEqual(seats);
    }),
  );
});
