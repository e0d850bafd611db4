import { getMe, verifyCode } from '@intercity/core/contract/identity/accounts';
import { advanceDemoClock, getHealth } from '@intercity/core/contract/system';
import { minutesBetween } from '@intercity/core/rules/time';
import { expect, it } from 'vitest';
import { clientOf } from '../../testing/client';
import { buildCommand } from '../../testing/command';
import { hasPostgres, newPostgresDatabase } from '../../testing/test-api';

const intercity = buildCommand();
const signIn = (url) => clientOf(url).call(verifyCode, { body: { phone: '36123456', code: '123456' } });
const minutesAhead = async (url) =>
  Math.round(minutesBetween(new Date().toISOString(), (await clientOf(url).call(getHealth)).now));

it('refuses a second start on its folder, and restarts after SIGKILL with its data and its clock', async () => {
  const settings = { DATA_DIR: intercity.newFolder() };
  const first = await intercity.start(settings, 'demo');
  const { accessToken, user } = await signIn(first.url);
  await clientOf(first.url).call(advanceDemoClock, { body: { advanceMinutes: 90 } });
  expect(first.output()).toMatch(/20000001 +carrier staff/);
  expect(await intercity.run(settings, 'demo')).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/^Another Intercity is already running on /),
  });

  await first.stop('SIGKILL');
  const second = await intercity.start(settings, 'demo');
  expect(await clientOf(second.url, accessToken).call(getMe)).toEqual(user);
  expect(await minutesAhead(second.url)).toBe(90);
  expect(await second.stop('SIGINT')).toBe(0);
}, 120_000);

it.skipIf(!hasPostgres)('two processes on one PostgreSQL share users and the clock, but not a port', async () => {
  const settings = { DATABASE_URL: await newPostgresDatabase(), DATA_DIR: intercity.newFolder() };
  const [first, second] = await Promise.all([intercity.start(settings, 'demo'), intercity.start(settings, 'demo')]);
  const { accessToken, user } = await signIn(first.url);
  await clientOf(first.url).call(advanceDemoClock, { body: { advanceMinutes: 11 } });
  await expect.poll(() => minutesAhead(second.url)).toBe(11);
  expect(await clientOf(second.url, accessToken).call(getMe)).toEqual(user);

  const PORT = new URL(first.url).port;
  expect(await intercity.run({ ...settings, PORT }, 'demo')).toEqual({
    exitCode: 1,
    output: `Port ${PORT} is already in use. Stop what is using it, or set PORT to another number.`,
  });
  expect((await intercity.run(settings, 'migrate')).output).toContain('belongs to a demo server');
});
