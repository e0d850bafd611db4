import type { FleetVehicle } from '@intercity/core/contract/rental/vehicles';
import { vehicleTitle } from '@intercity/core/rules/rental/rental';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { radius } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { unitPrice } from '../terms/term-words';

export function VehicleLine({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Inline gap="md">
      <Photo id={vehicle.photos[0]} style={styles.photo} />
      <Stack gap="none" grow>
        <Text variant="strong">{vehicleTitle(vehicle)}</Text>
        <Text variant="label" color="muted">
          {format.town(vehicle.city)} · {vehicle.year}
        </Text>
        {vehicle.plate !== null && (
          <Text variant="label" color="muted">
            {format.code(vehicle.plate)}
          </Text>
        )}
        <Text weight="semibold">{t('rental.perDay', { amount: unitPrice(vehicle.dayRateMRU, t, format) })}</Text>
        {vehicle.instantBooking && !vehicle.retired && <Pill tone="success" icon={Zap} label={t('rental.instant')} />}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  photo: { width: 120, height: 80, borderRadius: radius.small },
});
