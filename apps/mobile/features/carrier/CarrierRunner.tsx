import type { ReactNode } from 'react';

export function CarrierRunner(): ReactNode {
  return null;
}
