import type { ReactNode } from 'react';
import { Screen } from '@/components/Screen';

export function PhoneScreen(): ReactNode {
  return <Screen />;
}
