import { cancelTrip, type CarrierTrip } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { KeyValue } from '@/components/KeyValue';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { tripLine } from '../staff/trip-line';
import { useCarrierTrip, useTripWrite } from './queries';
import { ScopeChoice } from './ScopeChoice';

function reachOf(trip: CarrierTrip, following: boolean): Record<'expectedTrips' | 'expectedPassengers', number> {
  const later = following ? trip.following : { tripCount: 0, passengerCount: 0 };
  return { expectedTrips: 1 + later.tripCount, expectedPassengers: trip.passengerCount + later.passengerCount };
}

export function CancelSheet({ trip, onClose }: { trip: Trip; onClose: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  const [following, setFollowing] = useState(false);
  const { data: counted, error, isFetching, refetch } = useCarrierTrip(trip.id);
  const cancelling = useTripWrite(cancelTrip, onClose);
  const reach = counted && reachOf(counted, following);
  return (
    <ConfirmSheet
      visible
      danger
      title={t('carrier.cancel.title')}
      message={`${tripLine(trip, format)}\n${t('carrier.cancel.effect')}`}
      confirmLabel={t(error && !reach ? 'common.retry' : 'carrier.cancel.confirm')}
      busy={cancelling.isPending || isFetching}
      error={cancelling.error ?? error}
      onConfirm={() =>
        reach ? cancelling.mutate({ params: { id: trip.id }, body: { following, ...reach } }) : void refetch()
      }
      onClose={onClose}
    >
      {reach && (
        <>
          <ScopeChoice trip={counted} following={following} onChange={setFollowing} />
          <KeyValue label={t('carrier.scope.trips')} value={format.number(reach.expectedTrips)} />
          <KeyValue label={t('carrier.cancel.refunded')} value={format.number(reach.expectedPassengers)} />
        </>
      )}
    </ConfirmSheet>
  );
}
