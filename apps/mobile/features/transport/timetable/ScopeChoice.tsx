import type { CarrierTrip } from '@intercity/core/contract/transport/timetable';
import type { ReactNode } from 'react';
import { Checkbox } from '@/components/Checkbox';
import { Stack } from '@/components/Layout';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

interface Props {
  trip: CarrierTrip;
  following: boolean;
  onChange: (following: boolean) => void;
}

/** One trip, or it and the rest of its series. Nothing for a trip that has none to follow it. */
export function ScopeChoice({ trip, following, onChange }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { lastDay } = trip.following;
  if (lastDay === null) return null;
  return (
    <Stack gap="none" role="radiogroup" aria-label={t('carrier.scope.trips')}>
      <Checkbox
        radio
        label={t('carrier.scope.one')}
        hint={format.day(trip.departAt)}
        value={!following}
        onChange={() => onChange(false)}
      />
      <Checkbox
        radio
        label={t('carrier.scope.following')}
        hint={t('carrier.scope.until', { day: format.day(lastDay) })}
        value={following}
        onChange={() => onChange(true)}
      />
    </Stack>
  );
}
