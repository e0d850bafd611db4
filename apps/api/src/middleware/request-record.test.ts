import { getMe, verifyCode } from '@intercity/core/contract/identity/accounts';
import { expect, it } from 'vitest';
import { startRealWalletApi } from '../../testing/real-wallets';
import { createLogger } from '../config/logger';

const lines: string[] = [];
const { api, click } = await startRealWalletApi(
  {},
  { log: createLogger('info', { write: (line) => void lines.push(line) }) },
);
const traveller = await api.traveller();

const linesOf = ({ headers }: { headers: Headers }) =>
  lines.map((line) => JSON.parse(line)).filter(({ requestId }) => requestId === headers.get('x-request-id'));

it('each request has one line, with the id that its answer carries, and nothing that the caller sent', async () => {
  const secret = click.settings.CLICK_NOTIFICATION_SECRET!;
  const requests = [
    [await traveller.attempt(getMe, { headers: { 'x-request-id': 'Aicha' } }), { route: '/me', status: 200 }],
    [
      await api.anonymous.attempt(verifyCode, { body: { phone: '36123456', code: '918273' } }),
      { method: 'POST', route: '/auth/otp/verify', status: 401, refusal: 'wrong_code' },
    ],
    [
      await fetch(`${api.url}/wallets/click/notifications/${secret}?mobile=36123456`),
      { route: '/wallets/:wallet/notifications/:secret' },
    ],
    [await fetch(`${api.url}/cities?q=Aicha`), { route: '/cities', ms: expect.any(Number) }],
    [await fetch(`${api.url}/Aicha/36123456`), { route: 'unknown', status: 404 }],
  ] as const;

  for (const [reply, line] of requests) await expect.poll(() => linesOf(reply)).toMatchObject([line]);
  for (const hidden of [secret, traveller.accessToken, traveller.id, '36123456', '918273', 'Aicha', '127.0.0.1'])
    expect(lines.join()).not.toContain(hidden);
});

it('an unexpected error is logged under its request’s id', async () => {
  await api.context.db.raw('ALTER TABLE sessions RENAME TO mislaid');
  const reply = await traveller.attempt(getMe);
  await expect
    .poll(() => linesOf(reply))
    .toMatchObject([
      { level: 'error', err: { code: '42P01' } },
      { level: 'info', status: 500, refusal: 'internal' },
    ]);
});
