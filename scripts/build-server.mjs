// Bundles the `intercity` command, core included, into dist/server or the folder given.
import { readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './toolbox.mjs';

const outdir = resolve(ROOT, process.argv[2] ?? 'dist/server');
const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: {
    intercity: 'apps/api/src/cli.ts',
    'encoder-process': 'apps/api/src/modules/identity/photos/encoder-process.js',
  },
  outdir,
  bundle: true,
  // Each command loads only its own part, so `serve` never loads the demo.
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
