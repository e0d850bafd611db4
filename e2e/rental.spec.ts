import { acceptRental, assignDriver, listRentals } from '@intercity/core/contract/rental/rentals';
import { blockVehicle } from '@intercity/core/contract/rental/vehicles';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import type { Locator, Page } from '@playwright/test';
import { periodIn } from '../apps/api/testing/rentals';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { payButton } from './support/buying';
import { expect, test } from './support/fixtures';

const button = (within: Page | Locator, name: string | RegExp) => within.getByRole('button', { name });
const link = (path: string, params: Record<string, string>) => `${path}?${new URLSearchParams(params).toString()}`;

test('vehicle filters count live, follow Back and links, and name the way out of no result', async ({ demo, open }) => {
  // The demo has no vehicle in this town.
  const city = 'akjoujt';
  const { api: agency } = await demo.account('30000002');
  for (const differences of [
    {},
    { model: 'Land Cruiser', transmission: 'automatic', seats: 7, dayRateMRU: 6000 },
    { model: 'Corolla', type: 'car', fuel: 'petrol', driverOption: 'self', dayRateMRU: 1500 },
    { make: 'Nissan', model: 'Patrol', fuel: 'petrol', year: 2025, dayRateMRU: 5000 },
  ] as const)
    await publishVehicle(agency, { city, ...differences });
  const search = { city, ...(await periodIn(agency)) };
  const { page, t, format } = await open({ path: link('/traveller/vehicles', search) });
  const sheet = page.getByRole('dialog');
  const option = (name: string, count: number) =>
    sheet.getByRole('checkbox', { name: `${name} ${count}`, exact: true });
  const models = sheet.getByRole('group', { name: t('rental.filters.name.model') }).getByRole('checkbox');
  const chip = (name: string) => button(page, t('common.remove', { name }));
  const cards = button(page, t('rental.totalFor', { days: t('common.days', { count: 2 }) }));
  const listed = () =>
    cards.evaluateAll((all) => all.map(({ textContent }) => /(?:Toyota|Nissan) (\D+) /.exec(String(textContent))?.[1]));
  await expect.poll(listed).toEqual(['Corolla', 'Hilux', 'Patrol', 'Land Cruiser']);

  await test.step('each option counts with the other filters kept, and models follow makes', async () => {
    await button(page, t('rental.filters.title')).click();
    await option(t('rental.type.4x4'), 3).click();
    await expect(button(sheet, t('rental.filters.show', { count: 3 }))).toBeVisible();
    await expect(option(t('rental.type.car'), 1)).toBeEnabled();
    await expect(option(t('rental.fuel.electric'), 0)).toBeDisabled();
    await sheet.getByLabel(t('rental.filters.chooseMake')).fill('تويو');
    await expect(option('Nissan', 1)).toBeHidden();
    await option('Toyota', 2).click();
    await sheet.getByLabel(t('rental.filters.chooseMake')).clear();
    await expect(option('Nissan', 1)).toBeVisible();
    await expect(models).toHaveText(['Corolla0', 'Hilux1', 'Land Cruiser1']);
    await option(t('rental.withDriver'), 2).click();
    await sheet.getByRole('textbox', { name: t('rental.filters.bound.maxPrice') }).pressSequentially('٤٥٠٠');
    await expect(models).toHaveText(['Corolla0', 'Hilux1', 'Land Cruiser0']);
    await option('Hilux', 1).click();
    await button(sheet, t('rental.filters.show', { count: 1 })).click();
    await expect(cards).toContainText([format.money(8000)]);
  });

  await test.step('Back and a reload keep the filters, and a make that goes takes its model along', async () => {
    await cards.click();
    await expect(page.getByRole('switch', { name: t('rental.withDriver') })).toBeChecked();
    await page.goBack();
    await expect(chip('Hilux')).toBeVisible();
    await page.reload();
    await expect.poll(listed).toEqual(['Hilux']);
    await chip('Toyota').click();
    await expect(chip('Hilux')).toBeHidden();
    await button(page, t('rental.filters.clear')).click();
    await button(page, t('rental.sort.total')).click();
    await sheet.getByRole('radio', { name: t('rental.sort.year') }).click();
    await expect.poll(listed).toEqual(['Patrol', 'Corolla', 'Hilux', 'Land Cruiser']);
  });

  await test.step('a link may spell names in any way, and no result names the filter to drop', async () => {
    await page.goto(
      link('/app/traveller/vehicles', { ...search, make: 'تويوتا', model: 'landcruiser', fuel: 'hybrid' }),
    );
    const remedy = { filter: t('rental.fuel.hybrid'), vehicles: t('rental.vehicles', { count: 1 }) };
    await expect(page.getByText(t('rental.empty.drop', remedy))).toBeVisible();
    await button(page, t('rental.empty.dropAction', remedy)).click();
    await expect.poll(listed).toEqual(['Land Cruiser']);
    await expect(chip('Toyota')).toBeVisible();
  });

  await test.step('a town with no vehicle leads to the nearest that has some', async () => {
    await page.goto(link('/app/traveller/vehicles', { ...search, city: 'ouadane', type: '4x4' }));
    await expect(page.getByText(t('rental.empty.noAgency'))).toBeVisible();
    await button(page, format.town('chinguetti')).click();
    await expect(cards.first()).toBeVisible();
  });
});

test('acceptance 8: days 6 to 8 of a vehicle blocked from 5 to 7 are refused as unavailable, and free dates are a tap away', async ({
  demo,
  open,
}) => {
  const { api: agency } = await demo.account('30000002');
  const { id, city } = await publishVehicle(agency, { city: 'aleg', instantBooking: true });
  const month = plusDays(dayOf(await demo.now()), 35).slice(0, 7);
  const day = (number: number, time = '09:00') => instantAt(plusDays(`${month}-01`, number - 1), time);
  const wanted = { start: day(6), end: day(8) };
  const visit = await open({ language: 'en', path: link(`/traveller/vehicles/${id}`, wanted) });
  const { page, t, format, api } = visit;
  const reserve = page.getByRole('button', { name: t('rental.vehicle.reserve'), exact: true });

  await reserve.click();
  await agency.call(blockVehicle, { params: { id }, body: { start: day(5, '00:00'), end: day(8, '00:00') } });
  await button(page, t('rental.request.book')).click();
  await expect(page.getByText(t('errors.vehicle_unavailable'))).toBeVisible();
  expect((await api.call(listRentals, { query: {} })).items).toEqual([]);

  await test.step('the calendar shows the blocked days, and takes others', async () => {
    await button(page, t('rental.period.change')).click();
    await expect(page.getByText(t('rental.vehicle.taken'))).toBeVisible();
    await expect(reserve).toBeDisabled();
    for (const blocked of [5, 6, 7]) await expect(button(page, format.day(day(blocked)))).toBeDisabled();
    await button(page, t('rental.vehicle.nearest', { period: format.dayMonth(day(8)) })).click();
    await expect(reserve).toBeEnabled();
    for (const chosen of [12, 17]) await button(page, format.day(day(chosen))).click();
    await expect(page.getByText(format.money(15_000)).last()).toBeVisible();
  });

  await test.step('a search leaves it out and moves the dates, and instant booking leads to payment', async () => {
    await page.goto(link('/app/traveller/vehicles', { city, ...wanted }));
    await button(page, t('rental.empty.shiftAction', { vehicles: t('rental.vehicles', { count: 1 }) })).click();
    await button(page, 'Toyota Hilux').click();
    await reserve.click();
    await button(page, t('rental.request.book')).click();
    await expect(payButton(visit)).toContainText(format.money(6000));
    expect((await api.call(listRentals, { query: {} })).items).toMatchObject([{ start: day(8), end: day(10) }]);
  });
});

test('acceptance 9: 50 hours of a 4x4 with a driver show 12,000 MRU, which is paid once accepted, and the reservation opens offline', async ({
  demo,
  open,
}) => {
  const { api: agency } = await demo.account('30000001');
  const vehicle = await publishVehicle(agency);
  const path = link(`/traveller/vehicles/${vehicle.id}`, { ...(await periodIn(agency, { hours: 50 })) });
  const visit = await open({ language: 'ar', path, serviceWorkers: 'allow' });
  const { page, t, format } = visit;
  const shown = (text: string) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

  await page.getByRole('switch', { name: t('rental.withDriver') }).click();
  await shown(format.money(12_000));
  await shown(
    t('rental.period.roundedUp', { duration: format.duration(50 * 60), days: t('common.days', { count: 3 }) }),
  );
  await page.getByRole('button', { name: t('rental.vehicle.reserve'), exact: true }).click();
  await button(page, t('rental.request.send')).click();
  await shown(t('rental.reservation.requested'));

  const params = { id: String(page.url().split('/').at(-1)) };
  await agency.call(acceptRental, { params });
  await agency.call(assignDriver, { params, body: { driverName: 'سائق التجربة' } });
  await button(page, t('checkout.pay', { amount: format.money(12_000) })).click();
  await page.waitForURL('**/checkout/*');
  await expect(page.getByRole('heading', { name: t('rental.reservation.title'), exact: true })).toBeHidden();
  await payButton(visit).click();
  await shown(t('rental.reservation.confirmed'));

  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
  await page.goto(`/app/traveller/rentals/${params.id}`);
  for (const text of [
    t('common.offline'),
    t('rental.reservation.confirmed'),
    'سائق التجربة',
    String(format.office(vehicle.agency, vehicle.city)),
    format.phone(vehicle.agency.phone),
    format.money(12_000),
    t('rental.deposit.where'),
  ])
    await shown(text);
});

test('a vehicle found from Home has photos to swipe and zoom, and Back returns to its place in the list', async ({
  open,
}) => {
  const { page, t } = await open();
  await page.getByRole('tab', { name: t('home.rent') }).click();
  await button(page, t('rental.search.submit')).click();
  const farDown = button(page, 'Toyota Camry');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(farDown).toBeAttached({ timeout: 150 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await farDown.click();
  const caption = (number: number) => t('rental.vehicle.photo', { number, total: 3 });
  await button(page, caption(1)).click();
  const photo = (number: number) =>
    page
      .getByRole('dialog')
      .getByRole('img', { name: caption(number) })
      .last();
  await photo(1).waitFor();
  await page.mouse.move(300, 420);
  await page.mouse.down();
  await page.mouse.move(100, 420, { steps: 4 });
  await page.mouse.up();
  await button(page, t('rental.vehicle.zoomIn')).click();
  await expect.poll(async () => (await photo(2).boundingBox())?.width).toBe(2 * 390);
  await button(page, t('common.close')).click();
  await page.goBack();
  await expect(farDown).toBeInViewport();
});
