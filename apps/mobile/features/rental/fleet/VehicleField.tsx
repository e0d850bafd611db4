import type { FleetVehicle } from '@intercity/core/contract/rental/vehicles';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import CarFront from 'lucide-react-native/icons/car-front';
import { useState, type ReactNode } from 'react';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/PagedList';
import { PickerField } from '@/components/PickerField';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useFleet } from './queries';
import { VehicleLine } from './VehicleLine';

interface Props {
  vehicle: FleetVehicle | undefined;
  error?: string;
  onChange: (vehicleId: string) => void;
}

/** Chooses one of the agency's vehicles on offer. */
export function VehicleField({ vehicle, error, onChange }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const fleet = useFleet();
  const [isOpen, setOpen] = useState(false);
  const label = t('fleet.walkIn.vehicle');
  const choose = (vehicleId: string): void => {
    onChange(vehicleId);
    setOpen(false);
  };
  return (
    <>
      <PickerField
        icon={CarFront}
        label={label}
        placeholder={t('fleet.walkIn.choose')}
        text={vehicle && format.code(titleWithYear(vehicle))}
        error={error}
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <PagedList query={fleet} empty={<Empty icon={CarFront} title={t('fleet.listed.none')} />}>
          {(each) => (
            <Touchable onPress={() => choose(each.id)}>
              <VehicleLine vehicle={each} />
            </Touchable>
          )}
        </PagedList>
      </Sheet>
    </>
  );
}
