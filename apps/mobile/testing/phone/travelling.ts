import { listRentals } from '@intercity/core/contract/rental/rentals';
import { listBookings } from '@intercity/core/contract/transport/bookings';
import { dayOf, instantAt, plusDays } from '@intercity/core/rules/time';
import { NOUAKCHOTT_PICKUP_ZONE } from '@intercity/core/rules/towns';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform, Share } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import { boundsOf } from '@/components/map/viewport';
import { serverNow } from '@/lib/clock';
import { redirectSystemPath } from '@/shell/incoming-links';
import { publishTrip } from '../../../api/testing/purchases';
import { publishVehicle } from '../../../api/testing/vehicles';
import { launchApp } from '../app';
import { turnPicker } from '../pickers';
import { system } from '../system';
import {
  AGENCY,
  CARRIER,
  elsewhere,
  expectText,
  format,
  newTraveller,
  OTHER_CARRIER,
  paidTicket,
  press,
  t,
} from './scene';

const { centre } = boundsOf(NOUAKCHOTT_PICKUP_ZONE);

async function gesture(name: string, steps: object[]) {
  // The library takes up the last render's callbacks a moment after it.
  await new Promise(setImmediate);
  act(() => fireGestureHandler(getByGestureTestId(name), [{ state: State.BEGAN }, ...steps]));
}

/** iOS has the system's map. Android, with no Google key, has the bundled one: it is dragged west, and tapped in its middle. */
async function pinEastOfCentre() {
  const map = screen.getByLabelText(t('booking.pickup.map'), { exact: false });
  if (Platform.OS === 'ios')
    return fireEvent.press(map, {
      nativeEvent: { coordinate: { latitude: centre.lat, longitude: centre.lng + 0.02 } },
    });
  fireEvent(map.findAll(({ props }) => 'onLayout' in props)[0] ?? map, 'layout', {
    nativeEvent: { layout: { width: 350 } },
  });
  const { height } = map.findByType(Svg).props as { height: number };
  const steps = [
    { x: 175, y: 0, translationX: 0 },
    { x: 135, y: 0, translationX: -40 },
  ];
  await gesture('map drag', steps);
  await gesture('map tap', [{ x: 175, y: height / 2 }]);
}

async function chooseTrip(carrierName: string) {
  const card = (await screen.findAllByLabelText(carrierName, { exact: false }))[0];
  fireEvent.press(card?.findAll(({ props }) => props.role === 'button')[0] ?? screen.root);
}

test('acceptance 5: from a shared link, a seat and a pick-up placed by hand are paid for, and the ticket has its QR', async () => {
  const pickup = { pickupZone: [...NOUAKCHOTT_PICKUP_ZONE], pickupFeeMRU: 100 };
  const inMinutes = Platform.OS === 'ios' ? 3000 : 6000;
  const trip = await publishTrip(await elsewhere(CARRIER), { destCity: 'oualata', fareMRU: 400, inMinutes, ...pickup });
  const traveller = await newTraveller();
  launchApp(
    redirectSystemPath({ path: `https://intercity.example/go/nouakchott/oualata/${dayOf(trip.departAt)}?lang=fr` }),
  );
  await chooseTrip(trip.carrier.name);
  fireEvent.press(await screen.findByRole('checkbox', { name: / 3A,/ }));
  await press(t('common.continue'));
  await press(new RegExp(t('booking.pickup.title')));

  const locate = await screen.findByText(t('booking.pickup.locate'));
  const confirm = t('booking.pickup.confirm', { fee: format.money(100) });
  system.isLocationPrecise = false;
  for (const [isAllowed, notice] of [
    [false, t('common.location.denied')],
    [true, t('map.approximate')],
  ] as const) {
    system.answers.location = isAllowed;
    fireEvent.press(locate);
    await expectText(notice);
    expect(screen.getByRole('button', { name: confirm })).toBeDisabled();
  }
  await pinEastOfCentre();
  await press(confirm);
  await press(t('checkout.pay', { amount: format.money(500) }));

  expect(await screen.findByLabelText(t('ticket.qr'))).toBeOnTheScreen();
  const [booking] = (await traveller.call(listBookings, { query: {} })).items;
  expect(booking).toMatchObject({ status: 'confirmed', seats: ['3A'], totalMRU: '500' });
  expect(booking?.pickupPoint?.lng).toBeGreaterThan(centre.lng + 0.01);
  const code = groupTicketCode(String(booking?.code));
  await expectText(code);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press(t('common.share'));
  expect(share.mock.lastCall?.[0].message).toContain(code);
  jest.mocked(Linking).openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await press(new RegExp(t('ticket.call', { name: '' }).trim()));
  await expectText(t('alerts.noApp'));
});

test('one of two passengers stays home, and the other changes to another carrier’s trip', async () => {
  const day = plusDays(dayOf(serverNow()), Platform.OS === 'ios' ? 5 : 6);
  const publish = async (staff: string, time: string) =>
    publishTrip(await elsewhere(staff), { originCity: 'selibaby', destCity: 'chami', departAt: instantAt(day, time) });
  const [first, other] = [await publish(CARRIER, '07:00'), await publish(OTHER_CARRIER, '15:00')];
  const traveller = await newTraveller();
  const { id } = await paidTicket(traveller, first.id, ['3A', '3B']);
  launchApp(`/traveller/ticket/${id}`);

  await press(t('ticket.change.title'));
  await press(new RegExp(t('ticket.change.passengers')));
  fireEvent.press(screen.getByRole('checkbox', { name: new RegExp(t('ticket.passenger', { number: 2 })) }));
  await press(t('ticket.change.cancelSeats', { seats: format.seats(['3B']) }));
  await expectText(t('ticket.change.cancelled', { seats: format.seats(['3B']) }));
  await press(t('ticket.change.title'));
  await press(new RegExp(t('ticket.change.trip')));
  await chooseTrip(other.carrier.name);
  await press(t('common.continue'));
  await press(t('checkout.change.confirm'));

  expect(await screen.findByLabelText(t('ticket.qr'))).toBeOnTheScreen();
  const [changed, old] = (await traveller.call(listBookings, { query: {} })).items;
  expect(changed).toMatchObject({ status: 'confirmed', tripId: other.id, keptMRU: '500' });
  expect(old).toMatchObject({ id, replacedById: changed?.id, refundedMRU: '500' });
});

test('a vehicle is rented until a day chosen in the system’s picker, and paid for', async () => {
  const vehicle = await publishVehicle(await elsewhere(AGENCY), { instantBooking: true });
  const traveller = await newTraveller();
  const inDays = (days: number) => instantAt(plusDays(dayOf(serverNow()), days), '09:00');
  launchApp(`/traveller/vehicles/${vehicle.id}?start=${inDays(5)}&end=${inDays(6)}`);
  await press(new RegExp(t('rental.period.change')));
  await press(new RegExp(`^${t('rental.period.return')}:`));
  turnPicker(new Date(`${dayOf(inDays(8))}T23:30:00`));
  await press(t('rental.period.apply'));
  await press(t('rental.vehicle.reserve'));
  await press(t('rental.request.book'));
  await press(t('checkout.pay', { amount: format.money(9000) }));

  await expectText(t('checkout.receipt.title'));
  const { items } = await traveller.call(listRentals, { query: {} });
  expect(items).toMatchObject([{ status: 'confirmed', start: inDays(5), end: inDays(8), totalMRU: '9000' }]);
});
