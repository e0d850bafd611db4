import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

/** The programs that the tests of the manual run, and how to get each. */
const PROGRAMS = {
  nginx: 'apt install nginx',
  openssl: 'apt install openssl',
  pgbouncer: 'apt install pgbouncer',
  promtool: 'apt install prometheus',
  'systemd-analyze': 'apt install systemd',
  weed: '.ci/install-packages',
};
type Program = keyof typeof PROGRAMS;

function findProgram(name: string): string | undefined {
  return [...(process.env.PATH ?? '').split(delimiter), '/usr/sbin']
    .map((folder) => join(folder, name))
    .find(existsSync);
}

export const hasPrograms = (...names: Program[]): boolean => names.every(findProgram);

export const missingPrograms = (): [name: string, howToGet: string][] =>
  Object.entries(PROGRAMS).filter(([name]) => !findProgram(name));

function accepts(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

/** Starts a server in a folder of its own, and waits for its port. `prepare` writes its files and gives its arguments. */
export async function startProgram(
  name: Program,
  port: number,
  prepare: (folder: string) => string[],
): Promise<{ output(): string; stop(): Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), `intercity-${name}-`));
  // Started as root, some become another user.
  await chmod(folder, 0o755);
  const child = spawn(findProgram(name) ?? name, prepare(folder), { cwd: folder, stdio: ['ignore', 'ignore', 'pipe'] });
  const ended = once(child, 'close');
  let output = '';
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output += text));
  while (!(await accepts(port))) {
    if (child.exitCode !== null) throw new Error(`${name} stopped:\n${output}`);
    await delay(50);
  }
  return {
    output: () => output,
    async stop() {
      child.kill('SIGKILL');
      await ended;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
