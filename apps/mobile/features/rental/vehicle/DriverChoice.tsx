import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { Toggle } from '@/components/Toggle';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { unitPrice } from '../terms/term-words';

interface Props {
  vehicle: Vehicle;
  value: boolean;
  onChange: (withDriver: boolean) => void;
}

export function DriverChoice({ vehicle, ...toggle }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  if (vehicle.driverOption !== 'both')
    return <Row flat icon={UserRound} title={t(`rental.driverOption.${vehicle.driverOption}`)} />;
  const hint = t('rental.vehicle.driverHint', { amount: unitPrice(vehicle.driverDayRateMRU, t, format) });
  return <Toggle {...toggle} label={t('rental.withDriver')} hint={hint} />;
}
