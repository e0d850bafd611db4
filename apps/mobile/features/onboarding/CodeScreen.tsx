import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function CodeScreen(): ReactNode {
  return <Screen />;
}
