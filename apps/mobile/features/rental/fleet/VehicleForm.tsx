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
import { COMMON_MAKES, commonModelsOf } from '@intercity/core/rules/vehicle-names';
import { useState, type ReactNode } from 'react';
import { Controller, FormProvider, useWatch } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { Inline, Stack } from '@/components/Layout';
import { Section } from '@/components/Section';
import { toast } from '@/components/Toast';
import { Toggle } from '@/components/Toggle';
import { TownField } from '@/components/TownField';
import { PhotoPicker } from '@/features/identity';
import { useCheckedForm } from '@/lib/forms/form';
import { useT } from '@/lib/i18n/language';
import type { TextKey } from '@/locales/translator';
import { ChoiceField } from './ChoiceField';
import { AmountField, NameField } from './DraftFields';
import { FormScreen } from './FormScreen';
import { changedTerms } from './terms-draft';
import { TermsFields } from './TermsFields';
import { inputOf, type VehicleDraft } from './vehicle-draft';

const CHOICES = { type: VEHICLE_TYPES, transmission: TRANSMISSIONS, fuel: FUELS, driverOption: DRIVER_OPTIONS };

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
  const form = useCheckedForm({
    schema: vehicleFormFields,
    defaultValues: opened,
    toInput: inputOf,
    errorFields: { vehicle_has_rentals: 'city' },
    onSubmit: async (fields, draft, changed) => {
      const terms = changedTerms(fields.terms, draft.terms, opened.terms);
      setSavedId((await save(fields, { ...changed(), terms })).id);
      toast(t('common.saved'));
    },
  });
  const { control } = form;
  const [make, driverOption] = useWatch({ control, name: ['make', 'driverOption'] });
  const choice = (name: keyof typeof CHOICES): ReactNode => (
    <ChoiceField
      control={control}
      name={name}
      label={t(`fleet.field.${name}`)}
      choices={CHOICES[name]}
      labelOf={(value) => t(`rental.${name}.${value}` as TextKey)}
    />
  );
  const pair = (names: ('year' | 'seats' | 'weekPercent' | 'monthPercent')[], suffix?: string): ReactNode => (
    <Inline gap="md" align="flex-start">
      {names.map((name) => (
        <Stack key={name} grow>
          <FormField
            control={control}
            name={name}
            label={t(`fleet.field.${name}`)}
            inputMode="numeric"
            suffix={suffix}
          />
        </Stack>
      ))}
    </Inline>
  );

  return (
    <FormScreen
      title={title}
      form={form}
      isUploading={isUploading}
      next={savedId === undefined ? undefined : `/agency/vehicles/${savedId}`}
    >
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
            form={form}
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
      {choice('type')}
      <NameField control={control} name="make" common={COMMON_MAKES} />
      <NameField control={control} name="model" common={commonModelsOf(make)} />
      {pair(['year', 'seats'])}
      <FormField
        ltr
        control={control}
        name="plate"
        label={t('rental.reservation.plate')}
        hint={t('fleet.form.plateHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {choice('transmission')}
      {choice('fuel')}
      <FormField control={control} name="description" label={t('fleet.field.description')} multiline />
      <Section title={t('rental.vehicle.price')} />
      {choice('driverOption')}
      <AmountField control={control} name="dayRateMRU" hint={t('fleet.form.priceHint')} />
      {driverOption !== 'self' && (
        <AmountField control={control} name="driverDayRateMRU" hint={t('fleet.form.driverHint')} />
      )}
      {pair(['weekPercent', 'monthPercent'], '%')}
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
      <Section title={t('rental.terms.title')} />
      <FormProvider {...form}>
        <TermsFields />
      </FormProvider>
    </FormScreen>
  );
}
