import { cancelBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { refundAt } from '@intercity/core/rules/sales/cancellation';
import { dayOf } from '@intercity/core/rules/time';
import {
  bookedParty,
  changeObstacle,
  fareCredit,
  isCounterTicket,
  type ChangeKind,
} from '@intercity/core/rules/transport/changes';
import { router } from 'expo-router';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Pencil from 'lucide-react-native/icons/pencil';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { CancelSheet, freeUntilWords } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { legOf } from '../booking/queries';
import { openResults } from '../search/links';
import { CancelPassengersSheet } from './CancelPassengersSheet';

type Step = 'menu' | 'passengers' | 'booking' | null;

/** One that is not possible stays in the list, with the reason in place of its hint. */
function Option({
  booking,
  kind,
  ...row
}: ComponentProps<typeof Row> & { booking: Booking; kind: ChangeKind }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const obstacle = changeObstacle(booking, kind, useNow(1000));
  if (!obstacle) return <Row flat tone="success" {...row} disabled={!isOnline} />;
  const when = format.dayTime(booking.cancellation?.freeUntil ?? booking.startsAt);
  return <Row flat icon={row.icon} title={row.title} subtitle={t(`ticket.whyNot.${obstacle}`, { when })} />;
}

function Menu({ booking, onStep }: { booking: Booking; onStep: (step: Step) => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow(1000);
  const isOnline = useOnline();
  const { id, cancellation, passengers } = booking;
  const refundMRU = cancellation ? refundAt(cancellation, now) : '0';

  const findAnotherTrip = (): void => {
    onStep(null);
    const flow = { replaces: id, credit: fareCredit(booking) };
    openResults({ ...legOf(booking), date: dayOf(booking.startsAt), ...bookedParty(booking), ...flow });
  };
  const openSeatMap = (): void => {
    onStep(null);
    router.push({ pathname: '/traveller/move/[id]', params: { id } });
  };
  return (
    <Sheet visible title={t('ticket.change.title')} onClose={() => onStep(null)}>
      {!isOnline && <Banner tone="warning" message={t('ticket.whyNot.offline')} />}
      <Option
        booking={booking}
        kind="trip"
        icon={CalendarClock}
        title={t('ticket.change.trip')}
        subtitle={t('ticket.change.tripHint', {
          until: freeUntilWords(booking.startsAt, cancellation?.freeUntil ?? now, t, format),
        })}
        onPress={findAnotherTrip}
      />
      <Option
        booking={booking}
        kind="seat"
        icon={Armchair}
        title={t('ticket.change.seat')}
        subtitle={t('ticket.change.seatHint')}
        onPress={openSeatMap}
      />
      {passengers.length > 1 && (
        <Option
          booking={booking}
          kind="cancellation"
          icon={UserMinus}
          tone="warning"
          title={t('ticket.change.passengers')}
          subtitle={t('ticket.change.passengersHint')}
          onPress={() => onStep('passengers')}
        />
      )}
      <Option
        booking={booking}
        kind="cancellation"
        icon={CircleX}
        tone="danger"
        title={t('ticket.cancel.action')}
        subtitle={t('checkout.history.refund', { amount: format.money(refundMRU) })}
        onPress={() => onStep('booking')}
      />
    </Sheet>
  );
}

/** The one way to every change of a valid ticket. */
export function ChangeOrCancel({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const [step, setStep] = useState<Step>(null);
  const close = (): void => setStep(null);
  if (isCounterTicket(booking)) return <Banner tone="neutral" message={t('ticket.whyNot.counter')} />;
  return (
    <>
      <Button variant="secondary" icon={Pencil} label={t('ticket.change.title')} onPress={() => setStep('menu')} />
      {step === 'menu' && <Menu booking={booking} onStep={setStep} />}
      {step === 'passengers' && <CancelPassengersSheet booking={booking} onClose={close} />}
      {step === 'booking' && <CancelSheet call={cancelBooking} order={booking} onClose={close} />}
    </>
  );
}
