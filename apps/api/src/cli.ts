#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../../../package.json';
import { createLogger } from './config/logger';
import { StartupError } from './config/settings';
import { DatabaseUnavailable } from './db/sql';
import { migrateProduction } from './production/database';
import { addOperatorCommands } from './production/operator-commands';
import { movePhotosToBucket } from './production/photos';
import type { RunningServer } from './server/server';
import { Unavailable } from './lib/unavailable';

function runUntilSignalled(server: RunningServer, greeting: string): void {
  let stopping: Promise<void> | undefined;
  // Under npm, Ctrl+C arrives twice: from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= server.stop().then(() => process.exit())));
  console.log(server.metricsUrl ? `${greeting}\nMetrics are at ${server.metricsUrl}` : greeting);
}

program.name('intercity').description('Bus seats and vehicle rental in Mauritania').version(version);

program
  .command('demo')
  .description('serve the demo, with sample data and stand-ins for wallets and SMS')
  .action(async () => {
    const [{ startDemo }, { welcome }] = await Promise.all([import('./demo/start-demo'), import('./demo/welcome')]);
    const server = await startDemo(process.env);
    runUntilSignalled(server, await welcome(server));
  });

program
  .command('serve')
  .description('serve production, behind an HTTPS proxy')
  .action(async () => {
    const { startProduction } = await import('./production/start-production');
    const server = await startProduction(process.env);
    runUntilSignalled(server, `Intercity is listening on ${server.url}`);
  });

program
  .command('migrate')
  .description('create or upgrade the production database')
  .action(async () => console.log(await migrateProduction()));

addOperatorCommands(program);

program
  .command('photos')
  .description('manage the photo store')
  .command('move')
  .description('move the photos in DATA_DIR to the bucket at S3_URL')
  .action(async () => console.log(await movePhotosToBucket()));

function fail(error: unknown): never {
  if (error instanceof StartupError) console.error(error.message);
  else if (error instanceof DatabaseUnavailable) console.error(`${error.message} Check DATABASE_URL.`);
  else if (error instanceof Unavailable) console.error(error.message);
  // Node's own report would print every field of the error, a row's values included.
  else createLogger('error', process.stderr).fatal({ err: error }, 'stopped by an unexpected error');
  process.exit(1);
}

process.on('uncaughtException', fail);
await program.parseAsync().catch(fail);
