import type { Payment, PaymentPart } from '@intercity/core/contract/sales/payments';
import { leastAmount, subtractAmount } from '@intercity/core/rules/money';
import { sumLines } from '@intercity/core/rules/sales/pricing';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';
import { lineLabel, orderPeriod, subjectDetail, subjectTitle, type OrderSummary } from '../orders/wording';

// A receipt's words and figures, which its screen, its shared text and its invoice all lay out.

export interface Entry {
  label: string;
  value: string;
  strong?: boolean;
}

const present = (entries: (Entry | false | null | '')[]): Entry[] => entries.flatMap((entry) => entry || []);

export function receiptNumber(number: number): string {
  return String(number).padStart(6, '0');
}

/** What one seller's order cost, and what has left it since. */
function partEntries(part: PaymentPart, { parts }: Payment, t: Translate, format: Format): Entry[] {
  const { lines, creditMRU, refundedMRU, carriedMRU } = part;
  return present([
    ...lines.map((line) => ({ label: lineLabel(line, t, format), value: format.money(line.amountMRU) })),
    creditMRU !== '0' && {
      label: t('checkout.change.credit'),
      value: format.money(`-${leastAmount(creditMRU, sumLines(lines))}`),
    },
    {
      label: t(parts.length > 1 ? 'checkout.line.subtotal' : 'common.total'),
      value: format.money(part.amountMRU),
      strong: true,
    },
    refundedMRU !== '0' && { label: t('checkout.receipt.ofWhichRefunded'), value: format.money(refundedMRU) },
    carriedMRU !== '0' && { label: t('checkout.receipt.carried'), value: format.money(carriedMRU) },
  ]);
}

/** The orders that it paid for, then those that they were changed for. */
export function receiptOrders(
  payment: Payment,
  t: Translate,
  format: Format,
): (OrderSummary & { orderId: string; entries: Entry[] })[] {
  return [
    ...payment.parts.map((part) => ({ ...part, entries: partEntries(part, payment, t, format) })),
    ...payment.carriedTo.map((change) => ({
      ...change,
      entries: [{ label: t('checkout.receipt.carriedHere'), value: format.money(change.amountMRU) }],
    })),
  ];
}

/** Empty where the one part already says it all. */
export function totalEntries({ parts, amountMRU, refundedMRU }: Payment, t: Translate, format: Format): Entry[] {
  return present([
    parts.length > 1 && { label: t('common.total'), value: format.money(amountMRU), strong: true },
    refundedMRU !== '0' && {
      label: t('checkout.receipt.net'),
      value: format.money(subtractAmount(amountMRU, refundedMRU)),
      strong: true,
    },
  ]);
}

export function paymentEntries(payment: Payment, t: Translate, format: Format): Entry[] {
  const { number, createdAt, wallet, walletPhone, providerRef } = payment;
  return present([
    number !== null && { label: t('checkout.receipt.number'), value: receiptNumber(number) },
    { label: t('checkout.receipt.date'), value: format.list([format.date(createdAt), format.time(createdAt)]) },
    { label: t('checkout.receipt.wallet'), value: t(`checkout.wallet.${wallet}`) },
    walletPhone && { label: t('checkout.walletPhone'), value: format.phone(walletPhone) },
    providerRef && { label: t('checkout.receipt.reference'), value: format.code(providerRef) },
  ]);
}

export interface ReceiptBlock {
  /** The first is its title. */
  heading: string[];
  entries: Entry[];
}

export function refundLines(refund: Payment['refunds'][number], t: Translate, format: Format): string[] {
  const { status, amountMRU, reason, subject, paidAt, reference } = refund;
  return [
    t(`checkout.refund.${status}`, { amount: format.money(amountMRU) }),
    `${subjectTitle(subject, format)} · ${subjectDetail(subject, format)}`,
    t(`checkout.refund.reason.${reason}`),
    [paidAt && format.dayTime(paidAt), reference && format.code(reference)].filter(Boolean).join(' · '),
  ].filter(Boolean);
}

/** The whole receipt, for a medium with no cards. */
export function receiptBlocks(payment: Payment, t: Translate, format: Format): ReceiptBlock[] {
  return [
    ...receiptOrders(payment, t, format).map(({ entries, ...order }) => ({
      heading: [subjectTitle(order.subject, format), orderPeriod(order, format), subjectDetail(order.subject, format)],
      entries,
    })),
    ...payment.refunds.map((refund) => ({ heading: refundLines(refund, t, format), entries: [] })),
    { heading: [], entries: [...totalEntries(payment, t, format), ...paymentEntries(payment, t, format)] },
  ];
}
