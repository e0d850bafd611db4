import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface DemoServer {
  url: string;
  stop: () => Promise<void>;
}

/** Runs `intercity demo` from source, on a free port and with data of its own. */
export function startDemoServer(checkout = '.'): Promise<DemoServer> {
  return startServerProcess(['apps/api/src/cli.ts', 'demo'], {}, checkout);
}

export async function startServerProcess(
  command: string[],
  settings: Record<string, string>,
  checkout = '.',
): Promise<DemoServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'intercity-demo-'));
  const server = spawn(process.execPath, ['--import', 'tsx', ...command], {
    cwd: checkout,
    env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: dataDir, RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (output: Buffer) => {
      const address = /http:\/\/[\w.]+:\d+/.exec(String(output));
      if (address) resolve(address[0]);
      else if (String(output).startsWith('{')) process.stderr.write(output);
    });
    void exited.then(() => reject(new Error('The demo stopped before it was ready.')));
  });
  return {
    url,
    async stop() {
      server.kill('SIGKILL');
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
