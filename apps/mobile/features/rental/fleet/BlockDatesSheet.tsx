import { blockVehicle, getFleetVehicle } from '@intercity/core/contract/rental/vehicles';
import { instantAt, plusDays, type Day } from '@intercity/core/rules/time';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DayField } from '@/components/DayField';
import { useApiMutation } from '@/lib/api/hooks';
import { serverNow, useToday } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';

export function BlockDatesSheet({ vehicleId, onClose }: { vehicleId: string; onClose: () => void }): ReactNode {
  const t = useT();
  const today = useToday();
  const [first, setFirst] = useState<Day>(today);
  const [chosenLast, setLast] = useState<Day>(today);
  const last = chosenLast < first ? first : chosenLast;
  const block = useApiMutation(blockVehicle, { invalidates: [getFleetVehicle], onSuccess: onClose });
  const confirm = (): void => {
    // Today counts from now, so that a rental that came back this morning is not in the way.
    const start = first <= today ? serverNow() : instantAt(first);
    block.mutate({ params: { id: vehicleId }, body: { start, end: instantAt(plusDays(last, 1)) } });
  };
  return (
    <ConfirmSheet
      visible
      title={t('fleet.blocks.add')}
      message={t('fleet.blocks.addHint')}
      confirmLabel={t('fleet.blocks.confirm')}
      busy={block.isPending}
      error={block.error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <DayField label={t('fleet.blocks.first')} min={today} value={first} onChange={setFirst} />
      <DayField label={t('fleet.blocks.last')} min={first} value={last} onChange={setLast} />
    </ConfirmSheet>
  );
}
