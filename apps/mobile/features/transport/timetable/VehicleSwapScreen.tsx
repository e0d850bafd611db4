import type { CarrierTrip } from '@intercity/core/contract/transport/timetable';
import { tripFields } from '@intercity/core/contract/transport/trips';
import type { ReactNode } from 'react';
import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCheckedForm } from '@/lib/forms/form';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { tripLine } from '../staff/trip-line';
import { AmenityChips } from './trip-form/AmenityChips';
import { LayoutEditor } from './trip-form/LayoutEditor';
import { useBinding } from './trip-form/use-binding';
import { useTripEdit } from './use-trip-edit';
import { WithCarrierTrip } from './WithCarrierTrip';

const vehicleFields = tripFields.pick({ layout: true, amenities: true });

function VehicleSwap({ trip }: { trip: CarrierTrip }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { save, isConfirming, notice } = useTripEdit(trip);
  const { control, submit, busy, error, formState } = useCheckedForm({
    schema: vehicleFields,
    defaultValues: { layout: trip.layout, amenities: trip.amenities },
    onSubmit: (_fields, _values, changed) => save(changed()),
  });
  const [layout, amenities] = [useBinding(control, 'layout'), useBinding(control, 'amenities')];
  const footer = (
    <>
      {notice}
      <ErrorBanner error={error} />
      <Button label={t('common.save')} busy={busy} disabled={!isOnline} onPress={submit} />
    </>
  );
  return (
    <Screen title={t('carrier.swap.title')} subtitle={tripLine(trip, format)} footer={footer}>
      {trip.soldSeats.length > 0 && <Text color="muted">{t('carrier.swap.hint')}</Text>}
      <LayoutEditor soldSeats={trip.soldSeats} {...layout} />
      <AmenityChips {...amenities} />
      <LeaveGuard when={formState.isDirty && !busy && !isConfirming} />
    </Screen>
  );
}

export function VehicleSwapScreen(): ReactNode {
  return <WithCarrierTrip>{(trip) => <VehicleSwap trip={trip} />}</WithCarrierTrip>;
}
