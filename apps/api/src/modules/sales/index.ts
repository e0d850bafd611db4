export { salesModules } from './modules';
export { cancelOrder, cancelOwnOrder } from './orders/cancellation.service';
export type { Inventory } from './orders/inventory';
export { linkOrder, type JourneyLinker } from './orders/journey-link';
export { confirmOrder, endOrder, lockInventory, lockOrder, lockOwnOrder } from './orders/lifecycle.service';
export { orderClosed } from './orders/orders.notices';
export {
  advanceOrder,
  assertNoPaymentUnderWay,
  assertUnpaid,
  createOrder,
  liveOrdersOn,
  readOwnOrder,
  reviseOrder,
  unpaidOrdersOf,
} from './orders/orders.service';
export { cancellationTerms, presentOrder, type StoredOrder } from './orders/stored-order';
export { saySubject } from './orders/wording';
export { presentPayments } from './payments/history.service';
export { markRefundPaid, refundPayment } from './payments/refunds.service';
export { settleAsFailed, settleAsPaid } from './payments/settlement.service';
export { findPayment, type StoredPayment } from './payments/stored-payment';
export { commentsOn } from './reviews/comments.service';
