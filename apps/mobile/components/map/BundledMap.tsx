import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useT } from '@/lib/i18n/language';
import { Direction } from '../Direction';
import { IconButton } from '../IconButton';
import { colors, mapColors, radius, sizes, space } from '../tokens';
import { labelsInView } from './map-labels';
import { MAP_HEIGHT, type MapProps } from './map-props';
import { MapGestures } from './MapGestures';
import { LEGEND_HEIGHT, MapLegend } from './MapLegend';
import { MapName } from './MapName';
import { MARKER_SIZE, MarkerShape } from './MarkerShape';
import { Terrain } from './Terrain';
import { useCamera } from './use-camera';
import { cameraFitting, SCALE, toPixel, toPoint } from './viewport';

const ZOOM_BOTTOM = LEGEND_HEIGHT + space.xs;
const ZOOM_ROOM = { width: sizes.touch + space.md, height: 2 * sizes.touch + ZOOM_BOTTOM + space.xs };
/** The ends of a route stay clear of the zoom buttons, with room for their names. */
const MARGINS = { route: { x: ZOOM_ROOM.width + space.lg, y: 52 }, other: { x: space.lg, y: space.xxl } };

/** The country's roads and towns, and the capital's streets, drawn from data in the app: no tiles and no network. */
export function BundledMap({
  label,
  fit,
  focus,
  zone,
  route,
  markers = [],
  onPress,
  height = MAP_HEIGHT,
}: MapProps): ReactNode {
  const t = useT();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const size = { width, height };
  const first = cameraFitting(fit, size, route ? MARGINS.route : MARGINS.other);
  const { camera, hasMoved, move, glideTo } = useCamera(first, size, focus);
  const controls = [
    { x: width - ZOOM_ROOM.width, y: height - ZOOM_ROOM.height, ...ZOOM_ROOM },
    { x: 0, y: height - LEGEND_HEIGHT, width, height: LEGEND_HEIGHT },
  ];
  const zoom = (factor: number): void => {
    const subject = hasMoved ? undefined : markers.find(({ kind }) => kind !== 'dot');
    glideTo({ centre: subject?.point ?? camera.centre, pixelsPerDegree: camera.pixelsPerDegree * factor });
  };

  return (
    <Direction value="ltr" style={[styles.frame, { height }]}>
      <MapGestures
        label={label}
        canDrag={hasMoved || onPress !== undefined}
        onMove={move}
        onTap={(pixel) => onPress?.(toPoint(pixel, camera, size))}
      >
        <View aria-hidden style={styles.drawing} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          {width > 0 && (
            <>
              <Terrain camera={camera} size={size} zone={zone} route={route} />
              {labelsInView({ camera, size, language, markers, controls }).map((each) => (
                <MapName key={each.key} label={each} />
              ))}
              {markers.map(({ point, kind }, index) => {
                const { x, y } = toPixel(point, camera, size);
                return (
                  <View key={index} style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}>
                    <MarkerShape kind={kind} />
                  </View>
                );
              })}
            </>
          )}
        </View>
      </MapGestures>
      {width > 0 && <MapLegend pixelsPerDegree={camera.pixelsPerDegree} />}
      <View style={styles.zoom}>
        <IconButton
          icon={Plus}
          label={t('map.zoomIn')}
          disabled={camera.pixelsPerDegree >= SCALE.most}
          onPress={() => zoom(2)}
        />
        <IconButton
          icon={Minus}
          label={t('map.zoomOut')}
          disabled={camera.pixelsPerDegree <= SCALE.least}
          onPress={() => zoom(1 / 2)}
        />
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: mapColors.abroad },
  drawing: { height: '100%', overflow: 'hidden', pointerEvents: 'none' },
  marker: { position: 'absolute' },
  zoom: {
    position: 'absolute',
    right: space.sm,
    bottom: ZOOM_BOTTOM,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
});
