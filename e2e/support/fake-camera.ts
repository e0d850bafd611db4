import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Page } from '@playwright/test';

/** The file that playwright.config.ts gives Chromium as its camera. */
const FOOTAGE = 'test-results/camera.mjpeg';

/** Holds this page's screen in front of any camera that is opened afterwards. */
export async function showToCamera(page: Page): Promise<void> {
  await mkdir(dirname(FOOTAGE), { recursive: true });
  await writeFile(FOOTAGE, await page.screenshot({ type: 'jpeg', quality: 95 }));
}
