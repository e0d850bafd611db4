import { expect, it } from 'vitest';
import { buildCommand } from '../../testing/command';
import { hasPostgres, newPostgresDatabase } from '../../testing/test-api';

const command = buildCommand();

it.skipIf(!hasPostgres)(
  'the shipped command sets a commission, records a pay-out, suspends and budgets SMS',
  async () => {
    const settings = { DATABASE_URL: await newPostgresDatabase() };
    async function run(line: string): Promise<string> {
      const { exitCode, output } = await command.run(settings, ...line.split(' '));
      expect(exitCode, output).toBe(0);
      return output;
    }
    await run('migrate');
    const id = await run('org add --kind carrier --name Étoile --name-ar نجمة --city Atar --phone 45250001');
    await Promise.all(
      [
        'org commission etoile --percent 7,5',
        'org suspend نجمة',
        'payout add --org ETOILE --amount 300 --reference T1 --advance',
        'sms budget --country fr --daily 5',
      ].map(run),
    );
    expect(await run('payout due')).toBe(
      `id\tname\tdue_mru\tcommission_percent\tstate\n${id}\tÉtoile\t-300\t7.5\tsuspended`,
    );
    expect(await run('sms usage')).toContain('\nFR\t5\t0\t0');
  },
);
