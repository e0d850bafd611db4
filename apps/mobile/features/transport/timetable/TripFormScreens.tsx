import type { Manifest } from '@intercity/core/contract/transport/boarding';
import { editTrip } from '@intercity/core/contract/transport/timetable';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { toast } from '@/components/Toast';
import { useApiMutation } from '@/lib/api/hooks';
import { useToday } from '@/lib/clock';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { TRIP_VIEWS } from '../staff/trip-views';
import { WithManifest } from '../staff/WithManifest';
import { blankDraft, changedFields, draftOf } from './trip-draft';
import { TripForm } from './TripForm';

export function NewTripScreen(): ReactNode {
  const t = useT();
  const today = useToday();
  const creating = useApiMutation(createTrip, {
    invalidates: TRIP_VIEWS,
    onSuccess: ({ id }) => {
      toast(t('carrier.form.published'));
      router.replace(`/carrier/trips/${id}`);
    },
  });
  return (
    <TripForm
      title={t('carrier.form.new')}
      saveLabel={t('carrier.form.publish')}
      original={blankDraft(today)}
      soldSeats={[]}
      onSave={(body) => creating.mutateAsync({ body })}
    />
  );
}

function EditTrip({ manifest: { trip, passengers } }: { manifest: Manifest }): ReactNode {
  const t = useT();
  const [original] = useState(() => draftOf(trip));
  const editing = useApiMutation(editTrip, {
    invalidates: TRIP_VIEWS,
    onSuccess: () => {
      toast(t('common.saved'));
      goBack();
    },
  });
  return (
    <TripForm
      title={t('carrier.form.edit')}
      saveLabel={t('common.save')}
      original={original}
      soldSeats={passengers.map(({ seat }) => seat)}
      onSave={(fields, draft) =>
        editing.mutateAsync({ params: { id: trip.id }, body: changedFields(fields, draft, original) })
      }
    />
  );
}

export function EditTripScreen(): ReactNode {
  return <WithManifest>{(manifest) => <EditTrip manifest={manifest} />}</WithManifest>;
}
