import type { salesErrors } from '@intercity/core/contract/sales/errors';

export const salesErrorTexts: Record<keyof typeof salesErrors, string> = {
  payment_in_progress: 'A payment is under way. Wait for its result before changing anything.',
  already_paid: 'This is already paid. You were not charged again.',
  not_payable: 'This order is not waiting for a payment.',
  price_changed: 'The total has changed. Check it, then pay.',
  not_cancellable: 'This can no longer be cancelled.',
  refund_changed: 'The refund has changed. Nothing was cancelled: check the new amount.',
  hold_expired: 'The time to pay has run out, and the hold was released.',
  wallet_not_offered: 'This wallet is not available. Choose another.',
  refund_exceeds_payment: 'Refunds cannot exceed what was paid.',
  not_changeable: 'This booking can no longer be changed: that is possible only while cancelling is free.',
  payment_due: 'This change has a difference to pay.',
  nothing_to_pay: 'There is nothing to pay. Confirm the change.',
};
