import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

export interface Bound<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & FieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={String((value as string | number | undefined) ?? '')}
      error={fieldState.error?.message}
      onChangeText={(typed) => {
        onChange(typed);
        props.onChangeText?.(typed);
      }}
      onBlur={onBlur}
    />
  );
}
