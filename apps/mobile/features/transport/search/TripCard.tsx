import type { TripOffer } from '@intercity/core/contract/transport/search';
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
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { differenceKey, Fare, fareFigure } from './Fare';
import { openCarrier } from './links';
import type { TripSearch } from './trip-search';
import { TripBadges } from './TripBadges';
import { Features, Punctuality, SeatsLeft } from './TripFacts';

interface Props {
  trip: TripOffer;
  search: TripSearch;
  onChoose: () => void;
  badges?: readonly TripBadge[];
  onTimePercent: number | null;
  /** Given, the card can be ticked for the side-by-side view. */
  picks?: ComparePicks;
}

/** A tap anywhere chooses the trip. For a keyboard or a screen reader, its times and price are that button. */
export function TripCard({ trip, search, onChoose, badges, onTimePercent, picks }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const { carrier } = trip;
  const { pax, credit } = search;
  const fits = hasRoom(trip, pax);
  const canChoose = useOnline() && fits;
  return (
    <Pressable
      role="group"
      aria-label={`${format.company(carrier)} ${format.time(trip.departAt)}`}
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
              {format.timeRange(trip.departAt, trip.arriveAt)}
            </Text>
            <Fare amount={trip.totalMRU} credit={credit} muted={!fits} />
          </Inline>
        </Touchable>
        <Inline wrap style={{ rowGap: 0 }}>
          <Text variant="label" color="mutedOnTint">
            {format.duration(trip.durationMin)}
          </Text>
          <Text variant="label" color="muted" align="end" style={styles.note}>
            {credit
              ? t(differenceKey(trip.totalMRU, credit))
              : pax > 1
                ? format.code(`${pax} × ${fareFigure(trip.fareMRU, format)}`)
                : t('search.trip.perSeat')}
          </Text>
        </Inline>
        <Inline>
          <SeatsLeft trip={trip} pax={pax} />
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
  note: { flexGrow: 1 },
  foot: { paddingHorizontal: space.md - EDGE },
  carrier: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
