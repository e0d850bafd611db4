// Exports the app's web build to dist/web, with its service worker. `--compress` adds a .br and a .gz beside each file.
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'apps/mobile');
// Expo exports only inside the app's folder. A failed export leaves the last good build in place.
const staging = join(app, 'dist/web');
const output = join(root, 'dist/web');

/**
 * Core's `browser` entry. Metro would bundle all of zod and libphonenumber, where esbuild keeps only what core uses.
 * @returns {Promise<void>}
 */
async function buildCore() {
  const core = join(root, 'packages/core');
  const sources = await readdir(join(core, 'src'), { recursive: true });
  await rm(join(core, 'dist'), { recursive: true, force: true });
  await build({
    absWorkingDir: join(core, 'src'),
    entryPoints: sources.filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts')),
    outdir: '../dist',
    bundle: true,
    splitting: true,
    format: 'esm',
    logLevel: 'warning',
  });
}

/** @returns {void} */
function exportApp() {
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', staging], {
    cwd: app,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * It holds the app's own files and answers nothing outside /app, so no API call is ever cached.
 * @returns {Promise<void>}
 */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,css,ico}'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    // Only carrier staff need the QR decoder, so it is kept from its first use.
    runtimeCaching: [{ urlPattern: /\/app\/.+\.wasm$/, handler: 'CacheFirst', options: { cacheName: 'decoder' } }],
    navigateFallback: 'index.html',
    swDest: join(staging, 'sw.js'),
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/**
 * @param {string} path
 * @returns {Promise<void>}
 */
async function compress(path) {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const { values } = parseArgs({ options: { compress: { type: 'boolean' } } });
await buildCore();
exportApp();
await writeServiceWorker();
if (values.compress) {
  const files = (await readdir(staging, { recursive: true })).filter((file) => /\.(html|js|css|wasm|ico)$/.test(file));
  await Promise.all(files.map((file) => compress(join(staging, file))));
}
await rm(output, { recursive: true, force: true });
await mkdir(dirname(output), { recursive: true });
await rename(staging, output);
