// The README's tour, in the English words that it quotes.
import { listBookings } from '@intercity/core/contract/transport/bookings';
import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';

test.use({ demoName: 'tour' });

test('the README’s tour works from a fresh demo', async ({ demo, openSignedOut }) => {
  const visit = await openSignedOut({ language: 'en' });
  const { page, t } = visit;
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const text = (words: string | RegExp) => page.getByText(words).filter({ visible: true }).first();
  const switchTo = async (account: string) => {
    await button('Accounts and clock').click();
    await button(account).click();
  };

  await test.step('1. sign in', async () => {
    await button('English').click();
    await button('Traveller · 300 points').click();
  });

  await test.step('2. compare carriers', async () => {
    await button(new RegExp(`^${t('search.form.to')}:`)).click();
    await page.getByLabel(t('common.town.search')).fill('أطار');
    await page.getByRole('dialog').getByRole('button', { name: 'Atar' }).first().click();
    await page.getByLabel(t('search.form.day')).fill(plusDays(dayOf(await demo.now()), 1));
    await button(t('search.form.submit')).click();
    await page.getByRole('tab', { name: 'Price' }).click();
    for (const trip of ['Dune Express 08:00', 'Alizé Voyages 15:00'])
      await page.getByRole('group', { name: trip }).getByRole('checkbox', { name: 'Compare' }).click();
    await button(t('search.compare.open', { count: 2 })).click();
    await expect(text(t('search.compare.rows.punctuality'))).toBeVisible();
  });

  await test.step('3. buy a seat', async () => {
    await page.getByRole('group', { name: 'Dune Express 08:00' }).getByRole('button').click();
    await page.getByRole('checkbox', { name: 'Free' }).first().click();
    await button('Continue').click();
    await expect(text(/−150\sMRU/)).toBeVisible();
    await button(/^Pay \d/).click();
    await expect(ticketQr(visit)).toBeVisible();
  });

  await test.step('4. add a vehicle', async () => {
    await button('4x4').click();
    await button('Filters').click();
    await page.getByRole('dialog').getByRole('checkbox', { name: 'Instant booking' }).click();
    await button(/^Show \d+ vehicle/).click();
    await button(/Instant booking.*MRU/)
      .first()
      .click();
    await button(/^Reserve$/).click();
    await button('Reserve and go to payment').click();
    await button(/^Pay \d/).click();
    await button(t('journey.named', { towns: 'Nouakchott' })).click();
    await expect(page.getByRole('listitem')).toHaveCount(2);
  });

  await test.step('5. board the passenger', async () => {
    const [ticket] = (await (await demo.account('46000301')).api.call(listBookings, { query: {} })).items;
    const { items } = await (await demo.account('20000001')).api.call(listCarrierTrips, { query: {} });
    const place = items.filter(({ destCity }) => destCity === 'atar').findIndex(({ id }) => id === ticket!.tripId);
    await switchTo('Carrier · Dune Express');
    await button('Nouakchott → Atar').nth(place).click();
    await button('Scan tickets').click();
    for (const result of ['Boarded', 'Already boarded']) {
      await page.getByRole('textbox', { name: 'Ticket code' }).fill(ticket!.code!);
      await button('Check the code').click();
      await expect(page.getByRole('alert')).toContainText(result);
      await button('Next ticket').click();
    }
  });

  await test.step('6. follow a coach', async () => {
    await switchTo('Traveller with a history');
    await page.getByRole('tab', { name: 'Bookings' }).click();
    await expect(page).toHaveURL(/\/bookings$/);
    await expect(page.getByRole('tab', { name: 'Rent', exact: true })).toBeHidden();
    await button('Nouakchott → Kiffa').first().click();
    await button('Live tracking').click();
    await expect(text('Estimated arrival')).toBeVisible();
  });

  await test.step('7. accept a rental', async () => {
    await switchTo('Agency · Dunes Location');
    await expect(page).toHaveURL(/\/agency$/);
    await button(/MRU/).first().click();
    await button('Accept').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
    await expect(text(t('ticket.status.pending_payment'))).toBeVisible();
  });

  await test.step('8. answer a traveller', async () => {
    await switchTo('Support');
    await button('Conversations').click();
    await button(t('support.status.open'))
      .filter({ hasText: /\d\d:\d\d/ })
      .first()
      .click();
    await page.getByLabel('Your reply').fill('We are looking into it.');
    await button('Send').click();
    await expect(page.getByRole('log')).toContainText('We are looking into it.');
  });
});
