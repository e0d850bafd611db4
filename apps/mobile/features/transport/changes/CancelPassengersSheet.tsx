import type { Booking } from '@intercity/core/contract/transport/bookings';
import { refundAt } from '@intercity/core/rules/sales/cancellation';
import { paidFor } from '@intercity/core/rules/transport/fares';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { Divider, Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/Toast';
import { RefundTerms } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useCancelPassengers } from './queries';

export function CancelPassengersSheet({ booking, onClose }: { booking: Booking; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow(1000);
  const [ticked, setTicked] = useState<string[]>([]);
  const cancel = useCancelPassengers(() => {
    onClose();
    toast(t('ticket.change.cancelled', { seats: format.seats(ticked) }));
  });
  const { id, cancellation, passengers, keptMRU } = booking;
  if (!cancellation) return null;

  const leaving = passengers.filter(({ seat }) => ticked.includes(seat));
  const seats = leaving.map(({ seat }) => seat);
  // The pick-up fee comes back with the last passenger.
  const isEveryone = leaving.length === passengers.length;
  const paid = isEveryone ? { amountMRU: keptMRU, points: cancellation.points } : paidFor(leaving, keptMRU);
  const mostMRU = refundAt(cancellation, now);
  const refundMRU = isEveryone ? mostMRU : paidFor(leaving, mostMRU).amountMRU;

  const footer = (
    <>
      <ErrorBanner error={cancel.error} />
      <Button
        variant="danger"
        label={seats.length > 0 ? t('ticket.change.cancelSeats', { seats: format.seats(seats) }) : t('common.cancel')}
        busy={cancel.isPending}
        disabled={seats.length === 0}
        onPress={() => cancel.mutate({ params: { id }, body: { seats, expectedRefundMRU: refundMRU } })}
      />
    </>
  );
  return (
    <Sheet visible title={t('ticket.change.whoStaysHome')} onClose={onClose} footer={footer}>
      <Stack gap="sm">
        {passengers.map(({ seat, name, kind, infantName }, index) => (
          <Checkbox
            key={seat}
            label={name || t('ticket.passenger', { number: index + 1 })}
            hint={[
              t('booking.passengers.seat', { code: format.code(seat) }),
              kind === 'child' && t('booking.passengers.child'),
              infantName !== null && t('booking.passengers.infant'),
            ]
              .filter(Boolean)
              .join(' · ')}
            value={ticked.includes(seat)}
            onChange={(isTicked) => setTicked(isTicked ? [...seats, seat] : seats.filter((other) => other !== seat))}
          />
        ))}
      </Stack>
      {seats.length > 0 && (
        <>
          <Divider />
          <RefundTerms
            paid={paid}
            refundMRU={refundMRU}
            startsAt={booking.startsAt}
            freeUntil={cancellation.freeUntil}
          />
        </>
      )}
    </Sheet>
  );
}
