import { updateMe } from '@intercity/core/contract/identity/accounts';
import { listBookings } from '@intercity/core/contract/transport/bookings';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { plusMinutes } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { setLanguage } from '@/lib/i18n/language';
import { signIn } from '@/lib/account/lifecycle';
import { FORMATS } from '@/locales/formats';
import { translator } from '@/locales/translator';
import { launchApp, phoneNumber, signInOverHttp } from '@/testing/app';

const t = translator('fr');
const press = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

afterAll(() => queryClient.clear());

test('acceptance 5: a seat and a home pick-up are paid for, and the ticket shows its QR code', async () => {
  await signIn(await signInOverHttp('20000001'));
  const trip = await api(createTrip, {
    body: {
      originCity: 'nouakchott',
      destCity: 'chami',
      departAt: plusMinutes(serverNow(), 3000),
      durationMin: 200,
      fareMRU: 400,
      layout: LAYOUT_TEMPLATES.minibus14,
      pickupZone: [...NOUAKCHOTT_PICKUP_ZONE],
      pickupFeeMRU: 100,
    },
  });
  const traveller = await signInOverHttp(phoneNumber(200));
  await signIn(traveller);
  await signIn({ ...traveller, user: await api(updateMe, { body: { name: 'Test Voyageur' } }) });
  setLanguage('fr');
  launchApp(`/traveller/trips/${trip.id}/seats`);

  fireEvent.press(await screen.findByRole('checkbox', { name: / 3A,/ }));
  await press(t('common.continue'));
  await press(new RegExp(t('booking.pickup.title')));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Ksar' }));
  expect(screen.getByLabelText(t('booking.pickup.map'), { exact: false })).toBeOnTheScreen();
  await press(t('booking.pickup.confirm', { fee: FORMATS.fr.money(100) }));
  await press(t('checkout.pay', { amount: FORMATS.fr.money(500) }));

  expect(await screen.findByLabelText(t('ticket.qr'))).toBeOnTheScreen();
  const [booking] = (await api(listBookings, { query: {} })).items;
  expect(booking).toMatchObject({ status: 'confirmed', seats: ['3A'], totalMRU: '500' });
  expect(screen.getByText(groupTicketCode(String(booking?.code)))).toBeOnTheScreen();
});
