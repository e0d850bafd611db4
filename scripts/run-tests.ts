// Runs every suite and ends with one count. With --no-skips, a missing program or a skipped test is a failure.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { findPostgresBinaries } from '../apps/api/testing/cluster';
import { hasKannel } from '../apps/api/testing/kannel';
import { missingPrograms } from '../apps/api/testing/programs';
import { findChromium } from './chromium';
import { ROOT } from './toolbox.mjs';

interface Tally {
  passed: number;
  failed: number;
  skipped: number;
}

const jestReport = z
  .object({ numPassedTests: z.number(), numFailedTests: z.number(), numPendingTests: z.number() })
  .transform((report) => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests,
    skipped: report.numPendingTests,
  }));
const playwrightReport = z
  .object({ stats: z.object({ expected: z.number(), flaky: z.number(), unexpected: z.number(), skipped: z.number() }) })
  .transform(({ stats }) => ({
    passed: stats.expected + stats.flaky,
    failed: stats.unexpected,
    skipped: stats.skipped,
  }));

const reports = mkdtempSync(join(tmpdir(), 'intercity-reports-'));

async function succeeds(command: string, words: string[], env: NodeJS.ProcessEnv = {}): Promise<boolean> {
  const child = spawn(command, words, { cwd: ROOT, stdio: 'inherit', env: { ...process.env, ...env } });
  await once(child, 'exit');
  return child.exitCode === 0;
}

/** A suite that breaks before any test fails still counts as one failure. */
async function suite(name: string, report: z.ZodType<Tally>, run: (file: string) => Promise<boolean>): Promise<Tally> {
  console.log(`\n== ${name}`);
  const file = join(reports, `${name}.json`);
  const succeeded = await run(file);
  if (!existsSync(file)) return { passed: 0, failed: 1, skipped: 0 };
  const tally = report.parse(JSON.parse(readFileSync(file, 'utf8')));
  return succeeded ? tally : { ...tally, failed: Math.max(tally.failed, 1) };
}

const hasChromium = findChromium() !== undefined;
const missing = [
  !findPostgresBinaries() &&
    'PostgreSQL is missing: the tests of races, production and backups did not run. Install it with `apt install postgresql`.',
  !hasKannel &&
    'Kannel is missing: the tests that send real SMS did not run. Install it with `apt install kannel kannel-extras`.',
  !hasChromium &&
    'Chromium is missing: the browser tests did not run. Install it with `apt install chromium`, or set CHROMIUM_PATH.',
  ...missingPrograms().map(
    ([name, howToGet]) => `${name} is missing: the tests that run it did not. Install it with \`${howToGet}\`.`,
  ),
].filter((message) => message !== false);

const building = hasChromium && succeeds(process.execPath, ['scripts/build.mjs']);
const tallies = await Promise.all([
  suite('Rules and API', jestReport, (file) =>
    succeeds('npx', ['vitest', 'run', '--reporter=default', '--reporter=json', `--outputFile.json=${file}`]),
  ),
  suite('Phone app', jestReport, (file) =>
    succeeds('npm', ['--prefix', 'apps/mobile', '--silent', 'test', '--', '--json', `--outputFile=${file}`]),
  ),
]);
if (hasChromium) {
  tallies.push(
    await suite(
      'Browser',
      playwrightReport,
      async (file) =>
        (await building) &&
        succeeds('npx', ['playwright', 'test', '--reporter=list,json'], { PLAYWRIGHT_JSON_OUTPUT_FILE: file }),
    ),
  );
}
rmSync(reports, { recursive: true });

const total = (kind: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[kind], 0);
const skipsFail = process.argv.includes('--no-skips');
const failed = total('failed') + (skipsFail ? total('skipped') + missing.length : 0);

console.log();
for (const message of missing) console.log(message);
if (total('skipped') > 0) console.log(`${total('skipped')} skipped${skipsFail ? ', which counts as failed here' : ''}`);
console.log(`${total('passed')} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
