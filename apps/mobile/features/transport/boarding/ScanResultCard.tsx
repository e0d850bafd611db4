import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import { minutesBetween } from '@intercity/core/rules/time';
import { tripOf } from '@intercity/core/rules/transport/passenger-lists';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ListX from 'lucide-react-native/icons/list-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Checkbox } from '@/components/Checkbox';
import { Icon, type Glyph } from '@/components/Icon';
import { Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { space, tones, type Tone } from '@/components/tokens';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { toggled } from '../staff/toggled';
import type { TicketCheck } from './check-ticket';
import { ageNotes, shownName } from '../staff/passenger-notes';
import { changeScanParty, useScanQueue, wasRefused, type PhoneScan } from './scan-queue';
import { usePassengers } from './use-passengers';

const EARLY_MINUTES = 120;

const LOOKS: Record<TicketCheck['result'], { tone: Tone; icon: Glyph }> = {
  boarded: { tone: 'success', icon: CircleCheck },
  already_boarded: { tone: 'warning', icon: TriangleAlert },
  wrong_trip: { tone: 'info', icon: ArrowLeftRight },
  cancelled: { tone: 'danger', icon: Ban },
  invalid: { tone: 'danger', icon: CircleX },
  undone: { tone: 'neutral', icon: Undo2 },
  too_late: { tone: 'danger', icon: Ban },
  not_on_list: { tone: 'neutral', icon: ListX },
};

interface Props {
  check: TicketCheck;
  manifest: Manifest;
  onUndo: (scan: PhoneScan) => void;
}

export function ScanResultCard({ check, manifest, onUndo }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const scan = useScanQueue().scans.find(({ id }) => id === check.scanId);
  // The server may know of a cancellation, or another phone's scan, that the manifest did not.
  const verdict: TicketCheck = scan?.answer && wasRefused(scan) ? scan.answer : check;
  const party = usePassengers(manifest).passengers.filter(
    ({ bookingId, number }) => bookingId === verdict.bookingId && verdict.tickets?.includes(number),
  );
  const { tone, icon } = LOOKS[verdict.result];
  const time = format.time(verdict.boardedAt ?? manifest.generatedAt);
  const leg = party[0] && tripOf(party[0], manifest.trip);
  const boarding = verdict.result === 'boarded' ? scan : undefined;
  const present = party.filter(({ number }) => scan?.tickets?.includes(number));
  const canUntick = boarding && party.length > 1;
  const labelOf = (passenger: Passenger): string =>
    [format.code(passenger.seat), shownName(passenger, t)].filter(Boolean).join(' · ');

  const warnings = (verdict.changes ?? []).map(({ from, to }) =>
    t(to ? 'boarding.scan.moved' : 'boarding.scan.dropped', { from: format.code(from), to: format.code(to ?? '') }),
  );
  if (boarding && leg && minutesBetween(now, expectedDeparture(leg)) > EARLY_MINUTES)
    warnings.push(t('boarding.scan.early', { when: format.dayTime(expectedDeparture(leg)) }));

  return (
    <Stack justify="center" style={[styles.card, { backgroundColor: tones[tone].background }]}>
      <Stack role="alert" align="center" gap="sm">
        <Icon of={icon} tone={tone} size={64} />
        <Text variant="hero" tone={tone} align="center">
          {t(`boarding.scan.results.${verdict.result}`, { time })}
        </Text>
        {party[0] && (
          <Text variant="heading" tone={tone} align="center">
            {format.route(party[0].origin, party[0].dest)}
          </Text>
        )}
        {!canUntick &&
          party.map((passenger) => (
            <Text key={passenger.number} variant="heading" tone={tone} align="center">
              {[labelOf(passenger), ...ageNotes(passenger, t)].join(' · ')}
            </Text>
          ))}
        {verdict.result !== 'boarded' && (
          <Text variant="control" weight="regular" tone={tone} align="center">
            {t(`boarding.scan.advice.${verdict.result}`, { time })}
          </Text>
        )}
        {verdict.isSoldSinceDownload && (
          <Text tone={tone} align="center">
            {t('boarding.scan.soldSince')}
          </Text>
        )}
      </Stack>
      {warnings.map((warning) => (
        <Banner key={warning} tone="warning" title={warning} />
      ))}
      {canUntick && (
        <Card gap="sm">
          <Text color="muted">{t('boarding.scan.untick')}</Text>
          {party.map((passenger) => (
            <Checkbox
              key={passenger.number}
              label={labelOf(passenger)}
              hint={ageNotes(passenger, t).join(' · ')}
              value={present.includes(passenger)}
              disabled={toggled(present, passenger).length === 0}
              onChange={() => changeScanParty(boarding.id, toggled(present, passenger))}
            />
          ))}
        </Card>
      )}
      {boarding && (
        <Button small variant="secondary" label={t('boarding.undo.action')} onPress={() => onUndo(boarding)} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, padding: space.lg } });
