import type { Point } from '@intercity/core/rules/geo';
import { ATLANTIC, MAURITANIA_OUTLINE } from '@intercity/core/rules/outline';
import { ROADS } from '@intercity/core/rules/roads';
import { NOUAKCHOTT_DISTRICTS, townById, TOWNS } from '@intercity/core/rules/towns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useLanguage } from '@/lib/i18n/language';
import { Text } from '../Text';
import { colors, mapColors } from '../tokens';
import type { MapProps } from './map-props';
import { MARKER_SIZE, MarkerShape } from './MarkerShape';
import { toPixel, type Camera, type Pixel, type Size } from './viewport';

const DISTRICT_SCALE = 600;
const LABEL = { width: 96, height: 18, clearance: 66 };

/** Those in view, leaving out any whose name would run into an earlier one's. */
function legible<Label extends Pixel>(labels: Label[], { width, height }: Size): Label[] {
  const shown: Label[] = [];
  for (const label of labels.filter(({ x, y }) => x > 0 && y > 0 && x < width && y < height)) {
    if (!shown.some(({ x, y }) => Math.abs(x - label.x) < LABEL.clearance && Math.abs(y - label.y) < LABEL.height))
      shown.push(label);
  }
  return shown;
}

export function MapDrawing({
  camera,
  size,
  zone,
  route,
  markers = [],
}: Pick<MapProps, 'zone' | 'route' | 'markers'> & { camera: Camera; size: Size }): ReactNode {
  const language = useLanguage();
  const at = (point: Point): Pixel => toPixel(point, camera, size);
  const line = (points: readonly Point[]): string =>
    `M${points
      .map(at)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;
  const towns = TOWNS.map((town) => ({ ...at(town), id: town.id, name: town[language] }));
  const districts = NOUAKCHOTT_DISTRICTS.map((district) => ({
    ...at(district),
    id: district.id,
    name: language === 'ar' ? district.ar : district.fr,
  }));
  const labels = legible(
    camera.pixelsPerDegree < DISTRICT_SCALE ? towns : [...districts, ...towns.filter(({ id }) => id !== 'nouakchott')],
    size,
  );

  return (
    <View aria-hidden style={styles.drawing}>
      <Svg {...size}>
        <Path d={line(ATLANTIC)} fill={mapColors.sea} />
        <Path d={`${line(MAURITANIA_OUTLINE)}Z`} fill={mapColors.land} stroke={mapColors.border} />
        <Path
          d={ROADS.map(({ from, to }) => line([townById(from), townById(to)])).join('')}
          stroke={mapColors.road}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {zone?.[0] && (
          <Path
            d={`${line(zone)}Z`}
            fill={mapColors.zone}
            stroke={colors.action}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {route?.[0] && (
          <Path
            d={line(route)}
            fill="none"
            stroke={colors.action}
            strokeWidth={4}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        )}
        {labels.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={3} fill={colors.mutedOnTint} />
        ))}
      </Svg>
      {/* Names are native text, since SVG text does not join Arabic letters on Android. */}
      {labels.map(({ id, x, y, name }) => (
        <Text
          key={id}
          variant="caption"
          color="mutedOnTint"
          weight="semibold"
          align="center"
          allowFontScaling={false}
          style={[styles.label, { left: x - LABEL.width / 2, top: y + 3 }]}
        >
          {name}
        </Text>
      ))}
      {markers.map(({ point, kind }, index) => (
        <View
          key={index}
          style={[styles.marker, { left: at(point).x - MARKER_SIZE / 2, top: at(point).y - MARKER_SIZE / 2 }]}
        >
          <MarkerShape kind={kind} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none', userSelect: 'none' },
  label: { position: 'absolute', width: LABEL.width },
  marker: { position: 'absolute' },
});
