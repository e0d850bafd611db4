import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useFormat } from '@/lib/i18n/format';
import { hasCountryCode, HOME_CALLING_CODE } from '@/lib/forms/phone-entry';
import type { FieldProps } from './Field';
import { FormField, type Bound } from './FormField';
import { Text } from './Text';

/** A number is Mauritanian unless it is typed with a country code of its own. */
export function PhoneField<Values extends FieldValues>(props: Bound<Values> & FieldProps): ReactNode {
  const format = useFormat();
  const typed: string = useWatch({ control: props.control, name: props.name }) ?? '';
  const prefix = !hasCountryCode(typed) && (
    <Text variant="control" color="mutedOnTint">
      {format.code(HOME_CALLING_CODE)}
    </Text>
  );
  return <FormField ltr inputMode="tel" autoComplete="tel" placeholder="36 12 34 56" prefix={prefix} {...props} />;
}
