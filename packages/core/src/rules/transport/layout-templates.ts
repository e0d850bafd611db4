import { seatCodeAt, type Layout } from './seats';

/** Two seats each side of an aisle, a driver and a door in front, and a full back row. */
function coach(rows: number): Layout {
  const aisle = Array.from({ length: rows - 1 }, (_, row) => seatCodeAt(row, 2));
  return { rows, cols: 5, blocked: ['1A', '1B', '1D', '1E', ...aisle] };
}

export const LAYOUT_TEMPLATES = {
  minibus14: { rows: 5, cols: 4, blocked: ['1A', '1B', '2C', '2D', '3C', '4C'] },
  midibus22: { rows: 8, cols: 4, blocked: ['1A', '1B', '1C', '2C', '2D', '3C', '4C', '5C', '6C', '7C'] },
  coach41: coach(11),
  coach49: coach(13),
} satisfies Record<string, Layout>;
