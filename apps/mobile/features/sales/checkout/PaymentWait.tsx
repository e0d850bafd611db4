import { getOrder, type Order } from '@intercity/core/contract/sales/orders';
import { abandonPayment, getPayment, type Payment } from '@intercity/core/contract/sales/payments';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Countdown } from '@/components/Countdown';
import { Hero } from '@/components/Hero';
import { Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors } from '@/components/tokens';
import { OrderHeading } from '../orders/OrderHeading';
import { absoluteUrl } from '@/lib/api/client';
import { useApiMutation } from '@/lib/api/hooks';
import { useSecondsLeft } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

export function PaymentWait({ order, payment }: { order: Order; payment: Payment }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOverdue = useSecondsLeft(payment.expiresAt) === 0;
  const abandon = useApiMutation(abandonPayment, { invalidates: [getOrder, getPayment] });
  const { actionUrl, needsReview, walletPhone } = payment;
  const wallet = t(`checkout.wallet.${payment.wallet}`);

  const footer = actionUrl && !needsReview && (
    <>
      <ErrorBanner error={abandon.error} />
      {!isOverdue && (
        <Button
          icon={ExternalLink}
          label={t('checkout.page.open', { wallet })}
          onPress={() => void Linking.openURL(absoluteUrl(actionUrl))}
        />
      )}
      <Button
        variant="secondary"
        label={t('checkout.page.leave')}
        busy={abandon.isPending}
        onPress={() => abandon.mutate({ params: { id: payment.id } })}
      />
    </>
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      <Hero>
        <Stack align="center" gap="sm">
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text role="status" variant="heading" color="surface" align="center">
            {t('checkout.waiting.title', { wallet })}
          </Text>
          <Text color="mutedOnInk" align="center">
            {format.money(payment.amountMRU)}
          </Text>
          {walletPhone && (
            <Text color="mutedOnInk" align="center">
              {format.phone(walletPhone)}
            </Text>
          )}
          {!isOverdue && <Countdown variant="amount" weight="bold" color="surface" until={payment.expiresAt} />}
        </Stack>
      </Hero>
      {needsReview && <Banner tone="warning" message={t('checkout.waiting.review')} />}
      <Banner
        tone={isOverdue ? 'warning' : 'info'}
        message={t(isOverdue ? 'checkout.waiting.late' : 'checkout.waiting.safe')}
      />
      <Card>
        <OrderHeading order={order} />
      </Card>
    </Screen>
  );
}
