import type { Page } from '@playwright/test';
import { translator } from '../apps/mobile/locales/translator';
import { expect, test as base } from './support/fixtures';
import { NEXT_FOLDER, serveReleases, type Releases } from './support/releases';
import { storedSession } from './support/stored-session';

const t = translator('fr');
const test = base.extend<{ releases: Releases }>({
  releases: async ({ demo }, provide) => {
    const releases = await serveReleases(demo.url);
    await provide(releases);
    releases.stop();
  },
  baseURL: ({ releases }, provide) => provide(releases.url),
  storageState: async ({ demo, releases }, provide) => provide(storedSession(releases.url, await demo.account(), 'fr')),
});

const nextRelease = (page: Page) => page.locator(`script[src*="${NEXT_FOLDER}"]`);

async function openHome(page: Page): Promise<void> {
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: t('search.form.submit') })).toBeVisible();
}

async function openTab(page: Page, tab: 'payments' | 'profile'): Promise<void> {
  await page.getByRole('tab', { name: t(`common.tabs.${tab}`) }).click();
  await expect(page.getByRole('heading', { name: t(`common.tabs.${tab}`), exact: true })).toBeVisible();
}

test('a page whose files a release has replaced moves to that release, on the screen that was asked for', async ({
  page,
  releases,
}) => {
  await openHome(page);
  releases.releaseNext();
  await openTab(page, 'profile');
  await expect(nextRelease(page)).toHaveCount(1);
});

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app can be installed, keeps its release while open, and takes the next at its next start', async ({
    context,
    page,
    releases,
  }) => {
    await openHome(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
    const browser = await context.newCDPSession(page);
    const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
    const { errors, manifest } = await browser.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    expect(manifest).toMatchObject({ name: 'Intercity', startUrl: `${releases.url}/app/`, display: 'kStandalone' });
    const widths = await page.evaluate(
      (icons) =>
        Promise.all(icons.map(async ({ url }) => (await createImageBitmap(await (await fetch(url)).blob())).width)),
      manifest.icons ?? [],
    );
    expect(widths).toEqual([192, 512, 512]);

    releases.releaseNext();
    const registration = await page.evaluateHandle(() => navigator.serviceWorker.ready);
    await registration.evaluate(async (worker) => void (await worker.update()));
    await page.waitForFunction((worker) => worker.waiting, registration, { timeout: 60_000 });
    await openTab(page, 'payments');
    await expect(nextRelease(page)).toHaveCount(0);

    await context.setOffline(true);
    const next = context.serviceWorkers().at(-1)!;
    const restarted = await context.newPage();
    await page.close();
    await expect.poll(() => next.evaluate('serviceWorker.state')).toBe('activated');
    await openHome(restarted);
    await expect(nextRelease(restarted)).toHaveCount(1);
  });
});
