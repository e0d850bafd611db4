import { getRental } from '@intercity/core/contract/rental/rentals';
import { blockVehicle, editVehicle, getFleetVehicle } from '@intercity/core/contract/rental/vehicles';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { payOrder } from '../apps/api/testing/purchases';
import { askForVehicle } from '../apps/api/testing/rentals';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('an agency lists a vehicle with a photo, blocks dates, changes its price and retires it', async ({
  demo,
  open,
}) => {
  const { page, t, format, api } = await open({ as: '30000002', path: '/agency' });
  const choose = (group: string, name: string) =>
    page.getByRole('group', { name: group, exact: true }).getByRole('checkbox', { name, exact: true }).click();
  const fill = (name: string, text: string) => page.getByRole('textbox', { name, exact: true }).fill(text);
  const pick = async (buffer: Buffer) => {
    const chooser = page.waitForEvent('filechooser');
    await button(page, t('fleet.photos.choose')).click();
    await (await chooser).setFiles({ name: 'car.jpg', mimeType: 'image/jpeg', buffer });
  };

  await button(page, t('fleet.title')).click();
  await button(page, t('fleet.add')).click();
  await page.getByRole('button', { name: t('fleet.field.city') }).click();
  await page.getByRole('button', { name: format.town('oualata') }).click();
  await choose(t('fleet.field.type'), t('rental.type.4x4'));
  await fill(t('fleet.field.make'), 'تويوتا');
  await button(page, 'Fortuner').click();
  await fill(t('fleet.field.year'), '٢٠٢٣');
  await fill(t('fleet.field.seats'), '7');
  await choose(t('fleet.field.transmission'), t('rental.transmission.automatic'));
  await choose(t('fleet.field.fuel'), t('rental.fuel.diesel'));
  await fill(t('fleet.field.dayRateMRU'), '3 000');
  await choose(t('rental.terms.name.offRoad'), t('rental.terms.allowed'));
  await button(page, t('common.save')).click();
  await expect(page.getByText(t('fleet.form.needsPhoto'))).toBeVisible();
  await expect(page.getByText(t('problems.required')), 'a driver is never free by omission').toBeVisible();
  await fill(t('fleet.field.driverDayRateMRU'), '1000');

  await test.step('leaving asks first', async () => {
    await button(page, t('common.back')).click();
    await button(page, t('common.leave.stay')).click();
  });

  await test.step('an unreadable file is refused, and a sideways photo is stored upright after a retry', async () => {
    await pick(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'));
    await expect(page.getByText(t('errors.not_a_photo'))).toBeVisible();
    await button(page, t('fleet.photos.drop')).click();

    await page.route('**/photos', (route) => route.abort(), { times: 1 });
    const sideways = sharp({ create: { width: 2400, height: 1200, channels: 3, background: 'teal' } });
    await pick(await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());
    await button(page, t('common.retry')).click();
    await expect(page.getByRole('img', { name: t('fleet.photos.numbered', { number: 1 }) })).toBeVisible();
  });

  await button(page, t('common.save')).click();
  await expect(page.getByRole('heading', { name: 'Toyota Fortuner' })).toBeVisible();
  const params = { id: String(page.url().split('/').at(-1)) };
  const stored = () => api.call(getFleetVehicle, { params });
  expect((await stored()).terms, 'the usual terms, with one changed').toMatchObject({ kmPerDay: 200, offRoad: true });
  const photo = await page.request.get(`/photos/${(await stored()).photos.join()}`);
  expect(await sharp(await photo.body()).metadata()).toMatchObject({ width: 1024, height: 2048 });

  const today = dayOf(await demo.now());
  const day = (offset: number) => plusDays(today, offset);
  await button(page, t('fleet.blocks.add')).click();
  await page.getByLabel(t('fleet.blocks.first')).fill(day(5));
  await page.getByLabel(t('fleet.blocks.last')).fill(day(7));
  await button(page, t('fleet.blocks.confirm')).click();
  const period = t('fleet.period', { from: format.day(day(5)), to: format.day(day(7)) });
  await expect(page.getByText(period)).toBeVisible();
  expect((await stored()).blocks).toMatchObject([{ start: instantAt(day(5)), end: instantAt(day(8)) }]);

  await test.step('a second tap where the cross was frees nothing more, and the first can be undone', async () => {
    for (const first of [10, 15])
      await api.call(blockVehicle, { params, body: { start: instantAt(day(first)), end: instantAt(day(first + 1)) } });
    await page.reload();
    await button(page, t('fleet.blocks.free', { period })).click();
    await expect(page.getByText(t('fleet.blocks.freed'))).toBeVisible();
    await page.mouse.down();
    await page.mouse.up();
    expect((await stored()).blocks).toHaveLength(2);
    await button(page, t('fleet.blocks.undo')).click();
    await expect(button(page, t('fleet.blocks.free', { period }))).toBeVisible();
    expect((await stored()).blocks).toHaveLength(3);
  });

  await button(page, t('fleet.edit')).click();
  await fill(t('fleet.field.dayRateMRU'), '3200');
  await api.call(editVehicle, { params, body: { depositMRU: 7000 } });
  await button(page, t('common.save')).click();
  await expect(page.getByText(format.money(3200), { exact: true })).toBeVisible();
  await expect(page.getByText(format.money(7000)), 'what a colleague saved meanwhile stays').toBeVisible();

  await button(page, t('fleet.retire.action')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('fleet.retire.action') })
    .click();
  await expect(page.getByText(t('fleet.retired.notice'))).toBeVisible();
  await page.goto('/app/agency/vehicles');
  await page.getByRole('tab', { name: t('fleet.retired.tab') }).click();
  await expect(page.getByRole('button', { name: 'Toyota Fortuner' })).toBeVisible();
});

test('an agency declines one request, and takes another from acceptance to return', async ({ demo, open }) => {
  const [agency, renter] = [await demo.account('30000001'), await demo.account()];
  const vehicle = await publishVehicle(agency.api, {
    city: 'oualata',
    make: 'Isuzu',
    model: 'D-Max',
    terms: { kmPerDay: 100, extraKmMRU: 10 },
  });
  const unwanted = await askForVehicle(renter.api, vehicle.id, { inHours: 240 });
  const { id } = await askForVehicle(renter.api, vehicle.id, { inHours: 5, hours: 50, withDriver: true });
  const seenByRenter = (rentalId = id) => renter.api.call(getRental, { params: { id: rentalId } });

  const { page, t, format } = await open({ as: agency, language: 'ar', path: '/agency' });
  const take = async (step: 'accept' | 'decline', status: string) => {
    const name = t(`fleet.step.${step}.action`);
    await button(page, name).click();
    await page.getByRole('dialog').getByRole('button', { name }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText(status, { exact: true }).filter({ visible: true })).toBeVisible();
  };
  const cards = page.getByRole('button', { name: 'Isuzu D-Max' });

  await expect(cards).toHaveCount(2);
  await expect(cards.first()).toContainText(renter.user.name);
  await expect(cards.first()).toContainText(format.phone(renter.user.phone));
  await cards.filter({ hasText: format.money(6000) }).click();
  await take('decline', t('fleet.ended.declined'));
  expect((await seenByRenter(unwanted.id)).status).toBe('declined');

  await button(page, t('common.back')).click();
  await expect(cards).toHaveCount(1);
  await cards.filter({ hasText: format.money(12_000) }).click();
  await take('accept', t('ticket.status.pending_payment'));
  await payOrder(renter.api, await seenByRenter());
  await demo.advance(1);

  // As a notification's link opens it.
  await page.goto(`/app/agency/rentals/${id}`);
  await button(page, t('fleet.step.pickup.action')).click();
  await page.getByRole('textbox', { name: t('fleet.rental.driverName') }).fill('سائق التجربة');
  await button(page, t('common.save')).click();
  await page.getByRole('textbox', { name: t('rental.handover.odometer') }).fill('٥٠٠٠');
  await button(page, t('fleet.step.pickup.confirm')).click();
  await button(page, t('fleet.step.return.action')).click();
  await page.getByRole('textbox', { name: t('rental.handover.odometer') }).fill('5 400');
  await expect(page.getByText(format.money(1000), { exact: true }).first()).toBeVisible();
  await button(page, t('fleet.step.return.confirm')).click();
  await expect(page.getByText(t('ticket.status.returned'), { exact: true })).toBeVisible();
  expect(await seenByRenter()).toMatchObject({ status: 'returned', driverName: 'سائق التجربة', extrasMRU: '1000' });
});

test('at a desk, an agency rents a vehicle to a walk-in for cash, and finds it on the calendar', async ({
  demo,
  open,
}) => {
  const agency = await demo.account('30000001');
  await publishVehicle(agency.api, { city: 'oualata', make: 'Suzuki', model: 'Jimny' });
  const { page, t, format } = await open({
    as: agency,
    path: '/agency/walk-in',
    viewport: { width: 1280, height: 800 },
  });
  await page.getByRole('button', { name: t('fleet.walkIn.choose') }).click();
  await page.getByRole('button', { name: 'Suzuki Jimny' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: t('fleet.walkIn.name') }).fill('Client Comptoir');
  await button(page, t('fleet.walkIn.take', { amount: format.money(3000) })).click();
  await expect(button(page, t('fleet.step.pickup.action'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Client Comptoir' }), 'among today’s pick-ups').toBeVisible();
  await page.getByText(t('fleet.calendar.title'), { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Suzuki Jimny' })).toHaveAccessibleName(
    new RegExp(t('fleet.blocks.reservation')),
  );
});
