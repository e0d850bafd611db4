import type { Order } from '@intercity/core/contract/sales/orders';
import { isReviewable } from '@intercity/core/rules/sales/reviews';
import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { Stars } from '@/components/Rating';
import { Text } from '@/components/Text';
import { useT } from '@/lib/i18n/language';
import { useOwnReview } from './own-review';

/** The way to review an order, the stars already given, or nothing while it cannot be reviewed. */
export function ReviewAction({ order }: { order: Pick<Order, 'id' | 'kind' | 'status'> }): ReactNode {
  const t = useT();
  const review = useOwnReview(order);
  if (!isReviewable(order)) return null;
  if (review)
    return (
      <Inline>
        <Text variant="label" color="muted">
          {t('support.review.yours')}
        </Text>
        <Stars value={review.stars} />
      </Inline>
    );
  return (
    <Button
      small
      variant="secondary"
      icon={Star}
      label={t('support.review.action')}
      onPress={() => router.push({ pathname: '/traveller/review/[id]', params: { id: order.id } })}
    />
  );
}
