import type { Order } from '@intercity/core/contract/sales/orders';
import type { Scope } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { inventoryOf } from './inventory';
import { isOwnedBy, readOrder } from './orders.service';
import { presentOrder } from './stored-order';

/** The user's own order, or one that their account only shows. */
export async function readShownOrder(scope: Scope, userId: string, orderId: string): Promise<Order> {
  const order = await readOrder(scope, orderId);
  const shown = presentOrder(order, scope.now());
  if (isOwnedBy(order, userId)) return shown;
  const isShown = order.userId === null && (await inventoryOf(scope, order).showsTo?.(scope, order, userId));
  return found(isShown && { ...shown, cancellation: null, paymentId: null });
}
