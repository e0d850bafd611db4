import type { CarrierTrip } from '@intercity/core/contract/transport/timetable';
import { createTrip, type TripFields } from '@intercity/core/contract/transport/trips';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { toast } from '@/components/Toast';
import { useT } from '@/lib/i18n/language';
import { useTripWrite } from './queries';
import { TripForm } from './trip-form/TripForm';
import { useTripEdit } from './use-trip-edit';
import { WithCarrierTrip } from './WithCarrierTrip';

export function NewTripScreen(): ReactNode {
  const t = useT();
  const creating = useTripWrite(createTrip, ({ id }) => {
    toast(t('carrier.form.published'));
    router.replace(`/carrier/trips/${id}`);
  });
  return (
    <TripForm
      title={t('carrier.form.new')}
      saveLabel={t('carrier.form.publish')}
      onSave={(body) => creating.mutateAsync({ body })}
    />
  );
}

/** The server forgets a place's Arabic name with the place, and the place with its town, unless they are sent too. */
function withWholePlace(
  { departurePoint, departurePointAr }: TripFields,
  changed: Partial<TripFields>,
): Partial<TripFields> {
  return 'originCity' in changed || 'departurePoint' in changed
    ? { ...changed, departurePoint, departurePointAr }
    : changed;
}

function EditTrip({ trip }: { trip: CarrierTrip }): ReactNode {
  const t = useT();
  const { save, ...editing } = useTripEdit(trip);
  return (
    <TripForm
      {...editing}
      title={t('carrier.form.edit')}
      saveLabel={t('common.save')}
      trip={trip}
      soldSeats={trip.soldSeats}
      onSave={(fields, changed) => save(withWholePlace(fields, changed))}
    />
  );
}

export function EditTripScreen(): ReactNode {
  return <WithCarrierTrip>{(trip) => <EditTrip trip={trip} />}</WithCarrierTrip>;
}
