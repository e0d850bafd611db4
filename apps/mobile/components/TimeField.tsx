import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { ClockPicker } from './ClockPicker';
import type { ClockPickerProps } from './ClockPicker.types';

/** "HH:mm" in Nouakchott, whatever the phone's zone. */
export function TimeField(props: Omit<ClockPickerProps, 'mode' | 'text' | 'min' | 'max'>): ReactNode {
  return <ClockPicker icon={Clock} {...props} mode="time" text={props.value ?? undefined} />;
}
