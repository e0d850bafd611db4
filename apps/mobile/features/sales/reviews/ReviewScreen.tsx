import { getOrder, type Order } from '@intercity/core/contract/sales/orders';
import { createReview, listOwnReviews, MAX_REVIEW_LENGTH } from '@intercity/core/contract/sales/reviews';
import { isReviewable } from '@intercity/core/rules/sales/reviews';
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
import { OrderHeading } from '../orders/OrderHeading';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useDraft } from '@/lib/forms/drafts';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOwnReview } from './own-review';

function ReviewPage({ order, footer, children }: { order: Order; footer?: ReactNode; children: ReactNode }): ReactNode {
  const t = useT();
  return (
    <Screen title={t('support.review.title')} footer={footer}>
      <Card>
        <OrderHeading order={order} />
      </Card>
      {children}
    </Screen>
  );
}

function ReviewForm({ order }: { order: Order }): ReactNode {
  const t = useT();
  const format = useFormat();
  const draft = useDraft(`review ${order.id}`);
  const publish = useApiMutation(createReview, { invalidates: [listOwnReviews] });
  const { control, submit, busy, error } = useCheckedForm({
    schema: createReview.body,
    defaultValues: { orderId: order.id, stars: 0, text: draft.text },
    onSubmit: async (body) => {
      await publish.mutateAsync({ body });
      toast(t('support.review.thanks'));
      goBack();
    },
  });
  const [length, setLength] = useState(draft.text.length);
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('support.review.publish')} busy={busy} onPress={submit} />
    </>
  );
  return (
    <ReviewPage order={order} footer={footer}>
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
    </ReviewPage>
  );
}

function OrderReview({ order }: { order: Order }): ReactNode {
  const t = useT();
  const review = useOwnReview(order);
  if (!review && isReviewable(order)) return <ReviewForm order={order} />;
  return (
    <ReviewPage order={order}>
      {review ? (
        <Section title={t('support.review.yours')}>
          <Card gap="sm">
            <Stars value={review.stars} />
            {review.text !== '' && <Text userText>{review.text}</Text>}
          </Card>
        </Section>
      ) : (
        <Empty icon={Star} title={t('support.review.yours')} message={t('errors.not_reviewable')} />
      )}
    </ReviewPage>
  );
}

export function ReviewScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getOrder, { params: { id } });
  if (query.data) return <OrderReview order={query.data} />;
  return (
    <Screen title={t('support.review.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
