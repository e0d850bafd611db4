import type { Manifest, Passenger } from '@intercity/core/contract/transport/boarding';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { ageNotes, shownName } from '../staff/passenger-notes';

interface Props {
  passenger: Passenger;
  trip: Manifest['trip'];
  onVoid?: () => void;
  onUndo?: () => void;
}

export function PassengerRow({ passenger, trip, onVoid, onUndo }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { seat, name, code, idNumber, cashMRU, soldBy, boardedAt, duplicateScans } = passenger;
  const facts = [
    code ? format.code(groupTicketCode(code)) : t('boarding.scan.soldSince'),
    idNumber && format.code(idNumber),
    cashMRU !== null && (soldBy ? t('boarding.manifest.soldBy', { name: soldBy }) : t('boarding.manifest.counter')),
  ];
  const notes = [
    ...(trip.stops.length > 0 ? [format.route(passenger.origin, passenger.dest)] : []),
    ...ageNotes(passenger, t),
  ];
  return (
    <Inline role="listitem" align="baseline">
      <Text variant="heading" style={styles.seat}>
        {format.code(seat)}
      </Text>
      <Stack gap="xs" grow>
        <Text variant="strong" weight={name ? 'semibold' : 'regular'}>
          {shownName(passenger, t) || t('boarding.manifest.unnamed')}
        </Text>
        {notes.length > 0 && <Text>{notes.join(' · ')}</Text>}
        <Inline gap="xs" justify="space-between" wrap>
          <Text variant="label" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {boardedAt ? (
            <Pill
              tone="success"
              icon={Check}
              label={t('boarding.manifest.boardedAt', { time: format.time(boardedAt) })}
            />
          ) : (
            <Pill
              label={t(trip.status === 'cancelled' ? 'boarding.manifest.cancelled' : 'boarding.manifest.expected')}
            />
          )}
        </Inline>
        {duplicateScans.length > 0 && (
          <Pill
            tone="warning"
            icon={TriangleAlert}
            label={t('boarding.manifest.duplicate', { times: format.list(duplicateScans.map(format.time)) })}
          />
        )}
        {onUndo && (
          <Inline>
            <Button small variant="link" label={t('boarding.undo.action')} onPress={onUndo} />
          </Inline>
        )}
        {onVoid && (
          <Inline>
            <Button small variant="dangerLink" label={t('counter.void')} onPress={onVoid} />
          </Inline>
        )}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ seat: { minWidth: 40, flexShrink: 0 } });
