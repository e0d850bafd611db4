import type { ReactNode } from 'react';
import { View } from 'react-native';

const SPRING: object = {
  transitionProperty: 'transform',
  transitionDuration: '220ms',
  transitionTimingFunction: 'cubic-bezier(0.3, 2.6, 0.5, 1)',
};

/** A browser animates this by itself, which spares the web build the animation library. */
export function AnimatedScale({ scale, children }: { scale: number; children: ReactNode }): ReactNode {
  return <View style={[SPRING, { transform: [{ scale }] }]}>{children}</View>;
}
