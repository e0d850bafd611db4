import Bus from 'lucide-react-native/icons/bus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../Icon';
import { colors, radius } from '../tokens';
import type { Box } from './label-layout';
import type { MapMarker } from './map-props';

/** Every marker is drawn in a square of this size, whose centre is its place. */
export const MARKER_SIZE = 72;

/** The part of that square that each kind covers, from its centre. */
export const MARKER_BOXES: Record<MapMarker['kind'], Box> = {
  pin: { x: -13, y: -36, width: 26, height: 38 },
  coach: { x: -18, y: -18, width: 36, height: 36 },
  dot: { x: -7, y: -7, width: 14, height: 14 },
};

export function MarkerShape({ kind }: Pick<MapMarker, 'kind'>): ReactNode {
  return (
    <View style={styles.square}>
      {kind === 'pin' ? (
        <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
          <Path
            d="M36 36C29 26 24 21 24 14a12 12 0 0 1 24 0c0 7-5 12-12 22Z"
            fill={colors.ink}
            stroke={colors.surface}
            strokeWidth={2}
          />
          <Circle cx={36} cy={14} r={4.5} fill={colors.accent} />
        </Svg>
      ) : (
        <View style={[styles.disc, styles[kind]]}>
          {kind === 'coach' && <Icon of={Bus} color="surface" size={18} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  coach: { width: 36, height: 36, backgroundColor: colors.action },
  dot: { width: 14, height: 14, backgroundColor: colors.ink },
});
