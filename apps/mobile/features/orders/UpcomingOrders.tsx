import type { ReactNode } from 'react';

export function UpcomingOrders(): ReactNode {
  return null;
}
