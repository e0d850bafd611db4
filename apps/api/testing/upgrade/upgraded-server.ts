import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { inject } from 'vitest';
import { loadKeys } from '../../src/config/keys';
import { readSettings } from '../../src/config/settings';
import { migrateAs } from '../../src/db/installation';
import { openPostgres } from '../../src/db/postgres';
import type { Database } from '../../src/db/sql';
import { photoFolder } from '../../src/gateways/files/folder';
import { configuredWallets, walletSettings } from '../../src/gateways/wallets/configured-wallets';
import { smsCodes } from '../../src/modules/identity';
import { startServer, type RunningServer } from '../../src/server/server';
import { startBankilySimulator, type BankilySimulator } from '../bankily-simulator';
import { startTagPaySimulator, type TagPaySimulator } from '../tagpay-simulator';
import { RELEASE_FOLDER, restoreDump } from './release';

export interface UpgradedServer extends RunningServer {
  bankily: BankilySimulator;
  click: TagPaySimulator;
  sentSms: { to: string; text: string }[];
}

const log = pino({ level: 'error' });

/** Without the tables that the tests' other databases start out with. */
export async function openBlankPostgres(): Promise<Database> {
  const name = `upgrade_${randomUUID().replaceAll('-', '')}`;
  const admin = openPostgres(`${inject('clusterUrl')}postgres`, log);
  await admin.raw(`CREATE DATABASE ${name} TEMPLATE template0`);
  await admin.close();
  return openPostgres(`${inject('clusterUrl')}${name}`, log);
}

/** Restores the old release's database and photos, migrates, and serves them in production mode, with no timer. */
export async function startUpgradedServer(
  db: Database,
  keys: Record<'TOKEN_KEY' | 'DATA_KEY' | 'TICKET_KEY', string>,
): Promise<UpgradedServer> {
  await restoreDump(db, 'database.sql');
  await migrateAs(db, 'production');
  const dataDir = await mkdtemp(join(tmpdir(), 'intercity-upgrade-'));
  await cp(join(RELEASE_FOLDER, 'photos'), join(dataDir, 'photos'), { recursive: true });

  const bankily = await startBankilySimulator();
  const [click, masrvi] = [await startTagPaySimulator('click'), await startTagPaySimulator('masrvi')];
  const wallets = readSettings(walletSettings, {
    ...bankily.settings,
    ...click.settings,
    ...masrvi.settings,
    MASRVI_CONFIRMED_BY_SUPPORT: 'on',
    PUBLIC_URL: 'http://127.0.0.1',
  });
  const sentSms: UpgradedServer['sentSms'] = [];
  const server = await startServer(
    {
      mode: 'production',
      db,
      now: () => new Date().toISOString(),
      keys: await loadKeys({
        token: Buffer.from(keys.TOKEN_KEY, 'hex'),
        data: Buffer.from(keys.DATA_KEY, 'hex'),
        ticket: Buffer.from(keys.TICKET_KEY, 'hex'),
      }),
      wallets: configuredWallets(wallets),
      sms: { send: (to, text) => Promise.resolve(void sentSms.push({ to, text })) },
      signInCodes: smsCodes,
      photoFiles: photoFolder(dataDir),
      rateLimits: false,
      log,
    },
    { host: '127.0.0.1', port: 0, timer: false, trustedProxies: ['127.0.0.1'] },
  );
  click.merchantUrl = () => server.url;
  return {
    ...server,
    bankily,
    click,
    sentSms,
    async stop() {
      await server.stop();
      await Promise.all([bankily, click, masrvi].map((wallet) => wallet.stop()));
      await rm(dataDir, { recursive: true });
    },
  };
}
