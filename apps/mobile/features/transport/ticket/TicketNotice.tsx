import type { Booking } from '@intercity/core/contract/transport/bookings';
import { isCounterTicket } from '@intercity/core/rules/transport/changes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { orderHref } from '@/features/sales';
import { useFormat, type Format } from '@/lib/i18n/format';
import { useT, type Translate } from '@/lib/i18n/language';

function moneyOf(booking: Booking, t: Translate, format: Format): string | undefined {
  const { moneyState, refundedMRU } = booking;
  if (moneyState !== 'paid') return moneyState === 'unpaid' ? t('checkout.ended.nothingTaken') : undefined;
  if (refundedMRU === '0') return t('ticket.notRefunded');
  return t(isCounterTicket(booking) ? 'ticket.refundedInCash' : 'ticket.refunded', {
    amount: format.money(refundedMRU),
  });
}

/** Why a booking is not a ticket, and what became of the money. */
export function TicketNotice({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { endedBy, replacedById } = booking;
  if (endedBy === null) return null;
  if (replacedById)
    return (
      <Banner
        title={t('ticket.replaced')}
        message={t('ticket.openNew')}
        onPress={() => router.push(orderHref({ kind: 'booking', id: replacedById }))}
      />
    );
  return (
    <Banner
      tone={endedBy === 'provider' ? 'danger' : 'neutral'}
      title={t(`ticket.endedBy.${endedBy}`)}
      message={moneyOf(booking, t, format)}
    />
  );
}
