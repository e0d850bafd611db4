import { Suspense, type ReactNode } from 'react';
import { CarrierSync } from './lazy-screens';

export function CarrierRunner(): ReactNode {
  return (
    <Suspense>
      <CarrierSync />
    </Suspense>
  );
}
