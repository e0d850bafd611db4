import type { Language } from '@intercity/core/contract/fields';
import type { FailureReason, WalletOffer } from '@intercity/core/contract/payments';
import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';

export interface Charge {
  paymentId: string;
  amountMRU: Amount;
  /** Null once the payer's data is deleted. */
  walletPhone: string | null;
  createdAt: Instant;
}

export type WalletAnswer =
  | { state: 'paid'; reference: string }
  /** Only when it is certain that no money moved. */
  | { state: 'failed'; reason: FailureReason }
  | { state: 'pending'; actionUrl?: string; checkAt?: Instant }
  /** Money may have moved, but the wallet's word does not prove it: support must settle it. */
  | { state: 'doubtful'; reference?: string };

/** A method that rejects is a wallet's silence: the payment stays under way and is checked again. */
export interface WalletGateway {
  offer: WalletOffer;
  /** Called at most once for a payment. */
  charge(charge: Charge & { walletPhone: string; passcode?: string; language: Language }): Promise<WalletAnswer>;
  check(charge: Charge): Promise<WalletAnswer>;
  /** No real wallet has a refund call, so support pays their refunds out. */
  refundsAtOnce: boolean;
}
