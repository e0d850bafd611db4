import { expect, it, onTestFinished } from 'vitest';
import { hasPostgres } from '../../../../testing/test-api';
import { restoreDump } from '../../../../testing/upgrade/release';
import { openBlankPostgres } from '../../../../testing/upgrade/upgraded-server';
import { openEmbedded } from '../../../db/embedded';
import { migrateAs } from '../../../db/installation';

it('what release 0.1.0 repeated becomes one series with its first days, and its late edits count against punctuality', async () => {
  const db = await (hasPostgres ? openBlankPostgres() : openEmbedded());
  onTestFinished(() => db.close());
  await restoreDump(db, 'database.sql');
  const trips = await db.many(
    `SELECT id FROM trips WHERE id NOT IN (SELECT target_id FROM audit_log WHERE action = 'trip.edit')`,
  );
  const [first, copy, copyOfCopy, alone] = trips.map(({ id }) => id);
  const log = (action, id, details) =>
    db.run(`INSERT INTO audit_log (action, target_id, details, created_at) VALUES ($1, $2, $3, '2026-11-17T06:00Z')`, [
      action,
      id,
      JSON.stringify(details),
    ]);
  await log('trip.repeat', first, { tripIds: [copy] });
  await log('trip.repeat', copy, { tripIds: [copyOfCopy] });
  await log('trip.edit', copy, { departAt: { from: '2026-11-17T07:00:00.000Z' } });
  await log('trip.edit', copyOfCopy, { departAt: { from: '2026-11-18T07:00:00.000Z' } });
  await migrateAs(db, 'production');

  const stored = (id) => db.one(`SELECT series_id, series_day, promised_at FROM trips WHERE id = $1`, [id]);
  expect(await Promise.all([first, copy, copyOfCopy, alone].map(stored))).toMatchObject([
    { seriesId: first, promisedAt: null },
    { seriesId: first, seriesDay: '2026-11-17', promisedAt: '2026-11-17T07:00:00.000Z' },
    { seriesId: first, seriesDay: '2026-11-18', promisedAt: null },
    { seriesId: null, seriesDay: null },
  ]);
});
