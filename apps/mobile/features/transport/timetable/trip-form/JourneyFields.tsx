import { readNumber } from '@intercity/core/rules/numbers';
import { usualZone } from '@intercity/core/rules/transport/pickup-zone';
import { roadBetween } from '@intercity/core/rules/roads';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { DayField } from '@/components/DayField';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { TimeField } from '@/components/TimeField';
import { TownField } from '@/components/TownField';
import { useToday } from '@/lib/clock';
import type { CheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { PlaceFields } from './PlaceFields';
import { stopDraftsBetween } from './stop-drafts';
import type { TripDraft } from './trip-draft';
import { useBinding } from './use-binding';

/** Where and when the trip runs, and its fare. */
export function JourneyFields({ form: { control, getValues, setValue } }: { form: CheckedForm<TripDraft> }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const [origin, dest] = [useBinding(control, 'originCity'), useBinding(control, 'destCity')];
  const [day, time] = [useBinding(control, 'departAt'), useBinding(control, 'time')];
  const duration = readNumber(useWatch({ control, name: 'durationMin' }));

  const suggestDuration = (from: string | null, to: string | null): void => {
    if (from && to && from !== to)
      setValue('durationMin', String(roadBetween(from, to).minutes), { shouldValidate: true });
  };
  const chooseOrigin = (townId: string): void => {
    if (townId === origin.value) return;
    origin.onChange(townId);
    suggestDuration(townId, dest.value);
    // All of these counted from the old town, or lay in it.
    setValue('stops', stopDraftsBetween(townId, dest.value, []));
    if (origin.value) for (const name of ['departurePoint', 'departurePointAr'] as const) setValue(name, '');
    if (getValues('pickupZone')) setValue('pickupZone', usualZone(townId));
  };
  const chooseDest = (townId: string): void => {
    if (townId === dest.value) return;
    dest.onChange(townId);
    suggestDuration(origin.value, townId);
    setValue('stops', stopDraftsBetween(origin.value, townId, getValues('stops')));
  };

  return (
    <Card>
      <TownField label={t('carrier.form.from')} {...origin} onChange={chooseOrigin} />
      <TownField label={t('carrier.form.to')} {...dest} onChange={chooseDest} />
      <Inline align="flex-start">
        <DayField grow label={t('carrier.form.day')} min={today} {...day} />
        <TimeField grow label={t('carrier.form.time')} {...time} />
      </Inline>
      <FormField
        control={control}
        name="durationMin"
        label={t('carrier.form.duration')}
        inputMode="numeric"
        suffix={'decimal' in duration ? format.duration(Number(duration.decimal)) : undefined}
      />
      <FormField
        control={control}
        name="fareMRU"
        label={t('carrier.form.fare')}
        inputMode="decimal"
        suffix={t('common.currency')}
      />
      <PlaceFields control={control} name="departurePoint" arabicName="departurePointAr" />
    </Card>
  );
}
