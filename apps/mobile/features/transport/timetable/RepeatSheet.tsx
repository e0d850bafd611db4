import { repeatTrip, type CarrierTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { lastRepeatDay, weekdayOf } from '@intercity/core/rules/transport/timetable';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { DayField } from '@/components/DayField';
import { FieldNote } from '@/components/FieldNote';
import { Inline } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { useToday } from '@/lib/clock';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { toggled } from '../staff/toggled';
import { useCarrierTrip, useTripWrite } from './queries';

const USUAL_REPEAT_DAYS = 28;

/** A series is extended on its own weekdays, by four more weeks. */
function RepeatForm({ trip, onClose }: { trip: CarrierTrip; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const tripDay = dayOf(trip.departAt);
  const from = tripDay > today ? tripDay : today;
  const { lastDay } = trip.following;
  const [usualEnd, latestEnd] = [plusDays(lastDay ?? from, USUAL_REPEAT_DAYS), lastRepeatDay(trip, today)];
  const monday = plusDays(today, 1 - weekdayOf(today));
  const repeating = useTripWrite(repeatTrip, ({ created }) => {
    toast(created > 0 ? t('carrier.repeat.created', { count: created }) : t('carrier.repeat.nothingNew'));
    onClose();
  });
  const { control, submit, busy, error } = useCheckedForm({
    schema: repeatTrip.body,
    defaultValues: {
      weekdays: trip.weekdays.length > 0 ? trip.weekdays : [weekdayOf(tripDay)],
      until: usualEnd < latestEnd ? usualEnd : latestEnd,
    },
    onSubmit: (body) => repeating.mutateAsync({ params: { id: trip.id }, body }),
  });
  const weekdays = useController({ control, name: 'weekdays' });
  const until = useController({ control, name: 'until' });
  const chosen = weekdays.field.value;
  return (
    <>
      <Text color="mutedOnTint">{t('carrier.repeat.message', { time: format.time(trip.departAt) })}</Text>
      {lastDay && <Text color="mutedOnTint">{t('carrier.repeat.series', { day: format.day(lastDay) })}</Text>}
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
        max={latestEnd}
        value={until.field.value}
        error={until.fieldState.error?.message}
        onChange={until.field.onChange}
      />
      <ErrorBanner error={error} />
      <Button label={t('carrier.repeat.confirm')} busy={busy} onPress={submit} />
    </>
  );
}

export function RepeatSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useT();
  return (
    <Sheet visible title={t('carrier.repeat.title')} onClose={onClose}>
      <QueryView query={useCarrierTrip(trip.id)}>
        {(inSeries) => <RepeatForm trip={inSeries} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}
