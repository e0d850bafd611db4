import type { supportErrors } from '@intercity/core/contract/support/errors';

export const supportErrorTexts: Record<keyof typeof supportErrors, string> = {
  not_reviewable: 'You can leave a review once the trip is made or the vehicle is returned.',
  already_reviewed: 'You have already reviewed this booking.',
  reference_used: 'This reference already confirmed another payment. Check the statement.',
  refund_claimed: 'Another agent is sending this refund. Do not send it.',
  orders_unsettled: 'This account still has open bookings, payments or refunds. Settle them first.',
};
