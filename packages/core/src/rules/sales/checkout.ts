import type { Checkout } from '../../contract/sales/checkouts';
import type { Order } from '../../contract/sales/orders';
import { sumAmounts, type Amount } from '../money';
import { earliestDeadline } from './deadlines';
import { jointMoneyState } from './money-state';

export const MAX_CHECKOUT_ORDERS = 5;

/** A checkout holds nothing of its own: all of it follows from its orders. */
export function checkoutOf(id: string, orders: Order[]): Checkout {
  const sum = (field: 'totalMRU' | 'discountMRU' | 'dueMRU'): Amount => sumAmounts(orders.map((order) => order[field]));
  const moneyState = jointMoneyState(orders.map((order) => order.moneyState));
  return {
    id,
    orders,
    totalMRU: sum('totalMRU'),
    discountMRU: sum('discountMRU'),
    pointsUsed: orders.reduce((points, { pointsUsed }) => points + pointsUsed, 0),
    usePoints: orders.every(({ usePoints }) => usePoints === true),
    dueMRU: sum('dueMRU'),
    expiresAt: earliestDeadline(orders),
    moneyState,
    paymentId: orders.find((order) => order.moneyState === moneyState && order.paymentId)?.paymentId ?? null,
  };
}
