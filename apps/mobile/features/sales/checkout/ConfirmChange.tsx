import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { DeadlineLine } from '../orders/DeadlineLine';
import { Basket, type BasketProps } from './Basket';
import { CancellationLine } from './CancellationLine';
import { useConfirmCheckout } from './queries';

/** A change that the old ticket pays for needs no wallet. */
export function ConfirmChange({ checkout, slots }: BasketProps): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const confirm = useConfirmCheckout();
  const isChanging = useIsMutating() > 0;
  const footer = (
    <>
      <ErrorBanner error={confirm.error} />
      {checkout.expiresAt && <DeadlineLine until={checkout.expiresAt} to="confirm" />}
      <Button
        label={t('checkout.change.confirm')}
        busy={isChanging}
        disabled={!isOnline}
        onPress={() => confirm.mutate({ params: { id: checkout.id } })}
      />
      <CancellationLine checkout={checkout} />
    </>
  );
  return (
    <Screen compact title={t('checkout.change.title')} footer={footer}>
      <Basket checkout={checkout} slots={slots} />
    </Screen>
  );
}
