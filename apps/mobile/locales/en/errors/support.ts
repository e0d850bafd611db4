import type { supportErrors } from '@intercity/core/contract/support/errors';

export const supportErrorTexts: Record<keyof typeof supportErrors, string> = {
  not_reviewable: 'You can leave a review once the trip is made or the vehicle is returned.',
  already_reviewed: 'You have already reviewed this booking.',
  reference_used: 'This reference is already recorded. Check the statement.',
  own_money: 'This is your own booking or wallet. Ask another agent.',
  unread_message: 'A new message has just come. The conversation stays open.',
  refund_claimed: 'Another agent is sending this refund. Do not send it.',
  orders_unsettled: 'This account still has open bookings, payments or refunds. Settle them first.',
};
