import { createVehicle, listFleet } from '@intercity/core/contract/vehicles';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/lib/api/hooks';
import { useT } from '@/lib/i18n/language';
import { BLANK_VEHICLE } from './vehicle-draft';
import { VehicleForm } from './VehicleForm';

export function NewVehicleScreen(): ReactNode {
  const t = useT();
  const create = useApiMutation(createVehicle, { invalidates: [listFleet] });
  return <VehicleForm title={t('fleet.add')} initial={BLANK_VEHICLE} save={(body) => create.mutateAsync({ body })} />;
}
