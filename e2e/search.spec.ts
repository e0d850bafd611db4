import { AMENITIES } from '@intercity/core/contract/transport/trips';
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
  await publishTrip(alize.api, {
    ...at('22:00'),
    fareMRU: 500,
    durationMin: 420,
    layout: LAYOUT_TEMPLATES.minibus14,
    stops: [{ city: 'kiffa', afterMin: 90, fareMRU: 100 }],
  });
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
      'el aioun': 'Aïoun',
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
      [t('search.trip.direct'), '13:00 07:00 06:00'],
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

test('a family sees two whole trips on a small phone, reads the stops, shares a trip, and stays a family', async ({
  demo,
  open,
  openSignedOut,
}) => {
  const date = plusDays(dayOf(await demo.now()), 3);
  const [dune, alize] = [await demo.account('20000001'), await demo.account('20000002')];
  const service = {
    ...{ originCity: 'bassikounou', destCity: 'maghama', durationMin: 600, fareMRU: 1000, luggageKg: 20 },
    amenities: [...AMENITIES],
    stops: [
      { city: 'oualata', afterMin: 120, fareMRU: 200, place: 'Place du puits', placeAr: 'ساحة البئر' },
      { city: 'kobenni', afterMin: 420, fareMRU: 600 },
    ],
  };
  await publishTrip(alize.api, { ...service, departAt: instantAt(date, '07:00'), fareMRU: 900 });
  const { id } = await publishTrip(dune.api, {
    ...service,
    departAt: instantAt(date, '18:00'),
    childPercent: 50,
    luggageKg: 30,
  });

  for (const [language, place] of [
    ['fr', 'Place du puits'],
    ['ar', 'ساحة البئر'],
  ] as const) {
    const { page, t, format } = await open({
      language,
      viewport: { width: 360, height: 640 },
      permissions: ['clipboard-read', 'clipboard-write'],
      path: `/traveller/trips?origin=oualata&dest=maghama&date=${date}&pax=3&children=1`,
    });
    const evening = cardsOn(page).last();
    const times = format.timeRange(instantAt(date, '20:00'), instantAt(plusDays(date, 1), '04:00'));
    const oneStop = t('search.trip.stops', { count: 1 });

    await test.step('both cards are whole, and the child fare makes the dearer seat the cheaper trip', async () => {
      for (const fact of [
        times,
        place,
        format.money(2000),
        t('search.badges.cheapest'),
        t('search.trip.luggage', { kg: 30 }),
        '%',
      ])
        await expect(evening).toContainText(fact);
      await expect(cardsOn(page).first()).toContainText(format.money(2100));
      for (const card of await cardsOn(page).all()) await expect(card).toBeInViewport({ ratio: 1 });
    });

    await test.step('the stops open on a timeline, whose link opens without JavaScript', async () => {
      await evening.getByRole('link', { name: oneStop }).click();
      await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
        `20:00${format.town('oualata')}${place}`,
        `01:00${format.town('kobenni')}${format.day(plusDays(date, 1))}`,
        `04:00${format.town('maghama')}`,
      ]);
      await page.getByRole('button', { name: t('search.share.trip') }).click();
      const copied = () => page.evaluate(() => navigator.clipboard.readText());
      await expect.poll(copied).toContain(times);
      const link = String((await copied()).split('\n').at(-1));
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.close') })
        .click();

      const { page: relative } = await openSignedOut({ javaScriptEnabled: false });
      await relative.goto(link);
      await expect(relative.getByRole('link', { name: t('search.trip.choose') }).first()).toHaveAttribute(
        'href',
        new RegExp(id),
      );
    });

    await test.step('the comparison and the carrier’s page keep the stops and the party', async () => {
      for (const card of await cardsOn(page).all()) await card.getByRole('checkbox').check();
      await page.getByRole('button', { name: t('search.compare.open', { count: 2 }) }).click();
      await expect(page.getByRole('group', { name: t('search.compare.rows.departurePoint') })).toContainText(place);
      await expect(page.getByRole('group', { name: t('search.party.children', { count: 1 }) })).toContainText(
        format.money(2000),
      );
      await page.getByRole('link', { name: '20:00' }).click();
      await page.getByRole('button', { name: format.route('oualata', 'maghama') }).click();
      await evening.getByRole('button').click();
      await expect(page).toHaveURL(new RegExp(`${id}/seats\\?pax=3&children=1&origin=oualata&dest=maghama$`));
    });
  }
});

const DUNE = 'الكثيب السريع';
const ACACIA = 'خطوط الطلح';
const FLAMANT = 'النحام الأزرق';
const ZEPHYR = 'الصبا للراحة';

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
    await expect(cardsOn(page).first()).toHaveAccessibleName(`${ZEPHYR} 09:30`);
    await expect(cardsOn(page).filter({ hasText: t('search.badges.bestRated') })).toHaveText([/4\.8\(200\)/]);
    await expect(group(`${FLAMANT} 19:00`)).toContainText('5.0(1)');
  });

  await test.step('the best of each row is marked, and a new carrier’s punctuality is withheld', async () => {
    for (const trip of [`${ACACIA} 06:00`, `${DUNE} 07:00`, `${FLAMANT} 19:00`, `${DUNE} 15:00`])
      await group(trip).getByRole('checkbox').click();
    await expect(page.getByText(t('common.compare.most'))).toBeVisible();
    await page.getByRole('button', { name: t('search.compare.open', { count: 3 }) }).click();

    const total = t('search.change.totalFor', { passengers: t('common.passengers', { count: 1 }) });
    await expect(group(total).filter({ has: best(ACACIA) })).toBeVisible();
    for (const [row, carrier] of [
      ['departure', ACACIA],
      ['duration', FLAMANT],
      ['rating', DUNE],
      ['cancellations', DUNE],
      ['amenities', DUNE],
      ['luggage', ACACIA],
      ['childFare', DUNE],
      ['pickup', DUNE],
    ] as const)
      await expect(group(t(`search.compare.rows.${row}`)).filter({ has: best(carrier) })).toBeVisible();
    const punctuality = group(t('search.compare.rows.punctuality')).filter({ has: best(DUNE) });
    await expect(punctuality).toContainText(t('search.record.tooFew'));
    await expect(group(`${FLAMANT} 19:00`).getByRole('button')).toBeInViewport({ ratio: 1 });
  });

  await test.step('the carrier’s page has its figures, reviews, routes, offices and phone', async () => {
    await page.getByRole('link', { name: DUNE }).click();
    await expect(group(t('search.compare.rows.punctuality'))).toContainText(/\d\d%.*\d{3}/);
    await expect(
      page.getByRole('img', {
        name: format.list([t('common.outOfFive', { score: 2 }), t('common.reviews', { count: 4 })]),
      }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: t('common.loadMore') })).toBeVisible();
    await expect(page.getByRole('button', { name: format.route('nouakchott', 'nouadhibou') })).toBeVisible();
    await expect(page.getByText('دوار السوق')).toBeVisible();
    await expect(page.getByRole('button', { name: format.phone('+22245000001') })).toBeVisible();
    await page.getByRole('button', { name: t('common.back') }).click();
    await group(`${DUNE} 07:00`).getByRole('button').click();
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
    await expect(page.getByRole('button', { name: t('journey.otherSeats') })).toHaveCount(2);
  });
});
