import type { Language } from '@intercity/core/contract/common/fields';
import type { FailureReason, WalletOffer } from '@intercity/core/contract/sales/payments';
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
  /** It is certain that no money moved, unless the refusal is marked as unconfirmed. */
  | { state: 'failed'; reason: FailureReason; isUnconfirmed?: true }
  /** The wallet answers, and says nothing of this payment. */
  | { state: 'unknown' }
  | { state: 'pending'; actionUrl?: string; checkAt?: Instant }
  /** Money may have moved, but the wallet's word does not prove it: support must settle it. */
  | { state: 'doubtful' };

export interface LaunchForm {
  action: string;
  fields: Record<string, string>;
}

export interface WalletNotification {
  paymentId: string;
  /** What it proves of a payment of this amount. */
  answerFor(
    amountMRU: Amount,
  ): { state: 'paid' | 'doubtful'; reference: string } | { state: 'failed'; reason: FailureReason };
}

/** A wallet that takes the money on a page of its own, and then calls us. */
export interface HostedPage {
  /** Opens a session, and gives the form that the payer's browser must post. */
  launch(charge: Charge, language: Language): Promise<LaunchForm>;
  isPayersLink(paymentId: string, signature: string): boolean;
  isWalletCalling(secret: string, address: string): boolean;
  /** Undefined when it is not a notification at all. */
  readNotification(query: URLSearchParams): WalletNotification | undefined;
}

/** A request that certainly never took effect at the wallet. */
export class NothingWasCharged extends Error {}

/**
 * A method that rejects is a wallet's silence: the payment stays under way and is checked again. Only a `charge` that
 * rejects with `NothingWasCharged` fails it.
 */
export interface WalletGateway {
  offer: WalletOffer;
  /** Called at most once for a payment. */
  charge(charge: Charge & { walletPhone: string; passcode?: string; language: Language }): Promise<WalletAnswer>;
  /** May be called while `charge` is still under way, in this process or another. */
  check(charge: Charge, now: Instant): Promise<WalletAnswer>;
  page?: HostedPage;
  /** No real wallet has a refund call, so support pays their refunds out. */
  refundsAtOnce: boolean;
}
