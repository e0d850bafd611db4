import type { Booking } from '@intercity/core/contract/transport/bookings';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

/** Why a booking is not a ticket, and what became of the money. */
export function TicketNotice({
  booking: { endedBy, refundedMRU, code, paymentUnderWay },
}: {
  booking: Booking;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  if (endedBy === null) return null;
  const paid =
    refundedMRU === '0' ? t('ticket.notRefunded') : t('ticket.refunded', { amount: format.money(refundedMRU) });
  const unpaid = paymentUnderWay ? t('checkout.waiting.late') : undefined;
  return (
    <Banner
      tone={endedBy === 'provider' ? 'danger' : 'neutral'}
      title={t(`ticket.endedBy.${endedBy}`)}
      message={code ? paid : unpaid}
    />
  );
}
