import type { CashToGive } from '@intercity/core/contract/transport/counter';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { hasCode } from '@/lib/api/api-error';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  title: string;
  write: { data?: CashToGive; error: unknown };
  onClose: () => void;
  /** The confirmation, shown until there is an outcome. */
  children: ReactNode;
}

/** Says whether to hand cash over, and stays until the clerk closes it. */
export function CashOutcome({ title, write: { data, error }, onClose, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const given = hasCode(error, 'cash_already_given') && (error.details as Record<'by' | 'at' | 'amountMRU', string>);
  if (!data && !given) return children;
  return (
    <Sheet visible title={title} onClose={onClose} footer={<Button label={t('common.done')} onPress={onClose} />}>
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
