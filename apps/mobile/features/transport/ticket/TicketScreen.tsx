import { cancelBooking, getBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import { router, useLocalSearchParams } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { PassengersRow } from '../booking/PassengersRow';
import {
  CallRow,
  CancelOrder,
  HelpAction,
  orderPeriod,
  PayOrder,
  ReviewAction,
  subjectTitle,
  type OrderSlots,
} from '@/features/sales';
import { TrackAction } from '../tracking/TrackAction';
import { useApiQuery } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat, type Format } from '@/lib/format';
import { useT, type Translate } from '@/lib/i18n/language';
import { shareText } from '@/components/share';
import { BoardingPass } from './BoardingPass';
import { TicketNotice } from './TicketNotice';

const POLL_MS = 15_000;

function meetingOf({ pickupPoint, trip }: Booking, t: Translate, format: Format): { title: string; subtitle: string } {
  if (pickupPoint)
    return {
      title: t('ticket.beReady', { time: format.time(pickupPoint.readyAt) }),
      subtitle: pickupPoint.note || t('ticket.atYourPin'),
    };
  return { title: t('ticket.departurePoint'), subtitle: trip.departurePoint || format.town(trip.originCity) };
}

/** Enough to board with, for a traveller whose ticket someone else bought. */
function ticketText(booking: Booking, code: string, t: Translate, format: Format): string {
  const { title, subtitle } = meetingOf(booking, t, format);
  return [
    `Intercity · ${subjectTitle(booking.subject, format)}`,
    orderPeriod(booking, format),
    ...booking.passengers.map(({ seat, name }) => `${t('ticket.seat')} ${format.code(seat)} ${name}`.trim()),
    t('ticket.share.code', { code: format.code(groupTicketCode(code)) }),
    `${title} · ${subtitle}`,
    `${booking.trip.carrier.name} · ${format.phone(booking.trip.carrier.phone)}`,
  ].join('\n');
}

function Ticket({ booking, Notice, Related }: OrderSlots<Booking> & { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { trip, paymentId } = booking;
  return (
    <>
      <TicketNotice booking={booking} />
      <Notice orderId={booking.id} />
      <BoardingPass booking={booking} />
      <TrackAction booking={booking} />
      <ReviewAction order={booking} />
      <Card gap="sm">
        <Row flat icon={booking.pickupPoint ? House : MapPin} {...meetingOf(booking, t, format)} />
        {booking.endedBy === null && now < trip.departAt && <PassengersRow booking={booking} />}
        <CallRow flat name={trip.carrier.name} phone={trip.carrier.phone} />
        {paymentId && (
          <Row
            flat
            icon={ReceiptText}
            title={t('checkout.receipt.title')}
            subtitle={format.money(booking.totalMRU)}
            onPress={() => router.push({ pathname: '/traveller/receipt/[id]', params: { id: paymentId } })}
          />
        )}
      </Card>
      <Related order={booking} />
      <HelpAction orderId={booking.id} />
      <CancelOrder call={cancelBooking} order={booking} />
    </>
  );
}

export function TicketScreen(slots: OrderSlots<Booking>): ReactNode {
  const t = useT();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getBooking, { params: { id } }, { keep: true, poll: POLL_MS });
  const booking = query.data;
  const code = booking?.endedBy === null && booking.code;
  const share = code && (
    <IconButton
      icon={Share2}
      label={t('common.share')}
      onPress={() => void shareText(ticketText(booking, code, t, format))}
    />
  );
  const footer = booking?.expiresAt && <PayOrder order={booking} />;
  return (
    <Screen
      title={t(booking && !code ? 'ticket.booking' : 'ticket.title')}
      action={share}
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(loaded) => <Ticket booking={loaded} {...slots} />}</QueryView>
    </Screen>
  );
}
