import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { Countdown } from '@/components/Countdown';
import { Hero } from '@/components/Hero';
import { Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors } from '@/components/tokens';
import { absoluteUrl } from '@/lib/api/client';
import { useSecondsLeft } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { OrderHeading } from '../orders/OrderHeading';
import { HostedPage } from './HostedPage';

/** The payment may not have loaded, when another phone made it. */
export function PaymentWait({ checkout, payment }: { checkout: Checkout; payment: Payment | undefined }): ReactNode {
  const t = useT();
  const format = useFormat();
  const deadline = (payment ?? checkout).expiresAt;
  const isOverdue = useSecondsLeft(deadline) === 0;
  const footer = payment?.actionUrl && !payment.needsReview && (
    <HostedPage checkout={checkout} payment={payment} url={absoluteUrl(payment.actionUrl)} isOverdue={isOverdue} />
  );
  return (
    <Screen compact title={t('checkout.money.under_way')} footer={checkout.expiresAt && footer}>
      <Hero>
        <Stack align="center" gap="sm">
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          {payment && (
            <Text role="status" variant="heading" color="surface" align="center">
              {t('checkout.waiting.title', { wallet: t(`checkout.wallet.${payment.wallet}`) })}
            </Text>
          )}
          <Text color="mutedOnInk" align="center">
            {format.money(checkout.dueMRU)}
          </Text>
          {payment?.walletPhone && (
            <Text color="mutedOnInk" align="center">
              {format.phone(payment.walletPhone)}
            </Text>
          )}
          {deadline && !isOverdue && <Countdown variant="amount" weight="bold" color="surface" until={deadline} />}
        </Stack>
      </Hero>
      {payment?.needsReview && <Banner tone="warning" message={t('checkout.waiting.review')} />}
      {isOverdue ? (
        <Banner tone="warning" title={t('checkout.money.cannotConfirm')} message={t('checkout.waiting.late')} />
      ) : (
        <Banner message={t('checkout.waiting.safe')} />
      )}
      <Card>
        {checkout.orders.map((order) => (
          <OrderHeading key={order.id} order={order} />
        ))}
      </Card>
    </Screen>
  );
}
