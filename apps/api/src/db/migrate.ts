import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { runner } from 'node-pg-migrate';
import type { ClientBase } from 'pg';
import { MIGRATIONS_DIR } from '../config/paths';
import type { Database, Sql } from './sql';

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

export async function isMigrated(db: Sql): Promise<boolean> {
  if (await db.maybe(`SELECT 1 WHERE to_regclass('migrations') IS NULL`)) return false;
  const applied = new Set((await db.many<{ name: string }>(`SELECT name FROM migrations`)).map(({ name }) => name));
  return (await readdir(MIGRATIONS_DIR)).every((file) => applied.has(parse(file).name));
}
