import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { startBankilySimulator } from '../../testing/bankily-simulator';
import { buildCommand } from '../../testing/command';
import { hasKannel, startKannel } from '../../testing/kannel';
import { newKeys, signInBySms } from '../../testing/production';
import { bookSeats, publishTrip } from '../../testing/purchases';
import { payWith } from '../../testing/real-wallets';
import { startTagPaySimulator } from '../../testing/tagpay-simulator';
import { hasPostgres, newPostgresDatabase } from '../../testing/test-api';
import { openPostgres } from '../db/postgres';

const intercity = buildCommand();
const PATIENTLY = { timeout: 40_000, interval: 200 };

it.skipIf(!hasPostgres || !hasKannel)(
  'a wallet that hangs holds back neither another wallet nor a stop, and the next process settles its payments',
  async () => {
    const [kannel, bank, click] = await Promise.all([
      startKannel(),
      startBankilySimulator(),
      startTagPaySimulator('click'),
    ]);
    const DATABASE_URL = await newPostgresDatabase();
    const db = openPostgres(DATABASE_URL, pino({ level: 'error' }));
    onTestFinished(async () => void (await Promise.all([kannel.stop(), bank.stop(), click.stop(), db.close()])));
    const settings = {
      ...{
        DATABASE_URL,
        DATA_DIR: intercity.newFolder(),
        PUBLIC_URL: 'http://127.0.0.1',
        WALLET_TIMEOUT_SECONDS: '120',
      },
      ...{ ...newKeys(), ...kannel.settings, ...bank.settings, ...click.settings },
    };
    for (const command of [
      'migrate',
      'org add --kind carrier --name Nord --city Atar --phone 45250001',
      'staff add --phone 36000001 --org Nord',
    ])
      await intercity.run(settings, ...command.split(' '));
    const server = await intercity.start(settings, 'serve');
    const carrier = await signInBySms(server.url, kannel, '36000001');
    const trips = await Promise.all([1, 2, 3].map(() => publishTrip(carrier)));

    let checks = 0;
    bank.conduct = { payment: () => ({ drop: 'answer' }), check: () => (checks++, { hangs: true }) };
    for (const row of [2, 3, 4, 5, 6, 7]) {
      const buyer = await signInBySms(server.url, kannel, `4600000${row}`);
      for (const { id } of trips)
        await payWith(buyer, await bookSeats(buyer, id, [`${row}A`]), 'bankily', { walletPhone: `3612345${row}` });
    }
    await expect.poll(() => checks, PATIENTLY).toBeGreaterThan(0);

    // A page that has had no notification for 15 minutes goes to support at its next check.
    const { id } = await payWith(carrier, await bookSeats(carrier, trips[0]!.id, ['8A']), 'click');
    await db.run(`UPDATE payments SET created_at = created_at - interval '15 minutes' WHERE id = $1`, [id]);
    await expect.poll(() => db.many('SELECT id FROM payments WHERE needs_review'), PATIENTLY).toEqual([{ id }]);
    expect(checks).toBeLessThanOrEqual(16);

    expect(await server.stop('SIGTERM')).toBe(0);
    expect(server.output()).toContain('Stopped with work still under way');

    bank.conduct.check = () => ({});
    const next = await intercity.start(settings, 'serve');
    await expect.poll(() => db.run(`SELECT FROM orders WHERE status = 'confirmed'`), PATIENTLY).toBe(18);
    await next.stop();
    expect(bank.debits).toHaveLength(18);
  },
  150_000,
);
