import type { Booking } from '@intercity/core/contract/transport/bookings';
import { sayDelayReason } from '@intercity/core/rules/transport/delays';
import { expectedArrival } from '@intercity/core/rules/transport/stops';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { sayDelay } from './delay';

export function DelayNotice({ trip }: Pick<Booking, 'trip'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  if (trip.delayMin === 0) return null;
  const arrival = { expected: format.time(expectedArrival(trip)), published: format.time(trip.arriveAt) };
  return (
    <Banner
      tone="warning"
      icon={Clock}
      title={t('ticket.delay.late', { duration: format.duration(trip.delayMin) })}
      message={trip.stopsPassed > 0 ? t('tracking.lateArrival', arrival) : sayDelay(trip, t, format)}
    >
      {trip.delayReason !== '' && (
        <Text tone="warning" userText>
          {sayDelayReason(trip.delayReason, language)}
        </Text>
      )}
    </Banner>
  );
}
