import type { Order } from '../contract/orders';

export function isReviewable({ kind, status }: Pick<Order, 'kind' | 'status'>): boolean {
  return status === (kind === 'booking' ? 'used' : 'returned');
}
