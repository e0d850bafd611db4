import { pino } from 'pino';
import type { TestProject } from 'vitest/node';
import { startJobQueue } from '../src/db/job-queue';
import { migrate } from '../src/db/migrate';
import { openPostgres } from '../src/db/postgres';
import { findPostgresBinaries, startCluster } from './cluster';

declare module 'vitest' {
  interface ProvidedContext {
    /** Null where PostgreSQL is not installed: tests then run on the embedded database, and races are skipped. */
    clusterUrl: string | null;
  }
}

export default async function setUp(project: TestProject): Promise<(() => Promise<void>) | undefined> {
  const binaries = findPostgresBinaries();
  const cluster = binaries ? await startCluster(binaries, ['fsync=off']) : undefined;
  project.provide('clusterUrl', cluster?.url ?? null);
  if (!cluster) return undefined;
  // Every new database is a copy of template1, so it starts out migrated.
  const log = pino({ level: 'error' });
  const template = openPostgres(`${cluster.url}template1`, log);
  await migrate(template);
  await (await startJobQueue(template, log)).stop();
  await template.close();
  return cluster.stop;
}
