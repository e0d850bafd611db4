import { listPayments } from '@intercity/core/contract/sales/payments';
import { dayOf, instantAt, plusDays, plusMinutes } from '@intercity/core/rules/time';
import { bookSeats, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { continueToCheckout, countInputs, payButton, payForTicket, seat, ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';

test('a returning traveller gets from Home to a ticket in 5 taps, with no typing, even on a new phone', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api, { originCity: 'guerou', destCity: 'chami' });
  const account = await demo.account();
  await payOrder(account.api, await bookSeats(account.api, trip.id, ['2A']), '36987654');
  await demo.advance(1);

  const visit = await open({ as: account });
  const { page, t, format } = visit;
  await countInputs(visit);
  await page
    .getByRole('button', { name: format.route('guerou', 'chami') })
    .filter({ hasText: t('search.fromFare', { fare: format.money(500) }) })
    .click();
  await page
    .getByRole('group', { name: format.time(trip.departAt) })
    .getByRole('button')
    .first()
    .click();
  await seat(visit, '3A').click();
  await page.getByRole('button', { name: t('common.continue') }).click();
  await payButton(visit).click();

  await expect(ticketQr(visit)).toBeVisible();
  expect(await page.evaluate('inputs')).toEqual(Array(5).fill('pointerdown'));
  const { items } = await account.api.call(listPayments, { query: {} });
  expect(items.map(({ status, walletPhone }) => [status, walletPhone])).toEqual(
    Array(2).fill(['succeeded', '+22236987654']),
  );
});

for (const [timezoneId, destCity, minutesFromMidnightUtc] of [
  ['Europe/Paris', 'timbedra', -45],
  ['America/New_York', 'oualata', 270],
] as const) {
  test(`a phone on ${timezoneId} time, around its midnight, searches the day picked and its ticket says 07:00`, async ({
    demo,
    open,
  }) => {
    const day = plusDays(dayOf(await demo.now()), 10);
    await publishTrip((await demo.account('20000001')).api, { destCity, departAt: instantAt(day, '07:00') });
    const visit = await open({ timezoneId });
    const { page, t, format } = visit;
    await page.clock.setSystemTime(plusMinutes(instantAt(plusDays(day, -1)), minutesFromMidnightUtc));
    await page.reload();

    await page.getByRole('button', { name: `${t('search.form.to')}:` }).click();
    await page.getByLabel(t('common.town.search')).fill(destCity);
    await page.getByRole('button', { name: format.town(destCity) }).click();
    await page.getByLabel(t('search.form.day')).fill(day);
    await page.getByRole('button', { name: t('search.form.submit') }).click();
    await expect(page).toHaveURL(new RegExp(`date=${day}`));
    await page.getByRole('group', { name: '07:00' }).getByRole('button').first().click();
    await seat(visit, '3A').click();
    await continueToCheckout(visit);
    await payForTicket(visit);
    await expect(page.getByText('07:00', { exact: true }).filter({ visible: true })).toBeVisible();
    await expect(page.getByText(format.day(day), { exact: true }).filter({ visible: true })).toHaveCount(2);
  });
}
