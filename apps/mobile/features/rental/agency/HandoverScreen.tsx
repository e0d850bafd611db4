import { MAX_HANDOVER_PHOTOS, readingFields, uploadHandoverPhoto } from '@intercity/core/contract/rental/handover';
import { FULL_TANK } from '@intercity/core/rules/rental/terms';
import { returnRental, type Rental } from '@intercity/core/contract/rental/rentals';
import { extrasAtReturn } from '@intercity/core/rules/rental/extras';
import { vehicleTitle } from '@intercity/core/rules/rental/rental';
import { isReturnOverdue } from '@intercity/core/rules/rental/steps';
import { dayOf } from '@intercity/core/rules/time';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormField } from '@/components/FormField';
import { PhotoPicker } from '@/features/identity';
import { useNow } from '@/lib/clock';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { ChoiceField } from '../fleet/ChoiceField';
import { FormScreen, LoadingForm } from '../fleet/FormScreen';
import { eighths, Extras } from '../handover/Extras';
import { InstantFields } from '../period/PeriodFields';
import { kilometres } from '../terms/term-words';
import { useAgencyRental, useRentalStep } from './queries';

type Step = 'pickup' | 'return';
type Draft = Record<'odometerKm' | 'fuelEighths' | 'note' | 'at', string> & { photos: string[] };

const BLANK: Draft = { odometerKm: '', fuelEighths: '', note: '', at: '', photos: [] };
const FUEL_LEVELS = Array.from({ length: FULL_TANK + 1 }, (_, level) => String(level));

function inputOf({ odometerKm, fuelEighths, at, ...rest }: Draft): unknown {
  return {
    ...rest,
    odometerKm: odometerKm.trim() || undefined,
    fuelEighths: fuelEighths || undefined,
    at: at || undefined,
  };
}

/** The extras as they stand, to be shown to the renter before the return is recorded. */
function ExtrasSoFar({ rental, control }: { rental: Rental; control: Control<Draft> }): ReactNode {
  const now = useNow();
  const [odometer, fuel, at] = useWatch({ control, name: ['odometerKm', 'fuelEighths', 'at'] });
  const back = {
    at: at && at < now ? at : now,
    odometerKm: readingFields.shape.odometerKm.safeParse(odometer).data ?? null,
    fuelEighths: fuel === '' ? null : Number(fuel),
  };
  if (!rental.pickedUp) return null;
  return (
    <>
      {isReturnOverdue(rental, now) && (
        <Controller
          control={control}
          name="at"
          render={({ field, fieldState }) => (
            <InstantFields
              name="return"
              min={dayOf(rental.start)}
              max={dayOf(now)}
              value={field.value || now}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <Card>
        <Extras extras={extrasAtReturn(rental, rental.pickedUp, back)} />
      </Card>
    </>
  );
}

function HandoverForm({ rental, step }: { rental: Rental; step: Step }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [isUploading, setUploading] = useState(false);
  const [isSaved, setSaved] = useState(false);
  const record = useRentalStep(step, () => setSaved(true));
  const form = useCheckedForm({
    schema: returnRental.body,
    defaultValues: BLANK,
    toInput: inputOf,
    onSubmit: (body) => record.mutateAsync({ params: { id: rental.id }, body }),
  });
  const { control } = form;
  const { vehicle, renter, pickedUp } = rental;
  return (
    <FormScreen
      title={t(`fleet.step.${step}.action`)}
      subtitle={format.list([format.code(vehicleTitle(vehicle)), renter.name || t('fleet.rental.unnamed')])}
      form={form}
      submitLabel={t(`fleet.step.${step}.confirm`)}
      isUploading={isUploading}
      next={isSaved ? `/agency/rentals/${rental.id}` : undefined}
    >
      {rental.depositMRU !== '0' && (
        <Banner message={t(`fleet.step.${step}.deposit`, { amount: format.money(rental.depositMRU) })} />
      )}
      <FormField
        control={control}
        name="odometerKm"
        label={t('rental.handover.odometer')}
        hint={
          pickedUp?.odometerKm == null
            ? undefined
            : t('fleet.handover.atPickup', { reading: kilometres(pickedUp.odometerKm, t, format) })
        }
        inputMode="numeric"
        suffix={t('rental.km', { km: '' }).trim()}
      />
      <ChoiceField
        control={control}
        name="fuelEighths"
        label={t('rental.handover.fuel')}
        choices={FUEL_LEVELS}
        labelOf={(level) => eighths(Number(level), format)}
      />
      {step === 'return' && <ExtrasSoFar rental={rental} control={control} />}
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotoPicker
            upload={uploadHandoverPhoto}
            label={t('fleet.field.photos')}
            hint={t('fleet.handover.photosHint')}
            max={MAX_HANDOVER_PHOTOS}
            value={field.value}
            onChange={field.onChange}
            onBusyChange={setUploading}
            form={form}
          />
        )}
      />
      <FormField multiline control={control} name="note" label={t('fleet.handover.note')} />
    </FormScreen>
  );
}

export function HandoverScreen(): ReactNode {
  const t = useT();
  const params = useLocalSearchParams<{ id: string; step?: string }>();
  const step = params.step === 'return' ? 'return' : 'pickup';
  const query = useAgencyRental(params.id);
  return query.data ? (
    <HandoverForm rental={query.data} step={step} />
  ) : (
    <LoadingForm title={t(`fleet.step.${step}.action`)} query={query} />
  );
}
