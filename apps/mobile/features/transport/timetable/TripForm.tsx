import { AMENITIES, createTrip, type TripFields } from '@intercity/core/contract/transport/trips';
import { isUnusualFare } from '@intercity/core/rules/transport/timetable';
import { useRef, useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { FieldNote } from '@/components/FieldNote';
import { FormField } from '@/components/FormField';
import { Inline } from '@/components/Layout';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCheckedForm } from '@/lib/form';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { toggled } from '../staff/toggled';
import { JourneyFields } from './JourneyFields';
import { LayoutEditor } from './LayoutEditor';
import { inputOf, type TripDraft } from './trip-draft';
import { UnusualFareSheet } from './UnusualFareSheet';
import { useBinding } from './use-binding';
import { ZoneEditor } from './ZoneEditor';

interface Props {
  title: string;
  saveLabel: string;
  original: TripDraft;
  soldSeats: string[];
  onSave: (fields: TripFields, draft: TripDraft) => Promise<unknown>;
}

export function TripForm({ title, saveLabel, original, soldSeats, onSave }: Props): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const confirmedFare = useRef(original.fareMRU);
  const [doubted, setDoubted] = useState<TripFields | null>(null);
  const form = useCheckedForm({
    schema: createTrip.body,
    defaultValues: original,
    toInput: inputOf,
    onSubmit: (fields, draft) =>
      fields.fareMRU !== confirmedFare.current && isUnusualFare(fields.fareMRU, fields.originCity, fields.destCity)
        ? setDoubted(fields)
        : onSave(fields, draft),
  });
  const { control, submit, busy, formState } = form;
  const { value: townId } = useBinding(control, 'originCity');
  const amenities = useBinding(control, 'amenities');
  const layout = useBinding(control, 'layout');
  const zone = useBinding(control, 'pickupZone');

  const settleFare = (fareMRU: string): void => {
    form.setValue('fareMRU', fareMRU);
    confirmedFare.current = fareMRU;
    setDoubted(null);
    submit();
  };
  const footer = (
    <>
      <ErrorBanner error={form.error} />
      {Object.keys(formState.errors).length > 0 && <FieldNote error={t('carrier.form.checkFields')} />}
      <Button label={saveLabel} busy={busy} disabled={!isOnline} onPress={submit} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {soldSeats.length > 0 && <Banner message={t('carrier.form.hasSales')} />}
      <JourneyFields form={form} />
      <Section title={t('carrier.form.amenities')}>
        <Inline wrap>
          {AMENITIES.map((amenity) => (
            <Chip
              key={amenity}
              label={t(`search.features.${amenity}`)}
              selected={amenities.value.includes(amenity)}
              onPress={() => amenities.onChange(toggled(amenities.value, amenity))}
            />
          ))}
        </Inline>
      </Section>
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
      {doubted && <UnusualFareSheet fields={doubted} onChoose={settleFare} onClose={() => setDoubted(null)} />}
      <LeaveGuard when={formState.isDirty && !busy} />
    </Screen>
  );
}
