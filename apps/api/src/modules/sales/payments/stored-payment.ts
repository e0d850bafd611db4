import type { Payment, PaymentPart } from '@intercity/core/contract/sales/payments';
import type { Attempt } from '@intercity/core/rules/sales/money-state';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import type { WalletGateway } from '../../../gateways/wallets/wallet-gateway';
import type { LedgerAccount } from '../ledger/ledger.service';
import { lockOrders } from '../orders/locks.service';
import type { StoredOrder } from '../orders/stored-order';

/** A payment confirms only the revision of each order that it was made for. */
export type StoredPart = Omit<PaymentPart, 'refundedMRU' | 'carriedMRU'> & { revision: number };

/** A row of `payments`. */
export interface StoredPayment extends Omit<
  Payment,
  'targetId' | 'walletPhone' | 'stillChecked' | 'receipt' | 'parts' | 'refunds' | 'carriedTo'
> {
  checkoutId: string;
  parts: [StoredPart, ...StoredPart[]];
  /** Null for cash, which has the clerk who took it instead. */
  userId: string | null;
  takenBy: string | null;
  walletPhoneSealed: string | null;
  walletDigest: string | null;
  nextCheckAt: Instant | null;
  succeededAt: Instant | null;
}

export function findPayment({ db }: Scope, paymentId: string): Promise<StoredPayment | undefined> {
  return db.maybe<StoredPayment>(`SELECT * FROM payments WHERE id = $1`, [paymentId]);
}

/** The locks of the orders that a payment was made for cover its settling. */
export function lockOrdersOf(tx: Tx, { parts }: Pick<StoredPayment, 'parts'>): Promise<StoredOrder[]> {
  return lockOrders(
    tx,
    parts.map(({ orderId }) => orderId),
  );
}

export function attemptOf({ status, abandoned, needsReview, nextCheckAt }: StoredPayment): Attempt {
  return { status, abandoned, needsReview, stillChecked: status === 'failed' && nextCheckAt !== null };
}

export function walletPhoneOf(
  { keys }: Scope,
  { walletPhoneSealed }: Pick<StoredPayment, 'walletPhoneSealed'>,
): string | null {
  return walletPhoneSealed && keys.unseal(walletPhoneSealed);
}

/** Missing for cash, and when the operator does not offer this wallet, or no longer does. */
export function gatewayOf({ wallets }: Scope, wallet: Payment['wallet']): WalletGateway | undefined {
  return wallets.find(({ offer }) => offer.id === wallet);
}

/** Cash stays with the company that took it, and goes back from there. */
export function accountsOf({ wallet }: Pick<Payment, 'wallet'>): Record<'takings' | 'refunds', LedgerAccount> {
  return wallet === 'cash'
    ? { takings: 'till', refunds: 'cash_refunds' }
    : { takings: 'seller', refunds: 'wallet_refunds' };
}
