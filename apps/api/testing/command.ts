import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

type Settings = Record<string, string>;

export interface ServerProcess {
  url: string;
  /** All that it has printed, logs included. */
  output(): string;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export interface Command {
  run(settings: Settings, ...words: string[]): Promise<{ exitCode: number | null; output: string }>;
  start(settings: Settings, mode: 'demo' | 'serve'): Promise<ServerProcess>;
  newFolder(): string;
  /** Holds the command as `intercity`, for a shell's PATH. */
  folder: string;
}

const ROOT = join(import.meta.dirname, '../../..');

/** Call it at the top of a test file: the `intercity` command, bundled as it is shipped. */
export function buildCommand(): Command {
  const bundle = join(ROOT, 'dist', `test-${randomUUID()}`);
  execFileSync(process.execPath, [join(ROOT, 'scripts/build-server.mjs'), bundle]);
  const scratch = mkdtempSync(join(tmpdir(), 'intercity-command-'));
  symlinkSync(join(bundle, 'intercity.js'), join(scratch, 'intercity'));
  const stops: ServerProcess['stop'][] = [];
  afterAll(async () => {
    await Promise.all(stops.map((stop) => stop('SIGKILL')));
    for (const folder of [bundle, scratch]) rmSync(folder, { recursive: true });
  });

  function launch(settings: Settings, words: string[], onOutput?: (output: string) => void) {
    const env = { PORT: '0', ...settings };
    const child = spawn(process.execPath, [join(bundle, 'intercity.js'), ...words], { cwd: scratch, env });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        onOutput?.(output);
      });
    }
    const ended = once(child, 'close').then(() => child.exitCode);
    const stop: ServerProcess['stop'] = (signal) => {
      child.kill(signal);
      return ended;
    };
    stops.push(stop);
    return { ended, stop, output: () => output.trim() };
  }

  return {
    folder: scratch,
    newFolder: () => join(scratch, randomUUID()),
    async run(settings, ...words) {
      const { ended, output } = launch(settings, words);
      return { exitCode: await ended, output: output() };
    },
    start: (settings, mode) =>
      new Promise((resolve, reject) => {
        const { ended, stop, output } = launch(settings, [mode], (printed) => {
          const url = /^Intercity .*(http:\/\/[\d.]+:\d+)/m.exec(printed)?.[1];
          if (url) resolve({ url, stop, output });
        });
        void ended.then(() => reject(new Error(output())));
      }),
  };
}
