import { requestCode } from '@intercity/core/contract/identity/accounts';
import { dayOf, instantAt, minutesBetween, plusDays } from '@intercity/core/rules/time';
import { beforeEach, expect, it, vi } from 'vitest';
import { operate } from '../../../../testing/operator';
import { startTestApi, type TestApi } from '../../../../testing/test-api';
import { changeSmsBudget, describeSmsUsage } from '../../../production/sms';
import { smsCodes } from '../accounts/sign-in-codes.service';

let isGatewayDown = false;
const sms = { send: () => (isGatewayDown ? Promise.reject(new Error('timed out')) : Promise.resolve()) };
const [api, limited] = await Promise.all([
  startTestApi(() => ({ signInCodes: smsCodes })),
  startTestApi(({ log }) => ({
    signInCodes: smsCodes,
    rateLimits: true,
    sms,
    log: log.child({}, { level: 'silent' }),
  })),
]);

const ask = async ({ anonymous }: TestApi, phone: string) =>
  (await anonymous.attempt(requestCode, { body: { phone } })).code ?? 'sent';

async function flood(prefix: string, count: number): Promise<number> {
  const before = api.sentSms.length;
  await Promise.all(Array.from({ length: count }, (_, index) => ask(api, prefix + String(index).padStart(3, '0'))));
  return api.sentSms.length - before;
}

beforeEach(async () => {
  const now = api.context.now();
  await api.advance(Math.ceil(minutesBetween(now, instantAt(plusDays(dayOf(now), 1), '08:00'))));
});

it('a flood of foreign numbers spends only that country’s budget for the day, and satellites get nothing', async () => {
  expect(await flood('+221771234', 100)).toBe(30);
  expect(await flood('+881612345', 20)).toBe(0);
  expect(await ask(api, '+221771239999')).toBe('sms_budget_spent');
  expect([await ask(api, '36200001'), await ask(api, '+33612345678')]).toEqual(['sent', 'sent']);
  expect((await operate(api, describeSmsUsage, {})).split('\n')).toEqual(
    expect.arrayContaining(['MR\t20000\t1\t0', 'SN\t30\t30\t71', 'abroad\t200\t31\t71']),
  );
});

it('the operator sets one country’s budget, and a ceiling for all foreign ones together', async () => {
  await operate(api, changeSmsBudget, { country: 'sn', daily: '٤٠' });
  await operate(api, changeSmsBudget, { country: 'Abroad', daily: '45' });
  expect([await flood('+221771235', 50), await flood('+33612345', 20)]).toEqual([40, 5]);
  await expect(operate(api, changeSmsBudget, { country: 'XX', daily: '1' })).rejects.toThrow('--country');
});

it('invalid numbers and codes that the gateway did not take lock out neither the address nor the phone', async () => {
  for (let index = 0; index < 20; index++) await ask(limited, `1${index}`);
  isGatewayDown = true;
  for (let index = 0; index < 6; index++) expect(await ask(limited, '36200002')).toBe('unavailable');
  isGatewayDown = false;
  expect(await ask(limited, '36200002')).toBe('sent');
  expect(await limited.context.db.one(`SELECT sum(sent)::int AS sent FROM sms_counts`)).toEqual({ sent: 1 });
  const countedForAddress = () =>
    limited.context.db.many(`SELECT points FROM rate_limits WHERE key LIKE 'codesByAddress:%'`);
  await vi.waitFor(async () => expect(await countedForAddress()).toEqual([{ points: 1 }]), 20_000);
});
