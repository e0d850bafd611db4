export const salesErrors = {
  payment_in_progress: [409, 'A payment for this order is under way.'],
  already_paid: [409, 'This order is already paid.'],
  not_payable: [409, 'This order is not waiting for a payment.'],
  price_changed: [409, 'The total has changed since it was shown.'],
  not_cancellable: [409, 'This order can no longer be cancelled.'],
  not_changeable: [409, 'An order can be changed only while cancelling it is free.'],
  payment_due: [409, 'This change has a difference to pay.'],
  nothing_to_pay: [409, 'The credit covers this change: confirm it instead.'],
  refund_changed: [409, 'The refund has changed since it was shown.'],
  hold_expired: [410, 'The time to pay has run out.'],
  wallet_not_offered: [422, 'This wallet is not on offer.'],
  refund_exceeds_payment: [422, 'Refunds cannot exceed what was paid.'],
} as const;
