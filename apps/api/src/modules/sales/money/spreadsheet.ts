import { stringify } from 'csv-stringify/sync';

export type Cell = string | number | null;

const DIALECTS = {
  comma: { delimiter: ',', other: ';', point: '.' },
  semicolon: { delimiter: ';', other: ',', point: ',' },
};

/** CSV in which no text can be taken for a formula. */
export function csvOf(rows: Cell[][], separator: keyof typeof DIALECTS = 'comma'): string {
  const { delimiter, other, point } = DIALECTS[separator];
  return stringify(rows, {
    delimiter,
    escape_formulas: true,
    cast: {
      // Where a spreadsheet splits on the other separator, what follows one would start a cell.
      string: (text) => text.replaceAll(other, delimiter),
      number(number) {
        const value = String(number).replace('.', point);
        // A cell with options of its own is slow to write, and only a minus sign looks like a formula.
        return number < 0 ? { value, escape_formulas: false } : value;
      },
    },
  });
}
