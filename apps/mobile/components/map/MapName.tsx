import BusFront from 'lucide-react-native/icons/bus-front';
import Cross from 'lucide-react-native/icons/cross';
import Flag from 'lucide-react-native/icons/flag';
import Fuel from 'lucide-react-native/icons/fuel';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Landmark from 'lucide-react-native/icons/landmark';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Signpost from 'lucide-react-native/icons/signpost';
import type { LandmarkKind } from '@intercity/core/rules/landmarks';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type Glyph } from '../Icon';
import { Text, type StyledTextProps } from '../Text';
import { colors, mapColors, paint, radius, space, type Tone } from '../tokens';
import { boxAround, type Box, type Spot } from './label-layout';
import { LETTERING, LINE_HEIGHT, type MapLabel } from './map-labels';

const SYMBOLS: Partial<Record<LandmarkKind, { icon: Glyph; tone: Tone }>> = {
  junction: { icon: Signpost, tone: 'neutral' },
  station: { icon: BusFront, tone: 'info' },
  fuel: { icon: Fuel, tone: 'info' },
  health: { icon: Cross, tone: 'danger' },
  pharmacy: { icon: Pill, tone: 'danger' },
  worship: { icon: MoonStar, tone: 'success' },
  embassy: { icon: Flag, tone: 'neutral' },
  bank: { icon: Landmark, tone: 'neutral' },
  shop: { icon: ShoppingBag, tone: 'warning' },
  school: { icon: GraduationCap, tone: 'progress' },
};

const INKS: Record<MapLabel['lettering'], Pick<StyledTextProps, 'color' | 'weight'>> = {
  marker: { color: 'surface', weight: 'semibold' },
  town: { color: 'mutedOnTint', weight: 'semibold' },
  district: { color: 'inkRaised', weight: 'bold' },
  quarter: { color: 'mutedOnTint', weight: 'semibold' },
  street: { color: 'mutedOnTint' },
  landmark: {},
};

const placed = ({ x, y, width, height }: Box): ViewStyle => ({ left: x, top: y, width, height });

/** A name in one of the map's letterings. */
export function Lettered({
  text,
  lettering,
  tone,
  align = 'center',
}: Pick<MapLabel, 'text' | 'lettering'> &
  Pick<StyledTextProps, 'tone'> & { align?: 'left' | 'center' | 'right' }): ReactNode {
  const { fontSize } = LETTERING[lettering];
  const look = { fontSize, lineHeight: fontSize * LINE_HEIGHT, textAlign: align };
  return (
    <Text
      {...INKS[lettering]}
      tone={tone}
      allowFontScaling={false}
      style={[look, lettering === 'marker' ? styles.tag : styles.halo]}
    >
      {text}
    </Text>
  );
}

/** Names are native text, since SVG text does not join Arabic letters on Android. */
export function MapName({ label }: { label: MapLabel & { spot: Spot } }): ReactNode {
  const { text, lettering, kind, symbol, spot } = label;
  const { icon, tone } = (kind && SYMBOLS[kind]) ?? {};
  // A street's name stays on one line, even where it is wider than was estimated.
  const box = boxAround(spot, lettering === 'street' ? { ...label, width: 2 * label.width } : label);
  // A name beside its symbol leans against it.
  const side = !symbol
    ? 'center'
    : box.x > symbol.x + symbol.width
      ? 'left'
      : box.x + box.width < symbol.x
        ? 'right'
        : 'center';
  return (
    <>
      {symbol && (
        <View style={[styles.symbol, placed(symbol), { backgroundColor: paint('mutedOnTint', tone) }]}>
          {icon && <Icon of={icon} color="surface" size={11} />}
        </View>
      )}
      <View style={[styles.name, styles[side], placed(box), { transform: [{ rotate: `${spot.angle ?? 0}rad` }] }]}>
        <Lettered text={text} lettering={lettering} tone={tone} align={side} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  symbol: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  name: { position: 'absolute', justifyContent: 'center' },
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
  halo: { flexShrink: 0, textShadowColor: mapColors.halo, textShadowRadius: 3 },
  tag: {
    flexShrink: 0,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: colors.ink,
  },
});
