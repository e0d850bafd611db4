import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import express from 'express';
import { afterAll, expect, it } from 'vitest';
import { listen } from '../server/listener';
import { pageHeaders } from './browser-policy';
import { webApp } from './web-app';

const SCRIPT = 'assets/seats-D7IiNAJy.js';
const folder = mkdtempSync(join(tmpdir(), 'intercity-web-'));
mkdirSync(join(folder, 'assets'));
for (const name of ['index.html', 'sw.js', SCRIPT]) {
  writeFileSync(join(folder, name), name);
  writeFileSync(join(folder, `${name}.br`), brotliCompressSync(name));
  writeFileSync(join(folder, `${name}.gz`), gzipSync(name));
}
const { url, close } = await listen(express().use(pageHeaders, webApp(folder)), '127.0.0.1', 0);
afterAll(() => close().then(() => rmSync(folder, { recursive: true })));

it.each([
  ['/', 'gzip, br', 'index.html', 'br', 'no-cache'],
  ['/app', 'identity', 'index.html', null, 'no-cache'],
  ['/app/traveller/trips?fare=1.5', 'gzip', 'index.html', 'gzip', 'no-cache'],
  ['/app/sw.js', 'br', 'sw.js', 'br', 'no-cache'],
  [`/app/${SCRIPT}`, 'gzip, br', SCRIPT, 'br', 'public, max-age=31536000, immutable'],
])('%s, accepting %s, gives %s', async (path, accepted, file, encoding, caching) => {
  const response = await fetch(url + path, { headers: { 'accept-encoding': accepted } });
  expect(await response.text()).toBe(file);
  expect([response.headers.get('content-encoding'), response.headers.get('cache-control')]).toEqual([
    encoding,
    caching,
  ]);
  expect(response.headers.get('content-security-policy')).toContain(`script-src 'self' 'wasm-unsafe-eval';`);
});

it('a script of an older build is a 404, and not the page', async () => {
  expect((await fetch(`${url}/app/entry-0.js`)).status).toBe(404);
});
