import { setTimeout as delay } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { logFailure } from '../config/logger';
import type { Database, Sql } from './sql';

export interface JobQueue {
  /** Queues work on one record, in the caller's transaction. A job holds only the record's id, and so no personal data. */
  send(db: Sql, name: string, recordId: string): Promise<void>;
  work(name: string, handler: (recordId: string) => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

// About a day of retries in all.
const RETRIES = { retryLimit: 12, retryDelay: 15, retryBackoff: true };
const PARALLEL_JOBS = 20;
const POLL_MS = 2000;

export async function startJobQueue(database: Database, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: { executeSql: database.raw }, schedule: false });
  boss.on('error', (error) => logFailure(log, error, 'job queue failed'));
  await boss.start();
  const stopping = new AbortController();
  const workers: Promise<void>[] = [];

  // pg-boss's own worker does not await a job's completion, so a database restart at that moment ends the process.
  async function keepWorking(name: string, handler: (recordId: string) => Promise<void>): Promise<void> {
    const warn = (error: unknown): void => logFailure(log, error, 'job failed', { name });
    const run = ({ id, data }: PgBoss.Job<{ recordId: string }>): Promise<unknown> =>
      handler(data.recordId)
        .then(
          () => boss.complete(name, id),
          (error: unknown) => {
            warn(error);
            return boss.fail(name, id);
          },
        )
        .catch(warn);
    while (!stopping.signal.aborted) {
      // It gives no job, and no error, while the database is down.
      const jobs = await boss.fetch<{ recordId: string }>(name, { batchSize: PARALLEL_JOBS });
      await Promise.all(jobs.map(run));
      if (jobs.length < PARALLEL_JOBS) await delay(POLL_MS, null, { signal: stopping.signal }).catch(() => null);
    }
  }

  return {
    async send(db, name, recordId) {
      await boss.send(name, { recordId }, { ...RETRIES, db: { executeSql: db.raw } });
    },
    async work(name, handler) {
      // Two processes that make a queue at once would deadlock on pg-boss's tables.
      await database.session(async (db) => {
        await db.raw('SELECT pg_advisory_lock(4, 0)');
        await boss.createQueue(name).finally(() => db.raw('SELECT pg_advisory_unlock(4, 0)'));
      });
      workers.push(keepWorking(name, handler));
    },
    async stop() {
      stopping.abort();
      await Promise.all(workers);
      await boss.stop({ close: false });
    },
  };
}
