import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useT } from '@/lib/i18n/language';
import { Direction } from '../Direction';
import { IconButton } from '../IconButton';
import { Stack } from '../Layout';
import { mapColors, radius, space } from '../tokens';
import { MAP_HEIGHT, type MapProps } from './map-props';
import { MapDrawing } from './MapDrawing';
import { cameraFitting, toPoint, type Camera } from './viewport';

const TAP_SLOP = 8;
// Keeps a browser from scrolling the page under a drag.
const DRAGGABLE: object = { touchAction: 'none' };
const SCALE = { least: 20, most: 20_000 };

/** The country, its roads, towns and districts, drawn from data in the app: no tiles and no network. */
export function BundledMap({ label, fit, onPress, height = MAP_HEIGHT, ...overlays }: MapProps): ReactNode {
  const t = useT();
  const [width, setWidth] = useState(0);
  const [moved, setMoved] = useState<Camera | null>(null);
  const touch = useRef<{ pageX: number; pageY: number; camera: Camera; isDrag: boolean } | null>(null);
  const size = { width, height };
  const camera = moved ?? cameraFitting(fit, size);

  const begin = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    touch.current = { pageX, pageY, camera, isDrag: false };
  };
  const drag = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
    const start = touch.current;
    if (!start) return;
    const [dx, dy] = [pageX - start.pageX, pageY - start.pageY];
    start.isDrag ||= Math.hypot(dx, dy) > TAP_SLOP;
    // Until it is zoomed the map shows all that matters, and a drag scrolls the screen.
    if (start.isDrag && moved)
      setMoved({ ...start.camera, centre: toPoint({ x: width / 2 - dx, y: height / 2 - dy }, start.camera, size) });
  };
  const end = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
    if (!touch.current?.isDrag) onPress?.(toPoint({ x: locationX, y: locationY }, camera, size));
  };
  const zoom = (factor: number): void => {
    const centre = moved?.centre ?? overlays.markers?.find(({ kind }) => kind !== 'dot')?.point ?? camera.centre;
    setMoved({ centre, pixelsPerDegree: camera.pixelsPerDegree * factor });
  };

  return (
    <Direction value="ltr" style={[styles.frame, { height }]}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.surface, moved && DRAGGABLE]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => !moved}
        onResponderGrant={begin}
        onResponderMove={drag}
        onResponderRelease={end}
      >
        {width > 0 && <MapDrawing {...overlays} camera={camera} size={size} />}
      </View>
      <Stack gap="xs" style={styles.zoom}>
        <IconButton
          icon={Plus}
          label={t('booking.map.zoomIn')}
          disabled={camera.pixelsPerDegree > SCALE.most}
          onPress={() => zoom(2)}
        />
        <IconButton
          icon={Minus}
          label={t('booking.map.zoomOut')}
          disabled={camera.pixelsPerDegree < SCALE.least}
          onPress={() => zoom(1 / 2)}
        />
      </Stack>
    </Direction>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: mapColors.abroad },
  surface: { flex: 1 },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
});
