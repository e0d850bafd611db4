import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { EXAMPLES, rightfulCallers, send } from '../testing/every-call/calls';
import { newScene, signInRegulars } from '../testing/every-call/scene';
import { startRealWalletApi } from '../testing/real-wallets';
import { tableDigests } from '../testing/table-digests';

const wallets = await startRealWalletApi();
const { api, bankily } = wallets;
const { db } = api.context;
const regulars = await signInRegulars(wallets);

// Queued messages stay queued, so that only the call under test writes anything.
await api.context.jobs.stop();
// A key that starts with "crash" is never recorded, as if the connection had been cut at that moment.
await db.raw(`
  CREATE FUNCTION crash() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE admin_shutdown; END $$;
  CREATE TRIGGER crash BEFORE INSERT ON idempotency_keys FOR EACH ROW WHEN (NEW.key LIKE 'crash %') EXECUTE FUNCTION crash()`);

const effects = async (): Promise<object> => ({
  ...(await tableDigests(db)),
  walletRequests: bankily.paymentRequests.length,
  sentSms: api.sentSms.length,
});

it.each(EXAMPLES.filter(([, { call }]) => call.method !== 'GET'))(
  '%s, sent again, gives its first result and has no second effect',
  async (_, example) => {
    const { call } = example;
    const scene = await newScene(wallets, regulars);
    const request = await example.request(scene);
    const { accessToken } = scene[rightfulCallers(example)[0]!];
    const sendWith = (key: string) =>
      send(api.url, accessToken, call, { ...request, headers: { 'idempotency-key': key } });
    const key = randomUUID();

    // A photo is stored before its key, and one that nothing comes to use is removed. A key with no token is hashed.
    if (!call.upload && call.access !== 'public') {
      const before = await effects();
      expect((await sendWith(`crash ${key}`)).status).toBeGreaterThanOrEqual(500);
      expect(await effects(), 'nothing is written without its key').toEqual(before);
    }

    const first = await sendWith(key);
    expect(first.code, first.text).toBeUndefined();
    const once = await effects();
    expect(await sendWith(key)).toEqual(first);
    expect(await effects()).toEqual(once);
  },
);
