import { declineRental, listRentals, pickUpRental, returnRental } from '@intercity/core/contract/rental/rentals';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { payOrder } from '../apps/api/testing/purchases';
import { askForVehicle, periodIn } from '../apps/api/testing/rentals';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { payButton } from './support/buying';
import { expect, test, type Visit } from './support/fixtures';
import { askForCode, giveName, typeCode } from './support/signing-in';

const link = (path: string, params: object) => `${path}?${new URLSearchParams({ ...params }).toString()}`;
const tap = ({ page }: Visit, name: string) => page.getByRole('button', { name, exact: true }).click();
const shown = ({ page }: Visit, text: string) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

// The demo has no vehicle in these towns.
for (const [language, city] of [
  ['fr', 'boutilimit'],
  ['ar', 'boghe'],
] as const) {
  test(`in ${language}, a renter finds an off-road 4x4 for 8 days, pays the weekly price, extends it and sees the extra kilometres`, async ({
    demo,
    open,
  }) => {
    const { api: agency } = await demo.account('30000001');
    const terms = { offRoad: true, kmPerDay: 100, extraKmMRU: 10 };
    await publishVehicle(agency, { city, terms, weekPercent: 10, instantBooking: true });
    await publishVehicle(agency, { city, model: 'Prado', terms: { offRoad: false } });
    await publishVehicle(agency, { city, model: 'Fortuner' });
    const period = await periodIn(agency, { inHours: 5, hours: 8 * 24 });
    const visit = await open({ language, path: link('/traveller/vehicles', { city, ...period }) });
    const { page, t, format, api } = visit;
    async function pay(amount: number): Promise<void> {
      await page.waitForURL('**/checkout/*');
      await expect(page.getByRole('heading', { name: t('rental.reservation.title'), exact: true })).toBeHidden();
      await expect(payButton(visit)).toContainText(format.money(amount));
      await payButton(visit).click();
      await page.waitForURL('**/rentals/*');
    }

    await test.step('side by side, the weekly price is the best', async () => {
      for (const place of [0, 1])
        await page
          .getByRole('checkbox', { name: t('common.compare.pick') })
          .nth(place)
          .click();
      await tap(visit, t('rental.compare.open', { count: 2 }));
      const totals = page.getByRole('group', { name: t('rental.totalFor', { days: t('common.days', { count: 8 }) }) });
      await expect(totals).toContainText(format.money(24_000));
      await expect(totals.getByRole('img', { name: t('common.compare.best', { name: 'Toyota Hilux' }) })).toBeVisible();
      await page.goBack();
    });

    await page.getByRole('button', { name: `${t('rental.filters.offRoad.true')} 1`, exact: true }).click();
    await expect(page.getByRole('button', { name: 'Toyota' })).toHaveCount(1);
    await page.getByRole('button', { name: 'Toyota Hilux' }).click();
    await tap(visit, t('rental.vehicle.reserve'));
    await tap(visit, t('rental.request.book'));
    await pay(21_600);

    await tap(visit, t('rental.extend.title'));
    await page.getByRole('dialog').getByRole('switch').click();
    await tap(visit, t('rental.extend.ask'));
    await pay(2700);
    await expect(page.getByRole('button', { name: t('rental.extend.title') })).toBeVisible();

    const params = (await api.call(listRentals, { query: {} })).items[0]!;
    expect(params).toMatchObject({ days: 9, keptMRU: '24300' });
    await agency.call(pickUpRental, { params, body: { odometerKm: 5000 } });
    await agency.call(returnRental, { params, body: { odometerKm: 6050 } });
    await page.reload();
    await shown(visit, t('rental.handover.extra.km', { measure: t('rental.km', { km: format.number(150) }) }));
    await shown(visit, format.money(1500));
  });
}

test('chosen times stay across Home’s tabs and the calendar, where one day tapped twice is a same-day rental', async ({
  demo,
  open,
}) => {
  const visit = await open();
  const { page, t, format } = visit;
  const first = `${plusDays(dayOf(await demo.now()), 70).slice(0, 7)}-10`;
  await page.getByRole('tab', { name: t('home.rent') }).click();
  await page.getByLabel(t('rental.period.pickup'), { exact: true }).fill(first);
  await page.getByLabel(t('rental.period.pickupTime')).fill('08:30');
  await page.getByLabel(t('rental.period.returnTime')).fill('18:00');
  for (const tab of ['home.travel', 'home.rent'] as const) await page.getByRole('tab', { name: t(tab) }).click();
  await tap(visit, t('rental.search.submit'));
  await page
    .getByRole('button', { name: t('rental.instant') })
    .first()
    .click();
  const periodIs = (from: string, to: string) =>
    expect
      .poll(() => Object.fromEntries(new URL(page.url()).searchParams))
      .toMatchObject({ start: instantAt(from, '08:30'), end: instantAt(to, '18:00') });
  const day = plusDays(first, 5);
  await page.getByRole('button', { name: format.day(day) }).click();
  await periodIs(day, plusDays(day, 1));
  await page.getByRole('button', { name: format.day(day) }).click();
  await periodIs(day, day);
});

test('a request with points whose answer was lost opens when sent again, and its refusal leads to the other vehicles only', async ({
  demo,
  open,
}) => {
  const [{ api: agency }, renter] = [await demo.account('30000001'), await demo.account()];
  const wanted = await publishVehicle(agency, { city: 'guerou' });
  const other = await publishVehicle(agency, { city: 'guerou', model: 'Prado', instantBooking: true });
  await payOrder(renter.api, await askForVehicle(renter.api, other.id, { inHours: 500 }));
  await demo.advance(1);
  const visit = await open({
    as: renter.user.phone,
    path: link(`/traveller/vehicles/${wanted.id}/request`, await periodIn(agency)),
  });
  const { page, t, format } = visit;
  await shown(visit, format.money(5970));
  await page.route(`${demo.url}/rentals`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(visit, t('rental.request.send'));
  await shown(visit, format.money(6000));
  await expect(page.getByText(format.money(5970)), 'the first request holds the points').toBeHidden();
  await tap(visit, t('rental.request.send'));
  await shown(visit, t('rental.reservation.requested'));
  await shown(visit, format.money(5970));

  await agency.call(declineRental, { params: { id: String(page.url().split('/').at(-1)) } });
  await page.reload();
  await tap(visit, t('rental.reservation.findAnother'));
  await expect(page.getByRole('button', { name: 'Toyota' })).toHaveText([/Prado/]);
});

test('a visitor opens a shared vehicle, is told about wallets, and signs in at the request with nothing lost', async ({
  demo,
  open,
  openSignedOut,
}) => {
  const { api: agency } = await demo.account('30000001');
  const { id } = await publishVehicle(agency, { city: 'oualata', terms: { outOfTown: true, kmPerDay: 0 } });
  const wish = { ...(await periodIn(agency)), withDriver: true, destination: 'nema' };
  const sender = await open({
    path: link(`/traveller/vehicles/${id}`, wish),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await tap(sender, sender.t('common.share'));
  await shown(sender, sender.t('ticket.share.copied'));
  const shared = await sender.page.evaluate(() => navigator.clipboard.readText());

  const visit = await openSignedOut({ locale: 'fr', path: shared.split(`${demo.url}/app`)[1] });
  const { page, t } = visit;
  await shown(visit, t('rental.destination.kmIncluded'));
  await tap(visit, t('rental.vehicle.reserve'));
  await shown(visit, t('rental.request.needsWallet'));
  await page.getByLabel(t('rental.request.note')).fill('Pour un mariage');
  await tap(visit, t('rental.request.send'));
  const phone = demo.freshPhone();
  await askForCode(visit, phone);
  await typeCode(visit);
  await giveName(visit, 'Test Visiteur');
  await shown(visit, t('rental.reservation.requested'));
  const { items } = await (await demo.account(phone)).api.call(listRentals, { query: {} });
  expect(items).toMatchObject([{ ...wish, note: 'Pour un mariage' }]);
});
