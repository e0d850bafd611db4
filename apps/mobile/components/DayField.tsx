import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useFormat } from '@/lib/i18n/format';
import { ClockPicker } from './ClockPicker';
import type { ClockPickerProps } from './ClockPicker.types';

/** A day in Nouakchott, whatever the phone's zone. */
export function DayField(props: Omit<ClockPickerProps, 'mode' | 'text'>): ReactNode {
  const format = useFormat();
  return (
    <ClockPicker icon={Calendar} {...props} mode="date" text={props.value ? format.day(props.value) : undefined} />
  );
}
