import { repeatTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { lastRepeatDay, weekdayOf } from '@intercity/core/rules/transport/timetable';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DayField } from '@/components/DayField';
import { FieldNote } from '@/components/FieldNote';
import { Inline } from '@/components/Layout';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useToday } from '@/lib/clock';
import { useCheckedForm } from '@/lib/form';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { toggled } from '../staff/toggled';
import { TRIP_VIEWS } from '../staff/trip-views';

const USUAL_REPEAT_DAYS = 28;

export function RepeatSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const tripDay = dayOf(trip.departAt);
  const from = tripDay > today ? tripDay : today;
  const monday = plusDays(today, 1 - weekdayOf(today));
  const repeating = useApiMutation(repeatTrip, {
    invalidates: TRIP_VIEWS,
    onSuccess: ({ created }) => {
      toast(created > 0 ? t('carrier.repeat.created', { count: created }) : t('carrier.repeat.nothingNew'));
      onClose();
    },
  });
  const { control, submit, busy, error } = useCheckedForm({
    schema: repeatTrip.body,
    defaultValues: { weekdays: [weekdayOf(tripDay)], until: plusDays(from, USUAL_REPEAT_DAYS) },
    onSubmit: (body) => repeating.mutateAsync({ params: { id: trip.id }, body }),
  });
  const weekdays = useController({ control, name: 'weekdays' });
  const until = useController({ control, name: 'until' });
  const chosen = weekdays.field.value;
  return (
    <ConfirmSheet
      visible
      title={t('carrier.repeat.title')}
      message={t('carrier.repeat.message', { time: format.time(trip.departAt) })}
      confirmLabel={t('carrier.repeat.confirm')}
      busy={busy}
      error={error}
      onConfirm={submit}
      onClose={onClose}
    >
      <Inline wrap>
        {[1, 2, 3, 4, 5, 6, 7].map((weekday) => (
          <Chip
            key={weekday}
            label={format.weekday(plusDays(monday, weekday - 1))}
            selected={chosen.includes(weekday)}
            onPress={() => weekdays.field.onChange(toggled(chosen, weekday))}
          />
        ))}
      </Inline>
      <FieldNote error={weekdays.fieldState.error?.message} />
      <DayField
        label={t('carrier.repeat.until')}
        min={from}
        max={lastRepeatDay(trip, today)}
        value={until.field.value}
        error={until.fieldState.error?.message}
        onChange={until.field.onChange}
      />
    </ConfirmSheet>
  );
}
