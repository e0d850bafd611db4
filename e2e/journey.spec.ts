import { randomUUID } from 'node:crypto';
import { syncScans } from '@intercity/core/contract/transport/boarding';
import { getAgenda } from '@intercity/core/contract/journeys/journeys';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { acceptRental, pickUpRental } from '@intercity/core/contract/rental/rentals';
import { cancelTrip, editTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { dayOf, instantAt, minutesBetween, plusDays } from '@intercity/core/rules/time';
import { firstTravelDay } from '@intercity/core/rules/travel-day';
import type { Page } from '@playwright/test';
import { bookSeats, publishTrip } from '../apps/api/testing/purchases';
import { askForVehicle } from '../apps/api/testing/rentals';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { countInputs, seat, ticketQr } from './support/buying';
import { expect, test } from './support/fixtures';
import { buyTwoSeats, payAtCheckout, settle, ticketForTwo } from './support/journeys';
import { askForCode, typeCode } from './support/signing-in';

const findersOn = (page: Page) => ({
  button: (name: string) => page.getByRole('button', { name }),
  heading: (name: string) => page.getByRole('heading', { name }),
  tab: (name: string) => page.getByRole('tab', { name, exact: true }),
  text: (words: string) => page.getByText(words).filter({ visible: true }),
});

test('seats, a 4x4 and the return bought one after the other form one journey, which gives advice when the outbound trip is cancelled', async ({
  demo,
  open,
}) => {
  const [carrier, agency] = [(await demo.account('20000001')).api, (await demo.account('30000001')).api];
  const date = plusDays(dayOf(await demo.now()), 5);
  const toAtar = (time: string) => ({ destCity: 'atar', departAt: instantAt(date, time), durationMin: 380 });
  const outbound = await publishTrip(carrier, toAtar('06:10'));
  const earlier = await publishTrip(carrier, toAtar('05:40'));
  const backAt = instantAt(plusDays(date, 1), '13:05');
  await publishTrip(carrier, { originCity: 'atar', destCity: 'nouakchott', departAt: backAt });
  await publishVehicle(agency, { city: 'atar', year: 2011, dayRateMRU: 1000 });
  const visit = await open({
    path: `/traveller/trips?origin=nouakchott&dest=atar&date=${date}&pax=2`,
  });
  const { page, t, format, api } = visit;
  const { button, heading, text } = findersOn(page);
  const towns = `${format.town('nouakchott')} ⇄ ${format.town('atar')}`;
  const steps = page.getByRole('listitem');

  await page.getByRole('group', { name: 'Dune Express 06:10' }).getByRole('button').click();
  await buyTwoSeats(visit, 1000);

  await test.step('4 taps lead from the ticket to a sent request, which starts on arrival', async () => {
    await countInputs(visit);
    await button(t('rental.type.4x4'))
      .filter({ hasText: t('journey.offers.fromPerDay', { amount: format.money(1000) }) })
      .click();
    await button('Toyota Hilux 2011').click();
    await page.getByRole('button', { name: t('rental.vehicle.reserve'), exact: true }).click();
    await button(t('rental.request.send')).click();
    await expect(page).toHaveURL(/\/rentals\//);
    expect(await page.evaluate('inputs')).toEqual(Array(4).fill('pointerdown'));
    const [, rental] = (await api.call(getAgenda)).upcoming;
    expect(rental).toMatchObject({ status: 'requested', startsAt: outbound.arriveAt });
    await agency.call(acceptRental, { params: { id: String(rental?.id) } });
  });

  await test.step('the seats’ points discount the rental, and the rental’s discount the return', async () => {
    await page.reload();
    await button(t('checkout.pay', { amount: format.money(995) })).click();
    await payAtCheckout(visit, 995);
    await button(format.dayTime(backAt)).click();
    await buyTwoSeats(visit, 996);
  });

  await test.step('one timeline has one total', async () => {
    await button(t('journey.named', { towns })).click();
    await expect(steps).toContainText(['06:10', 'Toyota Hilux', '13:05']);
    await expect(heading(towns)).toBeVisible();
    await expect(text(format.money(2991))).toBeVisible();
    await steps.last().getByRole('button').click();
    await expect(ticketQr(visit)).toBeVisible();
  });

  await test.step('the advice names what is affected, a trip that fits, and what the rest would refund', async () => {
    await carrier.call(cancelTrip, { params: { id: outbound.id } });
    await page.goto('/app/traveller');
    await button(t('journey.advice.open')).click();
    const advice = page.getByRole('alert').filter({ hasText: t('journey.advice.affects', { count: 2 }) });
    for (const part of [format.money(1000), 'Toyota Hilux', format.route('atar', 'nouakchott')])
      await expect(advice).toContainText(part);
    await expect(button(format.dayTime(earlier.departAt))).toContainText(t('journey.advice.fits'));
    await expect(steps.filter({ hasText: t('journey.effect.stranded') })).toHaveCount(2);

    await button(t('journey.rest.action', { count: 2 })).click();
    await expect(page.getByRole('dialog').last()).toContainText(format.money(1991));
    await button(t('ticket.cancel.confirm')).click();
    await expect(text(t('journey.afterRefund', { amount: format.money(2991) }))).toBeVisible();
    const { items } = await api.call(listPayments, { query: {} });
    expect(items.flatMap(({ refunds }) => refunds.map(({ amountMRU }) => amountMRU))).toEqual(['996', '995', '1000']);
  });

  await test.step('booked again, the cancelled trip is searched as part of its journey', async () => {
    await page.goto('/app/traveller/bookings');
    await page.getByRole('tab', { name: t('journey.list.past') }).click();
    await page
      .getByRole('group', { name: format.route('nouakchott', 'atar') })
      .getByRole('button', { name: t('journey.list.again') })
      .click();
    await expect(page).toHaveURL(/pax=2&from=[\w-]{36}/);
  });
});

test('Home shares one plan between Travel and Rent, and shows first what is needed soonest', async ({ demo, open }) => {
  const today = firstTravelDay(await demo.now());
  const [tomorrow, later] = [plusDays(today, 1), plusDays(today, 4)];
  await demo.advance(Math.ceil(minutesBetween(await demo.now(), instantAt(today, '21:00'))));
  const [carrier, agency] = [(await demo.account('20000001')).api, (await demo.account('30000001')).api];
  const visit = await open({ language: 'en' });
  const { page, t, format, api } = visit;
  const { button, heading, tab } = findersOn(page);
  const expectNeed = async (lead: string) => {
    await page.goto('/app/traveller');
    await expect(page.getByRole('heading', { level: 2 }).first()).toContainText(lead);
  };

  await test.step('late in the evening a first search is for tomorrow', async () => {
    await expect(page.getByLabel(t('search.form.day'))).toHaveValue(tomorrow);
    await expect(button(`${format.town('atar')} ${t('common.tomorrow')}`)).toBeVisible();
  });

  await test.step('Rent takes the place, the day and the party from Travel, and gives them back', async () => {
    await button(`${t('search.form.to')}:`).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: format.town('rosso') })
      .click();
    await page.getByLabel(t('search.form.day')).fill(later);
    await button(t('common.more', { name: t('search.form.passengers') })).click();
    await tab(t('home.rent')).click();
    await button(t('common.more', { name: t('rental.search.party') })).click();
    await button(t('rental.search.submit')).click();
    await expect(page).toHaveURL(new RegExp(`vehicles\\?city=rosso&start=${later}.*minSeats=3`));
    await button(t('common.back')).click();
    await tab(t('home.travel')).click();
    await page.getByLabel(t('search.form.day')).fill(today);
    await button(t('search.form.submit')).click();
    await expect(page).toHaveURL(new RegExp(`dest=rosso&date=${today}&pax=3`));
  });

  await test.step('a hold comes before an accepted rental, and each gives way once it is paid', async () => {
    const vehicle = await publishVehicle(agency, { city: 'sangrava', instantBooking: true });
    const rental = await askForVehicle(api, vehicle.id, { inHours: 3, hours: 4 });
    const trip = await publishTrip(carrier, { destCity: 'sangrava', inMinutes: 30, durationMin: 120 });
    await bookSeats(api, trip.id, ['3A']);
    await expectNeed(t('home.now.pay.booking'));
    await button(t('checkout.pay', { amount: format.money(500) })).click();
    await payAtCheckout(visit, 500);
    await button(t('common.back')).click();
    await expect(button(t('home.now.ticket'))).toBeVisible();
    await button(t('journey.track')).click();
    await expect(page).toHaveURL(new RegExp(`${trip.id}/tracking`));

    await carrier.call(setTripStatus, { params: { id: trip.id }, body: { status: 'en_route' } });
    await expectNeed(t('home.now.pay.rental'));
    await settle(api, rental);
    await expectNeed(t('home.now.collect', { when: format.dayTime(rental.start) }));
    await demo.advance(180);
    await (await demo.account('30000001')).api.call(pickUpRental, { params: { id: rental.id } });
    await expectNeed(t('home.now.return', { when: format.dayTime(rental.end) }));
  });

  await test.step('below stand the points with their worth, and the bookings of both kinds', async () => {
    await expect(button(t('common.points', { count: 35 }))).toContainText(format.money(17));
    await expect(heading(t('journey.list.upcoming'))).toBeVisible();
    await expect(button('Toyota Hilux')).toContainText(t('ticket.status.active'));
    await expect(button(format.route('nouakchott', 'sangrava')).last()).toContainText(t('ticket.status.confirmed'));
  });

  await test.step('the next user of the phone does not see that plan', async () => {
    await tab(t('common.tabs.profile')).click();
    await page.getByRole('button', { name: t('profile.signOut.action'), exact: true }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('profile.signOut.action') })
      .click();
    await askForCode(visit, (await demo.account()).user.phone);
    await typeCode(visit);
    await tab(t('common.tabs.home')).click();
    await expect(button(t('common.points', { count: 0 }))).toBeVisible();
    await expect(button(`${t('search.form.to')}:`)).not.toContainText(format.town('rosso'));
  });
});

test('a party of four sees a vehicle with a driver beside the seats, and a rental offers the trips around it', async ({
  demo,
  open,
}) => {
  const [carrier, agency] = [(await demo.account('20000001')).api, (await demo.account('30000001')).api];
  const date = plusDays(dayOf(await demo.now()), 4);
  const city = 'moudjeria';
  const [there, back] = [{ destCity: city }, { originCity: city, destCity: 'nouakchott' }];
  const at = (time: string) => instantAt(date, time);
  for (const [route, time] of [
    [there, '07:00'],
    [there, '09:00'],
    [back, '16:00'],
    [back, '19:00'],
  ] as const)
    await publishTrip(carrier, { ...route, departAt: at(time), durationMin: 120 });
  await publishVehicle(agency, { city, model: 'Yaris', seats: 4, dayRateMRU: 1000 });
  const hilux = await publishVehicle(agency, { city, terms: { outOfTown: true } });
  const { page, t, format, api } = await open({
    path: `/traveller/trips?origin=${city}&dest=nouakchott&date=${date}&pax=4`,
  });
  const { button, text } = findersOn(page);

  await test.step('seats or a vehicle', async () => {
    const price = (name: string) => page.getByRole('group', { name, exact: true });
    const each = (amount: number) => t('journey.party.perPerson', { amount: format.money(amount) });
    await expect(price(t('common.seats', { count: 4 }))).toContainText(
      format.money(2000) + t('journey.party.oneWay') + each(500),
    );
    await expect(price(t('rental.withDriver'))).toContainText(
      format.money(8000) + t('common.days', { count: 2 }) + each(2000),
    );
    await expect(
      text(
        t('journey.party.covers', {
          start: format.dayTime(at('08:00')),
          end: format.dayTime(instantAt(plusDays(date, 2), '08:00')),
          town: format.town(city),
        }),
      ),
    ).toBeVisible();
    await button(t('journey.party.open')).click();
    await expect(page).toHaveURL(new RegExp(`${hilux.id}.*withDriver=true`));
  });

  await test.step('from a vehicle to a seat', async () => {
    const rental = await askForVehicle(api, hilux.id, { start: at('10:00'), end: at('18:00') });
    await page.goto(`/app/traveller/rentals/${rental.id}`);
    await expect(button('Dune Express')).toHaveText([/07:00/, /19:00/]);
    await button('Dune Express').first().click();
    await expect(page).toHaveURL(new RegExp(`/seats\\?pax=1&from=${rental.id}`));
  });
});

test('both legs of a trip with a change are held by one tap and paid once, and the journey is repaired when the first is moved', async ({
  demo,
  open,
}) => {
  const carrier = (await demo.account('20000001')).api;
  const date = plusDays(dayOf(await demo.now()), 4);
  const leg = (originCity: string, destCity: string, time: string) =>
    publishTrip(carrier, { originCity, destCity, departAt: instantAt(date, time), durationMin: 180 });
  const first = await leg('fderik', 'nouakchott', '07:00');
  const second = await leg('nouakchott', 'maghama', '13:00');
  const visit = await open({ path: `/traveller/trips?origin=fderik&dest=maghama&date=${date}&pax=2` });
  const { page, t, format } = visit;
  const { button, heading, text } = findersOn(page);

  await button(t('search.change.start')).click();
  await button(t('journey.otherSeats')).nth(1).click();
  await seat(visit, '5A').click();
  await expect(text(t('common.seats', { count: 3 }))).toBeVisible();
  await seat(visit, '5A').click();
  await button(t('common.continue')).click();
  await payAtCheckout(visit, 2000);

  const later = await publishTrip(carrier, { destCity: 'maghama', departAt: instantAt(date, '16:00'), fareMRU: 600 });
  await carrier.call(editTrip, { params: { id: first.id }, body: { departAt: instantAt(date, '11:00') } });
  await page.goto('/app/notifications');
  await button('11:00').click();
  await button(t('journey.advice.open')).click();
  await expect(heading(['fderik', 'nouakchott', 'maghama'].map(format.town).join(' → '))).toBeVisible();
  await expect(page.getByRole('listitem')).toContainText(['11:00', t('journey.effect.missed')]);
  const missed = { name: format.route('nouakchott', 'maghama'), when: format.dayTime(second.departAt) };
  await expect(text(t('journey.advice.effect.missed', missed))).toBeVisible();
  await expect(text(t('journey.repair.due')).locator('..')).toContainText(format.money(200));

  await button(t('journey.repair.action')).click();
  await payAtCheckout(visit, 200);
  await button(t('journey.named', { towns: format.town('fderik') })).click();
  await expect(page.getByRole('listitem')).toHaveText([/11:00/, /16:00/]);
  expect((await visit.api.call(getAgenda)).upcoming).toMatchObject([{ tripId: first.id }, { tripId: later.id }]);
});

test('My bookings opens from a link after signing in, filters by kind, cancels, reviews and books again', async ({
  demo,
  openSignedOut,
}) => {
  const [carrier, agency] = [(await demo.account('20000002')).api, (await demo.account('30000001')).api];
  const { api, user } = await demo.account();
  const travelled = await publishTrip(carrier, { destCity: 'bassikounou', inMinutes: 20 });
  const { code } = await ticketForTwo(api, travelled);
  const scan = { id: randomUUID(), tripId: travelled.id, code: String(code), scannedAt: await demo.now() };
  await carrier.call(syncScans, { body: { scans: [scan] } });
  for (const status of ['en_route', 'arrived'])
    await carrier.call(setTripStatus, { params: { id: travelled.id }, body: { status } });
  await ticketForTwo(api, await publishTrip(carrier, { originCity: 'bassikounou', destCity: 'nouakchott' }));
  const vehicle = await publishVehicle(agency, { city: 'bassikounou', instantBooking: true });
  const rental = await askForVehicle(api, vehicle.id, { inHours: 96 });
  await settle(api, rental);

  const visit = await openSignedOut({ locale: 'fr', path: '/traveller/bookings' });
  const { page, t, format } = visit;
  const { button, tab, text } = findersOn(page);
  const orders = page.getByRole('group').filter({ hasText: /→|Hilux/ });
  const showKind = async (kind: 'booking' | 'rental') => {
    const chip = page.getByRole('checkbox', { name: t(`journey.list.kind.${kind}`) });
    await chip.click();
    await expect(chip).toBeChecked();
  };
  await button(t('onboarding.signIn')).click();
  await askForCode(visit, user.phone);
  await typeCode(visit);
  await expect(orders).toContainText([format.route('bassikounou', 'nouakchott'), 'Toyota Hilux']);

  await test.step('a cancelled rental shows its refund, moves to the past, and can be booked again', async () => {
    await showKind('rental');
    await orders.getByRole('button', { name: t('common.cancel') }).click();
    await expect(page.getByRole('dialog').last()).toContainText(
      t('ticket.cancel.refund') + format.money(rental.totalMRU),
    );
    await button(t('ticket.cancel.confirm')).click();
    await expect(text(t('journey.list.none.upcoming'))).toBeVisible();
    await tab(t('journey.list.past')).click();
    await expect(orders).toContainText(t('ticket.status.cancelled'));
    await button(t('journey.list.again')).click();
    await expect(page).toHaveURL(new RegExp(`vehicles/${vehicle.id}`));
    await page.goBack();
  });

  await test.step('a finished trip is reviewed, and booked again for the same party', async () => {
    await showKind('booking');
    await button(t('support.review.action')).click();
    await page.getByRole('radio', { name: t('common.outOfFive', { score: 4 }) }).click();
    await button(t('support.review.publish')).click();
    await expect(orders.getByRole('img', { name: t('common.outOfFive', { score: 4 }) })).toBeVisible();
    await button(t('journey.list.again')).click();
    await expect(page).toHaveURL(/origin=nouakchott&dest=bassikounou&date=[\d-]+&pax=2/);
  });
});
