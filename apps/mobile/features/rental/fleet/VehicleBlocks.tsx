import { getFleetVehicle, unblockVehicle, type VehicleBlock } from '@intercity/core/contract/rental/vehicles';
import { plusMinutes, timeOf } from '@intercity/core/rules/time';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { BlockDatesSheet } from './BlockDatesSheet';

function BlockRow({ block: { id, vehicleId, start, end, rentalId } }: { block: VehicleBlock }): ReactNode {
  const t = useT();
  const format = useFormat();
  const unblock = useApiMutation(unblockVehicle, {
    invalidates: [getFleetVehicle],
    onSuccess: () => toast(t('fleet.blocks.freed')),
  });
  const period = t('fleet.period', {
    from: timeOf(start) === '00:00' ? format.day(start) : format.dayTime(start),
    to: timeOf(end) === '00:00' ? format.day(plusMinutes(end, -1)) : format.dayTime(end),
  });
  if (rentalId !== null)
    return (
      <Row
        icon={KeyRound}
        tone="success"
        title={t('fleet.blocks.reservation')}
        subtitle={period}
        onPress={() => router.push(`/agency/rentals/${rentalId}`)}
      />
    );
  const free = (
    <IconButton
      icon={X}
      variant="tint"
      label={t('fleet.blocks.free', { period })}
      disabled={unblock.isPending}
      onPress={() => unblock.mutate({ params: { id: vehicleId, blockId: id } })}
    />
  );
  return (
    <>
      <Row icon={Wrench} tone="warning" title={t('fleet.blocks.maintenance')} subtitle={period} trailing={free} />
      <ErrorBanner error={unblock.error} />
    </>
  );
}

export function VehicleBlocks({ vehicleId, blocks }: { vehicleId: string; blocks: VehicleBlock[] }): ReactNode {
  const t = useT();
  const [isAdding, setAdding] = useState(false);
  return (
    <Section title={t('fleet.blocks.title')}>
      {blocks.length === 0 && <Text color="muted">{t('fleet.blocks.none')}</Text>}
      {blocks.map((block) => (
        <BlockRow key={block.id} block={block} />
      ))}
      <Button variant="secondary" icon={CalendarOff} label={t('fleet.blocks.add')} onPress={() => setAdding(true)} />
      {isAdding && <BlockDatesSheet vehicleId={vehicleId} onClose={() => setAdding(false)} />}
    </Section>
  );
}
