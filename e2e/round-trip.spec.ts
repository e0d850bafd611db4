import { getAgenda } from '@intercity/core/contract/journeys/journeys';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { publishTrip } from '../apps/api/testing/purchases';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { button, countInputs, seat, shown, ticketQr } from './support/buying';
import { expect, test, type Visit } from './support/fixtures';
import { payAtCheckout, ticketForTwo } from './support/journeys';
import { askForCode, typeCode } from './support/signing-in';

function chooseTrip({ page, format }: Visit, { departAt }: { departAt: string }): Promise<void> {
  return page
    .getByRole('group', { name: format.time(departAt) })
    .getByRole('button')
    .click();
}

for (const [language, inDays, year] of [
  ['fr', 11, 2005],
  ['ar', 14, 2007],
] as const) {
  test(`in ${language}, a visitor buys Nouakchott to Atar, a 4x4 and the return with one debit, opens all three offline, and cancels only the vehicle`, async ({
    demo,
    openSignedOut,
  }) => {
    const [carrier, agency] = [(await demo.account('20000001')).api, (await demo.account('30000001')).api];
    const date = plusDays(dayOf(await demo.now()), inDays);
    const returnDate = plusDays(date, 1);
    const out = await publishTrip(carrier, { destCity: 'atar', departAt: instantAt(date, '20:11'), durationMin: 709 });
    const home = (time: string) =>
      publishTrip(carrier, { originCity: 'atar', destCity: 'nouakchott', departAt: instantAt(returnDate, time) });
    const [tooEarly, back] = [await home('07:11'), await home('19:11')];
    await publishVehicle(agency, {
      city: 'atar',
      year,
      dayRateMRU: 1100,
      instantBooking: true,
      terms: { outOfTown: true, kmPerDay: 200 },
    });
    await publishVehicle(agency, { city: 'atar', year: year + 1, dayRateMRU: 1100 });
    const account = await demo.account();
    const path = `/traveller/trips?origin=nouakchott&dest=atar&date=${date}&pax=2&returnDate=${returnDate}`;
    const visit = {
      ...account,
      ...(await openSignedOut({ language, locale: language, serviceWorkers: 'allow', path })),
    };
    const { page, t, format, api } = visit;
    const vehicle = (built: number) => page.getByRole('group', { name: `Toyota Hilux ${built}` }).getByRole('button');
    const addVehicle = button(visit, t('journey.add.title', { town: format.town('atar') }));
    const steps = page.getByRole('listitem');

    await test.step('the first seat signs in, and the way out is held while the way back is chosen', async () => {
      await chooseTrip(visit, out);
      await seat(visit, '3A').click();
      await askForCode(visit, account.user.phone);
      await typeCode(visit);
      await expect(shown(visit, t('booking.heldFor', { time: '' }).trim())).toBeVisible();
      await seat(visit, '3B').click();
      await button(visit, t('search.chooseReturn')).click();
      await expect(shown(visit, t('journey.roundTrip.back'))).toBeVisible();
    });

    await test.step('a return that leaves before the arrival is warned of', async () => {
      await chooseTrip(visit, tooEarly);
      await expect(shown(visit, t('journey.clash'))).toBeVisible();
      await button(visit, t('common.back')).click();
      await chooseTrip(visit, back);
      await expect(seat(visit, '3A')).toBeVisible();
      await expect(shown(visit, t('journey.clash'))).toBeHidden();
      await button(visit, t('common.continue')).click();
    });

    await test.step('the second passenger is named once', async () => {
      await button(visit, t('booking.passengers.title')).click();
      await page.getByRole('dialog').getByRole('textbox').nth(2).fill('Mariem');
      await button(visit, t('common.save')).click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    });

    await test.step('a vehicle on request stays out of the payment, and is withdrawn for one that joins it', async () => {
      await addVehicle.click();
      await vehicle(year + 1).click();
      await expect(shown(visit, t('journey.add.notIncluded'))).toBeVisible();
      await page.getByRole('button', { name: t('common.cancel'), exact: true }).click();
      await button(visit, t('ticket.cancel.confirm')).click();
      await addVehicle.click();
      await vehicle(year).click();
      await payAtCheckout(visit, 3100);
      await expect(steps).toContainText(['20:11', 'Toyota Hilux', '19:11']);
    });

    await test.step('all three open after a cold start with no network', async () => {
      await page.evaluate(async () => void (await navigator.serviceWorker.ready));
      await page.context().setOffline(true);
      await page.reload();
      await expect(shown(visit, t('common.offline'))).toBeVisible();
      await expect(shown(visit, format.money(3100))).toBeVisible();
      const deposit = shown(visit, t('rental.deposit.title', { amount: format.money(10_000) }));
      for (const [index, proof] of [ticketQr(visit), deposit, ticketQr(visit)].entries()) {
        await steps.nth(index).getByRole('button').click();
        await expect(proof).toBeVisible();
        await button(visit, t('common.back')).click();
      }
      await page.context().setOffline(false);
    });

    await steps.nth(1).getByRole('button').click();
    await button(visit, t('ticket.cancel.action')).click();
    await button(visit, t('ticket.cancel.confirm')).click();
    await expect(shown(visit, t('ticket.cancel.done'))).toBeVisible();
    const ticket = { status: 'confirmed', passengers: [{ name: account.user.name }, { name: 'Mariem' }] };
    expect((await api.call(getAgenda)).upcoming).toMatchObject([ticket, ticket]);
    expect((await api.call(listPayments, { query: {} })).items).toMatchObject([
      { amountMRU: '3100', refunds: [{ amountMRU: '1100' }] },
    ]);
  });
}

test('a returning traveller has both tickets in 9 taps with no typing, and can then separate and join them', async ({
  demo,
  open,
}) => {
  const [one, other] = [(await demo.account('20000001')).api, (await demo.account('20000002')).api];
  const date = plusDays(dayOf(await demo.now()), 3);
  const out = await publishTrip(one, { originCity: 'chami', destCity: 'ouadane', departAt: instantAt(date, '07:00') });
  const back = await publishTrip(other, {
    originCity: 'ouadane',
    destCity: 'chami',
    departAt: instantAt(plusDays(date, 3), '09:00'),
  });
  const account = await demo.account();
  await ticketForTwo(account.api, out);
  const visit = await open({ as: account });
  const { page, t, format, api } = visit;

  await countInputs(visit);
  await button(visit, t('search.form.addReturn')).click();
  const fare = t('search.fromFare', { fare: format.money(500) });
  await button(visit, format.route('chami', 'ouadane')).filter({ hasText: fare }).click();
  await chooseTrip(visit, out);
  await seat(visit, '5A').click();
  await button(visit, t('search.chooseReturn')).click();
  await page.getByRole('tab', { name: fare }).click();
  await chooseTrip(visit, back);
  await button(visit, t('common.continue')).click();
  await payAtCheckout(visit, 995);
  await expect(page.getByRole('listitem')).toContainText(['07:00', '09:00']);
  expect(await page.evaluate('inputs')).toEqual(Array(9).fill('pointerdown'));

  await page.getByRole('listitem').first().getByRole('button').click();
  await expect(ticketQr(visit)).toBeVisible();
  await button(visit, t('journey.arrange.title')).click();
  const wayBack = page.getByRole('group', { name: format.route('ouadane', 'chami') }).getByRole('button');
  for (const [offered, journeys] of [
    ['join', 0],
    ['separate', 1],
  ] as const) {
    await wayBack.click();
    await expect(wayBack).toHaveText(t(`journey.arrange.${offered}`));
    expect((await api.call(getAgenda)).journeys).toHaveLength(journeys);
  }
});
