import * as z from 'zod';
import { defineCall } from '../common/call';
import {
  amount,
  amountInput,
  byId,
  choiceInput,
  digitsInput,
  id,
  idInput,
  instant,
  pageOf,
  pageQuery,
  walletPhoneInput,
  wholeNumberInput,
} from '../common/fields';
import { ORDER_KINDS, orderSubject, priceLine } from './orders';

export const WALLET_IDS = ['bankily', 'masrvi', 'sedad', 'click'] as const;
export type WalletId = (typeof WALLET_IDS)[number];
export const PASSCODE_LENGTH = 4;

const walletOffer = z.object({
  id: z.enum(WALLET_IDS),
  /** `phone`: only the number. `passcode`: also a code made in the wallet's app. `page`: the payer opens `actionUrl`. */
  asksFor: z.enum(['phone', 'passcode', 'page']),
  merchantCode: z.string().nullable(),
  /** False where support must confirm each payment by hand. */
  confirmsItself: z.boolean(),
});
export type WalletOffer = z.output<typeof walletOffer>;

export const REFUND_REASONS = [
  'traveller_cancelled',
  'provider_cancelled',
  'paid_too_late',
  'paid_twice',
  'order_changed',
  'cheaper_change',
  'support',
] as const;
export type RefundReason = (typeof REFUND_REASONS)[number];

export const refund = z.object({
  id,
  amountMRU: amount,
  status: z.enum(['owed', 'paid']),
  reason: z.enum(REFUND_REASONS),
  /** What it is for. For some passengers of a booking, it has their seats alone. */
  subject: orderSubject,
  reference: z.string().nullable(),
  createdAt: instant,
  paidAt: instant.nullable(),
});

export const FAILURE_REASONS = ['refused', 'wallet_unreachable', 'no_answer'] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

const PAYMENT_TARGETS = [...ORDER_KINDS, 'checkout'] as const;

const receipt = z.object({ subject: orderSubject, startsAt: instant, endsAt: instant, lines: z.array(priceLine) });

/** One order as it was priced for a payment, and what has since left it: refunded, or carried to a change. */
const paymentPart = receipt.extend({
  orderId: id,
  creditMRU: amount,
  amountMRU: amount,
  refundedMRU: amount,
  carriedMRU: amount,
});
export type PaymentPart = z.output<typeof paymentPart>;

export const payment = z.object({
  id,
  /** Of its receipt, once it has succeeded. */
  number: z.int().nullable(),
  targetType: z.enum(PAYMENT_TARGETS),
  targetId: id,
  amountMRU: amount,
  /** Owed or paid back. */
  refundedMRU: amount,
  wallet: z.enum([...WALLET_IDS, 'cash']),
  /** Null once the payer's data is deleted. */
  walletPhone: z.string().nullable(),
  providerRef: z.string().nullable(),
  status: z.enum(['initiated', 'succeeded', 'failed', 'refunded']),
  failureReason: z.enum(FAILURE_REASONS).nullable(),
  /** The page that the payer must open, while it is `initiated`. */
  actionUrl: z.string().nullable(),
  /** The payer left it for another wallet. A later success still counts. */
  abandoned: z.boolean(),
  /** Support must settle it against the merchant statement. */
  needsReview: z.boolean(),
  /** The bank refused it without saying that no money moved, so it is checked for a day. */
  stillChecked: z.boolean(),
  /** The end of the checkout's countdown. */
  expiresAt: instant,
  /** Its parts in one: the first one's subject, and the lines of all. */
  receipt,
  parts: z.array(paymentPart),
  /** The orders that changes have carried its money to, oldest first. */
  carriedTo: z.array(receipt.omit({ lines: true }).extend({ orderId: id, amountMRU: amount })),
  refunds: z.array(refund),
  createdAt: instant,
});
export type Payment = z.output<typeof payment>;

export const listWallets = defineCall({
  summary: 'The wallets on offer, and the one that the caller last paid with',
  method: 'GET',
  path: '/wallets',
  access: 'optional',
  response: pageOf(walletOffer).extend({
    lastUsed: z.object({ wallet: z.enum(WALLET_IDS), walletPhone: z.string() }).nullable(),
  }),
});

export const startPayment = defineCall({
  summary: 'Pay an order or a checkout; while a payment is under way, a repeat returns it',
  method: 'POST',
  path: '/payments',
  access: 'signed_in',
  body: z.object({
    targetType: choiceInput(PAYMENT_TARGETS),
    targetId: idInput,
    wallet: choiceInput(WALLET_IDS),
    walletPhone: walletPhoneInput,
    passcode: digitsInput(PASSCODE_LENGTH).optional(),
    /** With the total that the payer was shown, the payment is refused if the total is now another. */
    expectedTotalMRU: amountInput(0, 1e10).optional(),
  }),
  response: payment,
  status: 201,
});

export const listPayments = defineCall({
  summary: 'The payment history, newest first',
  method: 'GET',
  path: '/payments',
  access: 'signed_in',
  query: z.object(pageQuery),
  response: pageOf(payment),
});

export const MAX_PAYMENT_WAIT_SECONDS = 8;

export const getPayment = defineCall({
  summary: 'A payment, with its receipt and refunds',
  method: 'GET',
  path: '/payments/:id',
  access: 'signed_in',
  params: byId,
  query: z.object({
    waitSeconds: wholeNumberInput(0, MAX_PAYMENT_WAIT_SECONDS)
      .optional()
      .describe('While the payer has yet to confirm in their wallet, holds the answer this long for the result'),
  }),
  response: payment,
});

export const abandonPayment = defineCall({
  summary: 'Leave a wallet’s hosted page, to pay another way',
  method: 'POST',
  path: '/payments/:id/abandon',
  access: 'signed_in',
  params: byId,
  response: payment,
});
