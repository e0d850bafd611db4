import type { Rental } from '@intercity/core/contract/rental/rentals';
import { titleWithYear, type Period } from '@intercity/core/rules/rental/rental';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Text } from '@/components/Text';
import { radius } from '@/components/tokens';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { PeriodEnds } from '../search/PeriodEnds';

type Props = Pick<Rental, 'vehicle' | 'city' | 'withDriver'> & { period: Period };

/** What, where and when. */
export function RentalSummary({ vehicle, city, withDriver, period }: Props): ReactNode {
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
            {vehicle.agency.name}
          </Text>
        </Stack>
      </Inline>
      <Divider />
      <PeriodEnds period={period} />
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, height: 64, borderRadius: radius.small } });
