import type { VehicleBlock } from '@intercity/core/contract/rental/vehicles';
import { instantAt, plusDays, type Day } from '@intercity/core/rules/time';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DayField } from '@/components/DayField';
import { hasCode } from '@/lib/api/api-error';
import { useToday } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { blockPeriod } from './block-words';
import { useBlockDates } from './queries';

export function BlockDatesSheet({ vehicleId, onClose }: { vehicleId: string; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [first, setFirst] = useState<Day>(today);
  const [chosenLast, setLast] = useState<Day>(today);
  const last = chosenLast < first ? first : chosenLast;
  const block = useBlockDates();
  const body = { start: instantAt(first), end: instantAt(plusDays(last, 1)) };
  const conflict = hasCode(block.error, 'vehicle_unavailable') && (block.error.details.conflict as VehicleBlock);
  return (
    <ConfirmSheet
      visible
      title={t('fleet.blocks.add')}
      message={t('fleet.blocks.addHint')}
      confirmLabel={t('fleet.blocks.confirm')}
      busy={block.isPending}
      error={!conflict && block.error}
      onConfirm={() => block.mutate({ params: { id: vehicleId }, body }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <DayField label={t('fleet.blocks.first')} min={today} value={first} onChange={setFirst} />
      <DayField label={t('fleet.blocks.last')} min={first} value={last} onChange={setLast} />
      {conflict && (
        <Banner tone="danger" title={t('fleet.blocks.conflict')} message={blockPeriod(conflict, t, format)} />
      )}
    </ConfirmSheet>
  );
}
