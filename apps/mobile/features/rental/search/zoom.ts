import { Animated, PanResponder, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

// React Native's own gestures: a gesture library would add some 200 KB to the web build's vehicle page.

const MAX_SCALE = 4;
const STEP = 2;
const SWIPE_POINTS = 50;
const TAP_POINTS = 8;
const DOUBLE_TAP_MS = 300;

export interface Zoom {
  handlers: GestureResponderHandlers;
  transform: [{ translateX: Animated.Value }, { translateY: Animated.Value }, { scale: Animated.Value }];
  setFrame: (frame: { width: number; height: number }) => void;
  zoomIn: () => void;
  reset: () => void;
}

function within(value: number, limit: number): number {
  return Math.min(limit, Math.max(-limit, value));
}

/** The distance between two fingers, or 0 for one. */
function spreadOf({ nativeEvent }: GestureResponderEvent): number {
  const [first, second] = Array.from(nativeEvent.touches);
  return first && second ? Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) : 0;
}

/** Pinch or double tap to zoom, drag to look around, and swipe while not zoomed: +1 is towards the next photo. */
export function createZoom(onSwipe: (step: 1 | -1) => void): Zoom {
  const [translateX, translateY, scale] = [new Animated.Value(0), new Animated.Value(0), new Animated.Value(1)];
  let frame = { width: 0, height: 0 };
  let view = { x: 0, y: 0, scale: 1 };
  let last = { dx: 0, dy: 0, spread: 0 };
  let hasPinched = false;
  let lastTapAt = 0;

  function show(x: number, y: number, wanted: number): void {
    const zoom = Math.min(MAX_SCALE, Math.max(1, wanted));
    const overhang = (zoom - 1) / 2;
    view = { x: within(x, frame.width * overhang), y: within(y, frame.height * overhang), scale: zoom };
    translateX.setValue(view.x);
    translateY.setValue(view.y);
    scale.setValue(zoom);
  }

  const responder = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant() {
      last = { dx: 0, dy: 0, spread: 0 };
      hasPinched = false;
    },
    onPanResponderMove(event, { dx, dy }) {
      const spread = spreadOf(event);
      hasPinched ||= spread > 0;
      const growth = spread > 0 && last.spread > 0 ? spread / last.spread : 1;
      show(view.x * growth + dx - last.dx, view.y * growth + dy - last.dy, view.scale * growth);
      last = { dx, dy, spread };
    },
    onPanResponderRelease(_, { dx, dy }) {
      if (hasPinched) return;
      if (view.scale === 1 && Math.abs(dx) > SWIPE_POINTS) return onSwipe(dx < 0 ? 1 : -1);
      if (Math.hypot(dx, dy) > TAP_POINTS) return;
      const isDoubleTap = Date.now() - lastTapAt < DOUBLE_TAP_MS;
      lastTapAt = isDoubleTap ? 0 : Date.now();
      if (isDoubleTap) show(0, 0, view.scale > 1 ? 1 : STEP);
    },
  });

  return {
    handlers: responder.panHandlers,
    transform: [{ translateX }, { translateY }, { scale }],
    setFrame: (size) => (frame = size),
    zoomIn: () => show(view.x, view.y, view.scale * STEP),
    reset: () => show(0, 0, 1),
  };
}
