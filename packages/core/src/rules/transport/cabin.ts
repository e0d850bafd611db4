import { seatCodeAt, seatPosition, type Layout } from './seats';

/** How to draw a layout as a vehicle. A layout only says which cells are not seats, so the rest is inferred. */
export interface Cabin {
  /** Null where the front left cell is a seat: the driver then sits ahead of the layout. */
  driverCell: string | null;
  doorCell: string | null;
  aisleColumns: number[];
}

export function cabinOf({ rows, cols, blocked }: Layout): Cabin {
  const isBlocked = (row: number, col: number): boolean => blocked.includes(seatCodeAt(row, col));
  const allRows = Array.from({ length: rows }, (_, row) => row);
  const innerColumns = Array.from({ length: Math.max(cols - 2, 0) }, (_, index) => index + 1);
  const doorRow = allRows.find((row) => cols > 1 && isBlocked(row, cols - 1));
  return {
    driverCell: isBlocked(0, 0) ? seatCodeAt(0, 0) : null,
    doorCell: doorRow === undefined ? null : seatCodeAt(doorRow, cols - 1),
    aisleColumns: innerColumns.filter((col) => allRows.filter((row) => isBlocked(row, col)).length * 2 > rows),
  };
}

export function seatPlace(layout: Layout, { aisleColumns }: Cabin, code: string): 'window' | 'aisle' | 'middle' {
  const { col } = seatPosition(code);
  if (col === 0 || col === layout.cols - 1) return 'window';
  return aisleColumns.some((aisle) => Math.abs(aisle - col) <= 1) ? 'aisle' : 'middle';
}
