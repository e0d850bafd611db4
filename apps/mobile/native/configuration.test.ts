// Reads the projects that `expo prebuild` generates in a temporary copy. Nothing is built.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { dependencies } from '../package.json';

const APP = join(import.meta.dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'intercity-prebuild-'));
const source = (path: string): string => readFileSync(join(APP, path), 'utf8');
const generated = (path: string): string => readFileSync(join(copy, path), 'utf8');
const manifest = (): string => generated('android/app/src/main/AndroidManifest.xml');
const plist = (): string => generated('ios/Intercity/Info.plist').replace(/>\s+</g, '><');
const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, found]) => String(found));

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'locales/permissions'])
    cpSync(join(APP, path), join(copy, path), { recursive: true });
  symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'));
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://intercity.example',
    },
  });
}, 180_000);
afterAll(() => rmSync(copy, { recursive: true }));

it('asks Android for the permissions that the manual explains and no others, its libraries’ included', () => {
  const libraries = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(APP, path)));
  const declared = captures(
    [manifest(), ...libraries.map(source)].join(),
    /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g,
  );
  const removed = captures(manifest(), /\.(\w+)" tools:node="remove"/g);
  const [table = ''] = /## Permissions[^#]+/.exec(source('../../docs/phone-builds.md')) ?? [];
  expect(removed).toContain('SYSTEM_ALERT_WINDOW');
  expect(new Set(declared.filter((name) => !removed.includes(name)))).toEqual(new Set(captures(table, /`([A-Z_]+)`/g)));
});

it.each(['fr', 'ar', 'en'])('explains each of iOS’s permissions in %s', (language) => {
  // The development launcher's own is taken out of a release by a build phase.
  expect(generated('ios/Intercity.xcodeproj/project.pbxproj')).toContain('Delete :NSLocalNetworkUsageDescription');
  const declared = captures(plist(), /<key>NS(\w+)UsageDescription/g).filter((name) => name !== 'LocalNetwork');
  const texts = generated(`ios/Intercity/Supporting/${language}.lproj/InfoPlist.strings`);
  expect(declared).toEqual([
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationAlways',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  expect(new Set(captures(texts, /NS(\w+)UsageDescription"? = ".{20,}"/g))).toEqual(new Set(declared));
});

it('runs in iOS’s background only for drive mode and to fetch news', () => {
  const [modes = ''] = captures(plist(), /UIBackgroundModes<\/key><array>(.*?)<\/array>/g);
  expect(captures(modes, /<string>(\w+)/g).sort()).toEqual(['location', 'processing']);
  expect(plist()).toContain('com.expo.modules.backgroundtask.processing');
});

it('opens the server’s shared links on both systems, and leaves its other pages to the browser on Android', () => {
  const [filter = ''] = captures(manifest(), /<intent-filter android:autoVerify="true"([^]*?)<\/intent-filter>/g);
  expect(filter).toContain('android.intent.category.BROWSABLE');
  expect(captures(filter, /scheme="https" android:host="intercity.example" android:pathPrefix="(.*?)"/g)).toEqual([
    '/go/',
    '/app/',
  ]);
  expect(generated('ios/Intercity/Intercity.entitlements')).toContain('applinks:intercity.example');
});

it('keeps what the phone stores out of cloud backups', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(plist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
});

it('gives Android’s notifications a white shape on nothing as their icon', async () => {
  const [name] = captures(source('features/identity/notifications/push-gateway.ts'), /SMALL_ICON = '(\w+)'/g);
  const { data } = await sharp(join(copy, `android/app/src/main/res/drawable-xxxhdpi/${name}.png`))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = Array.from({ length: data.length / 4 }, (_, index) => data.subarray(index * 4, index * 4 + 4));
  const opaque = pixels.filter((pixel) => pixel[3] === 255);
  expect(opaque.length / pixels.length).toBeGreaterThan(0.2);
  expect(opaque.length / pixels.length).toBeLessThan(0.6);
  expect(opaque.filter((pixel) => Math.min(...pixel) < 250)).toEqual([]);
});
