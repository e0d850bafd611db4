import type { Order } from '../../contract/sales/orders';

export function isReviewable({ kind, status }: Pick<Order, 'kind' | 'status'>): boolean {
  return status === (kind === 'booking' ? 'used' : 'returned');
}
