import { dayOf, timeOf } from '@intercity/core/rules/time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { serverNow } from '@/lib/clock';
import { useLanguage, useT } from '@/lib/i18n/language';
import { Button } from './Button';
import type { ClockPickerProps } from './ClockPicker.types';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';
import { colors } from './tokens';

// Each has a 24-hour clock and Latin digits.
const PICKER_LOCALES = { fr: 'fr_FR', en: 'en_GB', ar: 'ar_MA' };

// The picker works in the phone's zone. Only the face of its calendar or clock is written and read, never an instant.
const MODES = {
  date: { pattern: 'yyyy-MM-dd', now: dayOf, toFace: (day: string): Date => new Date(`${day}T12:00:00`) },
  time: { pattern: 'HH:mm', now: timeOf, toFace: (time: string): Date => new Date(`2001-01-15T${time}:00`) },
};

export function ClockPicker({ mode, value, min, max, onChange, ...look }: ClockPickerProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const [draft, setDraft] = useState<string | null>(null);
  const { pattern, now, toFace } = MODES[mode];
  const range = {
    mode,
    minimumDate: min ? new Date(`${min}T00:00:00`) : undefined,
    // The library throws on a range that ends before it starts.
    maximumDate: max ? new Date(`${min && min > max ? min : max}T23:59:59`) : undefined,
  };

  const open = (): void => {
    const first = value ?? min ?? now(serverNow());
    if (Platform.OS === 'ios') return setDraft(first);
    // As a component, Android's dialog would open afresh at each render, and lose what was chosen in it.
    DateTimePickerAndroid.open({
      ...range,
      is24Hour: true,
      value: toFace(first),
      onValueChange: (_, face) => onChange(format(face, pattern)),
    });
  };
  const close = (): void => setDraft(null);
  const choose = (chosen: string): void => {
    close();
    onChange(chosen);
  };

  return (
    <>
      <PickerField {...look} onPress={open} />
      {draft !== null && (
        <Sheet
          visible
          title={look.label}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            {...range}
            value={toFace(draft)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={PICKER_LOCALES[language]}
            accentColor={colors.action}
            onValueChange={(_, face) => setDraft(format(face, pattern))}
          />
        </Sheet>
      )}
    </>
  );
}
