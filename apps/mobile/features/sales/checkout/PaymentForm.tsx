import type { ResponseOf } from '@intercity/core/contract/call';
import { getOrder, type Order } from '@intercity/core/contract/sales/orders';
import {
  getPayment,
  PASSCODE_LENGTH,
  startPayment,
  type listWallets,
  type Payment,
  type WalletOffer,
} from '@intercity/core/contract/sales/payments';
import { freeCancellationEnds } from '@intercity/core/rules/sales/cancellation';
import { isMauritanian, localPhone } from '@intercity/core/rules/phone';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { PhoneField } from '@/components/PhoneField';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { OrderHeading } from '../orders/OrderHeading';
import { cacheAnswer, invalidate } from '@/lib/api/cache';
import { useApiMutation } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { useUser } from '@/lib/session/user';
import type { CheckoutSlots } from './checkout-slots';
import { DeadlineLine } from '../orders/DeadlineLine';
import { OrderPrice } from './OrderPrice';
import { expectPayment } from './pending-payment';
import { WalletChoice } from './WalletChoice';
import { WalletInstructions } from './WalletInstructions';

interface Props extends Pick<CheckoutSlots, 'Options'> {
  order: Order;
  deadline: string;
  wallets: ResponseOf<typeof listWallets>;
  firstOffer: WalletOffer;
  /** The attempt before this one, which failed or was left. */
  earlier: Payment | undefined;
}

export function PaymentForm({ order, deadline, wallets, firstOffer, earlier, Options }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const now = useNow();
  const isOnline = useOnline();
  const offerOf = (wallet: string | undefined): WalletOffer =>
    wallets.items.find(({ id }) => id === wallet) ?? firstOffer;
  const remembered = earlier ?? wallets.lastUsed;
  const knownPhone = remembered?.walletPhone ?? (isMauritanian(user.phone) ? user.phone : '');

  const pay = useApiMutation(startPayment, {
    onSuccess(payment) {
      cacheAnswer(getPayment, { params: { id: payment.id } }, payment, { keep: true });
      cacheAnswer(
        getOrder,
        { params: { id: order.id } },
        { ...order, paymentId: payment.id, paymentUnderWay: payment.status !== 'failed' },
      );
    },
    // A lost answer may hide a payment that did start.
    onError: () => void invalidate(getOrder),
  });
  const form = useCheckedForm({
    schema: startPayment.body,
    defaultValues: { wallet: offerOf(remembered?.wallet).id, walletPhone: localPhone(knownPhone), passcode: '' },
    toInput: ({ passcode, ...values }) => ({
      ...values,
      passcode: offerOf(values.wallet).asksFor === 'passcode' ? passcode : undefined,
      targetType: order.kind,
      targetId: order.id,
      expectedTotalMRU: order.totalMRU,
    }),
    async onSubmit(body) {
      expectPayment(user.id, order.id);
      await pay.mutateAsync({ body });
    },
  });
  const [wallet, walletPhone] = useWatch({ control: form.control, name: ['wallet', 'walletPhone'] });
  const offer = offerOf(wallet);
  const freeUntil = freeCancellationEnds(order.startsAt, false);

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      {!form.error && earlier?.failureReason && (
        <Banner
          tone="danger"
          message={t(`checkout.failed.${earlier.failureReason}`, { wallet: t(`checkout.wallet.${earlier.wallet}`) })}
        />
      )}
      {/* The wallet's fields may be scrolled out of view, and no one should pay without seeing from where. */}
      <Inline justify="space-between" wrap>
        <Text variant="label" color="mutedOnTint">
          {t(`checkout.wallet.${offer.id}`)} · {format.code(walletPhone)}
        </Text>
        <DeadlineLine until={deadline} />
      </Inline>
      <Button
        icon={Lock}
        label={t('checkout.pay', { amount: format.money(order.totalMRU) })}
        busy={form.busy}
        disabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen title={t('checkout.title')} footer={footer}>
      <Card gap="sm">
        <OrderHeading order={order} />
        <Options order={order} />
      </Card>
      <OrderPrice order={order} />
      <Section title={t('checkout.payWith')}>
        <WalletChoice offers={wallets.items} value={offer.id} onChange={(chosen) => form.setValue('wallet', chosen)} />
      </Section>
      <PhoneField
        control={form.control}
        name="walletPhone"
        label={t('checkout.walletPhone')}
        hint={t('checkout.anyonesWallet')}
      />
      <WalletInstructions offer={offer} totalMRU={order.totalMRU} />
      {offer.asksFor === 'passcode' && (
        <FormField
          control={form.control}
          name="passcode"
          label={t('checkout.passcode.label', { digits: PASSCODE_LENGTH })}
          ltr
          inputMode="numeric"
          autoComplete="off"
        />
      )}
      <Text variant="label" color="muted">
        {now < freeUntil ? t('checkout.freeUntil', { when: format.dayTime(freeUntil) }) : t('checkout.noRefund')}
      </Text>
    </Screen>
  );
}
