import type { Payment } from '@intercity/core/contract/sales/payments';
import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope } from '../../../context';
import type { WalletGateway } from '../../../gateways/wallets/wallet-gateway';

/** A row of `payments`. */
export interface StoredPayment extends Omit<Payment, 'targetType' | 'targetId' | 'walletPhone' | 'refunds'> {
  orderId: string;
  orderRevision: number;
  userId: string;
  refundedMRU: Amount;
  walletPhoneSealed: string | null;
  nextCheckAt: Instant | null;
  succeededAt: Instant | null;
}

export function findPayment({ db }: Scope, paymentId: string): Promise<StoredPayment | undefined> {
  return db.maybe<StoredPayment>(`SELECT * FROM payments WHERE id = $1`, [paymentId]);
}

export function walletPhoneOf(
  { keys }: Scope,
  { walletPhoneSealed }: Pick<StoredPayment, 'walletPhoneSealed'>,
): string | null {
  return walletPhoneSealed && keys.unseal(walletPhoneSealed);
}

/** Missing when the operator does not offer this wallet, or no longer does. */
export function gatewayOf({ wallets }: Scope, wallet: Payment['wallet']): WalletGateway | undefined {
  return wallets.find(({ offer }) => offer.id === wallet);
}
