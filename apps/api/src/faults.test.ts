import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { hasPostgres } from '../testing/test-api';

it.skipIf(!hasPostgres)(
  'servers, a database and wallets that die or hang sell no seat twice and lose no money',
  async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'bench/faults/run.ts', '--quick'],
      {
        cwd: join(import.meta.dirname, '../../..'),
      },
    ).catch((failure: { stdout: string; stderr: string }) => ({ stdout: failure.stdout + failure.stderr }));
    expect(stdout).toContain('The audit is clean.');
    expect(stdout).toMatch(/2 {2}API processes killed.*1 {2}database crashes/s);
    for (const event of [
      'holds refused',
      'bank hangs',
      'changes confirmed',
      'passengers cancelled',
      'payments for several',
    ])
      expect(stdout).toMatch(new RegExp(`[1-9]\\d* {2}${event}`));
  },
  300_000,
);
