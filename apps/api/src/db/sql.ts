import { Unavailable } from '../lib/unavailable';

/**
 * Rows come back with camelCase names (`fare_mru` is `fareMRU`), times as ISO strings, amounts as decimal strings and
 * counts as numbers. Pass JSON values through `JSON.stringify`.
 */
export interface Sql {
  many<Row>(text: string, values?: unknown[]): Promise<Row[]>;
  maybe<Row>(text: string, values?: unknown[]): Promise<Row | undefined>;
  one<Row>(text: string, values?: unknown[]): Promise<Row>;
  /** Returns the number of rows that were written. */
  run(text: string, values?: unknown[]): Promise<number>;
  /**
   * For a write whose result nothing reads. A transaction does not wait for it: it travels with the next statement, which
   * sees its effect and, if it failed, throws its error.
   */
  write(text: string, values: (string | number | boolean | null | string[])[]): Promise<void>;
  /** For libraries that bring their own SQL: names and types are left as the driver gives them. */
  raw(text: string, values?: unknown[]): Promise<{ rows: Record<string, unknown>[]; rowCount: number }>;
}

export interface Database extends Sql {
  /**
   * `work` is undone and run again if it meets a taken lock, so it must change nothing but the database. `turn` is the
   * id of a lock that it will take: it then waits in that lock's line from the start.
   */
  transaction<Result>(work: (db: Sql) => Promise<Result>, turn?: string): Promise<Result>;
  /** Lends one connection with no deadlines, for long work such as a migration. */
  session<Result>(work: (db: Sql) => Promise<Result>): Promise<Result>;
  /** The pool's connections, and how many more are waited for. */
  connections(): Record<'busy' | 'idle' | 'awaited', number>;
  close(): Promise<void>;
}

/** The database cannot be reached. Whether a commit under way took effect is unknown. */
export class DatabaseUnavailable extends Unavailable {}

export interface Table {
  columns: string[];
  rows: unknown[][];
  rowCount: number;
}

const INT8 = 20;
const TIMESTAMPTZ = 1184;
const NUMERIC = 1700;
const DATE = 1082;

/** Every session is in UTC, so a time reads `2027-01-10 08:40:24.5+00`. Going through a Date costs several times more. */
function instantOf(text: string): string {
  const space = text.indexOf(' ');
  const milliseconds = `${text.slice(space + 10, -3)}000`.slice(0, 3);
  return `${text.slice(0, space)}T${text.slice(space + 1, space + 9)}.${milliseconds}Z`;
}

export const COLUMN_PARSERS: Record<number, (text: string) => unknown> = {
  [INT8]: Number,
  [DATE]: String,
  [TIMESTAMPTZ]: instantOf,
  [NUMERIC]: (text) => text.replace(/(\.\d*[1-9])0+$|\.0+$/, '$1'),
};

const fieldNames = new Map<string, string>();

function fieldName(column: string): string {
  let name = fieldNames.get(column);
  if (name === undefined) {
    name = column.replace(/_mru$/, 'MRU').replace(/_(\w)/g, (_, letter: string) => letter.toUpperCase());
    fieldNames.set(column, name);
  }
  return name;
}

export function sqlOver(query: (text: string, values: unknown[]) => Promise<Table>, raw: Sql['raw']): Sql {
  async function many<Row>(text: string, values: unknown[] = []): Promise<Row[]> {
    const { columns, rows } = await query(text, values);
    const names = columns.map(fieldName);
    return rows.map((cells) => {
      const row: Record<string, unknown> = {};
      names.forEach((name, index) => (row[name] = cells[index]));
      return row as Row;
    });
  }
  return {
    many,
    raw,
    maybe: async <Row>(text: string, values?: unknown[]) => (await many<Row>(text, values))[0],
    async one<Row>(text: string, values?: unknown[]) {
      const [row] = await many<Row>(text, values);
      if (row === undefined) throw new Error(`No row for: ${text}`);
      return row;
    },
    run: async (text, values = []) => (await query(text, values)).rowCount,
    write: async (text, values) => void (await query(text, values)),
  };
}
