import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { dayOf, instantAt, plusDays, timeOf } from '@intercity/core/rules/time';
import { sayDelayReason } from '@intercity/core/rules/transport/delays';
import type { Page } from '@playwright/test';
import { publishTrip } from '../apps/api/testing/purchases';
import { expect, test } from './support/fixtures';
import { button, text } from './support/visible';

const STAFF = '20000001';

async function chooseTown(page: Page, field: string, town: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('dialog').getByRole('button', { name: town }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 2: a trip that staff create is found with its fare and every seat free, then edited and cancelled', async ({
  demo,
  open,
}) => {
  const { page, t, format, api } = await open({ as: STAFF, path: '/carrier' });
  const day = plusDays(dayOf(await demo.now()), 100);
  await button(page, t('carrier.form.new')).click();
  await chooseTown(page, t('carrier.form.from'), 'Nouakchott');
  await chooseTown(page, t('carrier.form.to'), 'Nouadhibou');
  await page.getByLabel(t('carrier.form.day'), { exact: true }).fill(day);
  await button(page, t('common.back')).click();
  await button(page, t('common.leave.stay')).click();

  await page.getByRole('switch', { name: t('carrier.zone.title') }).click();
  await button(page, t('carrier.zone.clear')).click();
  for (const position of [
    { x: 80, y: 60 },
    { x: 220, y: 60 },
    { x: 150, y: 240 },
  ])
    await page.getByRole('img', { name: t('carrier.zone.map') }).click({ position });

  const fare = page.getByRole('textbox', { name: t('carrier.form.fare') });
  await fare.fill('٨٣٠٠');
  await button(page, t('carrier.form.publish')).click();
  // The answer is lost, so Publish is tapped again. The search below finds one trip.
  await page.route('**/trips', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, t('carrier.doubts.correctFare', { tenth: format.money(830) })).click();
  await expect(text(page, t('errors.network'))).toBeVisible();
  await button(page, t('carrier.form.publish')).click();
  await expect(text(page, t('carrier.trips.sold', { sold: 0, total: 14 }))).toBeVisible();
  const params = { id: String(page.url().split('/').at(-1)) };

  const traveller = await open({ path: `/traveller/trips?origin=nouakchott&dest=nouadhibou&date=${day}&pax=1` });
  const offer = traveller.page.getByRole('group', { name: /07:00/ });
  await expect(offer).toContainText(format.money(830));
  await offer.getByRole('button').first().click();
  await expect(traveller.page).toHaveURL(new RegExp(params.id));
  await expect(traveller.page.getByRole('checkbox', { name: new RegExp(`${t('booking.seat.free')}$`) })).toHaveCount(
    14,
  );

  await button(page, t('carrier.form.edit')).click();
  await page.getByLabel(t('carrier.form.time'), { exact: true }).fill('09:30');
  await page.getByRole('checkbox', { name: /5D/ }).click();
  await button(page, t('common.save')).click();
  await expect(text(page, t('carrier.trips.sold', { sold: 0, total: 13 }))).toBeVisible();
  const trip = await api.call(getTrip, { params });
  expect([trip.departAt, trip.fareMRU, trip.pickupZone?.length]).toEqual([instantAt(day, '09:30'), '830', 3]);

  await button(page, t('carrier.cancel.title')).click();
  await button(page, t('carrier.cancel.confirm')).click();
  await expect(text(page, new RegExp(`^${t('carrier.status.cancelled')}$`))).toBeVisible();
});

test('at a desk, in Arabic, a trip with stops is published and repeated, delayed, given another vehicle, and moved with its series', async ({
  demo,
  open,
}) => {
  const { page, t, format, api } = await open({
    as: STAFF,
    language: 'ar',
    path: '/carrier',
    viewport: { width: 1280, height: 800 },
  });
  const sheet = page.getByRole('dialog');
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const finishWith = async (name: string): Promise<void> => {
    await sheet.getByRole('button', { name }).click();
    await expect(sheet).toBeHidden();
  };
  const day = plusDays(dayOf(await demo.now()), 110);
  await publishTrip(api, { destCity: 'magta-lahjar', departAt: instantAt(day, '07:00') });

  await button(page, t('carrier.form.new')).click();
  await chooseTown(page, t('carrier.form.from'), format.town('nouakchott'));
  await chooseTown(page, t('carrier.form.to'), format.town('magta-lahjar'));
  await page.getByLabel(t('carrier.form.day'), { exact: true }).fill(day);
  await field(t('carrier.form.fare')).fill('700');
  await page.getByRole('checkbox', { name: format.town('boutilimit') }).click();
  await button(page, t('carrier.stops.edit', { town: format.town('aleg') })).click();
  await field(t('carrier.stops.fare')).fill('٤٥٠');
  await finishWith(t('carrier.stops.set'));
  await button(page, t('carrier.pairs.add')).click();
  await field(t('carrier.pairs.fare')).fill('300');
  await finishWith(t('carrier.stops.set'));
  await field(t('carrier.form.childPercent')).fill('50');
  await field(t('carrier.form.duration')).fill('6');
  await button(page, t('carrier.form.publish')).click();
  await button(page, t('carrier.doubts.correctDuration', { duration: format.duration(360) })).click();
  await finishWith(t('carrier.doubts.correctTwin'));
  await page.getByLabel(t('carrier.form.time'), { exact: true }).fill('08:00');
  await button(page, t('carrier.form.publish')).click();

  await button(page, t('carrier.repeat.title')).click();
  await finishWith(t('carrier.repeat.confirm'));
  const params = { id: String(page.url().split('/').at(-1)) };
  expect(await api.call(getTrip, { params })).toMatchObject({
    ...{ durationMin: 360, childPercent: 50 },
    stops: [{ city: 'aleg', afterMin: 250, fareMRU: '450' }],
    fares: [{ origin: 'aleg', dest: 'magta-lahjar', fareMRU: '300' }],
  });

  await page.getByRole('button', { name: format.duration(30), exact: true }).click();
  await finishWith(sayDelayReason('breakdown', 'ar'));
  await expect(page.getByRole('status').filter({ hasText: '08:30–14:30' })).toContainText(
    sayDelayReason('breakdown', 'ar'),
  );

  await api.call(sellAtCounter, { params, body: { seats: ['5C'], name: 'Cliente déplacée' } });
  await button(page, t('carrier.swap.title')).click();
  await page.getByRole('checkbox', { name: t('common.seats', { count: 22 }) }).click();
  await button(page, t('common.save')).click();
  await expect(sheet).toContainText(t('carrier.edit.move', { from: format.code('5C'), to: format.code('1D') }));
  await finishWith(t('carrier.steps.confirm'));
  await expect(text(page, t('carrier.trips.sold', { sold: 1, total: 22 }))).toBeVisible();

  await button(page, t('carrier.trips.find')).click();
  await page.getByLabel(t('carrier.form.day'), { exact: true }).fill(plusDays(day, 14));
  await chooseTown(page, t('carrier.form.from'), format.town('aleg'));
  await button(page, '08:00–14:00').click();
  await expect(page).not.toHaveURL(new RegExp(params.id));
  await button(page, t('carrier.form.edit')).click();
  await page.getByLabel(t('carrier.form.time'), { exact: true }).fill('10:00');
  await button(page, t('common.save')).click();
  await sheet.getByRole('radio', { name: t('carrier.scope.following') }).click();
  await expect(sheet).toContainText(new RegExp(`${t('carrier.scope.trips')}\\D?3`));
  await finishWith(t('carrier.steps.confirm'));
  await expect(button(page, '10:00–16:00')).toBeVisible();
  const { items } = await api.call(listCarrierTrips, { query: { from: day, origin: 'aleg', dest: 'magta-lahjar' } });
  expect(items.map(({ departAt }) => timeOf(departAt))).toEqual(['08:00', '08:00', '10:00', '10:00', '10:00']);
});
