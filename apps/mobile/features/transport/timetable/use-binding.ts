import { useController, type Control } from 'react-hook-form';
import type { TripDraft } from './trip-draft';

interface Binding<Value> {
  value: Value;
  error?: string;
  onChange: (value: Value) => void;
}

export function useBinding<Name extends keyof TripDraft>(
  control: Control<TripDraft>,
  name: Name,
): Binding<TripDraft[Name]> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
