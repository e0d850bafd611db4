import { editVehicle, getFleetVehicle, listFleet } from '@intercity/core/contract/vehicles';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useApiMutation, useApiQuery } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { draftOf } from './vehicle-draft';
import { VehicleForm } from './VehicleForm';

export function EditVehicleScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicle = useApiQuery(getFleetVehicle, { params: { id } });
  const edit = useApiMutation(editVehicle, { invalidates: [listFleet, getFleetVehicle] });
  const title = t('fleet.edit');
  if (vehicle.data)
    return (
      <VehicleForm
        title={title}
        initial={draftOf(vehicle.data)}
        save={(body) => edit.mutateAsync({ params: { id }, body })}
      />
    );
  return (
    <Screen title={title}>
      <QueryView query={vehicle}>{() => null}</QueryView>
    </Screen>
  );
}
