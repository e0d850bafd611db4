import type { Order } from '@intercity/core/contract/sales/orders';
import { listOwnReviews, type OwnReview } from '@intercity/core/contract/sales/reviews';
import { isReviewable } from '@intercity/core/rules/sales/reviews';
import { useApiQuery } from '@/lib/api/hooks';

const FRESH_MS = 60_000;

/** One request answers for all of the traveller's orders. */
export function useOwnReview(order: Pick<Order, 'id' | 'kind' | 'status'>): OwnReview | undefined {
  const { data } = useApiQuery(listOwnReviews, {}, { keep: true, enabled: isReviewable(order), staleTime: FRESH_MS });
  return data?.items.find(({ orderId }) => orderId === order.id);
}
