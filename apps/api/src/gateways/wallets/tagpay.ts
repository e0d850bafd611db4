import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import { BlockList, isIPv6 } from 'node:net';
import type { WalletId } from '@intercity/core/contract/sales/payments';
import type { Amount } from '@intercity/core/rules/money';
import { localPhone } from '@intercity/core/rules/phone';
import { compact } from '@intercity/core/rules/text';
import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { minutesBetween } from '@intercity/core/rules/time';
import Big from 'big.js';
import { z } from 'zod';
import type { WalletAnswer, WalletGateway, WalletNotification } from './wallet-gateway';

export interface TagPayAccount {
  id: WalletId;
  /** The whole address of `online.php`. */
  url: string;
  merchantId: string;
  notificationSecret: string;
  /** Addresses or CIDR ranges. */
  notificationSources: string[];
  /** Whether its notifications name the amount. */
  confirmsItself: boolean;
  /** Our own address, as a payer's browser reaches it. */
  publicUrl: string;
}

const OUGUIYA_CURRENCY_CODE = '929';
const LONGEST_SESSION_MINUTES = 5;

const printable = z.string().regex(/^[ -~]{1,100}$/);
const notification = z.object({
  status: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['OK', 'NOK'])),
  purchaseref: z.guid().toLowerCase(),
  paymentref: printable.optional().catch(undefined),
  payid: printable.optional().catch(undefined),
  amount: z.string().optional(),
  currency: z.string().optional(),
});

const inHundredths = (amountMRU: Amount): string => new Big(amountMRU).times(100).toFixed();
const familyOf = (address: string): 'ipv4' | 'ipv6' => (isIPv6(address) ? 'ipv6' : 'ipv4');

function isSameSecret(given: string, known: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', known, 'buffer'));
}

function addressList(sources: string[]): BlockList {
  const list = new BlockList();
  for (const [address = '', prefix] of sources.map((source) => source.split('/'))) {
    if (prefix) list.addSubnet(address, Number(prefix), familyOf(address));
    else list.addAddress(address, familyOf(address));
  }
  return list;
}

function readNotification(query: URLSearchParams): WalletNotification | undefined {
  const told = notification.safeParse(
    Object.fromEntries([...query].map(([name, value]) => [name.toLowerCase(), value.trim()])),
  ).data;
  if (!told) return undefined;
  const reference = told.paymentref ?? told.payid ?? told.purchaseref;
  return {
    paymentId: told.purchaseref,
    answerFor(amountMRU) {
      if (told.status === 'NOK') return { state: 'failed', reason: 'refused' };
      // The form passed through the payer's hands, so they could have changed its amount or its currency.
      const isWhole = told.amount === inHundredths(amountMRU) && told.currency === OUGUIYA_CURRENCY_CODE;
      return { state: isWhole ? 'paid' : 'doubtful', reference };
    },
  };
}

/** TagPay's hosted page, as Masrvi and Click run it. It has no status query: only its notification tells of a payment. */
export function tagPayWallet(account: TagPayAccount, timeoutMs: number): WalletGateway {
  const sources = addressList(account.notificationSources);
  const sign = (paymentId: string): string =>
    createHmac('sha256', account.notificationSecret).update(paymentId).digest('base64url');
  // A session is shorter than a hold, so the link leads to our page, which opens one when the payer gets there.
  const awaitingPayer = (paymentId: string): WalletAnswer => ({
    state: 'pending',
    actionUrl: `${account.publicUrl}/pay/${paymentId}/${sign(paymentId)}`,
  });

  async function openSession(): Promise<string> {
    const url = new URL(account.url);
    url.searchParams.set('merchantid', account.merchantId);
    const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
    const answer = (await response.text()).trim();
    const sessionId = /^OK:(\S+)$/.exec(answer)?.[1];
    if (!sessionId) throw new Error(`${account.id} opened no session (${response.status}): ${answer.slice(0, 100)}`);
    return sessionId;
  }

  return {
    offer: { id: account.id, asksFor: 'page', merchantCode: null, confirmsItself: account.confirmsItself },
    refundsAtOnce: false,
    charge: ({ paymentId }) => Promise.resolve(awaitingPayer(paymentId)),
    check({ paymentId, createdAt }, now) {
      const isOverdue = minutesBetween(createdAt, now) >= HOLD_MINUTES + LONGEST_SESSION_MINUTES;
      return Promise.resolve(isOverdue ? { state: 'doubtful' } : awaitingPayer(paymentId));
    },
    page: {
      async launch({ paymentId, amountMRU, walletPhone }, language) {
        const backUrl = `${account.publicUrl}/pay/back/${language}`;
        return {
          action: account.url,
          fields: {
            sessionid: await openSession(),
            merchantid: account.merchantId,
            amount: inHundredths(amountMRU),
            currency: OUGUIYA_CURRENCY_CODE,
            purchaseref: paymentId,
            ...(walletPhone && { phonenumber: compact(localPhone(walletPhone)) }),
            brand: 'Intercity',
            description: `Intercity ${paymentId.slice(0, 8)}`,
            accepturl: backUrl,
            declineurl: backUrl,
            cancelurl: backUrl,
          },
        };
      },
      isPayersLink: (paymentId, signature) => isSameSecret(signature, sign(paymentId)),
      isWalletCalling: (secret, address) =>
        isSameSecret(secret, account.notificationSecret) && sources.check(address, familyOf(address)),
      readNotification,
    },
  };
}
