import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { typeCode } from './support/signing-in';

const storedTokens = (page: Page) => page.evaluate(() => localStorage.getItem('intercity.tokens'));

test('the app starts with no network, says so, and recovers by itself', async ({ open }) => {
  const { page, t, user } = await open({ serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  await page.context().setOffline(true);
  await page.goto('/app/traveller');
  await expect(page.getByRole('heading', { name: user.name })).toBeVisible();
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await page.getByRole('tab', { name: t('common.tabs.profile') }).click();
  await expect(page).toHaveURL(/profile$/);

  await page.context().setOffline(false);
  await expect(page.getByText(t('common.offline'))).toBeHidden();
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => !path.startsWith('/app/'))).toEqual([]);
});

test('a lost refresh signs no one out, and an expired session signs in again where it was', async ({ demo, open }) => {
  const account = await demo.account();
  const visit = await open({ as: account });
  const { page, t, user } = visit;
  const spoil = (tokens: object) =>
    page.evaluate((text) => localStorage.setItem('intercity.tokens', text), JSON.stringify(tokens));
  await expect(page.getByRole('heading', { name: user.name })).toBeVisible();

  await spoil({ ...account.tokens, accessToken: 'expired' });
  await page.route('**/auth/refresh', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().endsWith('/refresh')),
    page.reload(),
  ]);
  await expect(page.getByRole('heading', { name: user.name })).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect.poll(() => storedTokens(page)).toMatch(/"accessToken":"ey/);

  await spoil({ accessToken: 'expired', refreshToken: 'expired' });
  await page.reload();
  await page.getByRole('button', { name: t('onboarding.signIn') }).click();
  await page.getByRole('button', { name: t('onboarding.phone.submit') }).click();
  await typeCode(visit);
  await expect(page.getByText(t('onboarding.expired'))).toBeHidden();
  await expect(page.getByRole('heading', { name: user.name })).toBeVisible();
  await expect.poll(() => storedTokens(page)).toMatch(/"accessToken":"ey/);
});
