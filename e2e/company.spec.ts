import { readFile } from 'node:fs/promises';
import { updateMe } from '@intercity/core/contract/identity/accounts';
import { getMoney } from '@intercity/core/contract/sales/money';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { dayOf } from '@intercity/core/rules/time';
import { publishTrip } from '../apps/api/testing/purchases';
import { expect, test } from './support/fixtures';

const DESK = { viewport: { width: 1280, height: 800 }, locale: 'fr-FR' };

test('a manager hires a clerk, finds their cash in the day’s money and its download, and lets them go', async ({
  demo,
  open,
}) => {
  const name = 'مريم منت أحمد';
  const recruit = await demo.account();
  await recruit.api.call(updateMe, { body: { name } });
  const { page, t, format, api } = await open({ as: '20000001', path: '/company/staff', ...DESK });
  const goTo = (label: string): Promise<void> => page.getByRole('navigation').getByText(label, { exact: true }).click();
  const sheet = page.getByRole('dialog');

  await page.getByRole('button', { name: t('company.staff.invite') }).click();
  await sheet.getByLabel(t('company.staff.phone')).fill(recruit.user.phone);
  await sheet.getByText(t('company.levels.clerk'), { exact: true }).click();
  await sheet.getByRole('button', { name: t('company.staff.send') }).click();
  await expect(page.getByRole('heading', { name: t('company.staff.invitations') })).toBeVisible();

  const clerk = await open({ as: recruit, language: 'ar', path: '/traveller' });
  const accept = clerk.page.getByRole('button', { name: clerk.t('company.invitation.accept') });
  await accept.click();
  await expect(accept).toBeHidden();
  await clerk.page.goto('/app/company/money');
  await expect(clerk.page.getByText(clerk.t('common.roles.carrier_staff'), { exact: true })).toBeVisible();
  await expect(clerk.page.getByText(clerk.t('company.money.title'))).toBeHidden();
  const trip = await publishTrip(api, { fareMRU: 640 });
  const sale = await clerk.api.call(sellAtCounter, { params: trip, body: { name: 'Client', seats: ['3A', '3B'] } });

  await goTo(t('company.money.title'));
  const day = dayOf(sale.createdAt);
  const { dueMRU } = await api.call(getMoney, { query: { from: day, to: day } });
  await expect(page.getByRole('heading', { name: format.money(dueMRU) })).toBeVisible();
  await expect(page.getByText(name).locator('../..')).toContainText(format.money(1280));
  const downloaded = page.waitForEvent('download');
  await page.getByRole('button', { name: t('company.money.download') }).click();
  const csv = await readFile(await (await downloaded).path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFDate;Opération;/);
  expect(csv).toContain(`;${name};${sale.id};;;;;;1280`);

  await goTo(t('company.staff.title'));
  await page.getByRole('button', { name }).click();
  await sheet.getByRole('button', { name: t('company.staff.remove') }).click();
  await expect(sheet.getByText(t('company.staff.removeHint'))).toBeVisible();
  await sheet.getByRole('button', { name: t('company.staff.remove') }).click();
  await expect(page.getByText(name)).toHaveCount(0);
  await clerk.page.goto('/app/carrier');
  await expect(clerk.page).toHaveURL(/\/traveller$/);
});
