import { getMe } from '@intercity/core/contract/identity/accounts';
import { DEMO_CODE, expect, test } from './support/fixtures';
import { accessFlaws, textFlaws } from './support/inspection';
import { askForCode, typeCode } from './support/signing-in';

test('acceptance 1: a fresh install signs in in Arabic, right to left, with 0 points', async ({
  demo,
  openSignedOut,
}) => {
  const visit = await openSignedOut({ language: 'ar' });
  const { page, t } = visit;
  await page.getByRole('button', { name: 'العربية' }).click();
  await askForCode(visit, '٢٢ ٠٠');
  await expect(page.getByRole('textbox')).toHaveValue('22 00');
  await expect(page.getByRole('alert')).toHaveText(t('problems.invalid_phone'));
  await askForCode(visit, '٢٢٠٠٠٠٠١');

  const drawn = await page.getByText(/\+222\s22\s00\s00\s01/).evaluate((element) => {
    const text = element.firstChild as Text;
    const leftOf = (part: string) => {
      const range = document.createRange();
      range.setStart(text, text.data.indexOf(part));
      range.setEnd(text, text.data.indexOf(part) + 1);
      return range.getBoundingClientRect().left;
    };
    return ['+', '222', '00', '01'].map(leftOf);
  });
  expect(drawn).toEqual(drawn.toSorted((first, second) => first - second));

  expect([...(await textFlaws(page)), ...(await accessFlaws(page))]).toEqual([]);

  await typeCode(visit, '١٢٣٤٥٦');
  await page.getByRole('textbox', { name: t('onboarding.name.label') }).fill('مسافر تجريبي');
  expect([...(await textFlaws(page)), ...(await accessFlaws(page))]).toEqual([]);
  await page.getByRole('button', { name: t('common.continue') }).click();

  await expect(page.getByText(t('common.points', { count: 0 })).first()).toBeVisible();
  const first = await page.getByRole('tab', { name: t('common.tabs.home') }).boundingBox();
  const last = await page.getByRole('tab', { name: t('common.tabs.profile') }).boundingBox();
  expect(first?.x).toBeGreaterThan(Number(last?.x));
  const { api } = await demo.account('22000001');
  expect(await api.call(getMe)).toMatchObject({
    phone: '+22222000001',
    name: 'مسافر تجريبي',
    language: 'ar',
    loyaltyPoints: 0,
  });
});

test('the direction follows the language both ways, and five wrong codes lock the number', async ({
  demo,
  openSignedOut,
}) => {
  const visit = await openSignedOut({ language: 'en' });
  const { page, t } = visit;
  await page.getByRole('button', { name: 'العربية' }).click();
  const arabicBack = page.getByRole('button', { name: 'رجوع' });
  expect((await arabicBack.boundingBox())?.x).toBeGreaterThan(200);
  await arabicBack.click();
  await page.getByRole('button', { name: 'English' }).click();
  expect((await page.getByRole('button', { name: t('common.back') }).boundingBox())?.x).toBeLessThan(50);

  await askForCode(visit, demo.freshPhone());
  for (const digit of '01234') {
    await typeCode(visit, '');
    await expect(page.getByRole('alert')).toBeHidden();
    await typeCode(visit, digit.repeat(6));
    await expect(page.getByRole('alert')).toHaveText(t(digit === '4' ? 'errors.phone_locked' : 'errors.wrong_code'));
  }
  await typeCode(visit, DEMO_CODE);
  await expect(page.getByRole('alert')).toHaveText(t('errors.phone_locked'));

  await demo.advance(16);
  await page.getByRole('button', { name: t('onboarding.code.submit') }).click();
  await expect(page.getByRole('heading', { name: t('onboarding.name.title') })).toBeVisible();
});

test('a link opens after signing in, roles are guarded, and the demo banner switches account', async ({
  openSignedOut,
}) => {
  const { page, t, format } = await openSignedOut({ path: '/traveller/threads/new?from=link' });
  await page.getByRole('button', { name: 'Français' }).click();
  await page.getByRole('button', { name: format.phone('+22246000301') }).click();
  await expect(page).toHaveURL(/\/app\/traveller\/threads\/new\?from=link$/);

  await page.goto('/app/carrier');
  await expect(page.getByText(t('common.points', { count: 300 })).first()).toBeVisible();

  await page.getByRole('button', { name: t('onboarding.demo.open') }).click();
  await page.getByRole('button', { name: format.phone('+22220000001') }).click();
  await expect(page).toHaveURL(/\/app\/carrier$/);
  await page.getByRole('tab', { name: t('common.roles.traveller') }).click();
  await expect(page.getByText(t('common.points', { count: 0 })).first()).toBeVisible();
});
