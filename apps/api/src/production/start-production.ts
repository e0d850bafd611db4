import { z } from 'zod';
import { openDataFolder } from '../config/data-folder';
import { KEY_BYTES, loadKeys, type Keys } from '../config/keys';
import { createLogger } from '../config/logger';
import { commonSettings, databaseUrl, readSettings, StartupError } from '../config/settings';
import { rememberOnce } from '../db/installation';
import { openPostgres } from '../db/postgres';
import type { Sql } from '../db/sql';
import { bucketSettings, configuredBucket } from '../gateways/files/configured-bucket';
import { photoFolder } from '../gateways/files/folder';
import { kannelGateway, kannelSettings } from '../gateways/sms/kannel';
import { configuredWallets, walletSettings } from '../gateways/wallets/configured-wallets';
import { smsCodes } from '../modules/identity';
import { serverOptions, startServer, type RunningServer } from '../server/server';
import { requireProductionDatabase } from './database';

const key = z
  .string()
  .regex(
    new RegExp(`^[0-9a-f]{${2 * KEY_BYTES}}$`, 'i'),
    `must be ${2 * KEY_BYTES} hexadecimal digits, as \`openssl rand -hex ${KEY_BYTES}\` prints`,
  );

const productionSettings = commonSettings
  .extend({
    DATABASE_URL: databaseUrl,
    TOKEN_KEY: key,
    DATA_KEY: key,
    TICKET_KEY: key,
    RATE_LIMITS: z.literal('on', 'can be turned off only in the demo').optional(),
    ...kannelSettings.shape,
  })
  .and(walletSettings)
  .and(bucketSettings);

/** With another key, stored numbers would not open and sold tickets would not scan. */
async function refuseChangedKeys(db: Sql, keys: Keys): Promise<void> {
  const fingerprints = { DATA_KEY: keys.digest('fingerprint'), TICKET_KEY: keys.ticketPublicKey };
  for (const [name, fingerprint] of Object.entries(fingerprints)) {
    if ((await rememberOnce(db, `${name.toLowerCase()}_fingerprint`, fingerprint)) !== fingerprint)
      throw new StartupError(`${name} is not the key that this database was first served with.`);
  }
}

export async function startProduction(variables: NodeJS.ProcessEnv): Promise<RunningServer> {
  const folderSettings = z.object({ DATA_DIR: variables.S3_URL ? z.string().default('') : z.string() });
  const settings = readSettings(productionSettings.and(folderSettings), variables);
  const log = createLogger(settings.LOG_LEVEL ?? 'info');
  const keys = await loadKeys({
    token: Buffer.from(settings.TOKEN_KEY, 'hex'),
    data: Buffer.from(settings.DATA_KEY, 'hex'),
    ticket: Buffer.from(settings.TICKET_KEY, 'hex'),
  });
  const db = openPostgres(settings.DATABASE_URL, log);
  await requireProductionDatabase(db);
  await refuseChangedKeys(db, keys);
  return startServer(
    {
      mode: 'production',
      db,
      now: () => new Date().toISOString(),
      keys,
      wallets: configuredWallets(settings),
      sms: kannelGateway(settings),
      signInCodes: smsCodes,
      photoFiles: configuredBucket(settings) ?? photoFolder(await openDataFolder(settings.DATA_DIR)),
      rateLimits: true,
      log,
    },
    serverOptions(settings),
  );
}
