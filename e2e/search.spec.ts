import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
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
  await publishTrip(dune.api, {
    ...at('07:00'),
    fareMRU: 900,
    durationMin: 300,
    amenities: ['usb', 'air_conditioning'],
    pickupZone: [...NOUAKCHOTT_PICKUP_ZONE],
    pickupFeeMRU: 120,
  });
  await publishTrip(alize.api, { ...at('13:00'), fareMRU: 700, durationMin: 240, amenities: ['usb', 'luggage'] });
  await publishTrip(alize.api, { ...at('22:00'), fareMRU: 500, durationMin: 420, layout: LAYOUT_TEMPLATES.minibus14 });
  await publishTrip(alize.api, { ...at('09:00', plusDays(date, 6)), fareMRU: 450 });
  const { page, t, format } = await open({
    permissions: ['geolocation'],
    geolocation: { latitude: 15.9, longitude: -9.4 },
  });
  const button = (name: string) => page.getByRole('button', { name });
  const stepper = (way: 'more' | 'fewer') => button(t(`common.${way}`, { name: t('search.form.passengers') }));
  const expectTrips = (times: string) =>
    expect.poll(async () => (await cardNames(page)).map((name) => name?.slice(-5)).join(' ')).toBe(times);

  await test.step('the form finds the nearest town and any spelling of another, swaps them, and takes 1 to 9', async () => {
    await button(t('search.form.submit')).click();
    await expect(page.getByText(t('search.form.townNeeded'))).toBeVisible();
    await button(`${t('search.form.from')}:`).click();
    await button(t('search.form.nearest')).click();
    await expect(button(`${t('search.form.from')}: Kobenni`)).toBeVisible();
    await button(`${t('search.form.to')}:`).click();
    const spellings = {
      nema: 'Néma',
      NDB: 'Nouadhibou',
      nouadibou: 'Nouadhibou',
      انواذيبو: 'Nouadhibou',
      KANKOSA: 'Kankossa',
    };
    for (const [typed, town] of Object.entries(spellings)) {
      await page.getByLabel(t('common.town.search')).fill(typed);
      await expect(page.getByRole('dialog').getByRole('button').filter({ hasText: /\S/ }).first()).toContainText(town);
    }
    await button('Kankossa').click();
    await button(t('search.form.swap')).click();
    await page.getByLabel(t('search.form.day')).fill(plusDays(date, -1));
    const [more, fewer] = [stepper('more'), stepper('fewer')];
    await expect(fewer).toBeDisabled();
    await more.click({ clickCount: 8 });
    await expect(more).toBeDisabled();
    await fewer.click({ clickCount: 7 });
    await button(t('search.form.submit')).click();
  });

  await test.step('an empty day offers the nearest that has seats', async () => {
    await expect(page.getByText(t('search.none.day'))).toBeVisible();
    await button(format.day(date)).click();
    await expectTrips('07:00 13:00 22:00 06:00');
  });

  await test.step('rows carry their facts, their badges, the next day and the lack of room', async () => {
    const cards = cardsOn(page);
    await expect(cards.nth(0)).toContainText(t('search.badges.bestRated'));
    for (const fact of [
      '2 × 900',
      format.money(1800),
      format.duration(300),
      t('search.vehicles.coach'),
      t('search.trip.pickup', { fee: format.money(120) }),
      t('search.features.usb'),
      t('search.features.air_conditioning'),
      t('search.trip.seatsLeft', { count: 41 }),
      t('search.record.onTime', { share: '%' }),
    ])
      await expect(cards.nth(0)).toContainText(fact);
    await expect(cards.nth(0).getByRole('img', { name: /^4,\d sur 5, \d{3} avis$/ })).toBeVisible();
    await expect(cards.nth(1)).toContainText(t('search.badges.fastest'));
    await expect(cards.nth(2)).toContainText(t('search.badges.cheapest'));
    await expect(cards.nth(2)).toContainText('22:00–05:00⁺¹');
    await expect(cards.nth(3)).toContainText(t('search.trip.noRoom', { count: 1, pax: 2 }));
  });

  await test.step('each sort and each filter asks the server nothing, and outlasts the seat map', async () => {
    const searches: string[] = [];
    page.on('request', (request) => searches.push(new URL(request.url()).pathname));
    for (const [sort, times] of [
      ['duration', '13:00 07:00 22:00'],
      ['rating', '07:00 13:00 22:00'],
      ['price', '22:00 13:00 07:00'],
    ] as const) {
      await page.getByRole('tab', { name: t(`search.sorts.${sort}`) }).click();
      await expectTrips(`${times} 06:00`);
    }
    await button(t('search.filters.title')).click();
    for (const [option, times] of [
      ['18:00–24:00', '22:00'],
      ['Dune Express', '07:00 06:00'],
      [t('search.filters.upTo', { fare: format.money(700) }), '22:00 13:00 06:00'],
      [t('search.vehicles.coach'), '13:00 07:00'],
      [t('search.features.air_conditioning'), '07:00'],
      [t('search.features.luggage'), '13:00'],
      [t('search.features.pickup'), '07:00'],
    ] as const) {
      const chip = page.getByRole('checkbox', { name: `${option} ${times.split(' ').length}` });
      await chip.click();
      await expectTrips(times);
      await chip.click();
    }
    await page.getByRole('checkbox', { name: `${t('search.features.usb')} 2` }).click();
    await expect(page.getByRole('checkbox', { name: 'Alizé Voyages 1' })).toBeVisible();
    await button(t('search.filters.show', { count: 2 })).click();
    await expectTrips('13:00 07:00');
    expect(searches).not.toContain('/trips');

    await cardsOn(page).first().getByRole('button').click();
    await expect(page).toHaveURL(/\/seats\?pax=2&origin=kankossa&dest=kobenni$/);
    await button(t('common.back')).click();
    await expectTrips('13:00 07:00');
    await button(t('common.remove', { name: t('search.features.usb') })).click();
  });

  await test.step('the day strip shows the lowest fare with room, and pages onward', async () => {
    const dayTab = (day: string, fare: number) =>
      page.getByRole('tab', {
        name: `${format.weekday(day)} ${Number(day.slice(-2))} ${t('search.fromFare', { fare: format.money(fare) })}`,
      });
    await expect(dayTab(date, 500)).toHaveAttribute('aria-selected', 'true');
    await button(t('search.days.later')).click();
    await dayTab(plusDays(date, 6), 450).click();
    await expectTrips('09:00');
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

test('a trip that has left is gone from the results, and a popular route opens a day that has some', async ({
  demo,
  open,
}) => {
  const route = { originCity: 'ouadane', destCity: 'choum', inMinutes: 3 };
  const { departAt } = await publishTrip((await demo.account('20000001')).api, route);
  const { page, t } = await open({ path: `/traveller/trips?origin=ouadane&dest=choum&date=${dayOf(departAt)}` });
  await expect(cardsOn(page)).toHaveCount(1);
  await demo.advance(3);
  await page.reload();
  await expect(page.getByText(t('search.none.route'))).toBeVisible();

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: /^Atar .* dès/ }).click();
  await expect(cardsOn(page).first().getByRole('button')).toBeEnabled();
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
  const best = (name: string) => page.getByRole('img', { name: t('common.compare.best', { name }) });

  await test.step('one five-star review does not beat two hundred at 4.8', async () => {
    await page.getByRole('tab', { name: t('search.sorts.rating') }).click();
    await expect(cardsOn(page).first()).toHaveAccessibleName('Zéphyr Confort 09:30');
    await expect(cardsOn(page).filter({ hasText: t('search.badges.bestRated') })).toHaveText([/4\.8\(200\)/]);
    await expect(group('Flamant Bleu 19:00')).toContainText('5.0(1)');
  });

  await test.step('the best of each row is marked, and a new carrier’s punctuality is withheld', async () => {
    for (const trip of ['Acacia Lignes 06:00', 'Dune Express 07:00', 'Flamant Bleu 19:00', 'Dune Express 15:00'])
      await group(trip).getByRole('checkbox').click();
    await expect(page.getByText(t('common.compare.most'))).toBeVisible();
    await page.getByRole('button', { name: t('search.compare.open', { count: 3 }) }).click();

    const total = t('search.change.totalFor', { passengers: t('common.passengers', { count: 1 }) });
    await expect(group(total).filter({ has: best('Acacia Lignes') })).toBeVisible();
    for (const [row, carrier] of [
      ['departure', 'Acacia Lignes'],
      ['duration', 'Flamant Bleu'],
      ['rating', 'Dune Express'],
      ['cancellations', 'Dune Express'],
      ['amenities', 'Dune Express'],
      ['luggage', 'Acacia Lignes'],
      ['pickup', 'Dune Express'],
    ] as const)
      await expect(group(t(`search.compare.rows.${row}`)).filter({ has: best(carrier) })).toBeVisible();
    const punctuality = group(t('search.compare.rows.punctuality')).filter({ has: best('Dune Express') });
    await expect(punctuality).toContainText(t('search.record.tooFew'));
    await expect(group('Flamant Bleu 19:00').getByRole('button')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the carrier’s page has its figures, reviews, routes, offices and phone', async () => {
    await page.getByRole('link', { name: 'Dune Express' }).click();
    await expect(group(t('search.compare.rows.punctuality'))).toContainText(/\d\d%.*\d{3}/);
    await expect(
      page.getByRole('img', {
        name: format.list([t('common.outOfFive', { score: 2 }), t('common.reviews', { count: 4 })]),
      }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: t('common.loadMore') })).toBeVisible();
    await expect(page.getByRole('button', { name: format.route('nouakchott', 'nouadhibou') })).toBeVisible();
    await expect(page.getByText('Rond-point du marché')).toBeVisible();
    await expect(page.getByRole('button', { name: format.phone('+22245000001') })).toBeVisible();
    await page.getByRole('button', { name: t('common.back') }).click();
    await group('Dune Express 07:00').getByRole('button').click();
    await expect(page).toHaveURL(/\/seats\?pax=1&origin=nouakchott&dest=nouadhibou$/);
  });

  await test.step('Nouadhibou to Kiffa goes by Nouakchott', async () => {
    await page.goto(`/app/traveller/trips?origin=nouadhibou&dest=kiffa&date=${date}&pax=1`);
    await expect(page.getByText(t('search.change.terms'))).toBeVisible();
    await expect(page.getByText(format.route('nouakchott', 'kiffa')).first()).toBeVisible();
    for (const words of [
      t('search.change.wait', { duration: format.duration(135), town: format.town('nouakchott') }),
      t('search.badges.cheapest'),
    ])
      await expect(page.getByText(words).first()).toBeVisible();
    await page
      .getByRole('button', { name: t('search.change.start') })
      .first()
      .click();
    await expect(page).toHaveURL(/\/seats\?pax=1&origin=nouadhibou&dest=nouakchott&then=[\w-]{36}$/);
  });
});
