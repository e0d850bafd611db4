import { stopInput, type Stop } from '@intercity/core/contract/transport/trips';
import { plusMinutes, timeOf, type Instant } from '@intercity/core/rules/time';
import { minutesUntilTime } from '@intercity/core/rules/transport/stop-proposals';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormField } from '@/components/FormField';
import { TimeField } from '@/components/TimeField';
import { TownField } from '@/components/TownField';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { PlaceFields } from './PlaceFields';
import { useBinding } from './use-binding';

interface Props {
  /** With no town, it is a stop to add. */
  stop: Stop;
  departAt: Instant;
  onSave: (stop: Stop) => void;
  onClose: () => void;
}

export function StopSheet({ stop, departAt, onSave, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { control, submit, error } = useCheckedForm({ schema: stopInput, defaultValues: stop, onSubmit: onSave });
  const [town, afterMin] = [useBinding(control, 'city'), useBinding(control, 'afterMin')];
  return (
    <ConfirmSheet
      visible
      title={stop.city ? format.town(stop.city) : t('carrier.stops.add')}
      confirmLabel={t('carrier.stops.set')}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      {!stop.city && <TownField label={t('carrier.stops.town')} {...town} />}
      <TimeField
        label={t('carrier.stops.time')}
        value={timeOf(plusMinutes(departAt, afterMin.value))}
        error={afterMin.error && t('carrier.stops.wrongTime')}
        onChange={(time) => afterMin.onChange(minutesUntilTime(departAt, time, stop.afterMin))}
      />
      <FormField
        control={control}
        name="fareMRU"
        label={t('carrier.stops.fare')}
        inputMode="decimal"
        suffix={t('common.currency')}
      />
      <PlaceFields control={control} name="place" arabicName="placeAr" />
    </ConfirmSheet>
  );
}
