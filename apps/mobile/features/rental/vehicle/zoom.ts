import { Animated } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

const MAX_SCALE = 4;
const STEP = 2;
const SWIPE_POINTS = 50;
const TAP_POINTS = 12;

export interface Zoom {
  gesture: ComposedGesture;
  transform: [{ translateX: Animated.Value }, { translateY: Animated.Value }, { scale: Animated.Value }];
  setFrame: (frame: { width: number; height: number }) => void;
  zoomIn: () => void;
  reset: () => void;
}

function within(value: number, limit: number): number {
  return Math.min(limit, Math.max(-limit, value));
}

/** Pinch or double tap to zoom, drag to look around, and swipe while not zoomed: +1 is towards the next photo. */
export function createZoom(onSwipe: (step: 1 | -1) => void): Zoom {
  const [translateX, translateY, scale] = [new Animated.Value(0), new Animated.Value(0), new Animated.Value(1)];
  let frame = { width: 0, height: 0 };
  let view = { x: 0, y: 0, scale: 1 };
  let hasPinched = false;

  function show(x: number, y: number, wanted: number): void {
    const zoom = Math.min(MAX_SCALE, Math.max(1, wanted));
    const overhang = (zoom - 1) / 2;
    view = { x: within(x, frame.width * overhang), y: within(y, frame.height * overhang), scale: zoom };
    translateX.setValue(view.x);
    translateY.setValue(view.y);
    scale.setValue(zoom);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      hasPinched = true;
      show(view.x * scaleChange, view.y * scaleChange, view.scale * scaleChange);
    });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onBegin(() => (hasPinched = false))
    .onChange(({ changeX, changeY }) => show(view.x + changeX, view.y + changeY, view.scale))
    .onEnd(({ translationX }) => {
      if (!hasPinched && view.scale === 1 && Math.abs(translationX) > SWIPE_POINTS) onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(TAP_POINTS)
    .onStart(() => show(0, 0, view.scale > 1 ? 1 : STEP));

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    transform: [{ translateX }, { translateY }, { scale }],
    setFrame: (size) => (frame = size),
    zoomIn: () => show(view.x, view.y, view.scale * STEP),
    reset: () => show(0, 0, 1),
  };
}
