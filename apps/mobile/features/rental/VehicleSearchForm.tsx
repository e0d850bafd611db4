import type { ReactNode } from 'react';

export function VehicleSearchForm(): ReactNode {
  return null;
}
