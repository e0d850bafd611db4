import { uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import {
  DRIVER_OPTIONS,
  FUELS,
  MAX_VEHICLE_PHOTOS,
  TRANSMISSIONS,
  VEHICLE_TYPES,
  vehicleFormFields,
  type Vehicle,
  type VehicleFields,
} from '@intercity/core/contract/rental/vehicles';
import { COMMON_MAKES, commonModelsOf } from '@intercity/core/rules/rental/vehicle-names';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldNote } from '@/components/FieldNote';
import { FormField } from '@/components/FormField';
import { Inline, Stack } from '@/components/Layout';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { Toggle } from '@/components/Toggle';
import { TownField } from '@/components/TownField';
import { PhotoPicker } from '@/features/identity';
import { useCheckedForm } from '@/lib/form';
import { useT } from '@/lib/i18n/language';
import { AmountField, ChoiceField, NameField } from './DraftFields';
import { changedFields, inputOf, type VehicleDraft } from './vehicle-draft';

interface Props {
  title: string;
  initial: VehicleDraft;
  /** An edit sends only what was changed here, so that it undoes nothing that a colleague saved meanwhile. */
  save: (all: VehicleFields, changed: Partial<VehicleFields>) => Promise<Vehicle>;
}

export function VehicleForm({ title, initial, save }: Props): ReactNode {
  const t = useT();
  const [isUploading, setUploading] = useState(false);
  const [opened] = useState(initial);
  const [savedId, setSavedId] = useState<string>();
  const { control, submit, busy, error, formState } = useCheckedForm({
    schema: vehicleFormFields,
    defaultValues: opened,
    toInput: inputOf,
    errorFields: { vehicle_has_rentals: 'city' },
    onSubmit: async (fields, draft) => {
      setSavedId((await save(fields, changedFields(fields, draft, opened))).id);
      toast(t('common.saved'));
    },
  });
  const [make, driverOption] = useWatch({ control, name: ['make', 'driverOption'] });
  // In an effect, so that the guard has stood down by then.
  useEffect(() => {
    if (savedId) router.dismissTo(`/agency/vehicles/${savedId}`);
  }, [savedId]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <FieldNote
        error={Object.keys(formState.errors).length > 0 ? t('fleet.form.hasErrors') : undefined}
        hint={isUploading ? t('fleet.form.waitForPhotos') : undefined}
      />
      <Button label={t('common.save')} busy={busy} disabled={isUploading} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Controller
        control={control}
        name="photos"
        render={({ field, fieldState }) => (
          <PhotoPicker
            upload={uploadVehiclePhoto}
            label={t('fleet.field.photos')}
            hint={t('fleet.form.photosHint', { max: MAX_VEHICLE_PHOTOS })}
            error={fieldState.error && t('fleet.form.needsPhoto')}
            max={MAX_VEHICLE_PHOTOS}
            value={field.value}
            onChange={field.onChange}
            onBusyChange={setUploading}
          />
        )}
      />
      <Controller
        control={control}
        name="city"
        render={({ field, fieldState }) => (
          <TownField
            label={t('fleet.field.city')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <ChoiceField control={control} name="type" choices={VEHICLE_TYPES} labelOf={(type) => t(`rental.type.${type}`)} />
      <NameField control={control} name="make" common={COMMON_MAKES} />
      <NameField control={control} name="model" common={commonModelsOf(make)} />
      <Inline gap="md" align="flex-start">
        {(['year', 'seats'] as const).map((name) => (
          <Stack key={name} grow>
            <FormField control={control} name={name} label={t(`fleet.field.${name}`)} inputMode="numeric" />
          </Stack>
        ))}
      </Inline>
      <ChoiceField
        control={control}
        name="transmission"
        choices={TRANSMISSIONS}
        labelOf={(transmission) => t(`rental.transmission.${transmission}`)}
      />
      <ChoiceField control={control} name="fuel" choices={FUELS} labelOf={(fuel) => t(`rental.fuel.${fuel}`)} />
      <FormField control={control} name="description" label={t('fleet.field.description')} multiline />
      <ChoiceField
        control={control}
        name="driverOption"
        choices={DRIVER_OPTIONS}
        labelOf={(option) => t(`rental.driverOption.${option}`)}
      />
      <AmountField control={control} name="dayRateMRU" hint={t('fleet.form.priceHint')} />
      {driverOption !== 'self' && <AmountField control={control} name="driverDayRateMRU" />}
      <AmountField control={control} name="depositMRU" hint={t('fleet.form.depositHint')} />
      <Controller
        control={control}
        name="instantBooking"
        render={({ field }) => (
          <Toggle
            label={t('rental.instant')}
            hint={t('fleet.form.instantHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <LeaveGuard when={(formState.isDirty || isUploading) && !savedId} />
    </Screen>
  );
}
