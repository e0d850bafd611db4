import { cabinOf, seatPlace } from '@intercity/core/rules/transport/cabin';
import { seatCodeAt, type Layout } from '@intercity/core/rules/transport/seats';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Direction } from '@/components/Direction';
import { Icon } from '@/components/Icon';
import { colors, mapColors, radius, space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useT } from '@/lib/i18n/language';
import { SeatShape, type SeatLook } from './SeatShape';
import { AnimatedScale } from './AnimatedScale';

export const SEAT_ROW_HEIGHT = 52;

interface Props {
  layout: Layout;
  lookOf: (code: string) => SeatLook;
  /** Keep it the same from render to render, so that a tap redraws one seat. */
  onPress: (code: string) => void;
  /** For editing a layout: sold seats, and cells that are not seats, can be tapped too. */
  editable?: boolean;
}

const Seat = memo(function Seat({
  code,
  look,
  place,
  onPress,
  editable,
}: {
  code: string;
  look: SeatLook;
  place: ReturnType<typeof seatPlace>;
  onPress: Props['onPress'];
  editable?: boolean;
}): ReactNode {
  const t = useT();
  const isChosen = look === 'chosen';
  const isUnavailable = !editable && !isChosen && look !== 'free';
  return (
    <Touchable
      role="checkbox"
      aria-label={t('booking.seatLabel', {
        code,
        place: t(`booking.place.${place}`),
        state: t(`booking.seat.${look}`),
      })}
      aria-checked={isChosen}
      disabled={isUnavailable}
      onPress={() => onPress(code)}
      style={[styles.cell, isUnavailable && styles.opaque]}
    >
      <AnimatedScale scale={isChosen ? 1.08 : 1}>
        <SeatShape look={look} code={code} />
      </AnimatedScale>
    </Touchable>
  );
});

function SteeringWheel(): ReactNode {
  return (
    <Svg width={30} height={30} fill="none" stroke={colors.muted} strokeWidth={2}>
      <Circle cx={15} cy={15} r={13} />
      <Circle cx={15} cy={16} r={3.5} />
      <Path d="M2.5 13 11.5 15M27.5 13 18.5 15M15 19.5V28" />
    </Svg>
  );
}

const range = (length: number): number[] => Array.from({ length }, (_, index) => index);

/** The vehicle from above, its front at the top. It is never mirrored: the driver sits on the left in every language. */
export function SeatGrid({ layout, lookOf, onPress, editable }: Props): ReactNode {
  const t = useT();
  const cabin = cabinOf(layout);
  const driver = (
    <View accessible role="img" aria-label={t('booking.driver')} style={styles.cell}>
      <SteeringWheel />
    </View>
  );
  const door = (
    <View accessible role="img" aria-label={t('booking.door')} style={styles.cell}>
      <Icon of={DoorOpen} color="muted" size={24} />
    </View>
  );

  const cell = (code: string): ReactNode => {
    if (!layout.blocked.includes(code))
      return (
        <Seat
          key={code}
          code={code}
          look={lookOf(code)}
          place={seatPlace(layout, cabin, code)}
          editable={editable}
          onPress={onPress}
        />
      );
    const fitting = (code === cabin.driverCell && driver) || (code === cabin.doorCell && door);
    if (!editable)
      return (
        <View key={code} style={styles.cell}>
          {fitting}
        </View>
      );
    return (
      <Touchable
        key={code}
        aria-label={t('booking.notASeat', { code })}
        onPress={() => onPress(code)}
        style={styles.cell}
      >
        {fitting || <View style={styles.vacant} />}
      </Touchable>
    );
  };

  return (
    <Direction value="ltr">
      <ScrollView horizontal contentContainerStyle={styles.road}>
        <View style={styles.body}>
          <View style={styles.windscreen} />
          {!cabin.driverCell && (
            <View style={[styles.row, styles.cab]}>
              {driver}
              {!cabin.doorCell && layout.cols > 1 && door}
            </View>
          )}
          {range(layout.rows).map((row) => (
            <View key={row} style={styles.row}>
              <View style={styles.window} />
              {range(layout.cols).map((col) => cell(seatCodeAt(row, col)))}
              <View style={seatCodeAt(row, layout.cols - 1) === cabin.doorCell ? styles.doorway : styles.window} />
            </View>
          ))}
        </View>
      </ScrollView>
    </Direction>
  );
}

const WALL = { width: 4, borderRadius: radius.pill, marginHorizontal: space.xs };

const styles = StyleSheet.create({
  road: { flexGrow: 1, justifyContent: 'center' },
  body: {
    paddingBottom: space.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.hero,
    borderTopLeftRadius: 48,
    borderTopRightRadius: 48,
    backgroundColor: colors.surface,
  },
  windscreen: {
    height: 18,
    margin: space.md,
    marginBottom: space.sm,
    marginHorizontal: space.xl,
    borderRadius: 5,
    borderTopLeftRadius: 40,
    borderTopRightRadius: 40,
    backgroundColor: mapColors.sea,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  cab: { justifyContent: 'space-between', paddingHorizontal: space.md },
  cell: { width: 54, height: SEAT_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  opaque: { opacity: 1 },
  vacant: {
    width: 40,
    height: 40,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
  },
  window: { ...WALL, height: 36, backgroundColor: mapColors.sea },
  doorway: { ...WALL, height: 46, backgroundColor: colors.accent },
});
