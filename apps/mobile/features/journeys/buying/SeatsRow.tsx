import { bookedParty } from '@intercity/core/rules/transport/changes';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { legOf, openSeats, useBooking } from '@/features/transport';
import { useT } from '@/lib/i18n/language';

/** With several legs, Back no longer leads to each one's seat map, and some seats were chosen for the party. */
export function SeatsRow({ bookingId }: { bookingId: string }): ReactNode {
  const t = useT();
  const booking = useBooking(bookingId).data;
  if (!booking) return null;
  const wish = { ...legOf(booking), ...bookedParty(booking), replaces: booking.replacesId ?? undefined };
  return <Row flat icon={Armchair} title={t('journey.otherSeats')} onPress={() => openSeats(booking.tripId, wish)} />;
}
