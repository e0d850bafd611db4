import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import { vehicleTitle } from '@intercity/core/rules/rental/rental';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { radius, space } from '@/components/tokens';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';

export function FleetVehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress: () => void }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card onPress={onPress} style={styles.card}>
      <Inline gap="md">
        <Photo id={vehicle.photos[0]} style={styles.photo} />
        <Stack gap="none" grow>
          <Text variant="strong">{vehicleTitle(vehicle)}</Text>
          <Text variant="label" color="muted">
            {format.town(vehicle.city)} · {vehicle.year}
          </Text>
          <Text weight="semibold">{t('rental.perDay', { amount: format.money(vehicle.dayRateMRU) })}</Text>
          {vehicle.instantBooking && !vehicle.retired && <Pill tone="success" icon={Zap} label={t('rental.instant')} />}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  photo: { width: 120, height: 80, borderRadius: radius.small },
});
