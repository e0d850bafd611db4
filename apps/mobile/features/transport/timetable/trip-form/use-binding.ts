import { useController, type Control, type FieldPath, type FieldPathValue, type FieldValues } from 'react-hook-form';

interface Binding<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function useBinding<Values extends FieldValues, Name extends FieldPath<Values>>(
  control: Control<Values>,
  name: Name,
): Binding<FieldPathValue<Values, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
