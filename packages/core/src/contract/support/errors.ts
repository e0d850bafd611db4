export const supportErrors = {
  not_reviewable: [409, 'Only a used booking or a returned rental can be reviewed.'],
  already_reviewed: [409, 'This order already has its review.'],
  reference_used: [409, 'This reference is already recorded for another payment or refund.'],
  refund_claimed: [409, 'Another agent is sending this refund.'],
  orders_unsettled: [409, 'Settle the account’s open orders, payments and refunds first.'],
  own_money: [403, 'Another agent must decide about an agent’s own money.'],
  unread_message: [409, 'The thread has a new message, and stays open.'],
} as const;
