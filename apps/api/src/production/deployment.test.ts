import { execFile, spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { getMe } from '@intercity/core/contract/identity/accounts';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { getThreadPhoto, uploadThreadPhoto } from '@intercity/core/contract/support/threads';
import { pino } from 'pino';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startBankilySimulator } from '../../testing/bankily-simulator';
import { clientOf } from '../../testing/client';
import { findPostgresBinaries, startCluster } from '../../testing/cluster';
import { buildCommand } from '../../testing/command';
import { hasKannel, startKannel } from '../../testing/kannel';
import { manualBlock } from '../../testing/manual';
import { newKeys, signInBySms, THROUGH_PROXY } from '../../testing/production';
import { hasPrograms } from '../../testing/programs';
import { startNginx, startPgBouncer } from '../../testing/proxies';
import { bookSeats, publishTrip } from '../../testing/purchases';
import { bookingNow, payWith } from '../../testing/real-wallets';
import { openPostgres } from '../db/postgres';

const PASSWORD = `it's $HOME & 100% a/b@c#d`;
const binaries = findPostgresBinaries();
const intercity = buildCommand();
const folder = intercity.newFolder();
mkdirSync(folder);

async function shell(script: string): Promise<string> {
  const env = { PATH: [intercity.folder, binaries, process.env.PATH].join(delimiter) };
  const here = script.replaceAll('/etc/intercity.env', join(folder, 'intercity.env'));
  return (await promisify(execFile)('sh', ['-ec', here], { cwd: folder, env, maxBuffer: 2 ** 26 })).stdout;
}

/** Fills in the manual's settings file, and gives what a shell reads from it. */
async function writeSettings(values: Record<string, string>): Promise<Record<string, string>> {
  const file = manualBlock('operations.md', '# /etc/intercity.env').replace(
    /^(\w+)='.*'$/gm,
    (_, name: string) => `${name}='${values[name]!.replaceAll(`'`, `'"'"'`)}'`,
  );
  writeFileSync(join(folder, 'intercity.env'), file);
  return JSON.parse(await shell(`set -a; . /etc/intercity.env; node -p 'JSON.stringify(process.env)'`));
}

it.skipIf(!hasPrograms('systemd-analyze'))('systemd accepts the manual’s unit, which outlasts a slow database', () => {
  const unit = manualBlock('operations.md', '# /etc/systemd/');
  writeFileSync(join(folder, 'intercity.service'), unit);
  const verdict = spawnSync('systemd-analyze', ['verify', join(folder, 'intercity.service')], { encoding: 'utf8' });
  // A key that it does not know, or finds in the wrong section, is only a warning.
  expect([verdict.status, verdict.stderr.match(/.*intercity\.service.*/g)]).toEqual([0, null]);
  for (const line of [/^After=.*postgresql\.service/m, /^StartLimitIntervalSec=0$/m, /^RestartSec=5$/m])
    expect(unit).toMatch(line);
});

describe.skipIf(!binaries || !hasKannel || !hasPrograms('nginx', 'openssl', 'pgbouncer'))(
  'the manual’s own files',
  () => {
    let cluster, kannel, bank, pooler, nginx, values, server, traveller, ticket, photo;

    beforeAll(async () => {
      [cluster, kannel, bank] = await Promise.all([startCluster(binaries!), startKannel(), startBankilySimulator()]);
      await shell(`psql ${cluster.url} -c 'CREATE ROLE intercity LOGIN' -c "ALTER ROLE intercity SET TimeZone = 'Asia/Tokyo'" \
      -c 'CREATE DATABASE intercity OWNER intercity' -c 'CREATE DATABASE restored OWNER intercity'`);
      pooler = await startPgBouncer(cluster.url, PASSWORD);
      const own = {
        DATABASE_URL: pooler.url,
        PGPASSWORD: PASSWORD,
        DATA_DIR: intercity.newFolder(),
        METRICS_PORT: '0',
      };
      values = { ...own, ...newKeys(), ...kannel.settings, ...bank.settings };
    });
    afterAll(() => Promise.all([cluster, kannel, bank, pooler, nginx].map((program) => program?.stop())));

    it('sell a ticket and take a large photo through nginx and PgBouncer, with $, & and quotes in the passwords', async () => {
      const settings = await writeSettings(values);
      await shell(manualBlock('operations.md', 'intercity migrate'));
      server = await intercity.start(settings, 'serve');
      nginx = await startNginx(server.url);

      const signIn = async (phone: string) => {
        const { accessToken } = await signInBySms(nginx.url, kannel, phone);
        return { ...clientOf(nginx.url, accessToken), accessToken };
      };
      const trip = await publishTrip(await signIn('36000001'));
      traveller = await signIn('46000002');
      ticket = await bookSeats(traveller, trip.id, ['3A']);
      await payWith(traveller, ticket, 'bankily', { key: 'first' });
      await expect
        .poll(() => bookingNow(traveller, ticket), { timeout: 20_000 })
        .toMatchObject({ status: 'confirmed' });
      const pixels = sharp({ create: { width: 1200, height: 900, channels: 3, background: 'green' } });
      const file = new Uint8Array(await pixels.png({ compressionLevel: 0 }).toBuffer());
      photo = await traveller.call(uploadThreadPhoto, { file });
    });

    it('keep the time zone and the deadlines through PgBouncer', async () => {
      const db = openPostgres(pooler.url.replace('@', `:${encodeURIComponent(PASSWORD)}@`), pino({ level: 'error' }));
      const shown = await db.one(`SELECT current_setting('TimeZone') AS zone, current_setting('lock_timeout') AS wait`);
      await db.close();
      expect(shown).toEqual({ zone: 'UTC', wait: '2s' });
    });

    it('serve the metrics off the public address', async () => {
      const metricsUrl = /^Metrics are at (.*)$/m.exec(server.output())![1]!;
      expect(await (await fetch(metricsUrl)).text()).toContain('intercity_database_up 1');
      expect((await fetch(`${nginx.url}/metrics`)).status).toBe(404);
    });

    it('say in the log that the bank refused the credentials', async () => {
      const mistyped = await intercity.start({ ...values, BANKILY_PASSWORD: 'mistyped' }, 'serve');
      const payer = clientOf(mistyped.url, traveller.accessToken, THROUGH_PROXY);
      await payWith(payer, await bookSeats(payer, ticket.tripId, ['4A']), 'bankily');
      await mistyped.stop();
      expect(mistyped.output()).toContain(`Bankily refused the merchant's credentials`);
      expect(mistyped.output()).not.toContain('mistyped');
    });

    it('restore a backup whole, and only with its keys', async () => {
      const everything = async (client) => [
        await client.call(getMe),
        await bookingNow(client, ticket),
        await client.call(listPayments, { query: {} }),
        await client.call(getThreadPhoto, { params: photo, query: {} }),
      ];
      const rows = () =>
        shell(
          `set -a; . /etc/intercity.env; pg_dump --data-only --schema=public "$DATABASE_URL" | grep -v 'restrict ' | sort`,
        );
      const before = { answers: await everything(traveller), rows: await rows() };
      await shell(manualBlock('operations.md', '# Back up'));

      const DATABASE_URL = `${cluster.url.replace('//postgres@', '//intercity@')}restored`;
      const restored = await writeSettings({ ...values, DATABASE_URL, DATA_DIR: intercity.newFolder() });
      mkdirSync(restored.DATA_DIR!);
      await shell(manualBlock('operations.md', '# Restore'));
      expect(await rows()).toBe(before.rows);
      expect(before.rows).toContain(ticket.id);
      expect(before.rows).not.toContain('36123456');

      expect((await intercity.run({ ...restored, ...newKeys() }, 'serve')).output).toContain('DATA_KEY is not the key');
      expect((await intercity.run(restored, 'demo')).output).toContain('belongs to a production server');
      const { url } = await intercity.start(restored, 'serve');
      expect(await everything(clientOf(url, traveller.accessToken, THROUGH_PROXY))).toEqual(before.answers);
    });

    it('keep secret paths and queries out of nginx’s log while the API is down', async () => {
      await server.stop();
      for (const path of [
        '/wallets/click/notifications/the-secret?mobile=36123456',
        '/pay/1/the-secret',
        '/cities?q=the-secret',
        '/health',
      ])
        expect((await fetch(nginx.url + path)).status).toBe(502);
      await expect.poll(nginx.output).toContain('/health');
      expect(nginx.output()).not.toContain('the-secret');
    });
  },
);
