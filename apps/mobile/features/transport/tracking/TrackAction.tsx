import type { Booking } from '@intercity/core/contract/transport/bookings';
import { whyUntracked } from '@intercity/core/rules/transport/tracking';
import { router } from 'expo-router';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { trackingHref } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';

/** Nothing unless the ticket's vehicle can be followed now. */
export function TrackAction({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const now = useNow();
  if (!booking.code || booking.endedBy !== null || whyUntracked(booking.trip, now)) return null;
  const open = (): void => router.push(trackingHref(booking));
  return <Banner tone="progress" icon={Radio} title={t('tracking.title')} onPress={open} />;
}
