import type { Booking } from '@intercity/core/contract/transport/bookings';
import { isCounterTicket, isLiveTicket } from '@intercity/core/rules/transport/changes';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import House from 'lucide-react-native/icons/house';
import Luggage from 'lucide-react-native/icons/luggage';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { CallRow, ReceiptRow } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { PassengersRow } from '../booking/PassengersRow';
import { TextTicketRow } from '../counter/TextTicketRow';
import { meetingOf } from './wording';

/** Only a valid ticket tells its holder where to be. */
export function TicketDetails({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { trip } = booking;
  const isLive = isLiveTicket(booking, now);
  const isOwn = !isCounterTicket(booking);
  return (
    <Card gap="sm">
      {isLive && <Row flat icon={booking.pickupPoint ? House : MapPin} {...meetingOf(booking, t, format)} />}
      {isLive && trip.luggageKg !== null && (
        <Row flat icon={Luggage} title={t('ticket.luggage')} subtitle={t('ticket.luggageKg', { kg: trip.luggageKg })} />
      )}
      {isOwn && booking.endedBy === null && now < expectedDeparture(trip) && <PassengersRow booking={booking} />}
      {isLive && isOwn && <TextTicketRow booking={booking} />}
      <CallRow flat name={format.company(trip.carrier)} phone={trip.carrier.phone} />
      {isOwn && <ReceiptRow order={booking} />}
    </Card>
  );
}
