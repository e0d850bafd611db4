import { getMe, signOut, updateMe } from '@intercity/core/contract/identity/accounts';
import { expect, it, onTestFinished } from 'vitest';
import { clientOf } from '../../testing/client';
import { startTestApi } from '../../testing/test-api';
import { createApp } from '../server/app';
import { listen } from '../server/listener';
import { RATE_LIMITS } from './rate-limits';

const api = await startTestApi(() => ({ rateLimits: true }));

/** It shares only the database with the first, as another process would. */
async function anotherServer(trustedProxies: string[] = []) {
  const { url, close } = await listen(createApp(api.context, { trustedProxies }), '127.0.0.1', 0);
  onTestFinished(close);
  return url;
}

it('counts a user’s writes across servers, and spares their reads and their neighbours', async () => {
  const [traveller, neighbour] = [await api.traveller(), await api.traveller()];
  const clients = [traveller, clientOf(await anotherServer(), traveller.accessToken)];
  const replies = await Promise.all(
    Array.from({ length: RATE_LIMITS.writesByUser.points + 4 }, (_, turn) =>
      clients[turn % 2].attempt(updateMe, { body: {} }),
    ),
  );
  const refused = replies.filter(({ status }) => status !== 200);
  expect(refused.map(({ code }) => code)).toEqual(Array(4).fill('rate_limited'));
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await traveller.attempt(getMe)).status).toBe(200);
  expect((await neighbour.attempt(updateMe, { body: {} })).status).toBe(200);
});

it('counts by the address that a trusted proxy gives, by network for IPv6, and stores no address', async () => {
  const [proxied, direct] = [await anotherServer(['loopback']), await anotherServer()];
  const write = async (url, address) =>
    (await clientOf(url).attempt(signOut, { body: { refreshToken: '' }, headers: { 'x-forwarded-for': address } }))
      .status;
  await Promise.all([write(proxied, '2001:db8::1'), write(proxied, '192.0.2.1'), write(direct, '192.0.2.8')]);
  await api.context.db.run(`UPDATE rate_limits SET points = $1`, [RATE_LIMITS.writesByAddress.points]);

  expect(await write(proxied, '2001:db8:0:0:1:2:3:4')).toBe(429);
  expect(await write(proxied, '2001:db8:0:1::1')).toBe(200);
  expect(await write(proxied, '192.0.2.1')).toBe(429);
  expect(await write(proxied, '192.0.2.2')).toBe(200);
  expect(await write(direct, '192.0.2.9')).toBe(429);
  expect(JSON.stringify(await api.context.db.many(`SELECT key FROM rate_limits`))).not.toMatch(/192\.0|2001:/);
});
