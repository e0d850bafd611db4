import { getOrder, type Order } from '@intercity/core/contract/orders';
import { createReview, listOwnReviews, MAX_REVIEW_LENGTH } from '@intercity/core/contract/reviews';
import { isReviewable } from '@intercity/core/rules/reviews';
import { useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { FieldNote } from '@/components/FieldNote';
import { FormField } from '@/components/FormField';
import { QueryView } from '@/components/QueryView';
import { Stars } from '@/components/Rating';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { OrderHeading } from '@/features/orders/OrderHeading';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useDraft } from '@/lib/drafts';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOwnReview } from './own-review';

function ReviewForm({ orderId }: { orderId: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  const draft = useDraft(`review ${orderId}`);
  const publish = useApiMutation(createReview, { invalidates: [listOwnReviews] });
  const { control, submit, busy, error } = useCheckedForm({
    schema: createReview.body,
    defaultValues: { orderId, stars: 0, text: draft.text },
    onSubmit: async (body) => {
      await publish.mutateAsync({ body });
      toast(t('support.review.thanks'));
      goBack();
    },
  });
  const [length, setLength] = useState(draft.text.length);
  return (
    <>
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <Card>
            <Stars value={field.value} onChange={field.onChange} />
            {fieldState.error && field.value === 0 && <FieldNote error={t('support.review.chooseStars')} />}
          </Card>
        )}
      />
      <FormField
        control={control}
        name="text"
        label={t('support.review.text')}
        hint={t('support.review.public', { length: format.code(`${length}/${MAX_REVIEW_LENGTH}`) })}
        multiline
        onChangeText={(text) => {
          draft.keep(text);
          setLength(text.length);
        }}
      />
      <ErrorBanner error={error} />
      <Button label={t('support.review.publish')} busy={busy} onPress={submit} />
    </>
  );
}

function OrderReview({ order }: { order: Order }): ReactNode {
  const t = useT();
  const review = useOwnReview(order);
  if (!isReviewable(order))
    return <Empty icon={Star} title={t('support.review.yours')} message={t('errors.not_reviewable')} />;
  if (!review) return <ReviewForm orderId={order.id} />;
  return (
    <Section title={t('support.review.yours')}>
      <Card gap="sm">
        <Stars value={review.stars} />
        {review.text !== '' && <Text userText>{review.text}</Text>}
      </Card>
    </Section>
  );
}

export function ReviewScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getOrder, { params: { id } });
  return (
    <Screen title={t('support.review.title')}>
      <QueryView query={query}>
        {(order) => (
          <>
            <Card>
              <OrderHeading order={order} />
            </Card>
            <OrderReview order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
