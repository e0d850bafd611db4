import { cancelTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { trackingOpensAt } from '@intercity/core/rules/transport/tracking';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useApiMutation } from '@/lib/api/hooks';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { TRIP_VIEWS } from '../staff/trip-views';
import { tripLine } from '../staff/trip-line';

interface Props {
  trip: Trip;
  onClose: () => void;
}

export type TripStep = 'boarding' | 'en_route' | 'arrived';

/** A step cannot be undone, and each day's trips look alike, so the sheet names the trip and doubts an early one. */
export function StepSheet({ trip, step, onClose }: Props & { step: TripStep }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isEarly = useNow() < trackingOpensAt(trip);
  const stepping = useApiMutation(setTripStatus, { invalidates: TRIP_VIEWS, onSuccess: onClose });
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
      {isEarly && <Banner tone="warning" message={t('carrier.steps.early', { when: format.dayTime(trip.departAt) })} />}
    </ConfirmSheet>
  );
}

export function CancelSheet({ trip, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const cancelling = useApiMutation(cancelTrip, { invalidates: TRIP_VIEWS, onSuccess: onClose });
  return (
    <ConfirmSheet
      visible
      danger
      title={t('carrier.cancel.title')}
      message={`${tripLine(trip, format)}\n${t('carrier.cancel.effect')}`}
      confirmLabel={t('carrier.cancel.confirm')}
      busy={cancelling.isPending}
      error={cancelling.error}
      onConfirm={() => cancelling.mutate({ params: { id: trip.id } })}
      onClose={onClose}
    />
  );
}
