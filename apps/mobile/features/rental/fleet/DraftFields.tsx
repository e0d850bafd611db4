import { foldSpelling } from '@intercity/core/rules/text';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Stack, Strip } from '@/components/Layout';
import { useT } from '@/lib/i18n/language';
import type { VehicleDraft } from './vehicle-draft';

interface Bound<Name> {
  control: Control<VehicleDraft>;
  name: Name;
}

/** Free text, above the common names that begin with what is typed. */
export function NameField({ common, ...bound }: Bound<'make' | 'model'> & { common: readonly string[] }): ReactNode {
  const t = useT();
  const { field } = useController(bound);
  const offered = common.filter(
    (name) => name !== field.value && foldSpelling(name).startsWith(foldSpelling(field.value)),
  );
  return (
    <Stack gap="xs">
      <FormField {...bound} label={t(`fleet.field.${bound.name}`)} autoCorrect={false} autoCapitalize="words" />
      {offered.length > 0 && (
        <Strip>
          {offered.map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
          ))}
        </Strip>
      )}
    </Stack>
  );
}

export function AmountField(
  props: Bound<'dayRateMRU' | 'driverDayRateMRU' | 'depositMRU'> & { hint?: string },
): ReactNode {
  const t = useT();
  return (
    <FormField {...props} label={t(`fleet.field.${props.name}`)} inputMode="decimal" suffix={t('common.currency')} />
  );
}
