export { MAX_CHECKOUT_ORDERS } from './checkout';
export { isOverdue, isPayable } from './deadlines';
export { pointsFor, pointsWorth } from './loyalty';
export { mayHaveLeft } from './money-state';
export { chargesOf, priceLine, sumLines } from './pricing';
