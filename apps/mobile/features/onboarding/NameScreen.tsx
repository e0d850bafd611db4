import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function NameScreen(): ReactNode {
  return <Screen />;
}
