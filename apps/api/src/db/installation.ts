import { StartupError } from '../config/settings';
import { migrate } from './migrate';
import type { Database, Sql } from './sql';

export type Mode = 'demo' | 'production';

/** Stores a fact about this database unless it is already there, and returns what is stored. */
export async function rememberOnce(db: Sql, name: string, value: string): Promise<string> {
  const stored = await db.one<{ value: string }>(
    `INSERT INTO installation VALUES ($1, $2) ON CONFLICT (name) DO UPDATE SET name = $1 RETURNING value`,
    [name, value],
  );
  return stored.value;
}

/** The demo lets anyone sign in as anyone, so neither mode may open the other's database. An empty one has no mode. */
export async function claimMode(db: Sql, mode: Mode): Promise<void> {
  if (await db.maybe(`SELECT 1 WHERE to_regclass('installation') IS NULL`)) return;
  const stored = await rememberOnce(db, 'mode', mode);
  if (stored !== mode)
    throw new StartupError(`This database belongs to a ${stored} server, so a ${mode} server will not open it.`);
}

/** Migrates a database, unless it is the other mode's. Returns the names of the migrations that were new. */
export async function migrateAs(db: Database, mode: Mode): Promise<string[]> {
  await claimMode(db, mode);
  const applied = await migrate(db);
  await claimMode(db, mode);
  return applied;
}
