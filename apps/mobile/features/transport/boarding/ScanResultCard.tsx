import type { Manifest } from '@intercity/core/contract/transport/boarding';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ListX from 'lucide-react-native/icons/list-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Icon, type Glyph } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space, tones, type Tone } from '@/components/tokens';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import type { TicketCheck } from './check-ticket';
import { changeScanSeats, useScanQueue } from './scan-queue';

const LOOKS: Record<TicketCheck['result'], { tone: Tone; icon: Glyph }> = {
  boarded: { tone: 'success', icon: CircleCheck },
  already_boarded: { tone: 'warning', icon: TriangleAlert },
  wrong_trip: { tone: 'info', icon: ArrowLeftRight },
  cancelled: { tone: 'danger', icon: Ban },
  invalid: { tone: 'danger', icon: CircleX },
  not_on_list: { tone: 'neutral', icon: ListX },
};

export function ScanResultCard({ check, manifest }: { check: TicketCheck; manifest: Manifest }): ReactNode {
  const t = useT();
  const format = useFormat();
  const scan = useScanQueue().scans.find(({ id }) => id === check.scanId);
  // The server may know of a cancellation, or another phone's scan, that the manifest did not.
  const verdict = scan?.answer && scan.answer.result !== 'boarded' ? scan.answer : check;
  const { tone, icon } = LOOKS[verdict.result];
  const { seats = [], boardedAt = manifest.generatedAt } = verdict.result === 'not_on_list' ? {} : verdict;
  const bookingId = verdict.result === 'not_on_list' ? undefined : verdict.bookingId;
  const time = format.time(boardedAt);
  const canUntick = scan && verdict.result === 'boarded' && seats.length > 1;

  const labelOf = (seat: string): string => {
    const row = manifest.passengers.find((passenger) => passenger.bookingId === bookingId && passenger.seat === seat);
    return [format.code(seat), row?.name || row?.bookedBy].filter(Boolean).join(' · ');
  };

  return (
    <Stack justify="center" style={[styles.card, { backgroundColor: tones[tone].background }]}>
      <Stack role="alert" align="center" gap="sm">
        <Icon of={icon} tone={tone} size={64} />
        <Text variant="hero" tone={tone} align="center">
          {t(`carrier.scan.results.${verdict.result}`, { time })}
        </Text>
        {!canUntick &&
          seats.map((seat) => (
            <Text key={seat} variant="heading" tone={tone} align="center">
              {labelOf(seat)}
            </Text>
          ))}
        {verdict.result !== 'boarded' && (
          <Text variant="control" weight="regular" tone={tone} align="center">
            {t(`carrier.scan.advice.${verdict.result}`, { time })}
          </Text>
        )}
        {verdict === check && check.isSoldSinceDownload && (
          <Text tone={tone} align="center">
            {t('carrier.scan.soldSince')}
          </Text>
        )}
      </Stack>
      {canUntick && (
        <Card gap="sm">
          <Text color="muted">{t('carrier.scan.untick')}</Text>
          {seats.map((seat) => {
            const others = scan.seats.filter((each) => each !== seat);
            return (
              <Checkbox
                key={seat}
                label={labelOf(seat)}
                value={scan.seats.includes(seat)}
                disabled={others.length === 0}
                onChange={(isPresent) => changeScanSeats(scan, isPresent ? [...others, seat] : others)}
              />
            );
          })}
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: space.lg } });
