import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTES_PER_DAY, plusDays, plusMinutes } from '@intercity/core/rules/time';
import { expect, it, onTestFinished, vi } from 'vitest';
import { answerOf, releaseFile, restoreDump } from '../testing/upgrade/release';
import { openEmbedded } from './db/embedded';
import { startDemo } from './demo/start-demo';

const { now, postgresVersion, lastDayOnSale, refreshToken, ticket } = JSON.parse(releaseFile('demo.json'));

it('a demo folder of release 0.1.0 opens a day later, keeps its ticket, and sells a new day', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'intercity-upgrade-'));
  vi.setSystemTime(plusMinutes(now, MINUTES_PER_DAY));
  onTestFinished(async () => {
    vi.useRealTimers();
    await rm(folder, { recursive: true });
  });
  const db = await openEmbedded(join(folder, 'database'));
  await restoreDump(db, 'demo.sql.gz');
  await db.close();
  // A real folder is not a dump: only the same major version of PostgreSQL opens its files.
  expect((await readFile(join(folder, 'database/PG_VERSION'), 'utf8')).trim()).toBe(postgresVersion);

  const demo = await startDemo({ DATA_DIR: folder, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error' });
  onTestFinished(() => demo.stop());
  const { accessToken } = await answerOf(`${demo.url}/auth/refresh`, { body: { refreshToken } });
  const call = (path, body) => answerOf(demo.url + path, { accessToken, body });
  expect(await call(`/bookings/${ticket.id}`)).toMatchObject(ticket);

  const { items } = await call(`/trips?origin=nouakchott&dest=nouadhibou&date=${plusDays(lastDayOnSale, 1)}`);
  const trip = items.find(({ seatsLeft }) => seatsLeft > 0);
  const seat = (await call(`/trips/${trip.id}/seats`)).seats.find(({ state }) => state === 'free');
  const { bookingId } = await call('/holds', { tripId: trip.id, seats: [seat.code] });
  await call('/bookings', { bookingId });
  await call('/payments', { targetType: 'booking', targetId: bookingId, wallet: 'sedad', walletPhone: '36123456' });
  await call('/demo/clock', { advanceMinutes: 1 });
  await expect.poll(async () => (await call(`/bookings/${bookingId}`)).status, { timeout: 30_000 }).toBe('confirmed');
}, 180_000);
