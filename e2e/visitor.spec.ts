import { listOrders } from '@intercity/core/contract/journeys/journeys';
import { dayOf } from '@intercity/core/rules/time';
import { publishTrip } from '../apps/api/testing/purchases';
import { periodIn } from '../apps/api/testing/rentals';
import { publishVehicle } from '../apps/api/testing/vehicles';
import { continueToCheckout, payForTicket, seat } from './support/buying';
import { expect, test } from './support/fixtures';
import { askForCode, giveName, typeCode } from './support/signing-in';

for (const [language, destCity, direction] of [
  ['fr', 'akjoujt', 'ltr'],
  ['ar', 'chinguetti', 'rtl'],
] as const) {
  test(`a shared link leads an empty browser to a ticket, in ${language}`, async ({ demo, openSignedOut }) => {
    const trip = await publishTrip((await demo.account('20000001')).api, { originCity: 'rosso', destCity });
    const link = `/go/rosso/${destCity}/${dayOf(trip.departAt)}?lang=${language}`;
    const visit = await openSignedOut({ language, locale: 'en', path: `/..${link}` });
    const { page, format } = visit;
    const phone = demo.freshPhone();
    await page.getByRole('link', { name: format.time(trip.departAt) }).click();
    await seat(visit, '3A').click();
    await expect(page.locator('html')).toHaveAttribute('dir', direction);

    await askForCode(visit, phone);
    await typeCode(visit);
    await giveName(visit, 'Visiteur Fictif');
    await expect(seat(visit, '3A')).toBeChecked();
    await continueToCheckout(visit);
    await payForTicket(visit);

    const { api } = await demo.account(phone);
    expect((await api.call(listOrders, { query: {} })).items).toMatchObject([
      { tripId: trip.id, status: 'confirmed', passengers: [{ seat: '3A', name: 'Visiteur Fictif' }] },
    ]);
  });
}

test('a visitor goes past sign-in, finds a trip, and keeps looking after closing sign-in at a seat', async ({
  openSignedOut,
}) => {
  const { page, t, format } = await openSignedOut();
  await page.getByRole('button', { name: 'Français' }).click();
  await page.getByRole('button', { name: t('onboarding.lookAround') }).click();
  await expect(page.getByRole('heading', { name: t('onboarding.visitor.welcome') })).toBeVisible();
  await page.goto('/app/');
  await page.getByRole('tab', { name: t('common.tabs.bookings') }).click();
  await expect(page.getByText(t('onboarding.visitor.bookings'))).toBeVisible();
  await page.getByRole('tab', { name: t('common.tabs.home') }).click();

  await page
    .getByRole('button', { name: format.town('nouadhibou') })
    .first()
    .click();
  const trips = page.getByRole('group', { name: /\d\d:\d\d$/ });
  await trips.first().getByRole('button').first().click();
  await page
    .getByRole('checkbox', { name: t('booking.seat.free') })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: t('onboarding.signInToGoOn') })).toBeVisible();
  await page.getByRole('button', { name: t('common.close') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('a visitor’s rental request is sent as it was, once they have signed in', async ({ demo, openSignedOut }) => {
  const agency = await demo.account('30000002');
  const vehicle = await publishVehicle(agency.api, { city: 'tintane' });
  const period = await periodIn(agency.api);
  const visit = await openSignedOut({
    path: `/traveller/vehicles/${vehicle.id}/request?${new URLSearchParams({ ...period, lang: 'fr' })}`,
  });
  const phone = demo.freshPhone();
  await visit.page.getByRole('button', { name: visit.t('rental.request.send') }).click();
  await askForCode(visit, phone);
  await typeCode(visit);
  await giveName(visit, 'Visiteuse Fictive');

  await expect(visit.page).toHaveURL(/traveller\/rentals\//);
  const { api } = await demo.account(phone);
  expect((await api.call(listOrders, { query: {} })).items).toMatchObject([{ vehicleId: vehicle.id, ...period }]);
});
