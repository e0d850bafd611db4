export const supportErrors = {
  not_reviewable: [409, 'Only a used booking or a returned rental can be reviewed.'],
  already_reviewed: [409, 'This order already has its review.'],
  reference_used: [409, 'This reference already confirmed another payment.'],
  refund_claimed: [409, 'Another agent is sending this refund.'],
  orders_unsettled: [409, 'Settle the account’s open orders, payments and refunds first.'],
} as const;
