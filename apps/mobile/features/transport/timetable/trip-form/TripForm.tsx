import { createTrip, type Trip, type TripFields } from '@intercity/core/contract/transport/trips';
import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldNote } from '@/components/FieldNote';
import { FormField } from '@/components/FormField';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useToday } from '@/lib/clock';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { AmenityChips } from './AmenityChips';
import { checksOf, type Doubt } from './doubts';
import { JourneyFields } from './JourneyFields';
import { LayoutEditor } from './LayoutEditor';
import { StopsEditor } from './StopsEditor';
import { blankDraft, draftOf, inputOf, type TripDraft } from './trip-draft';
import { useBinding } from './use-binding';
import { ZoneEditor } from './ZoneEditor';

interface Props {
  title: string;
  saveLabel: string;
  /** The one to edit. */
  trip?: Trip;
  soldSeats?: string[];
  /** Stands above the button. */
  notice?: ReactNode;
  /** While the save goes on in a sheet, from which it will leave the screen. */
  isConfirming?: boolean;
  onSave: (fields: TripFields, changed: Partial<TripFields>) => Promise<unknown>;
}

export function TripForm({ title, saveLabel, trip, soldSeats = [], notice, isConfirming, onSave }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const isOnline = useOnline();
  const [original] = useState(() => (trip ? draftOf(trip) : blankDraft(today)));
  const [settled] = useState(() => new Set(trip ? checksOf(trip).map(({ key }) => key) : []));
  const [doubt, setDoubt] = useState<(Doubt & { key: string }) | null>(null);
  const form = useCheckedForm({
    schema: createTrip.body,
    defaultValues: original,
    toInput: inputOf,
    async onSubmit(fields, _draft, changed) {
      for (const check of checksOf(fields).filter(({ key }) => !settled.has(key))) {
        const raised = await check.doubt(t, format);
        if (raised) return setDoubt({ ...raised, key: check.key });
        settled.add(check.key);
      }
      return onSave(fields, changed());
    },
  });
  const { control, submit, busy, formState } = form;
  const { value: townId } = useBinding(control, 'originCity');
  const amenities = useBinding(control, 'amenities');
  const layout = useBinding(control, 'layout');
  const zone = useBinding(control, 'pickupZone');

  const keep = (key: string): void => {
    settled.add(key);
    setDoubt(null);
    submit();
  };
  const correct = ({ correction }: Doubt): void => {
    setDoubt(null);
    if (!correction) return;
    for (const [name, value] of Object.entries(correction)) form.setValue(name as keyof TripDraft, value);
    submit();
  };
  const footer = (
    <>
      {notice}
      <ErrorBanner error={form.error} />
      {Object.keys(formState.errors).length > 0 && <FieldNote error={t('carrier.form.checkFields')} />}
      <Button label={saveLabel} busy={busy} disabled={!isOnline} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <JourneyFields form={form} />
      <StopsEditor control={control} />
      <Card>
        <FormField
          control={control}
          name="childPercent"
          label={t('carrier.form.childPercent')}
          hint={t('carrier.form.childHint')}
          inputMode="numeric"
          suffix="%"
        />
        <FormField
          control={control}
          name="luggageKg"
          label={t('carrier.form.luggage')}
          hint={t('carrier.form.luggageHint')}
          inputMode="numeric"
          suffix={t('carrier.form.kg')}
        />
      </Card>
      <AmenityChips {...amenities} />
      <LayoutEditor soldSeats={soldSeats} {...layout} />
      {townId && (
        <ZoneEditor
          key={townId}
          townId={townId}
          value={zone.value}
          hasError={Boolean(zone.error)}
          onChange={zone.onChange}
        >
          <FormField
            control={control}
            name="pickupFeeMRU"
            label={t('carrier.zone.fee')}
            inputMode="decimal"
            suffix={t('common.currency')}
          />
        </ZoneEditor>
      )}
      {doubt && (
        <Sheet
          visible
          title={doubt.title}
          onClose={() => setDoubt(null)}
          footer={
            <>
              <Button label={doubt.correctLabel} onPress={() => correct(doubt)} />
              <Button variant="secondary" label={doubt.keepLabel} onPress={() => keep(doubt.key)} />
            </>
          }
        >
          <Text color="mutedOnTint">{doubt.message}</Text>
        </Sheet>
      )}
      <LeaveGuard when={formState.isDirty && !busy && !isConfirming} />
    </Screen>
  );
}
