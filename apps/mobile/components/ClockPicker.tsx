import { dayOf, timeOf } from '@intercity/core/rules/time';
import DateTimePicker from '@react-native-community/datetimepicker';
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
  const isDialog = Platform.OS === 'android';

  const close = (): void => setDraft(null);
  const choose = (chosen: string): void => {
    close();
    onChange(chosen);
  };

  const picker = draft !== null && (
    <DateTimePicker
      mode={mode}
      value={toFace(draft)}
      minimumDate={min ? new Date(`${min}T00:00:00`) : undefined}
      maximumDate={max ? new Date(`${max}T23:59:59`) : undefined}
      onValueChange={(_, face) => (isDialog ? choose : setDraft)(format(face, pattern))}
      onDismiss={close}
      {...(isDialog
        ? { is24Hour: true }
        : {
            display: mode === 'date' ? 'inline' : 'spinner',
            locale: PICKER_LOCALES[language],
            accentColor: colors.action,
          })}
    />
  );
  return (
    <>
      <PickerField {...look} onPress={() => setDraft(value ?? min ?? now(serverNow()))} />
      {isDialog
        ? picker
        : draft !== null && (
            <Sheet
              visible
              title={look.label}
              onClose={close}
              footer={<Button label={t('common.done')} onPress={() => choose(draft)} />}
            >
              {picker}
            </Sheet>
          )}
    </>
  );
}
