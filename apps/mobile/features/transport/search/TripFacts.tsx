import type { TripOffer } from '@intercity/core/contract/transport/search';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import { FEW_SEATS, sayDelay, sayFeatures, saySeatsLeft, sayStops } from '@intercity/core/words/trip-facts';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { FEATURE_GLYPHS, VEHICLE_GLYPHS } from './glyphs';

const GOOD_PERCENT = 85;
const POOR_PERCENT = 70;

function Fact({ icon, words }: { icon: Glyph; words: string }): ReactNode {
  return (
    <Inline gap="xs" style={styles.fact}>
      <Icon of={icon} size={14} color="muted" />
      <Text variant="caption" color="mutedOnTint">
        {words}
      </Text>
    </Inline>
  );
}

/** The vehicle, and what comes with the seat. */
export function Features({ trip }: { trip: TripOffer }): ReactNode {
  const t = useT();
  const format = useFormat();
  return (
    <Inline wrap style={{ columnGap: 10, rowGap: 0 }}>
      <Fact icon={VEHICLE_GLYPHS[trip.vehicleKind]} words={t(`search.vehicles.${trip.vehicleKind}`)} />
      {sayFeatures(trip, { t, format }).map(({ feature, words }) => (
        <Fact key={feature} icon={FEATURE_GLYPHS[feature]} words={words} />
      ))}
    </Inline>
  );
}

export function DeparturePoint({ trip }: { trip: TripOffer }): ReactNode {
  const place = useFormat().stopPlace(trip.departurePoint, trip.departurePointAr);
  return place !== '' && <Fact icon={MapPin} words={place} />;
}

export function Delay({ trip }: { trip: TripOffer }): ReactNode {
  const words = sayDelay(trip, { t: useT(), format: useFormat() });
  return (
    words !== '' && (
      <Text variant="label" weight="semibold" tone="warning">
        {words}
      </Text>
    )
  );
}

/** The face of the link that opens a trip's timeline. */
export function StopCount({ trip }: { trip: TripOffer }): ReactNode {
  const t = useT();
  return (
    <Inline gap="none">
      <Text variant="label" weight="semibold" color="action">
        {sayStops(trip, t)}
      </Text>
      <Icon of={ChevronDown} size={16} color="action" />
    </Inline>
  );
}

export function SeatsLeft({ trip, pax }: { trip: TripOffer; pax: number }): ReactNode {
  const t = useT();
  const isShort = trip.seatsLeft <= FEW_SEATS || !hasRoom(trip, pax);
  return (
    <Text variant="label" color={isShort ? 'danger' : 'muted'} weight={isShort ? 'semibold' : 'regular'}>
      {saySeatsLeft(trip, pax, t)}
    </Text>
  );
}

export function Punctuality({ percent }: { percent: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const tone = percent >= GOOD_PERCENT ? 'success' : percent < POOR_PERCENT ? 'warning' : 'neutral';
  return (
    <Text variant="caption" tone={tone}>
      {t('search.record.onTime', { share: format.code(t('search.record.percent', { percent })) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%', minHeight: 19 },
});
