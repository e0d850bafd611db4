import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useT } from '@/lib/i18n/language';
import { LoadingForm } from './FormScreen';
import { useCreateVehicle, useEditVehicle, useFleetVehicle, useUsualTerms } from './queries';
import { blankDraft, draftOf } from './vehicle-draft';
import { VehicleForm } from './VehicleForm';

function NewVehicle(): ReactNode {
  const title = useT()('fleet.add');
  const usual = useUsualTerms();
  const create = useCreateVehicle();
  if (!usual.data) return <LoadingForm title={title} query={usual} />;
  return (
    <VehicleForm title={title} initial={blankDraft(usual.data.terms)} save={(body) => create.mutateAsync({ body })} />
  );
}

function EditVehicle({ id }: { id: string }): ReactNode {
  const title = useT()('fleet.edit');
  const vehicle = useFleetVehicle(id);
  const edit = useEditVehicle();
  if (!vehicle.data) return <LoadingForm title={title} query={vehicle} />;
  return (
    <VehicleForm
      title={title}
      initial={draftOf(vehicle.data)}
      save={(_all, changed) => edit.mutateAsync({ params: { id }, body: changed })}
    />
  );
}

export function VehicleFormScreen(): ReactNode {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  return vehicleId === undefined ? <NewVehicle /> : <EditVehicle id={vehicleId} />;
}
