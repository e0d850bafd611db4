import { updateMe } from '@intercity/core/contract/identity/accounts';
import { getSeatMap, holdSeats } from '@intercity/core/contract/transport/bookings';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getPayment, startPayment } from '@intercity/core/contract/sales/payments';
import { searchTrips } from '@intercity/core/contract/transport/search';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import notifee, { EventType, type TimestampTrigger } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { invalidate, queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';
import { setLanguage } from '@/lib/i18n/language';
import { signIn, signOut } from '@/lib/account/lifecycle';
import { translator } from '@/locales/translator';
import { launchApp, phoneNumber, signInOverHttp } from '@/testing/app';

const t = translator('fr');
const system = jest.mocked(notifee);

afterAll(() => queryClient.clear());

async function buyTicket() {
  const query = { origin: 'nouakchott', dest: 'nouadhibou', date: plusDays(dayOf(serverNow()), 5), pax: '2' };
  const trip = (await api(searchTrips, { query })).items.at(Platform.OS === 'ios' ? 0 : -1);
  const tripId = String(trip?.id);
  const free = (await api(getSeatMap, { params: { id: tripId } })).seats.find(({ state }) => state === 'free');
  const targetId = String((await api(holdSeats, { body: { tripId, seats: [String(free?.code)] } })).bookingId);
  const { id } = await api(startPayment, {
    body: { targetType: 'booking', targetId, wallet: 'bankily', walletPhone: '36123451' },
  });
  await waitFor(async () => expect((await api(getPayment, { params: { id } })).status).toBe('succeeded'), {
    interval: 500,
  });
  return String(trip?.departAt);
}

test('a new ticket raises one alert that opens it, and a reminder that the toggle and signing out take away', async () => {
  setLanguage('fr');
  await signIn(await signInOverHttp(phoneNumber(800)));
  await api(updateMe, { body: { name: 'Test Voyageur' } });
  await signIn(await signInOverHttp(phoneNumber(800)));
  launchApp('/traveller/profile');
  const toggle = await screen.findByRole('switch', { name: new RegExp(t('profile.alerts.trip')) });
  await waitFor(() => expect(queryClient.getQueriesData({ queryKey: [listNotifications.path] })[0]?.[1]).toBeDefined());

  const departAt = await buyTicket();
  await act(() => invalidate(listNotifications));
  await waitFor(() => expect(system.createTriggerNotification).toHaveBeenCalled());
  const [reminder, trigger] = system.createTriggerNotification.mock.calls[0] ?? [];
  expect((Date.parse(departAt) - (trigger as TimestampTrigger).timestamp) / 60_000).toBeCloseTo(120, 0);
  expect(reminder?.title).toContain(departAt.slice(11, 16));
  expect(system.displayNotification.mock.calls).toMatchObject([[{ title: 'Votre billet est prêt' }]]);

  system.getTriggerNotificationIds.mockResolvedValue([String(reminder?.id)]);
  fireEvent.press(toggle);
  await waitFor(() => expect(system.cancelTriggerNotifications).toHaveBeenCalledWith([reminder?.id]));

  const notification = system.displayNotification.mock.calls[0]?.[0];
  act(() => system.onForegroundEvent.mock.calls[0]?.[0]({ type: EventType.PRESS, detail: { notification } }));
  expect(await screen.findByText(t('ticket.show'))).toBeOnTheScreen();
  await waitFor(async () => expect((await api(listNotifications, { query: {} })).unreadCount).toBe(0));
  expect(system.displayNotification).toHaveBeenCalledTimes(1);

  await act(signOut);
  await waitFor(() => expect(system.cancelAllNotifications).toHaveBeenCalled());
});
