import type { WalletOffer } from '@intercity/core/contract/sales/payments';
import type { Amount } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

const PASSCODE_STEPS = ['open', 'merchant', 'amount', 'copy'] as const;

interface Props {
  offer: WalletOffer;
  totalMRU: Amount;
  /** Someone else who pays gets their steps in a message. */
  isOwn: boolean;
}

/** What the chosen wallet needs the payer to know or do. */
export function WalletInstructions({ offer, totalMRU, isOwn }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const values = {
    wallet: t(`checkout.wallet.${offer.id}`),
    code: format.code(offer.merchantCode ?? ''),
    amount: format.money(totalMRU),
  };
  return (
    <>
      {isOwn && offer.asksFor === 'passcode' && (
        <Banner title={t('checkout.passcode.title')}>
          {PASSCODE_STEPS.map((step, index) => (
            <Text key={step} tone="info" selectable>{`${index + 1}. ${t(`checkout.passcode.${step}`, values)}`}</Text>
          ))}
        </Banner>
      )}
      {isOwn && offer.asksFor === 'page' && <Banner message={t('checkout.page.before', values)} />}
      {!offer.confirmsItself && <Banner tone="warning" message={t('checkout.byHand', values)} />}
    </>
  );
}
