import type { Passenger } from '@intercity/core/contract/transport/boarding';
import { groupTicketCode } from '@intercity/core/rules/transport/ticket-code';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

export function PassengerRow({ passenger, onVoid }: { passenger: Passenger; onVoid?: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const { seat, name, bookedBy, code, idNumber, cashMRU, boardedAt, duplicateScans } = passenger;
  const facts = [
    code ? format.code(groupTicketCode(code)) : t('carrier.scan.soldSince'),
    idNumber && format.code(idNumber),
    cashMRU !== null && t('carrier.manifest.counter'),
  ];
  const unnamed = bookedBy ? t('carrier.manifest.bookedBy', { name: bookedBy }) : t('carrier.manifest.unnamed');
  return (
    <Inline role="listitem" align="baseline">
      <Text variant="heading" style={styles.seat}>
        {format.code(seat)}
      </Text>
      <Stack gap="xs" grow>
        <Text variant="strong" weight={name ? 'semibold' : 'regular'}>
          {name || unnamed}
        </Text>
        <Inline gap="xs" justify="space-between" wrap>
          <Text variant="label" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          {boardedAt ? (
            <Pill
              tone="success"
              icon={Check}
              label={t('carrier.manifest.boardedAt', { time: format.time(boardedAt) })}
            />
          ) : (
            <Pill label={t('carrier.manifest.expected')} />
          )}
        </Inline>
        {duplicateScans.length > 0 && (
          <Pill
            tone="warning"
            icon={TriangleAlert}
            label={t('carrier.manifest.duplicate', { times: format.list(duplicateScans.map(format.time)) })}
          />
        )}
        {onVoid && (
          <Inline>
            <Button small variant="dangerLink" label={t('carrier.counter.void')} onPress={onVoid} />
          </Inline>
        )}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ seat: { minWidth: 40, flexShrink: 0 } });
