import { DEMO_CODE, expect, test } from './support/fixtures';

test('a sign-in code can be asked for again once the wait is over, also after a lost request', async ({
  demo,
  openSignedOut,
}) => {
  const { page, t } = await openSignedOut();
  await page.clock.install();
  await page.reload();
  const phone = demo.freshPhone();
  const sentTo: string[] = [];
  page.on('response', (response) => {
    if (response.ok() && response.url().endsWith('/auth/otp/request'))
      sentTo.push((response.request().postDataJSON() as { phone: string }).phone);
  });
  await page.getByRole('button', { name: 'Français' }).click();
  await page.getByRole('textbox', { name: t('onboarding.phone.label') }).fill(phone);
  await page.getByRole('button', { name: t('onboarding.phone.submit') }).click();

  const resend = page.getByRole('button', { name: t('onboarding.code.resend') });
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(resend).toBeHidden();
  await demo.advance(2);
  await page.clock.fastForward('02:00');

  await page.route('**/auth/otp/request', (route) => route.abort());
  await resend.click();
  await expect(page.getByText(t('errors.network'))).toBeVisible();
  await page.unrouteAll();
  await resend.click();
  await expect(page.getByText(t('onboarding.code.resent'))).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
  expect(sentTo).toEqual([`+222${phone}`, `+222${phone}`]);

  await page.getByRole('textbox', { name: t('onboarding.code.label') }).fill(DEMO_CODE);
  await expect(page.getByRole('heading', { name: t('onboarding.name.title') })).toBeVisible();
});
