import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { colors } from '@/components/tokens';

/** Each screen draws its own back link and title. */
export function PlainStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.canvas } }} />;
}
