import { pino } from 'pino';
import { expect, it } from 'vitest';
import { hasPostgres, newPostgresDatabase } from '../../testing/test-api';
import { startJobQueue } from './job-queue';
import { openPostgres } from './postgres';

it.skipIf(!hasPostgres)('processes that start together make their queues without a deadlock', async () => {
  const log = pino({ level: 'silent' });
  const db = openPostgres(await newPostgresDatabase(), log);
  const queues = [await startJobQueue(db, log), await startJobQueue(db, log)];
  const names = ['first', 'second', 'third', 'fourth'];
  const done: string[] = [];
  for (const name of names)
    await Promise.all(queues.map((queue) => queue.work(name, (id) => Promise.resolve(void done.push(id)))));
  for (const name of names) await queues[0].send(db, name, name);
  await expect.poll(() => done.toSorted(), { timeout: 30_000 }).toEqual(names.toSorted());
  await Promise.all(queues.map((queue) => queue.stop()));
  await db.close();
});
