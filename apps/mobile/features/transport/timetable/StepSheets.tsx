import { setTripStatus } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { plusMinutes } from '@intercity/core/rules/time';
import { TOLERATED_MINUTES } from '@intercity/core/rules/transport/delays';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Checkbox } from '@/components/Checkbox';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Stack } from '@/components/Layout';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';
import { useTripWrite } from './queries';

interface Props {
  trip: Trip;
  onClose: () => void;
}

export type TripStep = 'boarding' | 'en_route' | 'arrived';

/** A step cannot be undone, and each day's trips look alike, so the sheet names the trip and doubts an early one. */
export function StepSheet({ trip, step, onClose }: Props & { step: TripStep }): ReactNode {
  const t = useT();
  const format = useFormat();
  const departAt = expectedDeparture(trip);
  const isEarly = plusMinutes(useNow(), TOLERATED_MINUTES) < departAt;
  const stepping = useTripWrite(setTripStatus, onClose);
  return (
    <ConfirmSheet
      visible
      title={t(`carrier.steps.${step}.action`)}
      message={`${tripLine(trip, format)}\n${t(`carrier.steps.${step}.effect`)}`}
      confirmLabel={t('carrier.steps.confirm')}
      busy={stepping.isPending}
      error={stepping.error}
      onConfirm={() => stepping.mutate({ params: { id: trip.id }, body: { status: step } })}
      onClose={onClose}
    >
      {isEarly && <Banner tone="warning" message={t('carrier.steps.early', { when: format.dayTime(departAt) })} />}
    </ConfirmSheet>
  );
}

/** The towns between that a coach on its way is not yet known to have left. */
export function townsAhead({ status, stops, stopsPassed }: Trip): string[] {
  return status === 'en_route' ? stops.slice(stopsPassed - 1).map(({ city }) => city) : [];
}

export function StopLeftSheet({ trip, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const towns = townsAhead(trip);
  const [leftCity, setLeftCity] = useState(towns[0]);
  const leaving = useTripWrite(setTripStatus, onClose);
  return (
    <ConfirmSheet
      visible
      title={t('carrier.steps.stop.action')}
      message={t('carrier.steps.stop.effect')}
      confirmLabel={t('carrier.steps.confirm')}
      busy={leaving.isPending}
      error={leaving.error}
      onConfirm={() => leaving.mutate({ params: { id: trip.id }, body: { status: 'en_route', leftCity } })}
      onClose={onClose}
    >
      <Stack gap="none" role="radiogroup" aria-label={t('carrier.stops.title')}>
        {towns.map((town) => (
          <Checkbox
            radio
            key={town}
            label={format.town(town)}
            value={town === leftCity}
            onChange={() => setLeftCity(town)}
          />
        ))}
      </Stack>
    </ConfirmSheet>
  );
}
