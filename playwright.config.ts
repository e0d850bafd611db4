import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_CHROMIUM } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'e2e/tsconfig.json',
  // Each worker runs a demo server of its own.
  workers: Math.min(availableParallelism(), 3),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    // Requests that a service worker answers are hidden from `page.route`. Tests of a cold start allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        ...QUIET_CHROMIUM,
        // Without a graphics card, drawing in software is faster than emulating one.
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-file-for-fake-video-capture=test-results/camera.mjpeg',
      ],
    },
  },
});
