import type { TripOffer } from '@intercity/core/contract/transport/search';
import { isWhole } from '@intercity/core/rules/money';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { hasRoom, type TripBadge } from '@intercity/core/rules/transport/trip-ranking';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { CompareTick, type ComparePicks } from '@/components/ComparePicks';
import { Divider, Inline, Stack } from '@/components/Layout';
import { Logo } from '@/components/Logo';
import { Rating } from '@/components/Rating';
import { Text } from '@/components/Text';
import { colors, opacity, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { differenceKey, Fare, fareFigure } from './Fare';
import { openCarrier } from './links';
import type { TripSearch } from './trip-search';
import { TripBadges } from './TripBadges';
import { Delay, DeparturePoint, Features, Punctuality, SeatsLeft, StopCount } from './TripFacts';

interface Props {
  trip: TripOffer;
  search: TripSearch;
  onChoose: () => void;
  onDetails: () => void;
  badges?: readonly TripBadge[];
  onTimePercent: number | null;
  /** Given, the card can be ticked for the side-by-side view. */
  picks?: ComparePicks;
}

function FareNote({ trip, search: { pax, children, credit } }: Pick<Props, 'trip' | 'search'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const say = (): string => {
    if (credit) return t(differenceKey(trip.totalMRU, credit));
    if (pax === 1) return t('search.trip.perSeat');
    const hasOneFare = isWhole(trip.fareMRU) && (!children || trip.childPercent === 100);
    return hasOneFare
      ? format.code(`${pax} × ${fareFigure(trip.fareMRU, format)}`)
      : t('search.details.forParty', { pax });
  };
  return (
    <Text variant="label" color="muted" align="end">
      {say()}
    </Text>
  );
}

/** A tap anywhere chooses the trip. For a keyboard or a screen reader, its times and price are that button. */
export function TripCard({ trip, search, onChoose, onDetails, badges, onTimePercent, picks }: Props): ReactNode {
  const format = useFormat();
  const { carrier } = trip;
  const { pax, credit } = search;
  const [departAt, arriveAt] = expectedTimes(trip);
  const fits = hasRoom(trip, pax);
  const canChoose = useOnline() && fits;
  return (
    <Pressable
      role="group"
      aria-label={`${format.company(carrier)} ${format.time(departAt)}`}
      accessible={false}
      tabIndex={-1}
      onPress={canChoose ? onChoose : undefined}
      style={({ pressed }) => [
        styles.card,
        picks?.ids.includes(trip.id) && styles.picked,
        pressed && canChoose && styles.pressed,
      ]}
    >
      <Stack gap="none" style={styles.offer}>
        <Touchable disabled={!canChoose} onPress={onChoose} style={[styles.headline, !fits && styles.readable]}>
          <TripBadges badges={badges} />
          <Inline wrap style={{ rowGap: 0 }}>
            <Text variant="title" color={fits ? 'ink' : 'muted'}>
              {format.timeRange(departAt, arriveAt)}
            </Text>
            <Fare amount={trip.totalMRU} credit={credit} muted={!fits} />
          </Inline>
        </Touchable>
        <Delay trip={trip} />
        <Inline align="flex-start">
          <Stack gap="none" grow>
            <Text variant="label" color="mutedOnTint">
              {format.duration(trip.durationMin)} · <SeatsLeft trip={trip} pax={pax} />
            </Text>
            <DeparturePoint trip={trip} />
          </Stack>
          <Touchable role="link" aria-haspopup="dialog" onPress={onDetails} style={styles.details}>
            <FareNote trip={trip} search={search} />
            <StopCount trip={trip} />
          </Touchable>
        </Inline>
        <Features trip={trip} />
      </Stack>
      <Divider />
      <Inline style={styles.foot}>
        <Touchable role="link" onPress={() => openCarrier(carrier.id, search)} style={styles.carrier}>
          <Logo of={carrier} size={32} />
          <Stack gap="none" grow>
            <Text weight="semibold">{format.company(carrier)}</Text>
            <Inline wrap style={{ rowGap: 0 }}>
              <Rating average={carrier.ratingAvg} count={carrier.ratingCount} />
              {onTimePercent !== null && <Punctuality percent={onTimePercent} />}
            </Inline>
          </Stack>
        </Touchable>
        {picks && <CompareTick picks={picks} id={trip.id} />}
      </Inline>
    </Pressable>
  );
}

const EDGE = 2;
const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: EDGE, borderColor: colors.surface, backgroundColor: colors.surface },
  picked: { borderColor: colors.ink },
  pressed: { opacity: opacity.pressed },
  offer: { paddingHorizontal: space.md - EDGE, paddingBottom: 6 },
  headline: { paddingTop: space.sm, justifyContent: 'flex-end' },
  readable: { opacity: 1 },
  details: { maxWidth: '45%', alignItems: 'flex-end', justifyContent: 'flex-start' },
  foot: { paddingHorizontal: space.md - EDGE },
  carrier: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
