import { getManifest } from '@intercity/core/contract/transport/boarding';
import { sellAtCounter } from '@intercity/core/contract/transport/counter';
import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import { getTracking } from '@intercity/core/contract/transport/tracking';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { plusMinutes } from '@intercity/core/rules/time';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { ApiError } from '@/lib/api/api-error';
import { queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import * as transport from '@/lib/api/transport';
import { serverNow } from '@/lib/clock';
import { markOnline } from '@/lib/online';
import { signIn, signOut } from '@/lib/account/lifecycle';
import { useSession } from '@/lib/session/store';
import { signInOverHttp } from '@/testing/app';
import { checkpointHtml } from '../boarding/checkpoint-list';
import { sendScans, useScanQueue } from '../boarding/scan-queue';
import { useTicketCheck } from '../boarding/use-ticket-check';
import { startDriving } from '../drive/drive-mode';
import '../drive/location-task';
import { sendPositions, useDrive } from '../drive/position-buffer';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  requestForegroundPermissionsAsync: () => Promise.resolve({ status: 'granted', granted: true }),
  getForegroundPermissionsAsync: () => Promise.resolve({ status: 'granted', granted: true }),
  hasServicesEnabledAsync: () => Promise.resolve(true),
  hasStartedLocationUpdatesAsync: () => Promise.resolve(true),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const locationTask = jest.mocked(defineTask).mock.calls[0]?.[1] as (body: object) => Promise<void>;
const signInAs = async (phone: string) => signIn(await signInOverHttp(phone));

afterAll(() => queryClient.clear());

function loseNetwork() {
  const send = jest.spyOn(transport, 'send').mockRejectedValue(new ApiError('network'));
  return () => {
    send.mockRestore();
    markOnline();
  };
}

async function tripWithTicket(name = 'Client fictif') {
  await signInAs('20000001');
  const towns = { originCity: 'nouakchott', destCity: 'chami' };
  const { id } = await api(createTrip, {
    body: {
      ...towns,
      departAt: plusMinutes(serverNow(), 30),
      durationMin: 200,
      fareMRU: 400,
      layout: LAYOUT_TEMPLATES.coach41,
    },
  });
  const { code } = await api(sellAtCounter, { params: { id }, body: { seats: ['3A'], name } });
  return { params: { id }, code, manifest: await api(getManifest, { params: { id } }) };
}

test('case 14: one ticket reported 30 times gives one green result that stays, and its scan outlives a sign-out', async () => {
  const { params, code, manifest } = await tripWithTicket();
  const regainNetwork = loseNetwork();
  const { result } = renderHook(() => useTicketCheck(manifest));
  for (let frame = 0; frame < 30; frame++) await act(() => Promise.resolve(result.current.present({ code })));
  await waitFor(() => expect(result.current.check).toMatchObject({ result: 'boarded', seats: ['3A'] }));
  expect(useScanQueue.getState().scans).toMatchObject([{ answer: null }]);

  await signOut();
  regainNetwork();
  await signInAs('20000002');
  await sendScans();
  expect(useScanQueue.getState().scans).toMatchObject([{ answer: null }]);
  await signInAs('20000001');
  await sendScans();
  expect(await api(getManifest, { params })).toMatchObject({ boardedCount: 1, passengers: [{ duplicateScans: [] }] });
});

test('case 15: of 10 minutes with the screen locked, the 5 offline are kept and sent later, with their own age', async () => {
  const { params } = await tripWithTicket();
  expect(await startDriving(params.id, String(useSession.getState().user?.id))).toBeNull();
  const start = Date.now() - 13 * 60_000;
  const drive = async (fromSecond: number, toSecond: number) => {
    for (let second = fromSecond; second < toSecond; second += 15) {
      const coords = { latitude: 18.1 + second / 10_000, longitude: -16, speed: -1 };
      await locationTask({ data: { locations: [{ timestamp: start + second * 1000, coords }] }, error: null });
    }
  };
  await drive(0, 300);
  expect(useDrive.getState().unsent).toHaveLength(0);
  const regainNetwork = loseNetwork();
  await drive(300, 600);
  expect(useDrive.getState().unsent).toHaveLength(10);

  regainNetwork();
  await sendPositions();
  expect(useDrive.getState().unsent).toHaveLength(0);
  expect(await api(getTracking, { params })).toMatchObject({ state: 'delayed', position: { lat: 18.1 + 0.057 } });

  await api(setTripStatus, { params, body: { status: 'arrived' } });
  await drive(700, 701);
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
});

test('a name stays text in the printed list', async () => {
  const { manifest } = await tripWithTicket('<b>A & B');
  expect(checkpointHtml(manifest, 'en')).toContain('<td>&#60;b&#62;A &#38; B</td>');
});
