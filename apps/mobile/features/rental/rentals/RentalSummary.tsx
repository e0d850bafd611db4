import type { RentedVehicle } from '@intercity/core/contract/rental/rentals';
import { titleWithYear, type Period } from '@intercity/core/rules/rental/rental';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { radius } from '@/components/tokens';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { PeriodEnds } from '../period/PeriodEnds';

interface Props {
  vehicle: Omit<RentedVehicle, 'plate'>;
  city: string;
  withDriver: boolean;
  period: Period;
  plate?: string | null;
  children?: ReactNode;
}

/** What, where and when. */
export function RentalSummary({ vehicle, city, withDriver, period, plate, children }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Card>
      <Inline gap="md">
        <Photo id={vehicle.photos[0]} style={styles.photo} />
        <Stack gap="none" grow>
          <Text variant="control" weight="bold">
            {format.code(titleWithYear(vehicle))}
          </Text>
          <Text variant="label" color="mutedOnTint">
            {format.town(city)} · {t(withDriver ? 'rental.withDriver' : 'rental.withoutDriver')}
          </Text>
          <Text variant="label" color="muted">
            {format.company(vehicle.agency)}
          </Text>
        </Stack>
      </Inline>
      {plate && <KeyValue label={t('rental.reservation.plate')} value={format.code(plate)} />}
      <Divider />
      <PeriodEnds period={period} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, height: 64, borderRadius: radius.small } });
