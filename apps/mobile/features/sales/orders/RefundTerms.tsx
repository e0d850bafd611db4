import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { KeyValue } from '@/components/KeyValue';
import { Stack } from '@/components/Layout';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { freeUntilWords } from './wording';

interface Props {
  /** What the thing to be cancelled cost. */
  paid: { amountMRU: Amount; points: number };
  refundMRU: Amount;
  startsAt: Instant;
  freeUntil: Instant;
}

/** What cancelling gives back or loses. The words follow from the amounts, so the two cannot disagree. */
export function RefundTerms({ paid, refundMRU, startsAt, freeUntil }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isFree = refundMRU !== '0' || paid.amountMRU === '0';
  return (
    <Stack gap="sm">
      <KeyValue label={t('ticket.cancel.paid')} value={format.money(paid.amountMRU)} />
      {paid.points > 0 && (
        <KeyValue
          label={t(isFree ? 'checkout.points.back' : 'checkout.points.lost')}
          value={t('common.points', { count: paid.points })}
          tone={isFree ? 'success' : 'danger'}
        />
      )}
      <KeyValue strong label={t('ticket.cancel.refund')} value={format.money(refundMRU)} />
      {paid.amountMRU !== '0' && (
        <Banner
          tone={isFree ? 'success' : 'warning'}
          message={
            isFree
              ? t('ticket.cancel.free', { until: freeUntilWords(startsAt, freeUntil, t, format) })
              : t('ticket.cancel.late', { when: format.dayTime(freeUntil) })
          }
        />
      )}
    </Stack>
  );
}
