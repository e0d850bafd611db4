import { getManifest } from '@intercity/core/contract/transport/boarding';
import { getBooking, getSeatMap, priceBooking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import { usualZone } from '@intercity/core/rules/transport/pickup-zone';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { townById } from '@intercity/core/rules/towns';
import type { Page } from '@playwright/test';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../apps/api/testing/purchases';
import { ticketQr } from './support/buying';
import { showToCamera } from './support/fake-camera';
import { expect, test, type Account } from './support/fixtures';

const STAFF = '20000001';
const button = (page: Page, name: string) => page.getByRole('button', { name }).filter({ visible: true });
const text = (page: Page, shown: string | RegExp) => page.getByText(shown).filter({ visible: true });

/** Skips the seconds that the demo's wallet takes. */
async function paidTicket(
  demo: { advance: (minutes: number) => Promise<void> },
  { api }: Account,
  tripId: string,
  seats: string[],
) {
  const { id } = await buyTicket(api, tripId, seats);
  await demo.advance(0.2);
  const read = () => api.call(getBooking, { params: { id } });
  await expect.poll(async () => (await read()).status).toBe('confirmed');
  return read();
}

test('acceptance 2: a trip that staff create is found with its fare and every seat free, then sold and cancelled', async ({
  demo,
  open,
}) => {
  const { page, t, format, api } = await open({ as: STAFF, path: '/carrier' });
  const day = plusDays(dayOf(await demo.now()), 100);
  await button(page, t('carrier.form.new')).click();
  for (const [field, town] of [
    [t('carrier.form.from'), 'Nouakchott'],
    [t('carrier.form.to'), 'Nouadhibou'],
  ] as const) {
    await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
    await page.getByRole('dialog').getByRole('button', { name: town }).first().click();
  }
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
  await button(page, t('carrier.form.correctFare', { tenth: format.money(830) })).click();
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
  const { trip } = await api.call(getManifest, { params });
  expect([trip.departAt, trip.fareMRU, trip.pickupZone?.length]).toEqual([instantAt(day, '09:30'), '830', 3]);
  await button(page, t('carrier.repeat.title')).click();
  await button(page, t('carrier.repeat.confirm')).click();
  await expect(text(page, t('carrier.repeat.created', { count: 4 }))).toBeVisible();

  await button(page, t('carrier.counter.title')).click();
  await page.getByRole('checkbox', { name: /3A/ }).click();
  await button(page, t('common.continue')).click();
  await page.getByRole('textbox', { name: t('carrier.counter.name') }).fill('Cliente remboursée');
  await button(page, t('carrier.counter.record', { amount: format.money(830) })).click();
  await expect(text(page, /^\w{4}-\w{4}$/)).toBeVisible();
  expect((await api.call(getSeatMap, { params })).seats.filter(({ state }) => state === 'taken')).toHaveLength(1);

  await button(page, t('common.back')).click();
  await button(page, t('carrier.cancel.title')).click();
  await button(page, t('carrier.cancel.confirm')).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, t('common.back')).click();
  await button(page, t('carrier.refunds.title')).click();
  await expect(text(page, 'Cliente remboursée')).toBeVisible();
  await button(page, t('carrier.refunds.pay')).last().click();
  await button(page, t('carrier.refunds.paid')).click();
  await expect(text(page, 'Cliente remboursée')).toHaveCount(0);
});

test('acceptance 6: a ticket’s QR, seen by the camera, boards once and then reads "already boarded"', async ({
  demo,
  open,
}) => {
  const [staff, traveller] = [await demo.account(STAFF), await demo.account()];
  const trip = await publishTrip(staff.api, { destCity: 'chami' });
  const ticket = await paidTicket(demo, traveller, trip.id, ['3A']);
  const holder = await open({ as: traveller, path: `/traveller/ticket/${ticket.id}` });
  await expect(ticketQr(holder)).toBeInViewport({ ratio: 1 });
  await showToCamera(holder.page);

  const { page, t, format } = await open({
    as: staff,
    path: `/carrier/trips/${trip.id}/scan`,
    permissions: ['camera'],
  });
  await expect(page.getByRole('alert')).toContainText(t('carrier.scan.results.boarded'));
  const boarded = async () => (await staff.api.call(getManifest, { params: { id: trip.id } })).passengers[0]?.boardedAt;
  await expect.poll(boarded).toBeTruthy();
  await button(page, t('carrier.scan.next')).click();
  await expect(page.getByRole('alert')).toContainText(t('carrier.scan.results.already_boarded'));
  await expect(page.getByRole('alert')).toContainText(format.time(String(await boarded())));
});

test('the manifest is searched, shared and printed, shows pick-ups and voids a sale, and each refused ticket says why', async ({
  demo,
  open,
}) => {
  const [staff, traveller] = [await demo.account(STAFF), await demo.account()];
  const trip = await publishTrip(staff.api, { destCity: 'chami', pickupZone: usualZone('nouakchott') });
  const sell = (id: string, name: string) =>
    staff.api.call(sellAtCounter, { params: { id }, body: { seats: ['2A'], name } });
  const voided = await sell(trip.id, 'Aïcha Fictive');
  const elsewhere = await sell((await publishTrip(staff.api, { destCity: 'chami' })).id, 'Client fictif');
  const { id: bookingId } = await bookSeats(traveller.api, trip.id, ['3A']);
  const pickupPoint = { lat: 18.099, lng: -15.957, note: 'Portail bleu' };
  await payOrder(traveller.api, await traveller.api.call(priceBooking, { body: { bookingId, pickupPoint } }));
  await demo.advance(0.2);

  const path = `/carrier/trips/${trip.id}/manifest`;
  const { page, t } = await open({
    as: staff,
    language: 'en',
    path,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.getByRole('tab', { name: t('carrier.manifest.pickups', { total: 1 }) }).click();
  for (const shown of ['Ksar · 3A', 'Portail bleu', t('ticket.call', { name: traveller.user.name })])
    await expect(text(page, shown)).toBeVisible();
  await button(page, t('carrier.list.share')).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('2A · Aïcha Fictive');
  await button(page, t('carrier.list.print')).click();
  await expect(page.frameLocator('iframe').locator('tbody tr')).toContainText(['Aïcha Fictive', traveller.user.name]);

  await page.getByRole('tab', { name: t('carrier.manifest.bySeat') }).click();
  await page.getByRole('textbox').fill(' AICHA');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await button(page, t('carrier.counter.void')).click();
  await button(page, t('carrier.counter.voidConfirm')).click();
  await expect(text(page, t('carrier.manifest.tally', { boarded: 0, total: 1 }))).toBeVisible();

  await button(page, t('carrier.scan.title')).click();
  for (const [code, result] of [
    [voided.code, 'cancelled'],
    [elsewhere.code, 'wrong_trip'],
    ['AAAA-AAAA', 'invalid'],
  ] as const) {
    await page.getByRole('textbox', { name: t('carrier.scan.code') }).fill(code);
    await button(page, t('carrier.scan.check')).click();
    await expect(page.getByRole('alert')).toContainText(t(`carrier.scan.results.${result}`));
    await button(page, t('carrier.scan.next')).click();
  }
});

test('case 12: a manifest that downloaded by itself boards a typed ticket after an offline restart, and syncs later', async ({
  demo,
  open,
}) => {
  const [staff, traveller] = [await demo.account('20000002'), await demo.account()];
  const trip = await publishTrip(staff.api, { destCity: 'chami', inMinutes: 20 });
  const ticket = await paidTicket(demo, traveller, trip.id, ['3A', '3B', '3D']);
  const { page, t } = await open({ as: staff, language: 'ar', path: '/carrier' });
  await page.waitForFunction((id) => Object.keys(localStorage).some((key) => key.includes(id)), trip.id);
  const late = await paidTicket(demo, traveller, trip.id, ['4A']);

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.goto(`/app/carrier/trips/${trip.id}/scan`);
  const present = async (code: string | null) => {
    await page.getByRole('textbox', { name: t('carrier.scan.code') }).fill(String(code).toLowerCase());
    await button(page, t('carrier.scan.check')).click();
  };
  await expect(text(page, t('carrier.scan.typeInstead'))).toBeVisible();
  await present(late.code);
  await expect(page.getByRole('alert')).toContainText(t('carrier.scan.results.not_on_list', { time: '' }));
  await button(page, t('carrier.scan.next')).click();
  await present(ticket.code);
  await expect(page.getByRole('alert')).toContainText(t('carrier.scan.results.boarded'));
  await page.getByRole('checkbox', { name: /3D/ }).click();
  await expect(page.getByRole('checkbox', { name: /3D/ })).not.toBeChecked();

  await page.goto(`/app/carrier/trips/${trip.id}/manifest`);
  await expect(text(page, t('carrier.scan.toSync', { count: 1 }))).toBeVisible();
  await expect(text(page, t('carrier.manifest.tally', { boarded: 2, total: 3 }))).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(text(page, t('carrier.manifest.tally', { boarded: 2, total: 4 }))).toBeVisible();
  await expect(text(page, t('carrier.scan.toSync', { count: 1 }))).toBeHidden();
  expect((await staff.api.call(getManifest, { params: { id: trip.id } })).boardedCount).toBe(2);
});

test('acceptance 11: the driver’s position shows live, "delayed" 3 minutes after it stops, and then without a map', async ({
  demo,
  open,
}) => {
  const [staff, traveller] = [await demo.account(STAFF), await demo.account()];
  const trip = await publishTrip(staff.api, { destCity: 'guerou', inMinutes: 30 });
  const ticket = await paidTicket(demo, traveller, trip.id, ['3A']);
  await staff.api.call(setTripStatus, { params: { id: trip.id }, body: { status: 'en_route' } });

  const { lat: latitude, lng: longitude } = townById('boutilimit');
  const path = `/carrier/trips/${trip.id}/drive`;
  const driver = await open({ as: staff, path, permissions: [], geolocation: { latitude, longitude } });
  const { t } = driver;
  await button(driver.page, t('drive.start')).click();
  await expect(text(driver.page, t('drive.denied'))).toBeVisible();
  await driver.page.context().grantPermissions(['geolocation']);
  await button(driver.page, t('drive.start')).click();
  await expect(text(driver.page, t('drive.sharing'))).toBeVisible();
  await button(driver.page, t('drive.stop')).click();

  const { page } = await open({ as: traveller, path: `/traveller/ticket/${ticket.id}` });
  await button(page, t('tracking.title')).click();
  const map = page.getByRole('img', { name: t('tracking.map', { town: townById('guerou').fr }) });
  await expect(text(page, new RegExp(`^${t('tracking.live')}$`))).toBeVisible();
  await demo.advance(3);
  await page.reload();
  await expect(text(page, t('tracking.delayed'))).toBeVisible();
  await expect(map).toBeVisible();
  await demo.advance(13);
  await page.reload();
  await expect(text(page, /Boutilimit/)).toBeVisible();
  await expect(map).toBeHidden();
});
