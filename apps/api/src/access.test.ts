import { expect, it } from 'vitest';
import { admits, EXAMPLES, PERSONAS, rightfulCallers, send } from '../testing/every-call/calls';
import { fieldsOf, isId, valueAt } from '../testing/every-call/fields';
import { newScene, signInRegulars } from '../testing/every-call/scene';
import { startRealWalletApi } from '../testing/real-wallets';

const wallets = await startRealWalletApi();
const { url } = wallets.api;
const regulars = await signInRegulars(wallets);
const isOpen = ({ access }) => access === 'public' || access === 'optional';

it('each id that any call takes has an example on a real record, in testing/every-call', async () => {
  const isGiven: Record<string, boolean> = {};
  await Promise.all(
    EXAMPLES.map(async ([name, example]) => {
      const ids = fieldsOf(example.call).filter(isId);
      const request = ids.length > 0 && (await example.request(await newScene(wallets, regulars)));
      for (const { path } of ids) isGiven[`${name} ${path.join('.')}`] ||= valueAt(request, path) !== undefined;
    }),
  );
  expect(isGiven).toMatchObject({ 'GET /bookings/:id params.id': true, 'POST /scans/sync body.scans.0.tripId': true });
  expect(Object.keys(isGiven).filter((field) => !isGiven[field])).toEqual([]);
});

it.concurrent.each(EXAMPLES)('%s serves those with a right to it, and no one else', async (_, example) => {
  const { call, owners } = example;
  const [first, ...coOwners] = rightfulCallers(example);
  const scene = await newScene(wallets, regulars);
  const request = await example.request(scene);

  if (!isOpen(call)) expect((await send(url, undefined, call, request)).code).toBe('unauthenticated');
  if (call.access !== 'public') expect((await send(url, 'forged', call, request)).code).toBe('unauthenticated');
  for (const persona of PERSONAS) {
    if (admits(call, persona) && (owners === 'anyone' || owners.includes(persona))) continue;
    const { code } = await send(url, scene[persona].accessToken, call, request);
    if (!admits(call, persona)) expect(code, persona).toBe('forbidden');
    else if (example.hadNoEffect) expect(await example.hadNoEffect(scene), persona).toBe(true);
    else expect(code, persona).toBe(example.refusal ?? 'not_found');
  }

  // The very same request now succeeds, so it was the caller who was refused, and the refusals changed nothing.
  const served = await send(url, isOpen(call) ? undefined : scene[first!].accessToken, call, request);
  expect(served.code, served.text).toBeUndefined();
  if (example.hadNoEffect) expect(await example.hadNoEffect(scene)).toBe(false);
  for (const persona of coOwners) {
    const fresh = await newScene(wallets, regulars);
    expect(
      (await send(url, fresh[persona].accessToken, call, await example.request(fresh))).code,
      persona,
    ).toBeUndefined();
  }
});

it('no read by a visitor, another traveller or another organisation shows a traveller’s records or number', async () => {
  const scene = await newScene(wallets, regulars);
  const [ticket, payment, rental, thread] = [
    await scene.ticket(),
    await scene.payment(),
    await scene.request(),
    await scene.thread(),
  ];
  const secrets = [ticket.id, ticket.code, payment.id, rental.id, thread.id, scene.traveller.id, scene.traveller.phone];
  const accounts = PERSONAS.flatMap((persona) => [scene[persona].id, scene[persona].phone]);
  const personal = [...accounts, payment.walletPhone, '"passengers":[', '"mine":true', '"hold":{"bookingId"'];
  const leaks: string[] = [];
  for (const [name, example] of EXAMPLES.filter(
    ([, { call, owners }]) => call.method === 'GET' && owners === 'anyone',
  )) {
    const request = await example.request(scene);
    for (const persona of ['otherTraveller', 'otherCarrier', 'otherAgency'] as const) {
      const { text } = await send(url, scene[persona].accessToken, example.call, request);
      if (secrets.some((secret) => text.includes(String(secret)))) leaks.push(`${name} to ${persona}`);
    }
  }
  for (const [name, example] of EXAMPLES.filter(([, { call }]) => call.method === 'GET' && isOpen(call))) {
    const { text } = await send(url, undefined, example.call, await example.request(scene));
    for (const secret of [...secrets, ...personal])
      if (text.includes(String(secret))) leaks.push(`${name} shows a visitor ${secret}`);
  }
  expect(leaks).toEqual([]);
});
