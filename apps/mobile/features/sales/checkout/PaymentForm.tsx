import type { ResponseOf } from '@intercity/core/contract/common/call';
import {
  PASSCODE_LENGTH,
  startPayment,
  type listWallets,
  type Payment,
  type WalletOffer,
} from '@intercity/core/contract/sales/payments';
import { isMauritanian, localPhone } from '@intercity/core/rules/phone';
import { useIsMutating } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { PhoneField } from '@/components/PhoneField';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useDraft } from '@/lib/forms/drafts';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useUser } from '@/lib/session/user';
import { MoneyBanner } from '../money/MoneyNotice';
import { DeadlineLine } from '../orders/DeadlineLine';
import { Basket, type BasketProps } from './Basket';
import { CancellationLine } from './CancellationLine';
import { EarlierAttempts } from './EarlierAttempts';
import { payCheckout } from './queries';
import { SomeoneElsePays } from './SomeoneElsePays';
import { WalletChoice } from './WalletChoice';
import { WalletInstructions } from './WalletInstructions';

interface Props extends BasketProps {
  wallets: ResponseOf<typeof listWallets>;
  firstOffer: WalletOffer;
  /** The attempt before this one, which failed or was left. */
  earlier: Payment | undefined;
  isUnanswered: boolean;
}

export function PaymentForm({ checkout, slots, wallets, firstOffer, earlier, isUnanswered }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const user = useUser();
  const isOnline = useOnline();
  // The points, a passenger or an added vehicle: Pay waits for the total that results.
  const isChanging = useIsMutating() > 0;
  const [isSomeoneElse, setSomeoneElse] = useState(false);
  const [chosenWallet, typedPhone] = [useDraft('wallet'), useDraft('wallet phone')];
  const offerOf = (wallet: string | undefined): WalletOffer =>
    wallets.items.find(({ id }) => id === wallet) ?? firstOffer;
  const remembered = earlier ?? wallets.lastUsed;
  const knownPhone = localPhone(remembered?.walletPhone ?? (isMauritanian(user.phone) ? user.phone : ''));

  const form = useCheckedForm({
    schema: startPayment.body,
    defaultValues: {
      wallet: offerOf(chosenWallet.text || remembered?.wallet).id,
      walletPhone: typedPhone.text || knownPhone,
      passcode: '',
    },
    toInput: ({ passcode, ...values }) => ({
      ...values,
      passcode: offerOf(values.wallet).asksFor === 'passcode' ? passcode : undefined,
      targetType: checkout.orders.find(({ id }) => id === checkout.id)?.kind ?? 'checkout',
      targetId: checkout.id,
      expectedTotalMRU: checkout.dueMRU,
    }),
    onSubmit: (body) => payCheckout(checkout, { body }),
  });
  const [wallet, walletPhone] = useWatch({ control: form.control, name: ['wallet', 'walletPhone'] });
  const offer = offerOf(wallet);
  const isInDoubt = isUnanswered && !form.busy;

  const choosePayer = (isOther: boolean): void => {
    setSomeoneElse(isOther);
    if (isOther && walletPhone === knownPhone && walletPhone !== typedPhone.text) form.setValue('walletPhone', '');
    if (!isOther && walletPhone === '') form.setValue('walletPhone', knownPhone);
  };

  const footer = (
    <>
      {isInDoubt && <MoneyBanner state="unconfirmed" />}
      {!isUnanswered && <ErrorBanner error={form.error} />}
      {!isUnanswered && <EarlierAttempts state={checkout.moneyState} latest={form.error ? undefined : earlier} />}
      {/* The wallet's fields may be scrolled out of view, and no one should pay without seeing from where. */}
      <Inline justify="space-between" wrap>
        <Text variant="label" color="mutedOnTint">
          {t(`checkout.wallet.${offer.id}`)}
          {walletPhone.trim() && ` · ${format.code(walletPhone)}`}
        </Text>
        {checkout.expiresAt && <DeadlineLine until={checkout.expiresAt} />}
      </Inline>
      <Button
        icon={Lock}
        label={t('checkout.pay', { amount: format.money(checkout.dueMRU) })}
        busy={form.busy || isChanging}
        disabled={!isOnline || isInDoubt}
        onPress={form.submit}
      />
      <CancellationLine checkout={checkout} />
    </>
  );
  return (
    <Screen compact title={t('checkout.title')} footer={footer}>
      <Basket checkout={checkout} slots={slots} />
      <Section title={t('checkout.payWith')}>
        <WalletChoice
          offers={wallets.items}
          value={offer.id}
          onChange={(chosen) => {
            form.setValue('wallet', chosen);
            chosenWallet.keep(chosen);
          }}
        />
      </Section>
      <SomeoneElsePays checkout={checkout} offer={offer} value={isSomeoneElse} onChange={choosePayer} />
      <PhoneField
        control={form.control}
        name="walletPhone"
        label={t(isSomeoneElse ? 'checkout.other.phone' : 'checkout.walletPhone')}
        onChangeText={typedPhone.keep}
      />
      <WalletInstructions offer={offer} totalMRU={checkout.dueMRU} isOwn={!isSomeoneElse} />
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
    </Screen>
  );
}
