import { LRUCache } from 'lru-cache';
import type { Sql } from './sql';

// For tables with many columns. The record goes as JSON, and PostgreSQL gives each field its column's type. Its keys
// become SQL, so they must be the code's own and never a caller's.

const columnNames = new LRUCache<string, string>({
  max: 1000,
  memoMethod: (field) => field.replace(/MRU$/, '_mru').replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
});

function asRow(record: object): Record<string, unknown> {
  const row: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(record)) if (value !== undefined) row[columnNames.memo(field)] = value;
  return row;
}

/** The records all have the same fields. Other columns take their defaults. */
export async function insertRows(db: Sql, table: string, records: readonly object[]): Promise<void> {
  const rows = records.map(asRow);
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).join();
  await db.write(
    `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(rows)],
  );
}

export async function updateRow(db: Sql, table: string, id: string, changes: object): Promise<void> {
  const row = asRow(changes);
  const columns = Object.keys(row).join();
  await db.write(
    `UPDATE ${table} SET (${columns}) = (SELECT ${columns} FROM json_populate_record(NULL::${table}, $2)) WHERE id = $1`,
    [id, JSON.stringify(row)],
  );
}
