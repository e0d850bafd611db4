import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function findPostgresBinaries(): string | undefined {
  const debian = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).map((version) => join(DEBIAN_VERSIONS, version, 'bin'))
    : [];
  return [...debian.reverse(), ...(process.env.PATH ?? '').split(delimiter)].find((folder) =>
    existsSync(join(folder, 'initdb')),
  );
}

/** Below those that the system hands out, so that nothing takes it while its server restarts. */
export async function freePort(): Promise<number> {
  const port = randomInt(15_000, 32_000);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}

export interface Cluster {
  /** Add a database's name to it. */
  url: string;
  /** Kills the server as a crash would, and starts it again. */
  crashAndRestart(): Promise<void>;
  /** Stops the server for as long as `work` takes. */
  whileDown(work: () => Promise<void>): Promise<void>;
  /** Suspends its processes for as long as `work` takes: connections stay open, and nothing answers. */
  whileFrozen(work: () => Promise<void>): Promise<void>;
  stop(): Promise<void>;
}

/** A private PostgreSQL on loopback, in a temporary folder. `settings` are `name=value`. */
export async function startCluster(binaries: string, settings: string[] = []): Promise<Cluster> {
  const folder = await mkdtemp(join(tmpdir(), 'intercity-pg-'));
  await chmod(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: 65_534, gid: 65_534 } : {};
  const run = (program: string, ...words: string[]): Promise<unknown> =>
    promisify(execFile)(join(binaries, program), ['-D', data, ...words], { ...owner, cwd: folder });
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    ...settings,
  ]
    .map((setting) => `-c ${setting}`)
    .join(' ');
  const start = (): Promise<unknown> => run('pg_ctl', '-l', join(folder, 'log'), '-o', options, '-w', 'start');
  const halt = (): Promise<unknown> => run('pg_ctl', '-m', 'immediate', '-w', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/`,
    crashAndRestart: async () => void (await halt().then(start)),
    whileDown: (work) => halt().then(work).finally(start),
    async whileFrozen(work) {
      const postmaster = parseInt(readFileSync(join(data, 'postmaster.pid'), 'utf8'));
      process.kill(postmaster, 'SIGSTOP');
      const children = readFileSync(`/proc/${postmaster}/task/${postmaster}/children`, 'utf8').match(/\d+/g) ?? [];
      for (const pid of children) process.kill(Number(pid), 'SIGSTOP');
      await work().finally(() => {
        for (const pid of [...children, postmaster]) process.kill(Number(pid), 'SIGCONT');
      });
    },
    stop: () => halt().then(() => rm(folder, { recursive: true })),
  };
}
