import type { Logger } from 'pino';
import { z } from 'zod';
import { createLogger } from '../config/logger';
import { databaseUrl, readSettings, StartupError } from '../config/settings';
import type { Tx } from '../kernel/context';
import { claimMode, migrateAs } from '../db/installation';
import { startJobQueue } from '../db/job-queue';
import { isMigrated } from '../db/migrate';
import { openPostgres } from '../db/postgres';
import type { Database } from '../db/sql';

/** All that an operator's command has: it needs no keys and no gateways. */
export type OperatorTx = Pick<Tx, 'db' | 'now' | 'inTransaction'>;

export async function requireProductionDatabase(db: Database): Promise<void> {
  await claimMode(db, 'production');
  if (!(await isMigrated(db))) throw new StartupError('The database is not up to date. Run `intercity migrate` first.');
}

async function withDatabase<Result>(work: (db: Database, log: Logger) => Promise<Result>): Promise<Result> {
  const { DATABASE_URL } = readSettings(z.object({ DATABASE_URL: databaseUrl }), process.env);
  const log = createLogger('warn', process.stderr);
  const db = openPostgres(DATABASE_URL, log);
  try {
    return await work(db, log);
  } finally {
    await db.close();
  }
}

export function migrateProduction(): Promise<string> {
  return withDatabase(async (db, log) => {
    const applied = await migrateAs(db, 'production');
    // The queue keeps its own tables, and makes them as it starts.
    await (await startJobQueue(db, log)).stop();
    return [...applied.map((name) => `Applied ${name}`), 'The database is up to date.'].join('\n');
  });
}

/** Runs a command in one transaction. */
export function asOperator<Result>(command: (tx: OperatorTx) => Promise<Result>): Promise<Result> {
  return withDatabase(async (database) => {
    await requireProductionDatabase(database);
    const now = new Date().toISOString();
    return database.transaction((db) => command({ db, now: () => now, inTransaction: true }));
  });
}
