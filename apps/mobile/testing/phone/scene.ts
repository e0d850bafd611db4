import { updateMe } from '@intercity/core/contract/identity/accounts';
import { advanceDemoClock } from '@intercity/core/contract/system';
import { getBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { signIn } from '@/lib/account/lifecycle';
import { closeOfflineCache } from '@/lib/api/offline-cache';
import { send } from '@/lib/api/transport';
import { useSession } from '@/lib/session/store';
import { FORMATS } from '@/locales/formats';
import { translator } from '@/locales/translator';
import type { Client } from '../../../api/testing/client';
import { buyTicket } from '../../../api/testing/purchases';
import { phoneNumber, signInOverHttp } from '../app';
import { system } from '../system';

export const [t, format] = [translator('fr'), FORMATS.fr];
export const [CARRIER, OTHER_CARRIER, AGENCY, AGENT] = ['20000001', '20000002', '30000001', '40000001'];

/** The account on another phone, whose network never fails. */
export async function elsewhere(phone: string): Promise<Client> {
  const headers = { Authorization: `Bearer ${(await signInOverHttp(phone)).accessToken}` };
  const call = async (...[contract, parts = {}]: Parameters<typeof send>): Promise<unknown> =>
    (await send(contract, parts, { headers, adapter: axios.getAdapter('http') })).data;
  return { call } as Client;
}

export async function signInHere(phone: string): Promise<void> {
  await signIn(await signInOverHttp(phone));
}

let serial = 500;

/** Signs a new traveller in on this phone, and gives their other one. */
export async function newTraveller(): Promise<Client> {
  const phone = phoneNumber(++serial);
  const traveller = await elsewhere(phone);
  await traveller.call(updateMe, { body: { name: 'Test Voyageur' } });
  await signInHere(phone);
  return traveller;
}

export async function paidTicket(traveller: Client, tripId: string, seats = ['3A']): Promise<Booking> {
  const params = await buyTicket(traveller, tripId, seats);
  await traveller.call(advanceDemoClock, { body: { advanceMinutes: 0.2 } });
  return waitFor(async () => {
    const booking = await traveller.call(getBooking, { params });
    expect(booking.status).toBe('confirmed');
    return booking;
  });
}

/** Waits for the button to be enabled, as a user would. Of several, the last is that of the sheet on top. */
export async function press(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  await fireEventAsync.press(buttons.at(-1) ?? screen.root);
}

export async function expectText(text: string): Promise<void> {
  expect((await screen.findAllByText(text, { exact: false }))[0]).toBeOnTheScreen();
}

export function setNetwork(isConnected: boolean): void {
  system.hasNetwork = isConnected;
  act(() => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never));
}

/** Leaves the session and the kept answers only in the phone's storage. */
export async function closeApp(): Promise<void> {
  await cleanupAsync();
  closeOfflineCache();
  Object.assign(useSession.getState(), { tokens: null, user: null });
}

export function runPeriodicTasks(): Promise<unknown[]> {
  return Promise.all([...system.periodicTasks].map(async (name) => system.tasks.get(name)?.({})));
}
