import { createVehicle, editVehicle, getFleetVehicle, listFleet } from '@intercity/core/contract/rental/vehicles';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { BLANK_VEHICLE, draftOf } from './vehicle-draft';
import { VehicleForm } from './VehicleForm';

function NewVehicle(): ReactNode {
  const t = useT();
  const create = useApiMutation(createVehicle, { invalidates: [listFleet] });
  return <VehicleForm title={t('fleet.add')} initial={BLANK_VEHICLE} save={(body) => create.mutateAsync({ body })} />;
}

function EditVehicle({ id }: { id: string }): ReactNode {
  const t = useT();
  const vehicle = useApiQuery(getFleetVehicle, { params: { id } });
  const edit = useApiMutation(editVehicle, { invalidates: [listFleet, getFleetVehicle] });
  const title = t('fleet.edit');
  if (vehicle.data)
    return (
      <VehicleForm
        title={title}
        initial={draftOf(vehicle.data)}
        save={(_all, changed) => edit.mutateAsync({ params: { id }, body: changed })}
      />
    );
  return (
    <Screen title={title}>
      <QueryView query={vehicle}>{() => null}</QueryView>
    </Screen>
  );
}

/** One route for both, since the web build puts whatever two routes share into the first screen. */
export function VehicleFormScreen(): ReactNode {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  return vehicleId === undefined ? <NewVehicle /> : <EditVehicle id={vehicleId} />;
}
