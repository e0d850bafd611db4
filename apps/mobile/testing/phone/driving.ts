import { editTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { getTracking, reportPositions } from '@intercity/core/contract/transport/tracking';
import { plusMinutes } from '@intercity/core/rules/time';
import notifee from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { LOCATION_TASK } from '@/features/transport/drive/location-updates';
import { useDrive } from '@/features/transport/drive/position-buffer';
import { publishTrip } from '../../../api/testing/purchases';
import { launchApp } from '../app';
import { system } from '../system';
import { CARRIER, closeApp, elsewhere, expectText, press, setNetwork, signInHere, t } from './scene';

async function openDriveMode() {
  const office = await elsewhere(CARRIER);
  const trip = await publishTrip(office, { inMinutes: 30 });
  await signInHere(CARRIER);
  launchApp(`/carrier/trips/${trip.id}/drive`);
  const takeOver = () => office.call(reportPositions, { body: { tripId: trip.id, positions: [], takeOver: true } });
  return { office, trip, takeOver, track: () => office.call(getTracking, { params: trip }) };
}

async function start(label = t('drive.start')) {
  await press(label);
  await waitFor(() => expect(useDrive.getState().standing).toBe('heard'));
}

async function giveFix(secondsAgo: number, latitude = 18.1, accuracy = 10) {
  const locations = [
    { timestamp: Date.now() - secondsAgo * 1000, coords: { latitude, longitude: -16, speed: -1, accuracy } },
  ];
  await system.tasks.get(LOCATION_TASK)?.({ data: { locations }, error: null });
}

const alerts = () => jest.mocked(notifee).displayNotification.mock.calls.filter(([{ id }]) => id?.startsWith('drive'));

test('of 10 minutes with the app closed, the 5 offline are kept and sent later, and sharing ends with the trip', async () => {
  const { office, trip, track } = await openDriveMode();
  await start();
  await closeApp();
  const drive = async (fromSecond: number, toSecond: number) => {
    for (let second = fromSecond; second < toSecond; second += 15) await giveFix(800 - second, 18.1 + second / 10_000);
  };
  await drive(0, 300);
  system.hasNetwork = false;
  await drive(300, 600);
  expect(useDrive.getState().unsent).toHaveLength(10);
  expect((await track()).position?.lat).toBeCloseTo(18.127, 4);

  system.hasNetwork = true;
  await drive(600, 601);
  expect(useDrive.getState().unsent).toHaveLength(0);
  await giveFix(100, 18.17, 2000);
  expect(await track()).toMatchObject({ state: 'delayed', position: { lat: 18.16 } });

  await office.call(setTripStatus, { params: trip, body: { status: 'arrived' } });
  await giveFix(0);
  expect(system.isSendingLocations).toBe(false);
});

test('drive mode says when it is not sending, for want of a network or since the trip was put back, and resumes alone', async () => {
  const { office, trip } = await openDriveMode();
  await start();
  await giveFix(90);
  await expectText(t('drive.sharing'));
  setNetwork(false);
  await expectText(t('drive.notSending'));
  setNetwork(true);
  await expectText(t('drive.sharing'));

  await office.call(editTrip, { params: trip, body: { departAt: plusMinutes(trip.departAt, 60) } });
  await giveFix(45);
  await expectText(t('drive.notSending'));
  await office.call(editTrip, { params: trip, body: { departAt: trip.departAt } });
  await giveFix(0);
  await expectText(t('drive.sharing'));
  expect(system.isSendingLocations).toBe(true);
});

test('a second phone is asked before it takes over, and one that is taken over stops and alerts its driver', async () => {
  const { takeOver, track } = await openDriveMode();
  await takeOver();
  await press(t('drive.start'));
  await expectText(t('drive.otherPhone'));
  await start(t('drive.takeOver'));
  await giveFix(40, 18.11);

  await takeOver();
  await giveFix(0, 18.12);
  await expectText(t('drive.taken_over'));
  expect([system.isSendingLocations, alerts().length, (await track()).position?.lat]).toEqual([false, 1, 18.11]);
});

test('a denied or approximate location blocks drive mode with its reason, and ends a drive that is under way', async () => {
  await openDriveMode();
  system.answers.location = false;
  await press(t('drive.start'));
  await expectText(t('drive.denied'));
  await press(t('boarding.openSettings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  system.answers.location = true;
  system.isLocationPrecise = false;
  await press(t('drive.start'));
  await expectText(t('drive.approximate'));
  expect(system.isSendingLocations).toBe(false);

  system.isLocationPrecise = true;
  await start();
  system.isLocationPrecise = false;
  await giveFix(0, 18.1, 3000);
  await expectText(t('drive.interrupted'));
  expect([system.isSendingLocations, alerts().length]).toEqual([false, 1]);
});
