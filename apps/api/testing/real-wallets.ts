import { getBooking, getSeatMap, type Booking } from '@intercity/core/contract/transport/bookings';
import { listNotifications } from '@intercity/core/contract/identity/notifications';
import { getPayment, startPayment, type Payment, type WalletId } from '@intercity/core/contract/sales/payments';
import { afterAll, beforeEach } from 'vitest';
import { readSettings } from '../src/config/settings';
import type { Environment } from '../src/kernel/context';
import { configuredWallets, walletSettings } from '../src/gateways/wallets/configured-wallets';
import { startBankilySimulator, type BankilySimulator } from './bankily-simulator';
import type { Client } from './client';
import type { Payable } from './purchases';
import { openPaymentPage, startTagPaySimulator, type OpenedPage, type TagPaySimulator } from './tagpay-simulator';
import { startTestApi, type TestApi } from './test-api';

export interface RealWalletApi {
  api: TestApi;
  bankily: BankilySimulator;
  click: TagPaySimulator;
  masrvi: TagPaySimulator;
  /** Opens a payment's `actionUrl`. */
  openPage(payment: Payment): Promise<OpenedPage>;
}

/** A test server whose wallets are the real adapters, each talking to its simulator. Each test finds them well behaved. */
export async function startRealWalletApi(
  settings: Record<string, string> = {},
  overrides: Partial<Environment> = {},
): Promise<RealWalletApi> {
  const bankily = await startBankilySimulator();
  const [click, masrvi] = [await startTagPaySimulator('click'), await startTagPaySimulator('masrvi')];
  const given = readSettings(walletSettings, {
    ...bankily.settings,
    ...click.settings,
    ...masrvi.settings,
    MASRVI_CONFIRMED_BY_SUPPORT: 'on',
    // The server's port is not known yet, so `openPage` puts it in.
    PUBLIC_URL: 'http://127.0.0.1',
    ...settings,
  });
  const api = await startTestApi(() => ({ wallets: configuredWallets(given), ...overrides }));
  afterAll(() => Promise.all([bankily, click, masrvi].map((wallet) => wallet.stop())));
  beforeEach(() => {
    bankily.conduct = { payment: () => ({}), check: () => ({}) };
    bankily.unknownOperationStatus = undefined;
    for (const wallet of [click, masrvi])
      Object.assign(wallet, { conduct: () => ({}), opensSessions: true, merchantUrl: () => api.url });
  });
  return {
    api,
    bankily,
    click,
    masrvi,
    openPage: ({ actionUrl }) => openPaymentPage(new URL(new URL(String(actionUrl)).pathname, api.url)),
  };
}

export function payWith(
  traveller: Client,
  order: Payable,
  wallet: WalletId,
  {
    passcode = wallet === 'bankily' ? '7391' : undefined,
    walletPhone = '36 12 34 56',
    key,
  }: { passcode?: string; walletPhone?: string; key?: string } = {},
): Promise<Payment> {
  return traveller.call(startPayment, {
    body: { targetType: order.kind, targetId: order.id, wallet, walletPhone, passcode },
    headers: key ? { 'idempotency-key': key } : {},
  });
}

export const paymentNow = (payer: Client, { id }: { id: string }): Promise<Payment> =>
  payer.call(getPayment, { params: { id } });

export const bookingNow = (traveller: Client, { id }: { id: string }): Promise<Booking> =>
  traveller.call(getBooking, { params: { id } });

/** The state of each seat that is not free. */
export async function busySeats(viewer: Client, tripId: string): Promise<Record<string, string>> {
  const { seats } = await viewer.call(getSeatMap, { params: { id: tripId } });
  return Object.fromEntries(seats.filter(({ state }) => state !== 'free').map(({ code, state }) => [code, state]));
}

export async function noticesOf(reader: Client): Promise<string[]> {
  return (await reader.call(listNotifications, { query: {} })).items.map(({ key }) => key).sort();
}
