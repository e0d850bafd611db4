import type { Day } from '@intercity/core/rules/time';
import type { PickerLook } from './PickerField';

export interface ClockPickerProps extends PickerLook {
  mode: 'date' | 'time';
  /** A `Day`, or "HH:mm". */
  value: string | null;
  text?: string;
  min?: Day;
  max?: Day;
  onChange: (value: string) => void;
}
