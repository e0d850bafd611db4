import { delayTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { DELAY_REASONS, sayDelayReason, TOLERATED_MINUTES } from '@intercity/core/rules/transport/delays';
import { expectedArrival, expectedDeparture, isYetToBoard } from '@intercity/core/rules/transport/stops';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useLanguage, useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { tripLine } from '../staff/trip-line';
import { useTripWrite } from './queries';
import { DelayPill } from './TripPills';

const USUAL_DELAYS = [15, 30, 60, 120];

/** A tap on a usual reason announces the delay. The button is for one in the clerk's own words, or none. */
function DelaySheet({ trip, minutes, onClose }: { trip: Trip; minutes: string; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const delaying = useTripWrite(delayTrip, () => {
    toast(t('carrier.delay.announced'));
    onClose();
  });
  const { control, setValue, submit, busy, error } = useCheckedForm({
    schema: delayTrip.body,
    defaultValues: { minutes, reason: '', usualReason: '' },
    onSubmit: (delay, { usualReason }) =>
      delaying.mutateAsync({
        params: { id: trip.id },
        body: { ...delay, reason: usualReason || delay.reason, expectedMinutes: trip.delayMin },
      }),
  });
  const announce = (usualReason = ''): void => {
    setValue('usualReason', usualReason);
    submit();
  };
  const delayMin = delayTrip.body.shape.minutes.safeParse(useWatch({ control, name: 'minutes' })).data;
  const delayed = { ...trip, delayMin: delayMin ?? 0 };
  const expected = isYetToBoard(trip)
    ? t('carrier.delay.departure', { when: format.dayTime(expectedDeparture(delayed)) })
    : t('carrier.delay.arrival', { when: format.dayTime(expectedArrival(delayed)) });
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('carrier.delay.announce')} busy={busy} onPress={() => announce()} />
    </>
  );
  return (
    <Sheet
      visible
      title={t(delayMin === 0 ? 'carrier.delay.onTime' : 'carrier.delay.title')}
      footer={footer}
      onClose={onClose}
    >
      <Inline wrap>
        <Text color="mutedOnTint">{tripLine(trip, format)}</Text>
        <DelayPill delayMin={trip.delayMin} />
      </Inline>
      <FormField
        control={control}
        name="minutes"
        label={t('carrier.delay.minutes')}
        hint={delayMin === undefined ? undefined : expected}
        inputMode="numeric"
        autoFocus={minutes === ''}
      />
      {delayed.delayMin > TOLERATED_MINUTES && <Banner tone="warning" message={t('carrier.delay.frees')} />}
      {delayMin !== 0 && (
        <Section title={t('carrier.delay.pickReason')}>
          <Inline wrap>
            {DELAY_REASONS.map((reason) => (
              <Button
                small
                key={reason}
                variant="secondary"
                label={sayDelayReason(reason, language)}
                disabled={busy}
                onPress={() => announce(reason)}
              />
            ))}
          </Inline>
          <FormField control={control} name="reason" label={t('carrier.delay.otherReason')} />
        </Section>
      )}
    </Sheet>
  );
}

export function DelayChoices({ trip }: { trip: Trip }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const [chosen, setChosen] = useState<string | null>(null);
  const choices = [
    ...USUAL_DELAYS.map((minutes) => ({ label: format.duration(minutes), minutes: String(minutes) })),
    { label: t('carrier.delay.other'), minutes: '' },
    ...(trip.delayMin > 0 ? [{ label: t('carrier.delay.onTime'), minutes: '0' }] : []),
  ];
  return (
    <Section title={t('carrier.delay.title')}>
      <Inline wrap role="group" aria-label={t('carrier.delay.title')}>
        {choices.map(({ label, minutes }) => (
          <Chip key={minutes} label={label} disabled={!isOnline} onPress={() => setChosen(minutes)} />
        ))}
      </Inline>
      {chosen !== null && <DelaySheet trip={trip} minutes={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}
