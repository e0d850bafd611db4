import type { Point } from '@intercity/core/rules/geo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Marker, Polygon, Polyline, type LatLng } from 'react-native-maps';
import { colors, mapColors, radius } from '../tokens';
import { BundledMap } from './BundledMap';
import { MAP_HEIGHT, type MapProps } from './map-props';
import { MarkerShape } from './MarkerShape';
import { boundsOf } from './viewport';

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
const CENTRE = { x: 0.5, y: 0.5 };

function PlatformMap({ label, fit, zone, route, markers = [], onPress, height = MAP_HEIGHT }: MapProps): ReactNode {
  const { centre, latSpan, lngSpan } = boundsOf(fit);
  return (
    <View style={[styles.frame, { height }]}>
      <NativeMap
        accessibilityLabel={label}
        style={styles.map}
        initialRegion={{ ...toLatLng(centre), latitudeDelta: latSpan, longitudeDelta: lngSpan }}
        toolbarEnabled={false}
        onPress={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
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
        {markers.map(({ point, kind }, index) => (
          <Marker key={index} coordinate={toLatLng(point)} anchor={CENTRE}>
            <MarkerShape kind={kind} />
          </Marker>
        ))}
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
});
