// For browser tests: the demo's accounts and clock, with no trips, and the wallets that the settings name.
import { advanceDemoClock } from '@intercity/core/contract/system';
import { pino } from 'pino';
import { readSettings } from '../src/config/settings';
import { transact, type Context } from '../src/kernel/context';
import { openEmbedded } from '../src/db/embedded';
import { demoAccounts, employ } from '../src/demo/common/accounts';
import { demoEnvironment } from '../src/demo/environment';
import { doDueWork } from '../src/kernel/due-work';
import { configuredWallets, walletSettings } from '../src/gateways/wallets/configured-wallets';
import { createOrganization } from '../src/modules/identity/organizations/organizations.service';
import { route } from '../src/kernel/route';
import { startServer } from '../src/server/server';

function seedAccounts(context: Context): Promise<void> {
  return transact(context, async (tx) => {
    await demoAccounts.seed?.(tx);
    const offices = [{ city: 'nouakchott', address: 'Carrefour Madrid' }];
    const carrier = { name: 'Test Transport', city: 'nouakchott', phone: '+22245000001', offices };
    await employ(tx, 'firstCarrier', await createOrganization(tx, { kind: 'carrier', ...carrier }));
  });
}

async function serve(): Promise<void> {
  const { environment, clock } = await demoEnvironment({
    db: await openEmbedded(),
    dataDir: String(process.env.DATA_DIR),
    log: pino({ level: 'error' }),
    rateLimits: false,
  });
  const moveClock = route(advanceDemoClock, async (context, { body }) => {
    await clock.advance(body.advanceMinutes);
    await doDueWork(context);
    return { now: context.now() };
  });
  const { url } = await startServer(
    { ...environment, wallets: configuredWallets(readSettings(walletSettings, process.env)) },
    {
      host: '127.0.0.1',
      port: Number(process.env.PORT),
      extraModules: [{ routes: [moveClock] }],
      prepare: seedAccounts,
    },
  );
  console.log(url);
}

void serve();
