import { runner } from 'node-pg-migrate';
import type { ClientBase } from 'pg';
import { MIGRATIONS_DIR } from '../config/paths';
import type { Database } from './sql';

/** Applies the migrations that are new, and returns their names. */
export async function migrate(database: Database): Promise<string[]> {
  const applied = await database.session((db) =>
    runner({
      // The runner only calls `query`.
      dbClient: { query: db.raw } as unknown as ClientBase,
      dir: MIGRATIONS_DIR,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    }),
  );
  return applied.map(({ name }) => name);
}
