import { editTrip, type CarrierTrip, type TripEdit } from '@intercity/core/contract/transport/timetable';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { KeyValue } from '@/components/KeyValue';
import { Divider } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { EditEffectsView } from './EditEffectsView';
import { EditRefusal } from './EditRefusal';
import { describeFields } from './field-names';
import { useEditEffects, useTripWrite } from './queries';
import { ScopeChoice } from './ScopeChoice';

interface Props {
  trip: CarrierTrip;
  edit: TripEdit;
  onSaved: () => void;
  onClose: () => void;
}

/** Shows what an edit would do, and makes it only if it still does just that. */
export function EditSheet({ trip, edit, onSaved, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const [body, setBody] = useState(edit);
  const params = { id: trip.id };
  const { data: effects, error, isFetching } = useEditEffects({ params, body });
  const editing = useTripWrite(editTrip, onSaved);
  const footer = error ? (
    <>
      <EditRefusal error={error} />
      <Button variant="secondary" label={t('common.back')} onPress={onClose} />
    </>
  ) : (
    <>
      <ErrorBanner error={editing.error} />
      <Button
        label={t('carrier.steps.confirm')}
        busy={editing.isPending || isFetching}
        disabled={effects?.missingSeats !== 0}
        onPress={() => editing.mutate({ params, body: { ...body, expectedFingerprint: effects?.fingerprint } })}
      />
    </>
  );
  return (
    <Sheet visible title={t('carrier.edit.title')} footer={footer} onClose={onClose}>
      {describeFields(edit, t, format).map((line) => (
        <KeyValue key={line.label} {...line} />
      ))}
      <ScopeChoice trip={trip} following={body.following} onChange={(following) => setBody({ ...body, following })} />
      <Divider />
      {effects && (
        <EditEffectsView
          effects={effects}
          refund={body.refund}
          onChangeRefund={(refund) => setBody({ ...body, refund })}
        />
      )}
      {Boolean(effects?.passengerCount) && <Text color="muted">{t('carrier.edit.pricesStay')}</Text>}
    </Sheet>
  );
}
