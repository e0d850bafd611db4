import { overlaps, periodProblem, rentalDays } from '@intercity/core/rules/rental/rental';
import { nearestFreePeriod } from '@intercity/core/rules/rental/calendar';
import { isOpen } from '@intercity/core/rules/rental/steps';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { orderHref } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { priceOf, wishParams, type Choice } from './choice';
import { useRecentRentals } from './queries';
import { shortPeriod } from '../period/period';

/** The total and the way on, or what stands in the way. */
export function ReserveBar({ choice }: { choice: Choice }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { vehicle, period } = choice;
  const now = useNow();
  const isTaken = vehicle.unavailable.some((taken) => overlaps(taken, period));
  const problem = periodProblem(period, now);
  const obstacle =
    (vehicle.retired && t('rental.vehicle.retired')) ||
    (problem && t(`errors.${problem}`)) ||
    (isTaken && t('rental.vehicle.taken'));
  const nearest = obstacle && !vehicle.retired ? nearestFreePeriod(period, vehicle.unavailable, now) : undefined;
  const reserve = (): void =>
    router.push({
      pathname: '/traveller/vehicles/[id]/request',
      params: { id: vehicle.id, ...wishParams(choice) },
    });
  const own = useRecentRentals(isTaken).data?.items.find(
    (rental) => rental.vehicleId === vehicle.id && isOpen(rental) && overlaps(rental, period),
  );
  if (isTaken && own)
    return (
      <>
        <Banner message={t('rental.vehicle.yours')} />
        <Button label={t('rental.vehicle.openYours')} onPress={() => router.push(orderHref(own))} />
      </>
    );
  return (
    <>
      {obstacle && <Banner tone="danger" message={obstacle} />}
      {nearest && (
        <Button
          small
          variant="secondary"
          label={t('rental.vehicle.nearest', { period: shortPeriod(nearest, format) })}
          onPress={() => router.setParams({ ...nearest })}
        />
      )}
      <Inline wrap>
        <Stack gap="none" style={styles.half}>
          <Text variant="title">{format.money(priceOf(choice).totalMRU)}</Text>
          <Text variant="label" color="muted">
            {t('rental.totalFor', { days: t('common.days', { count: rentalDays(period) }) })}
          </Text>
        </Stack>
        <Stack style={styles.half}>
          <Button label={t('rental.vehicle.reserve')} disabled={Boolean(obstacle) || !isOnline} onPress={reserve} />
        </Stack>
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1 } });
