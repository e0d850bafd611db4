import {
  editTrip,
  previewTripEdit,
  type CarrierTrip,
  type TripEdit,
} from '@intercity/core/contract/transport/timetable';
import type { TripFields } from '@intercity/core/contract/transport/trips';
import { useState, type ReactNode } from 'react';
import { toast } from '@/components/Toast';
import { hasCode } from '@/lib/api/api-error';
import { cacheAnswer } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { EditRefusal } from './EditRefusal';
import { EditSheet } from './EditSheet';
import { useTripWrite } from './queries';

interface TripEditing {
  save: (changes: Partial<TripFields>) => Promise<void>;
  isConfirming: boolean;
  /** A refusal or the sheet, for the screen to draw. */
  notice: ReactNode;
}

/** Saves changes to a trip and leaves the screen. It asks first when there is a series, or anyone to tell. */
export function useTripEdit(trip: CarrierTrip): TripEditing {
  const t = useT();
  const [shown, setShown] = useState<TripFields>(trip);
  const [unconfirmed, setUnconfirmed] = useState<TripEdit | null>(null);
  const [refusal, setRefusal] = useState<unknown>(null);
  const leave = (): void => {
    toast(t('common.saved'));
    goBack();
  };
  const editing = useTripWrite(editTrip, leave);

  async function saveOrAsk(changes: Partial<TripFields>): Promise<void> {
    const names = Object.keys(changes) as (keyof TripFields)[];
    if (names.length === 0) return goBack();
    const expected = Object.fromEntries(names.map((name) => [name, shown[name]]));
    const [params, body] = [{ id: trip.id }, { ...changes, expected, following: false, refund: [] }];
    const effects = await api(previewTripEdit, { params, body });
    cacheAnswer(previewTripEdit, { params, body }, effects);
    const touchesAnyone = effects.toldCount + effects.missingSeats + effects.pickupsOwed.length > 0;
    if (touchesAnyone || trip.following.tripCount > 0) setUnconfirmed(body);
    else await editing.mutateAsync({ params, body: { ...body, expectedFingerprint: effects.fingerprint } });
  }

  async function save(changes: Partial<TripFields>): Promise<void> {
    setRefusal(null);
    try {
      await saveOrAsk(changes);
    } catch (error) {
      if (!hasCode(error, 'towns_locked', 'trip_changed')) throw error;
      setRefusal(error);
      // The refusal shows the new values, so saving again knowingly replaces them.
      if (error.code === 'trip_changed') setShown({ ...shown, ...error.details });
    }
  }

  const notice = unconfirmed ? (
    <EditSheet trip={trip} edit={unconfirmed} onSaved={leave} onClose={() => setUnconfirmed(null)} />
  ) : (
    <EditRefusal error={refusal} />
  );
  return { save, isConfirming: unconfirmed !== null, notice };
}
