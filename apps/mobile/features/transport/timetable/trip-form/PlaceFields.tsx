import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FormField } from '@/components/FormField';
import { useT } from '@/lib/i18n/language';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  arabicName: FieldPath<Values>;
}

/** Where passengers board, in both scripts. */
export function PlaceFields<Values extends FieldValues>({ control, name, arabicName }: Props<Values>): ReactNode {
  const t = useT();
  const arabic = useController({ control, name: arabicName });
  return (
    <>
      <FormField
        control={control}
        name={name}
        label={t('carrier.form.departurePoint')}
        hint={t('carrier.form.departurePointHint')}
        // The old place's Arabic name would send its readers to the wrong door.
        onChangeText={() => arabic.fieldState.isDirty || arabic.field.onChange('')}
      />
      <FormField control={control} name={arabicName} label={t('carrier.form.departurePointAr')} />
    </>
  );
}
