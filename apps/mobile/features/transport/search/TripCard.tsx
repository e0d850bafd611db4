import type { TripOffer } from '@intercity/core/contract/transport/search';
import { hasRoom, type TripBadge } from '@intercity/core/rules/transport/trip-ranking';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Pill } from '@/components/Pill';
import { Rating } from '@/components/Rating';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { CarrierMark } from './CarrierMark';
import { Fare } from './Fare';
import { FEATURE_GLYPHS, VEHICLE_GLYPHS } from './glyphs';
import { openCarrier } from './links';
import { Punctuality } from './Punctuality';
import { TripBadges } from './TripBadges';
import { TripTimes } from './TripTimes';

const FEW_SEATS = 5;

interface Props {
  trip: TripOffer;
  pax: number;
  onPress: () => void;
  badges?: readonly TripBadge[];
  onTimePercent: number | null;
  /** Given, the card can be ticked for the side-by-side view. */
  comparison?: { isPicked: boolean; toggle: () => void };
}

function SeatsLeft({ trip, pax }: Pick<Props, 'trip' | 'pax'>): ReactNode {
  const t = useT();
  const count = trip.seatsLeft;
  if (!hasRoom(trip, pax))
    return <Pill tone="danger" label={count === 0 ? t('search.trip.full') : t('search.trip.noRoom', { count, pax })} />;
  const isFew = count <= FEW_SEATS;
  return (
    <Text variant="label" color={isFew ? 'danger' : 'muted'} weight={isFew ? 'semibold' : 'regular'} align="end">
      {t(isFew ? 'search.trip.fewSeats' : 'search.trip.seatsLeft', { count })}
    </Text>
  );
}

function Comforts({ trip: { vehicleKind, amenities } }: Pick<Props, 'trip'>): ReactNode {
  const t = useT();
  return (
    <Inline>
      <Inline gap="xs">
        <Icon of={VEHICLE_GLYPHS[vehicleKind]} size={16} color="mutedOnTint" />
        <Text variant="label" color="mutedOnTint">
          {t(`search.vehicles.${vehicleKind}`)}
        </Text>
      </Inline>
      {amenities.map((amenity) => (
        <View key={amenity} accessible role="img" aria-label={t(`search.features.${amenity}`)}>
          <Icon of={FEATURE_GLYPHS[amenity]} size={16} color="muted" />
        </View>
      ))}
    </Inline>
  );
}

function Pickup({ feeMRU }: { feeMRU: string }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Inline gap="xs">
      <Icon of={FEATURE_GLYPHS.pickup} size={16} color="mutedOnTint" />
      <Text variant="label" color="mutedOnTint">
        {t('search.features.pickup')} · {feeMRU === '0' ? t('search.trip.free') : format.money(feeMRU)}
      </Text>
    </Inline>
  );
}

export function TripCard({ trip, pax, onPress, badges, onTimePercent, comparison }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const { carrier } = trip;
  const fits = hasRoom(trip, pax);
  return (
    <View
      role="group"
      aria-label={`${carrier.name} ${format.time(trip.departAt)}`}
      style={[styles.card, comparison?.isPicked && styles.picked]}
    >
      <Touchable disabled={!isOnline || !fits} onPress={onPress} style={[styles.offer, !fits && styles.readable]}>
        <TripBadges badges={badges} />
        <Stack gap="none">
          <Inline wrap justify="space-between">
            <TripTimes departAt={trip.departAt} arriveAt={trip.arriveAt} />
            <Fare amount={trip.fareMRU} muted={!fits} />
          </Inline>
          <Inline style={styles.notes}>
            {onTimePercent !== null && <Punctuality percent={onTimePercent} />}
            <Text
              variant="label"
              weight={pax > 1 ? 'semibold' : 'regular'}
              color={fits && pax > 1 ? 'ink' : 'muted'}
              align="end"
              style={styles.total}
            >
              {pax > 1
                ? t('search.trip.totalFor', { total: format.money(trip.totalMRU), pax })
                : t('search.trip.perSeat')}
            </Text>
          </Inline>
        </Stack>
        <Inline wrap justify="space-between">
          <Comforts trip={trip} />
          <SeatsLeft trip={trip} pax={pax} />
        </Inline>
        {trip.pickupFeeMRU !== null && <Pickup feeMRU={trip.pickupFeeMRU} />}
      </Touchable>
      <Divider />
      <Inline style={styles.foot}>
        <Touchable role="link" onPress={() => openCarrier(carrier.id)} style={styles.carrier}>
          <CarrierMark name={carrier.name} />
          <Stack gap="none" grow>
            <Text weight="semibold">{carrier.name}</Text>
            <Rating average={carrier.ratingAvg} count={carrier.ratingCount} />
          </Stack>
        </Touchable>
        {comparison && (
          <Touchable role="checkbox" aria-checked={comparison.isPicked} onPress={comparison.toggle} style={styles.pick}>
            <Text variant="label" weight="semibold" color={comparison.isPicked ? 'ink' : 'mutedOnTint'}>
              {t('common.compare.pick')}
            </Text>
            <Icon of={comparison.isPicked ? SquareCheck : Square} color={comparison.isPicked ? 'action' : 'muted'} />
          </Touchable>
        )}
      </Inline>
    </View>
  );
}

const EDGE = 2;
const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: EDGE, borderColor: colors.surface, backgroundColor: colors.surface },
  picked: { borderColor: colors.ink },
  offer: { gap: 6, paddingHorizontal: space.lg - EDGE, paddingVertical: space.md },
  // Where the two need a line each, the total stays under its fare.
  notes: { flexWrap: 'wrap-reverse', rowGap: space.none },
  total: { flexGrow: 1 },
  readable: { opacity: 1 },
  foot: { paddingHorizontal: space.lg - EDGE, paddingVertical: space.xs },
  carrier: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pick: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
