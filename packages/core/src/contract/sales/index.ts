export { checkout } from './checkouts';
export { salesErrors } from './errors';
export { journeyLink } from './journey-link';
export { cancellationBody, order, ORDER_KINDS, orderSubject, type Order, type PriceLine } from './orders';
export { payment, refund } from './payments';
