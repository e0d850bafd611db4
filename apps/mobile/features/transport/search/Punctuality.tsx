import { listTrackRecords } from '@intercity/core/contract/transport/carriers';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import ClockCheck from 'lucide-react-native/icons/clock-check';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

/** Ninety days of departures barely change within an hour. */
const FRESH_MS = 60 * 60_000;
const GOOD_PERCENT = 85;
const POOR_PERCENT = 70;

/** By carrier id. The results never wait for it, and go without it after a failure. */
export function useOnTimePercents(trips: readonly TripOffer[]): Map<string, number | null> {
  const carriers = [...new Set(trips.map(({ carrier }) => carrier.id))].sort().join();
  const records = useApiQuery(listTrackRecords, { query: { carriers } }, { staleTime: FRESH_MS }).data?.items;
  return new Map(records?.map(({ carrierId, onTimePercent }) => [carrierId, onTimePercent]));
}

export function Punctuality({ percent }: { percent: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const tone = percent >= GOOD_PERCENT ? 'success' : percent < POOR_PERCENT ? 'warning' : 'neutral';
  return (
    <Inline gap="xs">
      <Icon of={ClockCheck} size={16} tone={tone} />
      <Text variant="label" tone={tone}>
        {t('search.record.onTime', { share: format.code(t('search.record.percent', { percent })) })}
      </Text>
    </Inline>
  );
}
