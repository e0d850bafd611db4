import { randomUUID } from 'node:crypto';
import { syncScans } from '@intercity/core/contract/transport/boarding';
import type { Booking } from '@intercity/core/contract/transport/bookings';
import { getHealth } from '@intercity/core/contract/system';
import sharp from 'sharp';
import type { Environment } from '../src/kernel/context';
import type { WalletAnswer } from '../src/gateways/wallets/wallet-gateway';
import type { Client } from './client';

/** The wallet's word on a payment from this number proves nothing, so support must settle it. */
export const DOUBTFUL_WALLET = '36999999';

/** Wallets that leave work for support, as the real ones do: none pays a refund by itself. */
export function walletsNeedingSupport({ wallets }: Environment): Pick<Environment, 'wallets'> {
  const answer = (charge: { paymentId: string; walletPhone: string | null }): Promise<WalletAnswer> =>
    Promise.resolve(
      charge.walletPhone?.endsWith(DOUBTFUL_WALLET)
        ? { state: 'doubtful' }
        : { state: 'paid', reference: `Ref-${charge.paymentId}` },
    );
  return { wallets: wallets.map((wallet) => ({ ...wallet, charge: answer, check: answer, refundsAtOnce: false })) };
}

export async function board(carrier: Client, { tripId, code }: Booking): Promise<void> {
  const { now } = await carrier.call(getHealth);
  await carrier.call(syncScans, {
    body: { scans: [{ id: randomUUID(), tripId, code: String(code), scannedAt: now }] },
  });
}

export async function samplePhoto(): Promise<Uint8Array<ArrayBuffer>> {
  const picture = sharp({ create: { width: 400, height: 300, channels: 3, background: 'teal' } });
  return new Uint8Array(await picture.jpeg().toBuffer());
}
