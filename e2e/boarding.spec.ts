import { getManifest } from '@intercity/core/contract/transport/boarding';
import { priceBooking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { usualZone } from '@intercity/core/rules/transport/pickup-zone';
import { dayOf, plusMinutes } from '@intercity/core/rules/time';
import type { Page } from '@playwright/test';
import { bookSeats, payOrder, publishTrip, WITH_STOPS } from '../apps/api/testing/purchases';
import { continueToCheckout, paidTicket, payButton, payForTicket, seat, ticketQr } from './support/buying';
import { showToCamera } from './support/fake-camera';
import { expect, test } from './support/fixtures';
import { button, text } from './support/visible';

const STAFF = '20000001';
/** Warnings may follow it. */
const result = (page: Page) => page.getByRole('alert').first();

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
  await expect(result(page)).toContainText(t('boarding.scan.results.boarded'));
  const boarded = async () => (await staff.api.call(getManifest, { params: { id: trip.id } })).passengers[0]?.boardedAt;
  await expect.poll(boarded).toBeTruthy();
  await button(page, t('boarding.scan.next')).click();
  await expect(result(page)).toContainText(t('boarding.scan.results.already_boarded'));
  await expect(result(page)).toContainText(format.time(String(await boarded())));
});

for (const [language, inMinutes] of [
  ['fr', 200_000],
  ['ar', 210_000],
] as const) {
  test(`in ${language}, a traveller buys Aleg to Kiffa and boards there, and a QR left in view boards no one absent`, async ({
    demo,
    open,
  }) => {
    const staff = await demo.account(STAFF);
    const trip = await publishTrip(staff.api, { ...WITH_STOPS, inMinutes });
    await staff.api.call(sellAtCounter, { params: trip, body: { seats: ['3A'], name: 'Client fictif', dest: 'aleg' } });
    const atAleg = plusMinutes(trip.departAt, 230);
    const buyer = await open({ language, path: `/traveller/trips?origin=aleg&dest=kiffa&date=${dayOf(atAleg)}&pax=2` });
    const { t, format } = buyer;
    await buyer.page
      .getByRole('group', { name: format.time(atAleg) })
      .getByRole('button')
      .first()
      .click();
    for (const code of ['3A', '3B']) await seat(buyer, code).check();
    await continueToCheckout(buyer);
    await expect(payButton(buyer)).toContainText(format.money(1000));
    await payForTicket(buyer);
    await expect(ticketQr(buyer)).toBeInViewport({ ratio: 1 });
    await showToCamera(buyer.page);

    const path = `/carrier/trips/${trip.id}/manifest`;
    const { page } = await open({ as: staff, language, path, permissions: ['camera'] });
    await button(page, t('boarding.scan.title')).click();
    await expect(result(page)).toContainText(t('boarding.scan.results.boarded'));
    await expect(result(page)).toContainText(format.route('aleg', 'kiffa'));
    await page.getByRole('checkbox', { name: /3B/ }).uncheck();
    await button(page, t('boarding.scan.next')).click();
    await expect(text(page, t('boarding.scan.sameTicket'))).toBeVisible();

    await button(page, t('common.back')).click();
    await button(page, t('boarding.manifest.wholeTrip')).click();
    await page.getByRole('radio', { name: format.town('aleg') }).click();
    await expect(page.getByRole('listitem')).toContainText([
      t('boarding.undo.action'),
      t('boarding.manifest.expected'),
    ]);
    await page.getByRole('checkbox', { name: t('boarding.list.leaving') }).click();
    await expect(page.getByRole('listitem')).toHaveText([/Client fictif/]);
    await expect.poll(async () => (await staff.api.call(getManifest, { params: trip })).boardedCount).toBe(1);
  });
}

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
  await page.getByRole('tab', { name: t('boarding.manifest.pickups', { total: 1 }) }).click();
  for (const shown of ['Ksar · 3A', 'Portail bleu', t('ticket.call', { name: traveller.user.name })])
    await expect(text(page, shown)).toBeVisible();
  await button(page, t('boarding.list.share')).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('2A · Aïcha Fictive');
  await button(page, t('boarding.list.print')).click();
  await expect(page.frameLocator('iframe').locator('tbody tr')).toContainText(['Aïcha Fictive', traveller.user.name]);

  await page.getByRole('tab', { name: t('boarding.manifest.bySeat') }).click();
  await page.getByRole('textbox').fill(' AICHA');
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await button(page, t('counter.void')).click();
  await expect(page.getByRole('dialog')).toContainText('2A');
  await button(page, t('counter.voidConfirm')).click();
  await button(page, t('common.done')).click();
  await expect(text(page, t('boarding.manifest.tally', { boarded: 0, total: 1 }))).toBeVisible();

  await button(page, t('boarding.scan.title')).click();
  for (const [code, refusal] of [
    [voided.code, 'cancelled'],
    [elsewhere.code, 'wrong_trip'],
    ['AAAA-AAAA', 'invalid'],
  ] as const) {
    await page.getByRole('textbox', { name: t('boarding.scan.code') }).fill(code);
    await button(page, t('boarding.scan.check')).click();
    await expect(result(page)).toContainText(t(`boarding.scan.results.${refusal}`));
    await button(page, t('boarding.scan.next')).click();
  }
});

test('a manifest that downloaded by itself boards a typed ticket after an offline restart, undoes a boarding, and syncs later', async ({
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
    await page.getByRole('textbox', { name: t('boarding.scan.code') }).fill(String(code).toLowerCase());
    await button(page, t('boarding.scan.check')).click();
  };
  await expect(text(page, t('boarding.scan.typeInstead'))).toBeVisible();
  await present(late.code);
  await expect(result(page)).toContainText(t('boarding.scan.results.not_on_list', { time: '' }));
  await button(page, t('boarding.scan.next')).click();
  await present(ticket.code);
  await expect(result(page)).toContainText(t('boarding.scan.results.boarded'));
  await page.getByRole('checkbox', { name: /3D/ }).click();
  await expect(page.getByRole('checkbox', { name: /3D/ })).not.toBeChecked();

  await page.goto(`/app/carrier/trips/${trip.id}/manifest`);
  await expect(text(page, t('boarding.scan.toSync', { count: 1 }))).toBeVisible();
  await expect(text(page, t('boarding.manifest.tally', { boarded: 2, total: 3 }))).toBeVisible();
  await page.getByRole('listitem').filter({ hasText: '3B' }).getByRole('button').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('boarding.undo.action') })
    .click();
  await expect(text(page, t('boarding.manifest.tally', { boarded: 1, total: 3 }))).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await expect(text(page, t('boarding.manifest.tally', { boarded: 1, total: 4 }))).toBeVisible();
  await expect(text(page, t('boarding.scan.toSync', { count: 2 }))).toBeHidden();
  expect((await staff.api.call(getManifest, { params: { id: trip.id } })).boardedCount).toBe(1);
});
