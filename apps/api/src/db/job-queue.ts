import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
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

export async function startJobQueue(database: Database, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: { executeSql: database.raw }, schedule: false });
  boss.on('error', (error) => log.warn({ err: error }, 'job queue failed'));
  await boss.start();
  return {
    async send(db, name, recordId) {
      await boss.send(name, { recordId }, { ...RETRIES, db: { executeSql: db.raw } });
    },
    async work(name, handler) {
      await boss.createQueue(name);
      await boss.work<{ recordId: string }>(name, { batchSize: PARALLEL_JOBS }, (jobs) =>
        // Each fails alone: an error thrown from here would repeat the whole batch.
        Promise.all(
          jobs.map((job) =>
            handler(job.data.recordId).catch((error: unknown) => {
              log.warn({ err: error, name }, 'job failed');
              return boss.fail(name, job.id);
            }),
          ),
        ),
      );
    },
    stop: () => boss.stop({ close: false }),
  };
}
