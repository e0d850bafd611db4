import { blockVehicle, unblockVehicle, type VehicleBlock } from '@intercity/core/contract/rental/vehicles';
import { byText } from '@intercity/core/rules/ranking';
import { overlaps } from '@intercity/core/rules/rental/rental';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useMay } from '@/lib/session/may';
import { blockPeriod } from './block-words';
import { BlockDatesSheet } from './BlockDatesSheet';
import { useBlockDates, useUnblockDates } from './queries';

function RentalRow({ block }: { block: VehicleBlock }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Row
      icon={KeyRound}
      tone={block.overdue ? 'danger' : 'success'}
      title={t(block.overdue ? 'fleet.rental.late' : 'fleet.blocks.reservation')}
      subtitle={block.overdue ? t('fleet.blocks.untilReturn') : blockPeriod(block, t, format)}
      onPress={() => router.push(`/agency/rentals/${String(block.rentalId)}`)}
    />
  );
}

/** Once freed it keeps its place, with the undo below the cross, so that a second tap lands on nothing. */
function MaintenanceRow({ block, onFree }: { block: VehicleBlock; onFree: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const may = useMay();
  const [unblock, undo] = [useUnblockDates(), useBlockDates()];
  const { id: blockId, vehicleId: id, start, end } = block;
  const period = blockPeriod(block, t, format);
  const free = (): void => {
    onFree();
    unblock.mutate({ params: { id, blockId } });
  };
  if (unblock.isSuccess)
    return (
      <Card gap="sm">
        <Row flat icon={Check} title={t('fleet.blocks.freed')} subtitle={period} />
        <Button
          small
          variant="secondary"
          label={t('fleet.blocks.undo')}
          busy={undo.isPending || undo.isSuccess}
          onPress={() => undo.mutate({ params: { id }, body: { start, end } })}
        />
        <ErrorBanner error={undo.error} />
      </Card>
    );
  const cross = may(unblockVehicle) && (
    <IconButton
      icon={X}
      variant="tint"
      label={t('fleet.blocks.free', { period })}
      disabled={unblock.isPending}
      onPress={free}
    />
  );
  return (
    <>
      <Row icon={Wrench} tone="warning" title={t('fleet.blocks.maintenance')} subtitle={period} trailing={cross} />
      <ErrorBanner error={unblock.error} />
    </>
  );
}

export function VehicleBlocks({ vehicleId, blocks }: { vehicleId: string; blocks: VehicleBlock[] }): ReactNode {
  const t = useT();
  const may = useMay();
  const [isAdding, setAdding] = useState(false);
  const [freed, setFreed] = useState<VehicleBlock[]>([]);
  const stillFree = freed.filter((gone) => !blocks.some((block) => overlaps(block, gone)));
  const rows = [...blocks, ...stillFree].sort((first, second) => byText(first.start, second.start));
  return (
    <Section title={t('fleet.blocks.title')}>
      {rows.length === 0 && <Text color="muted">{t('fleet.blocks.none')}</Text>}
      {rows.map((block) =>
        block.rentalId === null ? (
          <MaintenanceRow
            key={block.id}
            block={block}
            onFree={() => setFreed([...freed.filter((gone) => !overlaps(gone, block)), block])}
          />
        ) : (
          <RentalRow key={block.id} block={block} />
        ),
      )}
      {may(blockVehicle) && (
        <Button variant="secondary" icon={CalendarOff} label={t('fleet.blocks.add')} onPress={() => setAdding(true)} />
      )}
      {isAdding && <BlockDatesSheet vehicleId={vehicleId} onClose={() => setAdding(false)} />}
    </Section>
  );
}
