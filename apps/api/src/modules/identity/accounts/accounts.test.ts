import { getMe, refreshSession, requestCode, signOut, verifyCode } from '@intercity/core/contract/identity/accounts';
import { describe, expect, it } from 'vitest';
import { clientOf } from '../../../../testing/client';
import { hasPostgres, startTestApi } from '../../../../testing/test-api';
import { smsCodes } from './sign-in-codes.service';

const [demo, real] = await Promise.all([startTestApi(), startTestApi(() => ({ signInCodes: smsCodes }))]);

const ask = (api, phone, language?) => api.anonymous.attempt(requestCode, { body: { phone, language } });
const verify = (api, phone, code) => api.anonymous.attempt(verifyCode, { body: { phone, code } });
const refresh = (refreshToken) => demo.anonymous.attempt(refreshSession, { body: { refreshToken } });

async function codeSentTo(phone) {
  expect((await ask(real, phone)).status).toBe(200);
  return real.sentSms.findLast(({ to }) => to === `+222${phone}`)!.text.match(/\d{6}/)![0];
}

it('Arabic digits sign in to the same account, which starts with 0 points', async () => {
  const { user } = (await verify(demo, '٢٢٠٠٠٠٠١', '١٢٣٤٥٦')).body;
  expect(user).toMatchObject({ phone: '+22222000001', loyaltyPoints: 0, roles: ['traveller'] });
  expect((await verify(demo, '00222 22 00 00 01', '123 456')).body.user.id).toBe(user.id);
});

it('five wrong codes lock the phone for 15 minutes, and a new code does not reset the count', async () => {
  const left = [];
  for (let guess = 0; guess < 5; guess++) {
    await ask(demo, '36000001');
    left.push((await verify(demo, '36000001', '000000')).details.attemptsLeft);
  }
  expect(left).toEqual([4, 3, 2, 1, 0]);
  await demo.advance(14);
  expect(await verify(demo, '36000001', '123456')).toMatchObject({ status: 429, code: 'phone_locked' });
  expect((await ask(demo, '36000001')).code).toBe('phone_locked');
  await demo.advance(1);
  expect((await verify(demo, '36000001', '123456')).status).toBe(200);
});

it.skipIf(!hasPostgres)('of 20 simultaneous guesses, five are heard', async () => {
  const replies = await Promise.all(Array.from({ length: 20 }, () => verify(demo, '36000002', '000000')));
  expect(replies.filter(({ code }) => code === 'wrong_code')).toHaveLength(5);
  expect(replies.filter(({ code }) => code === 'phone_locked')).toHaveLength(15);
});

describe('a real code', () => {
  it('is random, is stored only as a hash, and works once, for its own phone', async () => {
    const codes = await Promise.all(['37000001', '37000002', '37000003'].map(codeSentTo));
    expect(new Set(codes).size).toBeGreaterThan(1);
    expect(JSON.stringify(await real.context.db.many(`SELECT code_hash FROM sign_in_attempts`))).not.toContain(
      codes[0],
    );
    expect((await verify(real, '37000009', codes[0])).code).toBe('wrong_code');
    expect((await verify(real, '37000001', codes[0])).status).toBe(200);
    expect((await verify(real, '37000001', codes[0])).code).toBe('wrong_code');
  });

  it('lapses after five minutes', async () => {
    const code = await codeSentTo('37000004');
    await real.advance(5, { dueWork: false });
    expect((await verify(real, '37000004', code)).code).toBe('wrong_code');
  });

  it('is sent once in 30 s, five times an hour and ten times a day', async () => {
    const outcomes = [];
    for (const minutes of [0, 0, 1, 1, 1, 1, 1, 60, 1, 1, 1, 1, 60, 24 * 60]) {
      await real.advance(minutes, { dueWork: false });
      outcomes.push((await ask(real, '37000005')).code === 'rate_limited' ? 'x' : '.');
    }
    expect(outcomes.join('')).toBe('.x....x.....x.');
    expect(real.sentSms.filter(({ to }) => to === '+22237000005')).toHaveLength(11);
  });

  it('is worded in the language asked for', async () => {
    await ask(real, '37000006', 'ar');
    expect(real.sentSms.at(-1)?.text).toContain('رمز الدخول');
  });
});

describe('a session', () => {
  it('survives a refresh whose answer was lost, until the new token is used', async () => {
    const first = (await verify(demo, '38000001', '123456')).body;
    await refresh(first.refreshToken);
    const second = (await refresh(first.refreshToken)).body;
    expect((await clientOf(demo.url, second.accessToken).call(getMe)).id).toBe(first.user.id);
    expect((await refresh(second.refreshToken)).status).toBe(200);
    expect(await refresh(first.refreshToken)).toMatchObject({ status: 401, code: 'session_ended' });
  });

  it('ends at sign-out, for this phone only', async () => {
    const [here, elsewhere] = [await verify(demo, '38000002', '123456'), await verify(demo, '38000002', '123456')];
    await demo.anonymous.call(signOut, { body: { refreshToken: here.body.refreshToken } });
    expect((await clientOf(demo.url, here.body.accessToken).attempt(getMe)).code).toBe('unauthenticated');
    expect((await refresh(here.body.refreshToken)).code).toBe('session_ended');
    expect((await refresh(elsewhere.body.refreshToken)).status).toBe(200);
  });

  it('takes neither token for the other, nor another server’s', async () => {
    const { accessToken, refreshToken } = (await verify(demo, '38000003', '123456')).body;
    expect((await clientOf(demo.url, refreshToken).attempt(getMe)).code).toBe('unauthenticated');
    expect((await refresh(accessToken)).code).toBe('session_ended');
    expect((await clientOf(real.url, accessToken).attempt(getMe)).code).toBe('unauthenticated');
  });
});
