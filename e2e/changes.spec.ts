import { getMe } from '@intercity/core/contract/identity/accounts';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { getBooking, listBookings, namePassengers, priceBooking } from '@intercity/core/contract/transport/bookings';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { delayTrip } from '@intercity/core/contract/transport/timetable';
import { dayOf, instantAt, plusDays, plusMinutes } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { bookSeats, buyTicket, payOrder, publishTrip } from '../apps/api/testing/purchases';
import {
  button,
  payButton,
  payForTicket,
  seat,
  shown,
  startChange,
  ticketQr,
  travellerWithPoints,
} from './support/buying';
import { expect, test } from './support/fixtures';

for (const [language, destCity] of [
  ['fr', 'chami'],
  ['ar', 'oualata'],
] as const) {
  test(`one of three passengers stays home, and two move to another carrier’s trip in 6 taps (${language})`, async ({
    demo,
    open,
  }) => {
    const account = await travellerWithPoints(demo);
    const day = plusDays(dayOf(await demo.now()), 5);
    const route = { originCity: 'selibaby', destCity };
    const first = await publishTrip((await demo.account('20000001')).api, {
      ...route,
      departAt: instantAt(day, '07:00'),
    });
    const departAt = instantAt(plusDays(day, 1), '09:00');
    const other = await publishTrip((await demo.account('20000002')).api, { ...route, departAt });
    const { id } = await buyTicket(account.api, first.id, ['3A', '3B', '3D']);
    await demo.advance(1);
    const passengers = [
      { seat: '3A', name: 'Test Mère', idNumber: '111' },
      { seat: '3B', name: 'Test Oncle', idNumber: '222' },
      { seat: '3D', name: 'Test Fille', idNumber: '333' },
    ];
    await account.api.call(namePassengers, { params: { id }, body: { passengers } });

    const visit = await open({ as: account, language, path: `/traveller/ticket/${id}` });
    const { page, t, format, api } = visit;
    await startChange(visit, t('ticket.change.passengers'));
    await page.getByRole('checkbox', { name: 'Test Oncle' }).click();
    await expect(page.getByRole('dialog')).toContainText(
      t('checkout.points.back') + t('common.points', { count: 100 }) + t('ticket.cancel.refund') + format.money(450),
    );
    await button(visit, t('ticket.change.cancelSeats', { seats: format.seats(['3B']) })).click();
    await expect(page.getByRole('dialog')).toBeHidden();

    const taps = [
      button(visit, t('ticket.change.title')),
      button(visit, t('ticket.change.trip')),
      page.getByRole('tab', { name: format.weekday(departAt) }),
      page
        .getByRole('group', { name: format.company(other.carrier) })
        .filter({ hasText: t('search.difference.none') })
        .getByRole('button')
        .first(),
      button(visit, t('common.continue')),
      button(visit, t('checkout.change.confirm')),
    ];
    for (const target of taps) await target.click();
    await expect(ticketQr(visit)).toBeVisible();
    await expect(shown(visit, format.company(other.carrier)).first()).toBeVisible();

    const [changed, old] = (await api.call(listBookings, { query: {} })).items;
    expect(changed).toMatchObject({
      status: 'confirmed',
      tripId: other.id,
      keptMRU: '900',
      passengers: [
        { name: 'Test Mère', idNumber: '111' },
        { name: 'Test Fille', idNumber: '333' },
      ],
    });
    expect(old).toMatchObject({ id, replacedById: changed!.id });
    expect((await api.call(getMe)).loyaltyPoints).toBe(100 + 9);
    expect((await api.call(listPayments, { query: {} })).items[0]).toMatchObject({
      amountMRU: '1350',
      refundedMRU: '450',
    });

    await button(visit, t('checkout.receipt.title')).click();
    await expect(shown(visit, t('checkout.refund.paid', { amount: format.money(450) }))).toBeVisible();
    await expect(button(visit, format.company(first.carrier))).toContainText(
      t('checkout.receipt.carried') + format.money(900),
    );
    await expect(button(visit, t('checkout.receipt.carriedHere'))).toContainText(format.company(other.carrier));
  });
}

test('a passenger moves seat, keeps the ticket through a refused change, and sees a delay on it and on Home', async ({
  demo,
  open,
}) => {
  const carrier = (await demo.account('20000001')).api;
  const [trip, dearer] = [
    await publishTrip(carrier, { pickupZone: [...NOUAKCHOTT_PICKUP_ZONE], pickupFeeMRU: 0 }),
    await publishTrip(carrier, { fareMRU: 700, inMinutes: 6000 }),
  ];
  const account = await demo.account();
  const { id } = await bookSeats(account.api, trip.id, ['3A']);
  await payOrder(
    account.api,
    await account.api.call(priceBooking, { body: { bookingId: id, pickupPoint: { lat: 18.075, lng: -15.94 } } }),
  );
  await demo.advance(1);
  const visit = await open({ as: account, path: `/traveller/ticket/${id}` });
  const { page, t, format, api } = visit;
  await startChange(visit, t('ticket.change.seat'));
  await seat(visit, '5E').click();
  await expect(shown(visit, '3A → 5E')).toBeVisible();
  await button(visit, t('checkout.change.confirm')).click();
  await expect(ticketQr(visit)).toBeVisible();

  const change = await bookSeats(api, dearer.id, ['4A'], { replaces: id });
  await page.goto(`/app/traveller/checkout/${change.id}`);
  await expect(payButton(visit)).toContainText(format.money(200));
  await expect(shown(visit, t('booking.pickup.notCarried'))).toBeVisible();
  const walletPhone = page.getByRole('textbox', { name: t('checkout.walletPhone') });
  await walletPhone.fill('36123450');
  await payButton(visit).click();
  await expect(shown(visit, t('checkout.ended.nothingTaken'))).toBeVisible();
  expect(await api.call(getBooking, { params: { id } })).toMatchObject({ status: 'confirmed', seats: ['5E'] });
  await walletPhone.fill('36123456');
  await payForTicket(visit);

  await carrier.call(delayTrip, { params: dearer, body: { minutes: 90, reason: 'breakdown' } });
  const [published, expected] = [0, 90].map((minutes) => format.time(plusMinutes(dearer.departAt, minutes)));
  await page.goto('/app/');
  await button(visit, t('ticket.delay.expected', { time: expected }))
    .filter({ hasText: published })
    .click();
  await expect(shown(visit, t('ticket.delay.times', { published, expected }))).toBeVisible();
  await expect(shown(visit, 'Panne')).toBeVisible();
  await button(visit, t('ticket.change.title')).click();
  await expect(button(visit, t('ticket.change.trip'))).toContainText(t('ticket.cancel.untilItLeaves'));
});

test('a counter ticket opens in its buyer’s account, and offers no change', async ({ demo, open }) => {
  const [carrier, account] = [(await demo.account('20000001')).api, await demo.account()];
  const body = { seats: ['3A'], name: account.user.name, phone: account.user.phone };
  const { id } = await carrier.call(sellAtCounter, { params: await publishTrip(carrier), body });
  const visit = await open({ as: account, path: `/traveller/ticket/${id}` });
  await expect(ticketQr(visit)).toBeVisible();
  await expect(shown(visit, visit.t('ticket.whyNot.counter'))).toBeVisible();
  for (const action of ['ticket.change.title', 'ticket.cancel.action', 'booking.passengers.title'] as const)
    await expect(button(visit, visit.t(action))).toHaveCount(0);
});
