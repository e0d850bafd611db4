import type { ReactNode } from 'react';

export function OfflineOrdersRunner(): ReactNode {
  return null;
}
