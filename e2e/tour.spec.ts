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

  const today = dayOf(await demo.now());
  const chooseTown = async (field: string, typed: string, town = typed) => {
    await button(new RegExp(`^${field}:`)).click();
    await page.getByLabel(t('common.town.search')).fill(typed);
    await page.getByRole('dialog').getByRole('button', { name: town }).first().click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  };
  const trip = (name: string) => page.getByRole('group', { name });

  await test.step('1. look around', async () => {
    await button('English').click();
    await button('Look around first').click();
    await chooseTown(t('search.form.to'), 'أطار', 'Atar');
    await page.getByLabel(t('search.form.day')).fill(plusDays(today, 1));
    await button('+ Add').click();
    await page.getByLabel('Return', { exact: true }).fill(plusDays(today, 4));
    await button(t('search.form.submit')).click();
  });

  await test.step('2. compare carriers', async () => {
    for (const name of ['Dune Express 08:00', 'Alizé Voyages 15:00'])
      await trip(name).getByRole('checkbox', { name: 'Compare' }).click();
    await button(t('search.compare.open', { count: 2 })).click();
    await expect(text(t('search.compare.rows.punctuality'))).toBeVisible();
  });

  await test.step('3. pay once for a whole journey', async () => {
    await trip('Dune Express 08:00').getByRole('button').click();
    await page.getByRole('checkbox', { name: 'Free' }).first().click();
    await button('Traveller · 300 points').click();
    await button('Continue to the return').click();
    await trip('Dune Express 15:30').getByRole('button').first().click();
    await button(/^Continue$/).click();
    await button('Add a vehicle in Atar').click();
    await page.getByRole('dialog').getByRole('button', { name: /^Add/ }).first().click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(button('Add a vehicle in Atar')).toBeHidden();
    await button(/^Pay \d/).click();
    await expect(page.getByRole('listitem')).toHaveCount(3);
  });

  await test.step('4. change plans', async () => {
    await page.getByRole('listitem').last().getByRole('button').click();
    await button('Change or cancel').click();
    await button('Change the day, time or carrier').click();
    await trip('Zéphyr Confort 14:00').getByRole('button').first().click();
    await button(/^Continue$/).click();
    await button(/^Pay [12]\d\d\s/).click();
    await expect(ticketQr(visit)).toBeVisible();
  });

  await test.step('5. work as the carrier', async () => {
    const { items: tickets } = await (await demo.account('46000301')).api.call(listBookings, { query: {} });
    const ticket = tickets.at(-1);
    const { items } = await (await demo.account('20000001')).api.call(listCarrierTrips, { query: {} });
    const place = items.filter(({ destCity }) => destCity === 'atar').findIndex(({ id }) => id === ticket!.tripId);
    await switchTo('Carrier · Dune Express');
    await button('Money').click();
    await expect(button(t('company.money.download'))).toBeVisible();
    await button('Back').click();
    await button('Nouakchott → Atar').nth(place).click();
    await button(/^30\smin$/).click();
    await button('Breakdown').click();
    await expect(text('08:30')).toBeVisible();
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
    await button('Requested').first().click();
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
