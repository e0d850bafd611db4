import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import { chargesOf } from '@intercity/core/rules/sales/pricing';
import { useMutation } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Divider } from '@/components/Layout';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { OrderHeading } from '../orders/OrderHeading';
import { PriceLines } from '../orders/PriceLines';
import { subjectTitle } from '../orders/wording';
import type { CheckoutSlots } from './checkout-slots';
import { CheckoutPrice } from './CheckoutPrice';
import { gatherCheckout, showCheckout } from './queries';

export interface BasketProps {
  checkout: Checkout;
  slots: CheckoutSlots;
}

function Remove({ order, checkout, slots }: BasketProps & { order: Order }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const [isAsking, setAsking] = useState(false);
  const removal = useMutation({
    async mutationFn() {
      // First, so that its points are free for the others.
      await slots.dropOrder(order);
      return gatherCheckout(checkout.orders.filter(({ id }) => id !== order.id));
    },
    onSuccess: showCheckout,
  });
  return (
    <>
      <IconButton
        icon={X}
        variant="tint"
        label={t('common.remove', { name: subjectTitle(order.subject, format) })}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t('checkout.remove.title')}
        message={t('checkout.remove.message')}
        confirmLabel={t('checkout.remove.confirm')}
        busy={removal.isPending}
        error={removal.error}
        onConfirm={removal.mutate}
        onClose={() => setAsking(false)}
      >
        <OrderHeading order={order} />
      </ConfirmSheet>
    </>
  );
}

/** All that is being bought, and its price. */
export function Basket({ checkout, slots }: BasketProps): ReactNode {
  const { Options, Offer } = slots;
  const hasSeveral = checkout.orders.length > 1;
  return (
    <>
      {checkout.orders.map((order) => (
        <Card key={order.id} gap="sm">
          <OrderHeading
            order={order}
            action={hasSeveral && <Remove order={order} checkout={checkout} slots={slots} />}
          />
          <Options order={order} checkout={checkout} />
          {hasSeveral && (
            <>
              <Divider />
              <PriceLines lines={chargesOf(order)} />
            </>
          )}
        </Card>
      ))}
      {Offer && <Offer checkout={checkout} />}
      <CheckoutPrice checkout={checkout} />
    </>
  );
}
