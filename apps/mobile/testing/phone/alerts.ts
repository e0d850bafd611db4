import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { delayTrip } from '@intercity/core/contract/transport/timetable';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import notifee, { AlarmType, EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { AppState, Linking } from 'react-native';
import { serverNow } from '@/lib/clock';
import { publishTrip } from '../../../api/testing/purchases';
import { launchApp } from '../app';
import { system } from '../system';
import {
  CARRIER,
  closeApp,
  elsewhere,
  expectText,
  format,
  newTraveller,
  paidTicket,
  press,
  runPeriodicTasks,
  t,
} from './scene';

const library = jest.mocked(notifee);
// The app's entry file has registered these, before any screen.
const [onForegroundEvent] = library.onForegroundEvent.mock.lastCall ?? [];
const appStateListeners = jest.mocked(AppState).addEventListener.mock.calls.map(([, listener]) => listener);

const shown = () => library.displayNotification.mock.calls.map(([notification]) => notification);

function comeBackToApp() {
  for (const state of ['background', 'active'] as const)
    act(() => appStateListeners.forEach((listener) => listener(state)));
}

/** Each with its minutes before a departure, by the server's clock. */
function remindersFor(departAt: Instant) {
  const departure = Date.now() + Date.parse(departAt) - Date.parse(serverNow());
  return [...system.scheduled.values()].map(({ title, timestamp, alarmManager }) => ({
    title,
    minutesBefore: Math.round((departure - timestamp) / 60_000),
    alarm: alarmManager.type,
  }));
}

const reminder = (departAt: Instant, alarm = AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE) => ({
  title: t('profile.inbox.reminder', { time: format.time(departAt) }),
  minutesBefore: 120,
  alarm,
});

async function ticketBoughtElsewhere() {
  const [carrier, traveller] = [await elsewhere(CARRIER), await newTraveller()];
  const trip = await publishTrip(carrier);
  await runPeriodicTasks();
  await closeApp();
  const { id } = await paidTicket(traveller, trip.id);
  const delay = (minutes: number) => carrier.call(delayTrip, { params: trip, body: { minutes } });
  return { id, traveller, delay, departAt: trip.departAt };
}

test('with the app closed, news is shown once, and the kept ticket and its reminder follow a delay', async () => {
  const { id, delay, departAt } = await ticketBoughtElsewhere();
  expect(await runPeriodicTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(shown()).toMatchObject([{ title: 'Votre billet est prêt', ios: { sound: 'default' } }]);
  expect(library.createChannel.mock.lastCall).toMatchObject([{ sound: 'default' }]);
  expect(remindersFor(departAt)).toEqual([reminder(departAt)]);

  await delay(90);
  system.hasNetwork = false;
  await closeApp();
  expect(await runPeriodicTasks()).toEqual([BackgroundTaskResult.Failed]);
  expect(remindersFor(departAt)).toEqual([reminder(departAt)]);
  system.hasNetwork = true;
  for (let run = 0; run < 2; run++) {
    await closeApp();
    await runPeriodicTasks();
  }
  const expected = plusMinutes(departAt, 90);
  expect(shown()).toHaveLength(2);
  expect(remindersFor(expected)).toEqual([reminder(expected)]);

  await closeApp();
  system.hasNetwork = false;
  library.getInitialNotification.mockResolvedValueOnce({ notification: shown()[1] ?? {}, pressAction: { id } });
  launchApp('/traveller/profile');
  await expectText(t('ticket.delay.times', { expected: format.time(expected), published: format.time(departAt) }));
  expect(screen.getByLabelText(t('ticket.qr'))).toBeOnTheScreen();
});

test('with the app open, an alert opens its ticket and marks itself read, and the toggle takes the reminder away', async () => {
  const { traveller, departAt } = await ticketBoughtElsewhere();
  launchApp('/traveller/profile');
  await waitFor(() => expect(remindersFor(departAt)).toEqual([reminder(departAt)]));
  fireEvent.press(await screen.findByRole('switch', { name: new RegExp(t('profile.alerts.trip')) }));
  await waitFor(() => expect(remindersFor(departAt)).toEqual([]));

  await waitFor(() => expect(shown()).toHaveLength(1));
  act(() => onForegroundEvent?.({ type: EventType.PRESS, detail: { notification: shown()[0] } }));
  await expectText(t('ticket.show'));
  await waitFor(async () => expect((await traveller.call(listNotifications, { query: {} })).unreadCount).toBe(0));
  await runPeriodicTasks();
  expect(shown()).toHaveLength(1);
  expect(remindersFor(departAt)).toEqual([]);
});

test('with notifications or exact alarms denied, the list has the news and leads to each setting in turn', async () => {
  system.answers.notifications = system.allowsExactAlarms = false;
  const { departAt } = await ticketBoughtElsewhere();
  launchApp('/notifications');
  await expectText('Votre billet est prêt');
  await waitFor(() => expect(remindersFor(departAt)).toEqual([reminder(departAt, AlarmType.SET_AND_ALLOW_WHILE_IDLE)]));
  await press(new RegExp(t('alerts.off')));
  expect(Linking.openSettings).toHaveBeenCalled();

  system.answers.notifications = true;
  comeBackToApp();
  await press(new RegExp(t('alerts.late')));
  expect(library.openAlarmPermissionSettings).toHaveBeenCalled();
  system.allowsExactAlarms = true;
  comeBackToApp();
  await waitFor(() => expect(remindersFor(departAt)).toEqual([reminder(departAt)]));
  await waitFor(() => expect(screen.queryAllByText(t('alerts.late')).length).toBe(0));
});
