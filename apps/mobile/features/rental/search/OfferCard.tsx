import type { VehicleOffer } from '@intercity/core/contract/rental/search';
import { sumAmounts } from '@intercity/core/rules/money';
import { titleWithYear } from '@intercity/core/rules/rental/rental';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Inline, Stack } from '@/components/Layout';
import { Photo } from '@/components/Photo';
import { Pill } from '@/components/Pill';
import { Rating } from '@/components/Rating';
import { Text } from '@/components/Text';
import { space } from '@/components/tokens';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { SpecLine } from './Specs';

export function OfferCard({
  offer,
  days,
  onPress,
}: {
  offer: VehicleOffer;
  days: number;
  onPress: () => void;
}): ReactNode {
  const t = useT();
  const format = useFormat();
  const perDay = sumAmounts([offer.dayRateMRU, offer.withDriver ? offer.driverDayRateMRU : '0']);
  return (
    <Card gap="none" style={styles.card} onPress={onPress}>
      <Photo id={offer.photos[0]} style={styles.photo} />
      <Inline wrap gap="xs" style={styles.badges}>
        {offer.instantBooking && <Pill tone="success" icon={Zap} label={t('rental.instant')} />}
        {offer.withDriver && <Pill tone="info" icon={UserRound} label={t('rental.withDriver')} />}
      </Inline>
      <Stack gap="sm" style={styles.body}>
        <Inline>
          <Text variant="heading" grow>
            {format.code(titleWithYear(offer))}
          </Text>
          <Rating average={offer.ratingAvg} count={offer.ratingCount} />
        </Inline>
        <SpecLine vehicle={offer} />
        <Inline wrap align="flex-end">
          <Stack gap="none" style={styles.half}>
            <Text variant="label" color="muted">
              {offer.agency.name}
            </Text>
            <Text variant="label" color="mutedOnTint" weight="semibold">
              {t('rental.perDay', { amount: format.money(perDay) })}
            </Text>
          </Stack>
          <Stack gap="none" style={styles.half}>
            <Text variant="title" align="end">
              {format.money(offer.totalMRU)}
            </Text>
            <Text variant="label" color="muted" align="end">
              {t('rental.totalFor', { days: t('common.days', { count: days }) })}
            </Text>
          </Stack>
        </Inline>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden', marginBottom: space.md },
  photo: { aspectRatio: 2 },
  badges: { position: 'absolute', top: space.md, start: space.md, end: space.md },
  half: { flexGrow: 1, maxWidth: '100%' },
  body: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
