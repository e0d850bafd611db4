// Shared by the scripts that run before anything is installed, so it uses Node alone.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '..');
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|testing|expo-env\.d\.ts|.*\.tsbuildinfo|.*\.test\.tsx?)$/;

/**
 * Its output goes to standard error, as `npm pack` keeps standard output for its own answer.
 * @param {string} command
 * @param {string[]} words
 */
export function run(command, words, env = process.env) {
  execFileSync(command, words, { cwd: ROOT, env, stdio: ['ignore', 2, 2] });
}

/** @type {(path: string) => string[]} */
const filesUnder = (path) =>
  statSync(join(ROOT, path)).isDirectory()
    ? readdirSync(join(ROOT, path))
        .filter((name) => !NOT_SOURCE.test(name))
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];

/**
 * Runs `make` unless `output` was made from these very inputs.
 * @param {{ doing: string, inputs: string[], output: string, make: () => void }} step
 */
export function makeIfStale({ doing, inputs, output, make }) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(join(ROOT, file)));
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, output, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  console.error(`${doing}…`);
  make();
  writeFileSync(stamp, fingerprint);
}
