import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { TAP_SLOP, type MapGesturesProps } from './MapGestures.types';

/** Android's ScrollView takes a drag away from React Native's own responders, but not from these. */
export function MapGestures({ label, canDrag, onMove, onTap, children }: MapGesturesProps): ReactNode {
  const drag = Gesture.Pan()
    .withTestId('map drag')
    .runOnJS(true)
    .enabled(canDrag)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ x, y, changeX, changeY }) =>
      onMove({ from: { x: x - changeX, y: y - changeY }, to: { x, y }, factor: 1 }),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ focalX: x, focalY: y, scaleChange }) => onMove({ from: { x, y }, to: { x, y }, factor: scaleChange }));
  const tap = Gesture.Tap()
    .withTestId('map tap')
    .runOnJS(true)
    .onStart(({ x, y }) => onTap({ x, y }));
  return (
    // A sheet is a window of its own on Android, which the app's root does not reach.
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)}>
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
