import { getMe } from '@intercity/core/contract/identity/accounts';
import { listBookings } from '@intercity/core/contract/transport/bookings';
import { listPayments } from '@intercity/core/contract/sales/payments';
import { phoneNumber, signInOverHttp } from '@/testing/app';
import { ApiError } from '../api/api-error';
import { cacheAnswer, cachedAnswer, keyOf, queryClient } from '../api/cache';
import { api } from '../api/client';
import { closeOfflineCache } from '../api/offline-cache';
import * as transport from '../api/transport';
import { restoreSession, signIn } from './lifecycle';
import { useSession } from '../session/store';

const ALL = { query: {} };
const KEPT_ANSWER = { items: [], nextCursor: 'kept' };
const realSend = transport.send;
const threePolls = () => Promise.allSettled([api(getMe, {}), api(listBookings, ALL), api(listPayments, ALL)]);

async function signInWithSpentToken(phone: string) {
  await signIn({ ...(await signInOverHttp(phone)), accessToken: 'expired' });
  cacheAnswer(listPayments, ALL, KEPT_ANSWER, { keep: true });
}

async function restart() {
  closeOfflineCache();
  useSession.setState({ tokens: null, user: null });
  await restoreSession();
}

afterEach(() => {
  jest.restoreAllMocks();
  closeOfflineCache();
});

test('three polls refused together share one refresh, and all succeed', async () => {
  await signInWithSpentToken(phoneNumber(200));
  const send = jest.spyOn(transport, 'send');
  expect((await threePolls()).map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
  const paths = send.mock.calls.map(([call]) => call.path).sort();
  expect(paths).toEqual(['/auth/refresh', '/bookings', '/bookings', '/me', '/me', '/payments', '/payments']);
});

test('when the answer to a refresh is lost, the session and the kept tickets stay', async () => {
  await signInWithSpentToken(phoneNumber(201));
  const send = jest.spyOn(transport, 'send').mockImplementation(async (call, ...rest) => {
    const answer = await realSend(call, ...rest);
    if (call.path === '/auth/refresh') throw new ApiError('network');
    return answer;
  });
  expect((await threePolls()).map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
  send.mockRestore();

  await restart();
  expect(cachedAnswer(listPayments, ALL)).toEqual(KEPT_ANSWER);
  expect((await api(getMe, {})).phone).toBe(`+222${phoneNumber(201)}`);
});

test('a kept answer that is removed does not come back after a restart', async () => {
  await signInWithSpentToken(phoneNumber(204));
  queryClient.removeQueries({ queryKey: keyOf(listPayments, ALL) });
  await restart();
  expect(cachedAnswer(listPayments, ALL)).toBeUndefined();
});

test('kept answers outlive an expired session and a restart, and go when someone else signs in', async () => {
  const owner = await signInOverHttp(phoneNumber(202));
  await signIn({ ...owner, accessToken: 'expired', refreshToken: 'expired' });
  cacheAnswer(listPayments, ALL, KEPT_ANSWER, { keep: true });
  await expect(api(getMe, {})).rejects.toMatchObject({ code: 'session_ended' });
  await restart();
  expect(useSession.getState()).toMatchObject({ tokens: null, user: { id: owner.user.id } });
  expect(cachedAnswer(listPayments, ALL)).toEqual(KEPT_ANSWER);
  await signIn(owner);
  expect(cachedAnswer(listPayments, ALL)).toEqual(KEPT_ANSWER);

  await signIn(await signInOverHttp(phoneNumber(203)));
  expect(cachedAnswer(listPayments, ALL)).toBeUndefined();
  await signIn(await signInOverHttp(phoneNumber(202)));
  expect(cachedAnswer(listPayments, ALL)).toBeUndefined();
});
