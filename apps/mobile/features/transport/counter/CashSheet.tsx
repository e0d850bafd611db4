import type { CashToGive } from '@intercity/core/contract/transport/counter';
import type { ComponentProps, ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { hasCode } from '@/lib/api/api-error';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  title: string;
  write: { data?: CashToGive; error: unknown; isPending: boolean };
  confirm: ComponentProps<typeof Button>;
  onClose: () => void;
  /** What is to be confirmed. */
  children: ReactNode;
}

/** Confirms a refund in cash, and then says whether to hand it over, until the clerk closes it. */
export function CashSheet({ title, write: { data, error, isPending }, confirm, onClose, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const given = hasCode(error, 'cash_already_given') && (error.details as Record<'by' | 'at' | 'amountMRU', string>);
  const isSettled = Boolean(data ?? given);
  const footer = isSettled ? (
    <Button label={t('common.done')} onPress={onClose} />
  ) : (
    <>
      <ErrorBanner error={error} />
      <Button busy={isPending} {...confirm} />
      <Button variant="secondary" label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet visible title={title} onClose={onClose} footer={footer}>
      {!isSettled && children}
      {data && <Banner tone="success" title={t('counter.giveBack', { amount: format.money(data.giveBackMRU) })} />}
      {given && (
        <Banner
          tone="danger"
          title={t('errors.cash_already_given')}
          message={t('counter.givenBack', {
            amount: format.money(given.amountMRU),
            name: given.by || t('counter.someone'),
            when: format.dayTime(given.at),
          })}
        />
      )}
    </Sheet>
  );
}
