#!/usr/bin/env node
import { program, type Command } from 'commander';
import { version } from '../../../package.json';
import { createLogger } from './config/logger';
import { StartupError } from './config/settings';
import { DatabaseUnavailable } from './db/sql';
import { asOperator, migrateProduction, type OperatorTx } from './production/database';
import { addOrganization, describeOrganizations, editOrganization } from './production/organizations';
import { movePhotosToBucket } from './production/photos';
import { addStaff, describeStaff, removeStaff } from './production/staff';
import { writeStatement } from './production/statement';
import type { RunningServer } from './server';
import { Unavailable } from './unavailable';

function runUntilSignalled(server: RunningServer, greeting: string): void {
  let stopping: Promise<void> | undefined;
  // Under npm, Ctrl+C arrives twice: from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => void (stopping ??= server.stop().then(() => process.exit())));
  console.log(server.metricsUrl ? `${greeting}\nMetrics are at ${server.metricsUrl}` : greeting);
}

function print(command: (tx: OperatorTx, options: unknown) => Promise<string>): (options: unknown) => Promise<void> {
  return async (options) => console.log(await asOperator((tx) => command(tx, options)));
}

function withDetails(command: Command): Command {
  return command
    .option('--name <name>', 'as travellers see it')
    .option('--city <town>', 'its home town')
    .option('--phone <number>', 'the number that travellers call')
    .option('--office <office...>', 'each of its offices, as "town: address"');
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

const org = program.command('org').description('manage carriers and rental agencies');
withDetails(org.command('add'))
  .description('add one, and print its id')
  .option('--kind <kind>', 'carrier or agency')
  .action(print(addOrganization));
withDetails(org.command('edit <name-or-id>'))
  .description('change the details that are given')
  .action((idOrName: string, options: unknown) => print((tx) => editOrganization(tx, idOrName, options))(options));
org.command('list').description('list them').action(print(describeOrganizations));

const staff = program.command('staff').description('give and take staff roles');
staff
  .command('add')
  .description('let a phone number work for an organisation, or for support')
  .option('--phone <number>', 'the mobile number that they sign in with')
  .option('--org <name-or-id>', 'the carrier or agency')
  .option('--support', 'make them a support agent')
  .option('--name <name>', 'their name')
  .action(print(addStaff));
staff
  .command('remove')
  .description('take the role away at once; they stay a traveller')
  .option('--phone <number>', 'their mobile number')
  .action(print(removeStaff));
staff.command('list').description('list them').action(print(describeStaff));

program
  .command('statement')
  .description('print an organisation’s takings and refunds as CSV')
  .option('--org <name-or-id>', 'the carrier or agency')
  .option('--from <YYYY-MM-DD>', 'the first day')
  .option('--to <YYYY-MM-DD>', 'the last day, included')
  .action(print(writeStatement));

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
