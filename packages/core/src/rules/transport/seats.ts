import { MAX_PARTY_SIZE } from '../party';

export interface Layout {
  rows: number;
  cols: number;
  blocked: string[];
}

export const MAX_SEATS_PER_BOOKING = MAX_PARTY_SIZE;
export const HOLD_MINUTES = 10;
export const MAX_UNPAID_BOOKINGS = 4;
export const COLUMN_LETTERS = 'ABCDEFGH';

/** Row, then column letter. Both arguments count from zero. */
export function seatCodeAt(row: number, col: number): string {
  return `${row + 1}${COLUMN_LETTERS.charAt(col)}`;
}

export function seatPosition(code: string): { row: number; col: number } {
  return { row: Number(code.slice(0, -1)) - 1, col: COLUMN_LETTERS.indexOf(code.slice(-1)) };
}

/** Every seat, front to back. Blocked cells are not seats. */
export function seatCodes(layout: Layout): string[] {
  const blocked = new Set(layout.blocked);
  const codes: string[] = [];
  for (let row = 0; row < layout.rows; row++)
    for (let col = 0; col < layout.cols; col++) codes.push(seatCodeAt(row, col));
  return codes.filter((code) => !blocked.has(code));
}

export function compareSeats(first: string, second: string): number {
  return first.length - second.length || (first < second ? -1 : Number(first > second));
}
