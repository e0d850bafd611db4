import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import type { Page } from '@playwright/test';
import { publishTrip } from '../apps/api/testing/purchases';
import { expect, test } from './support/fixtures';

const cardsOn = (page: Page) => page.getByRole('group', { name: /\d\d:\d\d$/ });
const cardNames = (page: Page) =>
  cardsOn(page).evaluateAll((cards) => cards.map((card) => card.getAttribute('aria-label')));

test('a traveller searches, sorts and filters, and finds it all as it was after the seat map', async ({
  demo,
  open,
}) => {
  const [dune, alize] = [await demo.account('20000001'), await demo.account('20000002')];
  const date = plusDays(dayOf(await demo.now()), 2);
  const route = { originCity: 'kankossa', destCity: 'kobenni' };
  const at = (time: string, day = date) => ({ ...route, departAt: instantAt(day, time) });
  await publishTrip(dune.api, { ...at('06:00'), fareMRU: 100, layout: { rows: 1, cols: 1, blocked: [] } });
  await publishTrip(dune.api, { ...at('07:00'), fareMRU: 900, durationMin: 300, amenities: ['usb'] });
  await publishTrip(alize.api, { ...at('13:00'), fareMRU: 700, durationMin: 240, amenities: ['usb', 'luggage'] });
  await publishTrip(alize.api, { ...at('22:00'), fareMRU: 500, durationMin: 420 });
  await publishTrip(alize.api, { ...at('09:00', plusDays(date, 7)), fareMRU: 450 });
  const { page, t, format } = await open({
    permissions: ['geolocation'],
    geolocation: { latitude: 15.9, longitude: -9.4 },
  });
  const button = (name: string) => page.getByRole('button', { name });

  await test.step('the form finds the nearest town and a misspelt one, and swaps them', async () => {
    await button(t('search.form.submit')).click();
    await expect(page.getByText(t('search.form.townNeeded'))).toBeVisible();
    await button(`${t('search.form.from')}:`).click();
    await button(t('search.form.nearest')).click();
    await expect(button(`${t('search.form.from')}: Kobenni`)).toBeVisible();
    await button(`${t('search.form.to')}:`).click();
    await page.getByLabel(t('common.town.search')).fill('KANKOSA');
    await button('Kankossa').click();
    await button(t('search.form.swap')).click();
    await page.getByLabel(t('search.form.day')).fill(plusDays(date, -1));
    await button(t('common.more', { name: t('search.form.passengers') })).click();
    await button(t('search.form.submit')).click();
  });

  await test.step('an empty day offers the nearest that has seats', async () => {
    await expect(page.getByText(t('search.none.day'))).toBeVisible();
    await button(format.day(date)).click();
    await expect
      .poll(() => cardNames(page))
      .toEqual(['Dune Express 07:00', 'Alizé Voyages 13:00', 'Alizé Voyages 22:00', 'Dune Express 06:00']);
  });

  await test.step('rows carry their badges, the party’s total, the next day and the lack of room', async () => {
    const cards = cardsOn(page);
    await expect(cards.nth(0)).toContainText(t('search.badges.bestRated'));
    await expect(cards.nth(0)).toContainText(format.money(1800));
    await expect(cards.nth(1)).toContainText(t('search.badges.fastest'));
    await expect(cards.nth(2)).toContainText(t('search.badges.cheapest'));
    await expect(cards.nth(2)).toContainText('05:00+1');
    await expect(cards.nth(3)).toContainText(t('search.trip.noRoom', { count: 1, pax: 2 }));
  });

  await test.step('sorting and filtering ask the server nothing, and outlast the seat map', async () => {
    const searches: string[] = [];
    page.on('request', (request) => searches.push(new URL(request.url()).pathname));
    await page.getByRole('tab', { name: t('search.sorts.price') }).click();
    await button(t('search.filters.title')).click();
    await page.getByRole('checkbox', { name: `${t('search.features.usb')} 2` }).click();
    await expect(page.getByRole('checkbox', { name: 'Alizé Voyages 1' })).toBeVisible();
    await button(t('search.filters.show', { count: 2 })).click();
    await expect.poll(() => cardNames(page)).toEqual(['Alizé Voyages 13:00', 'Dune Express 07:00']);
    expect(searches).not.toContain('/trips');

    await cardsOn(page).first().getByRole('button').click();
    await expect(page).toHaveURL(/\/seats\?pax=2$/);
    await button(t('common.back')).click();
    await expect.poll(() => cardNames(page)).toEqual(['Alizé Voyages 13:00', 'Dune Express 07:00']);
    await button(t('common.remove', { name: t('search.features.usb') })).click();
  });

  await test.step('the day strip shows the lowest fare with room, and pages onward', async () => {
    const dayTab = (day: string, fare: number) =>
      page.getByRole('tab', { name: `${format.day(day)}, ${t('search.fromFare', { fare: format.money(fare) })}` });
    await expect(dayTab(date, 500)).toHaveAttribute('aria-selected', 'true');
    await button(t('search.days.later')).click();
    await dayTab(plusDays(date, 7), 450).click();
    await expect.poll(() => cardNames(page)).toEqual(['Alizé Voyages 09:00']);
  });

  await test.step('the route is now recent, and leads to its first day with room', async () => {
    await button(t('common.back')).click();
    await button(format.route('kankossa', 'kobenni')).click();
    await expect(cardsOn(page)).toHaveCount(4);
  });

  await test.step('offline, searching is disabled', async () => {
    await button(t('common.back')).click();
    await page.context().setOffline(true);
    await expect(button(t('search.form.submit'))).toBeDisabled();
  });
});

test('in Arabic at 360 points, trips compare side by side, and a journey with a change is two tickets', async ({
  demo,
  open,
}) => {
  const date = plusDays(dayOf(await demo.now()), 20);
  const { page, t, format } = await open({
    language: 'ar',
    viewport: { width: 360, height: 740 },
    path: `/traveller/trips?origin=nouakchott&dest=nouadhibou&date=${date}&pax=1`,
  });
  const group = (name: string) => page.getByRole('group', { name, exact: true });
  const best = (name: string) => page.getByRole('img', { name: t('search.compare.best', { name }) });

  await test.step('the best of each row is marked, and a new carrier’s punctuality is withheld', async () => {
    for (const trip of ['Acacia Lignes 06:00', 'Dune Express 07:00', 'Flamant Bleu 19:00', 'Dune Express 15:00'])
      await group(trip).getByRole('checkbox').click();
    await expect(page.getByText(t('search.compare.most'))).toBeVisible();
    await page.getByRole('button', { name: t('search.compare.open', { count: 3 }) }).click();

    await expect(group(t('search.compare.rows.rating')).filter({ has: best('Dune Express') })).toBeVisible();
    const punctuality = group(t('search.compare.rows.punctuality')).filter({ has: best('Dune Express') });
    await expect(punctuality).toContainText(t('search.record.tooFew'));
    await expect(group('Flamant Bleu 19:00').getByRole('button')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the carrier’s page has its figures, reviews, routes and phone', async () => {
    await page.getByRole('link', { name: 'Dune Express' }).click();
    await expect(group(t('search.compare.rows.punctuality'))).toContainText(/\d\d%.*\d{3}/);
    await expect(page.getByRole('img', { name: t('common.reviews', { count: 134 }) })).toBeVisible();
    await expect(page.getByRole('button', { name: t('common.loadMore') })).toBeVisible();
    await expect(page.getByRole('button', { name: format.route('nouakchott', 'atar') })).toBeVisible();
    await expect(page.getByRole('button', { name: format.phone('+22245000001') })).toBeVisible();
    await page.getByRole('button', { name: t('common.back') }).click();
    await group('Dune Express 07:00').getByRole('button').click();
    await expect(page).toHaveURL(/\/seats\?pax=1$/);
  });

  await test.step('Nouadhibou to Kiffa goes by Nouakchott', async () => {
    await page.goto(`/app/traveller/trips?origin=nouadhibou&dest=kiffa&date=${date}&pax=1`);
    await expect(page.getByText(t('search.change.terms'))).toBeVisible();
    await expect(page.getByText(format.route('nouakchott', 'kiffa')).first()).toBeVisible();
    await page
      .getByRole('button', { name: t('search.change.start') })
      .first()
      .click();
    await expect(page).toHaveURL(/\/seats\?pax=1&then=[\w-]{36}$/);
  });
});
