import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { Text } from '../Text';
import { colors, mapColors, radius, space } from '../tokens';
import { METRES_PER_DEGREE, SCALE, type Camera } from './viewport';
import { useDistance } from './wording';

export const LEGEND_HEIGHT = 18;
const LONGEST_BAR = 56;

/** The scale bar and, wherever streets show, their credit. */
export function MapLegend({ pixelsPerDegree }: Pick<Camera, 'pixelsPerDegree'>): ReactNode {
  const t = useT();
  const distance = useDistance();
  const most = (LONGEST_BAR * METRES_PER_DEGREE) / pixelsPerDegree;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  const texts = pixelsPerDegree >= SCALE.town ? [distance(metres), t('map.credit')] : [distance(metres)];
  return (
    <View style={styles.legend}>
      <View style={[styles.bar, { width: (LONGEST_BAR * metres) / most }]} />
      {texts.map((text, index) => (
        <Text key={index} color="mutedOnTint" allowFontScaling={false} style={styles.print}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: LEGEND_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderTopRightRadius: radius.small,
    backgroundColor: mapColors.halo,
    pointerEvents: 'none',
  },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0, borderColor: colors.mutedOnTint },
  print: { fontSize: 10, lineHeight: LEGEND_HEIGHT, flexShrink: 0 },
});
