// Exports the app's web build to dist/web.
import { execFileSync } from 'node:child_process';
import { mkdirSync, renameSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'apps/mobile');
// Expo exports only inside the app's folder. A failed export leaves the last good build in place.
const staging = join(app, 'dist/web');
const output = join(root, 'dist/web');

const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', staging], {
  cwd: app,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

rmSync(output, { recursive: true, force: true });
mkdirSync(dirname(output), { recursive: true });
renameSync(staging, output);
