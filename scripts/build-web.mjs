// Builds the web app to dist/web, with its service worker. `--compress` adds a .br and a .gz beside each file.
import { execFileSync } from 'node:child_process';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = join(root, 'apps/mobile');
// A failed build leaves the last good build in place.
const staging = join(app, 'dist/web');
const output = join(root, 'dist/web');

/**
 * It holds the app's own files and answers nothing outside /app, so no API call is ever cached.
 * @returns {Promise<void>}
 */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,css,webmanifest}', 'favicon.png'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /^assets\//,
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
execFileSync('node_modules/.bin/vite', ['build', '--outDir', staging, '--emptyOutDir', '--logLevel', 'error'], {
  cwd: app,
  env: { ...process.env, NODE_ENV: 'production' },
  stdio: 'inherit',
});
await writeServiceWorker();
if (values.compress) {
  const files = (await readdir(staging, { recursive: true })).filter((file) => /\.(html|js|css|wasm)$/.test(file));
  await Promise.all(files.map((file) => compress(join(staging, file))));
}
await rm(output, { recursive: true, force: true });
await mkdir(dirname(output), { recursive: true });
await rename(staging, output);
