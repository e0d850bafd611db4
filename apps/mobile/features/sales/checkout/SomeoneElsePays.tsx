import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { WalletOffer } from '@intercity/core/contract/sales/payments';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { shareText } from '@/components/share';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { paymentRequest } from './payment-request';

interface Props {
  checkout: Checkout;
  offer: WalletOffer;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SomeoneElsePays({ checkout, offer, value, onChange }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const steps = t(`checkout.other.steps.${offer.asksFor}`, { wallet: t(`checkout.wallet.${offer.id}`) });
  return (
    <Card>
      <Checkbox
        label={t('checkout.other.title')}
        hint={value ? steps : t('checkout.other.hint')}
        value={value}
        onChange={onChange}
      />
      {/* A hosted page has no address until Pay is tapped. */}
      {value && offer.asksFor !== 'page' && (
        <Button
          variant="secondary"
          icon={Share2}
          label={t('checkout.other.send')}
          onPress={() => void shareText(paymentRequest(checkout, offer, t, format))}
        />
      )}
    </Card>
  );
}
