export {
  assertRefundAsShown,
  cancelOrder,
  cancelOwnOrder,
  refundCancelledPart,
  type Canceller,
} from './cancellations/cancellation.service';
export { presentCheckout, priceCheckout } from './checkouts/checkouts.service';
export { holdingsOfOrder } from './ledger/ledger.service';
export { salesModules } from './modules';
export type { Inventory } from './orders/inventory';
export { linkOrder } from './orders/journey-link';
export { dropOrder, endOrder, reopenOrder } from './orders/lifecycle.service';
export { attendToOrders, lockInventories, lockInventory, lockOrder, lockOwnOrder } from './orders/locks.service';
export { orderClosed } from './orders/orders.notices';
export {
  advanceOrder,
  assertNoPaymentUnderWay,
  assertUnpaid,
  createOrder,
  isOwnedBy,
  liveOrdersOn,
  readOrder,
  readOwnOrder,
  rescheduleOrder,
  reviseOrder,
  type NewOrder,
  type Revision,
} from './orders/orders.service';
export { readShownOrder } from './orders/shown-orders.service';
export {
  cancellationTerms,
  cancelsFree,
  moneyKept,
  presentOrder,
  worthOf,
  type StoredOrder,
} from './orders/stored-order';
export { refuseIfOrdersStayUnpaid, unpaidOrdersOf } from './orders/unpaid-orders.service';
export { saySubject } from './orders/wording';
export { lockReference } from './payments/attempt-limits.service';
export { payInCash } from './payments/attempts.service';
export { confirmWithoutPayment } from './payments/confirmation.service';
export {
  paymentsFor,
  paymentsOfOrder,
  presentPayment,
  SELECT_PAYMENTS,
  type PaymentRow,
} from './payments/history.service';
export { lockOrdersWithMoneyOf, markRefundPaid, refundPayment } from './payments/refunds.service';
export { settleAsFailed, settleAsPaid } from './payments/settlement.service';
export { findPayment, type StoredPayment } from './payments/stored-payment';
export { findTransfer, recordRepeatedTransfer } from './payments/transfers.service';
export { commentsOn } from './reviews/comments.service';
