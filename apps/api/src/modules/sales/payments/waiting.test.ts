import { getPayment } from '@intercity/core/contract/sales/payments';
import { expect, it } from 'vitest';
import { bookSeats, payOrder, publishTrip } from '../../../../testing/purchases';
import { startTestApi } from '../../../../testing/test-api';
import { standInWallets } from '../../../gateways/wallets/stand-in';

const WALLET_SECONDS = 60;
const api = await startTestApi(({ now }) => ({ wallets: standInWallets(now, WALLET_SECONDS) }));
const carrier = await api.staff('carrier');

async function startPaying() {
  const traveller = await api.traveller();
  const { id } = await payOrder(traveller, await bookSeats(traveller, (await publishTrip(carrier)).id, ['3A']));
  return (waitSeconds: number) => traveller.call(getPayment, { params: { id }, query: { waitSeconds } });
}

it('a poll that waits gets the result that comes meanwhile, and one whose time is up gets the payment as it is', async () => {
  const poll = await startPaying();
  const patient = poll(8);
  expect((await poll(1)).status).toBe('initiated');
  await api.advance(2);
  expect((await patient).status).toBe('succeeded');
});

it('a wait longer than the limit is refused', async () => {
  const poll = await startPaying();
  await expect(poll(9)).rejects.toThrow('too_big');
});
