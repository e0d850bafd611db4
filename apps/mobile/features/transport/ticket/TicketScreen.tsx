import { cancelBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import { isCounterTicket, isLiveTicket } from '@intercity/core/rules/transport/changes';
import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { shareText } from '@/components/share';
import { CancelOrder, HelpAction, MoneyNotice, PayOrder, ReviewAction, type OrderSlots } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { DelayNotice } from '../booking/DelayNotice';
import { useTicket } from '../booking/queries';
import { ChangeOrCancel } from '../changes/ChangeOrCancel';
import { TrackAction } from '../tracking/TrackAction';
import { BoardingPass } from './BoardingPass';
import { TicketDetails } from './TicketDetails';
import { TicketNotice } from './TicketNotice';
import { ticketText } from './wording';

function Ticket({ booking, Notice, Related }: OrderSlots<Booking> & { booking: Booking }): ReactNode {
  const isLive = isLiveTicket(booking, useNow());
  const isOwn = !isCounterTicket(booking);
  return (
    <>
      <TicketNotice booking={booking} />
      <MoneyNotice order={booking} />
      {isLive && <DelayNotice trip={booking.trip} />}
      <Notice orderId={booking.id} />
      <BoardingPass booking={booking} />
      <TrackAction booking={booking} />
      {isLive && <ChangeOrCancel booking={booking} />}
      {isOwn && <ReviewAction order={booking} />}
      <TicketDetails booking={booking} />
      {isOwn && <Related order={booking} />}
      <HelpAction orderId={isOwn ? booking.id : undefined} />
      {booking.expiresAt && <CancelOrder call={cancelBooking} order={booking} />}
    </>
  );
}

export function TicketScreen(slots: OrderSlots<Booking>): ReactNode {
  const t = useT();
  const format = useFormat();
  const query = useTicket(useLocalSearchParams<{ id: string }>().id);
  const booking = query.data;
  const code = booking?.endedBy === null && booking.code;
  const share = code && (
    <IconButton
      icon={Share2}
      variant="plain"
      label={t('common.share')}
      onPress={() => void shareText(ticketText(booking, code, t, format))}
    />
  );
  return (
    <Screen
      compact
      title={t(booking && !code ? 'ticket.booking' : 'ticket.title')}
      action={share}
      footer={booking?.expiresAt && <PayOrder order={booking} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(loaded) => <Ticket booking={loaded} {...slots} />}</QueryView>
    </Screen>
  );
}
