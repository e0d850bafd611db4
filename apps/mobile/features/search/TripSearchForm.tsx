import type { ReactNode } from 'react';

export function TripSearchForm(): ReactNode {
  return null;
}
