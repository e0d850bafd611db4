import { StartupError } from '../config/settings';
import type { Sql } from './sql';

export type Mode = 'demo' | 'production';

/** Stores a fact about this database unless it is already there, and returns what is stored. */
export async function rememberOnce(db: Sql, name: string, value: string): Promise<string> {
  const stored = await db.one<{ value: string }>(
    `INSERT INTO installation VALUES ($1, $2) ON CONFLICT (name) DO UPDATE SET name = $1 RETURNING value`,
    [name, value],
  );
  return stored.value;
}

/** The demo lets anyone sign in as anyone, so neither mode may open the other's database. */
export async function claimMode(db: Sql, mode: Mode): Promise<void> {
  const stored = await rememberOnce(db, 'mode', mode);
  if (stored !== mode)
    throw new StartupError(`This database belongs to a ${stored} server, so a ${mode} server will not open it.`);
}
