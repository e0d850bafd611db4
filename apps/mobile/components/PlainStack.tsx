import { Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { colors } from './tokens';

/** Each screen draws its own back link and title. */
export function PlainStack({ screenLayout }: Pick<ComponentProps<typeof Stack>, 'screenLayout'>): ReactNode {
  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }}
    />
  );
}
