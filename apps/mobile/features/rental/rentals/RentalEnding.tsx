import type { Rental } from '@intercity/core/contract/rental/rentals';
import { sumAmounts } from '@intercity/core/rules/money';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

/** How a rental ended and what became of its money, in the same figures for both sides. */
export function RentalEnding({ rental, side }: { rental: Rental; side: 'renter' | 'agency' }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { ending, keptMRU } = rental;
  if (ending === null) return null;
  const refundedMRU = sumAmounts([rental, ...rental.extensions].map((order) => order.refundedMRU));
  const money = [
    keptMRU !== '0' && t('rental.ended.kept', { amount: format.money(keptMRU) }),
    refundedMRU !== '0' &&
      t(rental.userId === null ? 'rental.ended.cashBack' : 'rental.ended.refunded', {
        amount: format.money(refundedMRU),
      }),
    rental.moneyState === 'unpaid' && t('rental.ended.nothingPaid'),
  ];
  return (
    <Banner
      tone={side === 'agency' || rental.endedBy === 'traveller' ? 'neutral' : 'danger'}
      title={t(side === 'agency' ? `fleet.ended.${ending}` : `rental.ended.${ending}`)}
      message={money.filter(Boolean).join(' ')}
    />
  );
}
