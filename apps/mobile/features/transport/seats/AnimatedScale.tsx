import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

/** Springs its content to a scale. */
export function AnimatedScale({ scale, children }: { scale: number; children: ReactNode }): ReactNode {
  const style = useAnimatedStyle(
    () => ({ transform: [{ scale: withSpring(scale, { damping: 40, stiffness: 900 }) }] }),
    [scale],
  );
  return <Animated.View style={style}>{children}</Animated.View>;
}
