import { expect, it, onTestFinished } from 'vitest';
import { startTestApi } from '../../testing/test-api';
import { createApp } from '../server/app';
import { commonSettings, readSettings } from '../config/settings';
import { listen } from '../server/listener';
import { serverOptions } from '../server/server';

const api = await startTestApi();
const FINGERPRINT = Array(32).fill('AB').join(':');

it('names the published app to both systems, for the shared pages and the web app only', async () => {
  const settings = readSettings(commonSettings, {
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    APPLE_TEAM_ID: 'ABCDE12345',
  });
  const { url, close } = await listen(createApp(api.context, serverOptions(settings)), '127.0.0.1', 0);
  onTestFinished(close);
  const read = async (name: string) => (await fetch(`${url}/.well-known/${name}`, { redirect: 'error' })).json();
  expect(await read('assetlinks.json')).toMatchObject([
    { target: { package_name: 'mr.intercity.app', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
  expect((await read('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.mr.intercity.app'], components: [{ '/': '/go/*' }, { '/': '/app/*' }] },
  ]);
});

it('names no app by default, and refuses a fingerprint that is not SHA-256', async () => {
  expect((await fetch(`${api.url}/.well-known/assetlinks.json`)).status).toBe(404);
  expect(() => readSettings(commonSettings, { ANDROID_CERT_SHA256: FINGERPRINT.slice(0, 59) })).toThrow(
    'ANDROID_CERT_SHA256',
  );
});
