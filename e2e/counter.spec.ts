import { getManifest } from '@intercity/core/contract/transport/boarding';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import type { Locator } from '@playwright/test';
import { publishTrip, WITH_STOPS } from '../apps/api/testing/purchases';
import { seat } from './support/buying';
import { expect, test } from './support/fixtures';
import { button, text } from './support/visible';

const STAFF = '20000001';

test('at a desk, a clerk sells Aleg to Kiffa for an adult and a child, and prints the ticket, with the keyboard alone', async ({
  demo,
  open,
}) => {
  const staff = await demo.account(STAFF);
  const trip = await publishTrip(staff.api, { ...WITH_STOPS, childPercent: 50 });
  const viewport = { width: 1280, height: 800 };
  const { page, t, format } = await open({
    as: staff,
    path: `/carrier/trips/${trip.id}/sell`,
    viewport,
    isMobile: false,
    hasTouch: false,
  });
  const press = async (keys: string[], focused: Locator) => {
    for (const key of keys) await page.keyboard.press(key);
    await expect(focused).toBeFocused();
  };
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const [seats, from] = [field(t('counter.seats')), button(page, `${t('boarding.list.from')}: `)];

  await press([], seats);
  await press(['Shift+Tab', 'Shift+Tab'], from);
  await page.keyboard.press('Enter');
  const aleg = page.getByRole('radio', { name: format.town('aleg') });
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await press(['Tab', 'Tab', 'Tab', 'Tab'], aleg);
  await press(['Enter'], from);
  await press(['Tab', 'Tab'], seats);
  await page.keyboard.type('3a 3b');
  await press(['Enter'], field(t('counter.name')).first());
  await page.keyboard.type('Mère <fictive>');
  await press(['Tab'], field(t('counter.idNumber')).first());
  await page.keyboard.type('123456');
  await press(['Tab', 'Tab', 'Tab'], field(t('counter.name')).last());
  await page.keyboard.type('Enfant fictif');
  await press(['Tab', 'Tab', 'Enter', 'Tab', 'Tab'], field(t('counter.phone')));
  await expect(button(page, t('counter.record', { amount: format.money(750) }))).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(text(page, t('counter.sold'))).toBeVisible();
  await press(['Tab'], button(page, t('counter.print')));
  await page.keyboard.press('Enter');
  const printed = page.frameLocator('iframe');
  await expect(printed.locator('tbody tr')).toContainText(['Mère <fictive> · 123456', 'Enfant fictif']);
  await expect(printed.locator('main')).toContainText(format.route('aleg', 'kiffa'));
  await press(['Tab', 'Enter'], seats);

  expect((await staff.api.call(getManifest, { params: trip })).passengers).toMatchObject([
    { seat: '3A', origin: 'aleg', kind: 'adult', cashMRU: '750' },
    { seat: '3B', origin: 'aleg', kind: 'child' },
  ]);
});

test('on a phone, a clerk claims a held seat, sells it, voids a passenger through a lost answer, and refunds the other', async ({
  demo,
  open,
}) => {
  const [staff, holder] = [await demo.account(STAFF), await demo.account()];
  const trip = await publishTrip(staff.api, { destCity: 'chami', fareMRU: 400 });
  await holder.api.call(holdSeats, { body: { tripId: trip.id, seats: ['3A'] } });
  const visit = await open({ as: staff, language: 'ar', path: `/carrier/trips/${trip.id}/sell` });
  const { page, t, format } = visit;
  const claim = page.getByRole('checkbox', { name: /3A/ }).nth(1);
  await claim.click();
  await expect(claim).toBeChecked();
  await holder.api.call(holdSeats, { body: { tripId: trip.id, seats: [] } });
  await page.reload();
  for (const code of ['3A', '3B']) await seat(visit, code).check();
  await button(page, t('common.continue')).click();
  await page
    .getByRole('textbox', { name: t('counter.name') })
    .first()
    .fill('Cliente remboursée');
  await button(page, t('counter.record', { amount: format.money(800) })).click();

  await button(page, t('counter.void')).click();
  await page.getByRole('checkbox', { name: /3A/ }).uncheck();
  await page.route('**/void', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, t('counter.voidConfirm')).click();
  await expect(text(page, t('errors.network'))).toBeVisible();
  await button(page, t('counter.voidConfirm')).click();
  const giveBack = text(page, t('counter.giveBack', { amount: format.money(400) }));
  await expect(giveBack).toBeVisible();

  await staff.api.call(cancelTrip, { params: trip });
  await page.goto('/app/carrier/refunds');
  await expect(text(page, 'Cliente remboursée')).toBeVisible();
  await button(page, t('counter.refunds.pay')).last().click();
  await button(page, t('counter.refunds.paid')).click();
  await expect(giveBack).toBeVisible();
  await expect(text(page, 'Cliente remboursée')).toHaveCount(0);
});
