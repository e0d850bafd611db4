import { verifyCode } from '@intercity/core/contract/identity/accounts';
import { createVehicle } from '@intercity/core/contract/rental/vehicles';
import { startPayment } from '@intercity/core/contract/sales/payments';
import { holdSeats } from '@intercity/core/contract/transport/bookings';
import { expect, it } from 'vitest';
import { bookSeats, publishTrip } from '../../testing/purchases';
import { startTestApi } from '../../testing/test-api';
import { USUAL_VEHICLE } from '../../testing/vehicles';

// repeats.test.ts sends every call twice. These are the rules of the key itself.

const api = await startTestApi();
const carrier = await api.staff('carrier');
const headers = { 'idempotency-key': 'the-key' };

it('copies that arrive together or after a restart make one record, and a key is its user’s own', async () => {
  const [agency, rival] = [await api.staff('agency'), await api.staff('agency')];
  const save = (staff = agency) => staff.call(createVehicle, { body: USUAL_VEHICLE, headers });
  const [first, ...copies] = await Promise.all(Array.from({ length: 6 }, () => save()));
  await api.restart();
  for (const copy of [...copies, await save()]) expect(copy).toEqual(first);
  expect(await api.context.db.many('SELECT id FROM vehicles')).toEqual([{ id: first!.id }]);

  expect((await save(rival)).id).not.toBe(first!.id);
  const other = await agency.attempt(createVehicle, { body: { ...USUAL_VEHICLE, seats: 4 }, headers });
  expect(other.code).toBe('idempotency_key_reused');
});

it('a refusal uses up no key', async () => {
  const [trip, first, second] = [await publishTrip(carrier), await api.traveller(), await api.traveller()];
  const hold = { body: { tripId: trip.id, seats: ['3A'] }, headers };
  await first.call(holdSeats, hold);
  expect((await second.attempt(holdSeats, hold)).code).toBe('seat_taken');
  await api.advance(11);
  expect((await second.call(holdSeats, hold)).seats).toEqual(['3A']);
});

it('a payment that the wallet refused is not tried anew by its repeat', async () => {
  const payer = await api.traveller();
  const { id } = await bookSeats(payer, (await publishTrip(carrier)).id, ['3A']);
  const body = { targetType: 'booking', targetId: id, wallet: 'bankily', walletPhone: '36123450' } as const;
  const first = await payer.call(startPayment, { body, headers });
  await expect
    .poll(() => payer.call(startPayment, { body, headers }), { timeout: 20_000 })
    .toMatchObject({ id: first.id, status: 'failed' });
  expect(await api.context.db.many('SELECT id FROM payments')).toEqual([{ id: first.id }]);
});

it('a sign-in’s key gives its tokens only to the same request, and only for five minutes', async () => {
  const signIn = (code: string) => api.anonymous.attempt(verifyCode, { body: { phone: '36000009', code }, headers });
  const { refreshToken } = (await signIn('123456')).body;
  expect((await signIn('123456')).body.refreshToken).toBe(refreshToken);
  expect((await signIn('654321')).code).toBe('wrong_code');
  expect(JSON.stringify(await api.context.db.many('SELECT * FROM idempotency_keys'))).not.toContain(refreshToken);
  await api.advance(6, { dueWork: false });
  expect((await signIn('123456')).body.refreshToken).not.toBe(refreshToken);
});
