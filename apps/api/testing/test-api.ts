import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { verifyCode } from '@intercity/core/contract/identity/accounts';
import { pino } from 'pino';
import { afterAll, inject } from 'vitest';
import { transact, type Context, type Environment } from '../src/kernel/context';
import { openEmbedded } from '../src/db/embedded';
import { openPostgres } from '../src/db/postgres';
import { DEMO_CODE, demoEnvironment } from '../src/demo/environment';
import { doDueWork } from '../src/kernel/due-work';
import { standInWallets } from '../src/gateways/wallets/stand-in';
import { setStaffRole } from '../src/modules/identity/accounts/users.service';
import { recordPoints } from '../src/modules/sales/loyalty/points.service';
import { createOrganization } from '../src/modules/identity/organizations/organizations.service';
import { startServer, type RunningServer } from '../src/server/server';
import { clientOf, type Client } from './client';

/** Races prove nothing on the embedded database: guard them with `it.skipIf(!hasPostgres)`. */
export const hasPostgres = inject('clusterUrl') !== null;

export interface TestUser extends Client {
  id: string;
  phone: string;
  accessToken: string;
}

export interface TestApi {
  url: string;
  dataDir: string;
  context: Context;
  anonymous: Client;
  sentSms: { to: string; text: string }[];
  /** A new traveller. */
  traveller(points?: number): Promise<TestUser>;
  /** A member of a new organisation. */
  staff(kind: 'carrier' | 'agency'): Promise<TestUser & { orgId: string }>;
  agent(): Promise<TestUser>;
  /** Moves the clock, and does the due work unless told to leave it, as a stopped timer would. */
  advance(minutes: number, options?: { dueWork: boolean }): Promise<void>;
  /** A new server at the same address, on the same database. */
  restart(): Promise<void>;
}

const log = pino({ level: 'error' });
let nextPhone = 47_000_000;

/** The address of a new, migrated database in the tests' cluster. */
export async function newPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = openPostgres(`${inject('clusterUrl')}postgres`, log);
  await admin.raw(`CREATE DATABASE ${name}`);
  await admin.close();
  return `${inject('clusterUrl')}${name}`;
}

/** Await it at the top of a test file: a server of its own on an empty database, with instant wallets and no timer. */
export async function startTestApi(
  adjust: (environment: Environment) => Partial<Environment> = () => ({}),
): Promise<TestApi> {
  const db = hasPostgres ? openPostgres(await newPostgresDatabase(), log) : await openEmbedded();
  const dataDir = await mkdtemp(join(tmpdir(), 'intercity-test-'));
  const { environment, clock } = await demoEnvironment({ db, dataDir, log, rateLimits: false });
  const sentSms: TestApi['sentSms'] = [];
  const sms = { send: (to: string, text: string) => Promise.resolve(void sentSms.push({ to, text })) };
  const keptOpen = { ...db, close: () => Promise.resolve() };
  const start = (port: number): Promise<RunningServer> =>
    startServer(
      { ...environment, db: keptOpen, sms, wallets: standInWallets(clock.now, 0), ...adjust(environment) },
      { host: '127.0.0.1', port, timer: false },
    );
  let server = await start(0);
  const { url } = server;
  afterAll(async () => {
    await server.stop();
    await db.close();
    await rm(dataDir, { recursive: true });
  });

  const anonymous = clientOf(url);
  async function traveller(points = 0): Promise<TestUser> {
    const { accessToken, user } = await anonymous.call(verifyCode, {
      body: { phone: String(++nextPhone), code: DEMO_CODE },
    });
    await transact(server.context, (tx) =>
      recordPoints(tx, { userId: user.id, orderId: null, points, reason: 'granted' }),
    );
    return { ...clientOf(url, accessToken), id: user.id, phone: user.phone, accessToken };
  }
  return {
    url,
    dataDir,
    get context() {
      return server.context;
    },
    anonymous,
    sentSms,
    traveller,
    async staff(kind) {
      const user = await traveller();
      const offices = [{ city: 'nouakchott', address: 'Carrefour Madrid' }];
      const orgId = await createOrganization(server.context, {
        kind,
        name: `${kind} ${nextPhone}`,
        city: 'nouakchott',
        phone: '+22245000001',
        offices,
      });
      await setStaffRole(server.context, user.id, `${kind}_staff`, orgId);
      return { ...user, orgId };
    },
    async agent() {
      const user = await traveller();
      await setStaffRole(server.context, user.id, 'support', null);
      return user;
    },
    async advance(minutes, { dueWork } = { dueWork: true }) {
      await clock.advance(minutes);
      if (dueWork) await doDueWork(server.context);
    },
    async restart() {
      await server.stop();
      // The embedded database never yields to I/O, so fetch would not yet know that its connections are closed.
      await delay(50);
      server = await start(Number(new URL(url).port));
    },
  };
}
