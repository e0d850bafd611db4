import { getBooking, getSeatMap, holdSeats, listBookings } from '@intercity/core/contract/transport/bookings';
import { plusMinutes } from '@intercity/core/rules/time';
import { bookSeats, publishTrip, WITH_STOPS } from '../apps/api/testing/purchases';
import { button, continueToCheckout, payButton, payForTicket, seat, seatsPath, shown } from './support/buying';
import { expect, test } from './support/fixtures';
import { askForCode, giveName, typeCode } from './support/signing-in';

test('acceptance 3: of two travellers who tap 3A together, one holds it and the other sees "seat just taken"', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api);
  const both = await Promise.all([open({ path: seatsPath(trip) }), open({ path: seatsPath(trip), language: 'ar' })]);
  for (const visit of both) await expect(seat(visit, '3A')).toBeEnabled();
  await Promise.all(both.map((visit) => seat(visit, '3A').dispatchEvent('click')));

  const holds = () =>
    Promise.all(both.map(async ({ api }) => (await api.call(getSeatMap, { params: { id: trip.id } })).hold !== null));
  await expect.poll(async () => (await holds()).filter(Boolean)).toHaveLength(1);
  const [winner, loser] = (await holds())[0] ? both : [both[1], both[0]];
  await expect(loser.page.getByText(loser.t('errors.seat_taken'))).toBeVisible();
  await expect(seat(loser, '3A')).not.toBeChecked();
  await expect(seat(loser, '3A')).toBeDisabled();
  await expect(seat(winner, '3A')).toBeChecked();

  // The driver's side stays on the left in Arabic.
  const [left, right] = [await seat(both[1], '3A').boundingBox(), await seat(both[1], '3E').boundingBox()];
  expect(left?.x).toBeLessThan(right?.x ?? 0);
});

test('acceptance 4: after 11 minutes the seat is free and the booking expired, and one tap retakes it', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api);
  const visit = await open({ path: seatsPath(trip) });
  const { page, t, format, api } = visit;
  await seat(visit, '3A').click();
  await continueToCheckout(visit);
  const id = page.url().split('/').at(-1) ?? '';
  await demo.advance(11);

  await expect(page.getByText(t('checkout.ended.ranOut'))).toBeVisible();
  await expect(page.getByText(t('ticket.status.expired'))).toBeVisible();
  expect((await api.call(getBooking, { params: { id } })).status).toBe('expired');
  const other = await open({ path: seatsPath(trip) });
  await expect(seat(other, '3A')).toHaveAccessibleName(new RegExp(t('booking.seat.free')));

  await page.getByRole('button', { name: t('booking.retake', { seats: format.seats(['3A']) }) }).click();
  await expect(payButton(visit)).toBeVisible();
  expect((await api.call(listBookings, { query: {} })).items).toMatchObject([
    { status: 'pending_payment', seats: ['3A'] },
    { status: 'expired' },
  ]);
});

test('on a weak network taps show at once, one hold is in flight, a lost answer is retried and the latest wins', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api);
  const visit = await open({ path: seatsPath(trip) });
  const sent: string[][] = [];
  let loseFirstAnswer = () => {};
  const lost = new Promise<void>((resolve) => (loseFirstAnswer = resolve));
  await visit.page.route('**/holds', async (route) => {
    if (sent.push((route.request().postDataJSON() as { seats: string[] }).seats) > 1) return route.continue();
    await route.fetch();
    await lost;
    await route.abort();
  });
  for (const code of ['3A', '3B', '4A', '3A']) await seat(visit, code).click();
  await expect(visit.page.getByRole('checkbox', { checked: true })).toHaveText(['3B', '4A']);
  expect(sent).toEqual([['3A']]);
  loseFirstAnswer();

  await continueToCheckout(visit);
  expect(sent).toEqual([['3A'], ['3B', '4A']]);
  await visit.page.route('**/checkouts/*', (route) => route.abort(), { times: 1 });
  await visit.page.waitForEvent('requestfailed');
  await expect(payButton(visit)).toBeEnabled();
});

test('a party gets seats together in one tap, and finds them again as its own; an unchanged poll is a 304', async ({
  demo,
  open,
}) => {
  const trip = await publishTrip((await demo.account('20000001')).api, { layout: { rows: 2, cols: 4, blocked: [] } });
  await (await demo.account()).api.call(holdSeats, { body: { tripId: trip.id, seats: ['1A', '1B', '1C'] } });
  const { page, t } = await open({ path: seatsPath(trip, 5) });
  await page.getByRole('button', { name: t('booking.together', { count: 5 }) }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['1D', '2A', '2B', '2C', '2D']);
  expect((await page.waitForResponse('**/trips/*/seats')).status()).toBe(304);
});

test('a traveller with a foreign number learns before the hold what paying takes', async ({ demo, open }) => {
  const trip = await publishTrip((await demo.account('20000001')).api);
  const { page, t, format } = await open({ as: '+33612345678', path: seatsPath(trip) });
  await expect(page.getByText(t('booking.foreign.title'))).toBeVisible();
  await expect(page.getByText(trip.departurePoint)).toBeVisible();
  await expect(page.getByText(format.phone(trip.carrier.phone))).toBeVisible();
});

test('a visitor’s family gets seats that are sold on the rest of the road, and loses nothing to signing in', async ({
  demo,
  openSignedOut,
}) => {
  const stops = WITH_STOPS.stops.map((stop) => ({ ...stop, place: 'Marché', placeAr: 'السوق الكبير' }));
  const trip = await publishTrip((await demo.account('20000001')).api, { ...WITH_STOPS, stops, childPercent: 50 });
  await bookSeats((await demo.account()).api, trip.id, ['9A', '9B', '9D'], { dest: 'aleg' });
  const visit = await openSignedOut({
    language: 'ar',
    path: `${seatsPath(trip, 3)}&children=1&infants=1&origin=aleg&dest=kiffa&lang=ar`,
    viewport: { width: 360, height: 640 },
  });
  const { page, t, format } = visit;
  await expect(seat(visit, '9A')).toBeEnabled();
  await expect(seat(visit, '9A')).not.toBeInViewport();
  await button(visit, t('booking.together', { count: 3 })).click();
  await askForCode(visit, demo.freshPhone());
  await typeCode(visit);
  await giveName(visit, 'Visiteuse Fictive');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['9A', '9B', '9D']);
  await expect(seat(visit, '9A')).toBeInViewport({ ratio: 1 });

  await seat(visit, '9D').click();
  await button(visit, t('common.continue')).click();
  await expect(page.getByRole('dialog')).toContainText(t('booking.noSeat', { count: 1 }));
  await button(visit, t('booking.pickTheRest')).click();
  await seat(visit, '9E').click();
  await continueToCheckout(visit);
  await expect(payButton(visit)).toContainText(format.money(1250));
  const times = `${t('common.seats', { count: 1 })} × ${format.money(250)}`;
  await expect(shown(visit, t('checkout.line.child_seats', { times }))).toBeVisible();

  await payForTicket(visit);
  const leaves = format.time(plusMinutes(trip.departAt, 230));
  const ages = [t('booking.passengers.child'), t('booking.passengers.infant')];
  for (const words of [leaves, format.town('aleg'), 'السوق الكبير', trip.carrier.nameAr!, ...ages])
    await expect(shown(visit, words).first()).toBeVisible();
});
