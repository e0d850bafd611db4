import type { MoneyState } from '../../contract/sales/orders';
import type { Payment } from '../../contract/sales/payments';

export const PAYMENT_MINUTES = 10;

export type Attempt = Pick<Payment, 'status' | 'abandoned' | 'needsReview' | 'stillChecked'>;

/** What a payer most needs to know comes first: no doubt is ever hidden behind a later refusal. */
const PRECEDENCE: readonly MoneyState[] = [
  'under_way',
  'unconfirmed',
  'refusal_unconfirmed',
  'refunded',
  'unpaid',
  'paid',
];

/** The state of several attempts, or of several orders, taken together. */
export function jointMoneyState(states: readonly MoneyState[]): MoneyState {
  return PRECEDENCE.find((state) => states.includes(state)) ?? 'unpaid';
}

function stateOf({ status, abandoned, needsReview, stillChecked }: Attempt): MoneyState {
  if (status === 'initiated') return abandoned ? 'unconfirmed' : 'under_way';
  if (status !== 'failed') return 'refunded';
  if (needsReview) return 'unconfirmed';
  return stillChecked ? 'refusal_unconfirmed' : 'unpaid';
}

/** For an order that none of these attempts has confirmed. */
export function moneyStateOf(attempts: readonly Attempt[]): MoneyState {
  return jointMoneyState(attempts.map(stateOf));
}

/** Whether the money may have left the wallet with no answer yet, so that no screen should ask for it again. */
export function mayHaveLeft(state: MoneyState): state is 'under_way' | 'unconfirmed' {
  return state === 'under_way' || state === 'unconfirmed';
}
