import type { Point } from '@intercity/core/rules/geo';
import Constants from 'expo-constants';
import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Marker, Polygon, Polyline, type LatLng, type Region } from 'react-native-maps';
import { colors, mapColors, radius, space } from '../tokens';
import { BundledMap } from './BundledMap';
import { MAP_HEIGHT, type MapProps } from './map-props';
import { Lettered } from './MapName';
import { MARKER_SIZE, MarkerShape } from './MarkerShape';
import { boundsOf } from './viewport';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const CENTRE = { x: 0.5, y: 0.5 };
const MARGIN = 1.3;

function regionOf(points: readonly Point[]): Region {
  const { centre, latSpan, lngSpan } = boundsOf(points);
  return { ...toLatLng(centre), latitudeDelta: latSpan * MARGIN, longitudeDelta: lngSpan * MARGIN };
}

function PlatformMap({
  label,
  fit,
  focus,
  zone,
  route,
  markers = [],
  onPress,
  height = MAP_HEIGHT,
}: MapProps): ReactNode {
  const map = useRef<NativeMap>(null);
  const shown = useRef<Region>(null);
  useEffect(() => {
    if (!focus) return;
    const closeUp = regionOf([focus]);
    const closest = shown.current && shown.current.latitudeDelta < closeUp.latitudeDelta ? shown.current : closeUp;
    map.current?.animateToRegion({ ...closest, ...toLatLng(focus) });
  }, [focus]);
  const press = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View style={[styles.frame, { height }]}>
      <NativeMap
        ref={map}
        accessibilityLabel={label}
        style={styles.map}
        initialRegion={regionOf(focus ? [focus] : fit)}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onRegionChangeComplete={(region) => void (shown.current = region)}
        onPress={press}
        // Google's map reports a tap on a shop or a mosque as this, and not as a press.
        onPoiClick={press}
      >
        {/* On Android a tappable polygon would swallow the taps that place the pin. */}
        {zone?.[0] && (
          <Polygon
            coordinates={zone.map(toLatLng)}
            tappable={false}
            fillColor={mapColors.zone}
            strokeColor={colors.action}
            strokeWidth={2}
          />
        )}
        {route?.[0] && <Polyline coordinates={route.map(toLatLng)} strokeColor={colors.action} strokeWidth={4} />}
        {markers.map(({ point, kind, name }, index) =>
          kind === 'pin' ? (
            // A marker takes the taps on it, so a small correction is made by dragging.
            <Marker
              key={index}
              coordinate={toLatLng(point)}
              title={name}
              draggable={onPress !== undefined}
              onDragEnd={press}
            />
          ) : (
            <Marker key={index} coordinate={toLatLng(point)} anchor={CENTRE}>
              <View collapsable={false} style={name !== undefined && styles.named}>
                <MarkerShape kind={kind} />
                {name !== undefined && (
                  <View style={styles.name}>
                    <Lettered text={name} lettering="marker" />
                  </View>
                )}
              </View>
            </Marker>
          ),
        )}
      </NativeMap>
    </View>
  );
}

/** Without a Google key, react-native-maps crashes on Android as soon as it is mounted. */
export const MapView =
  Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true ? PlatformMap : BundledMap;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  map: { flex: 1 },
  named: { width: 2 * MARKER_SIZE, alignItems: 'center' },
  name: { position: 'absolute', top: MARKER_SIZE / 2 + space.sm },
});
