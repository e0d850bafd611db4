import { lazy, Suspense, type ReactNode } from 'react';
import { Screen } from '@/components/Screen';
import { SkeletonCards } from '@/components/Skeleton';

type PartName = keyof typeof import('./staff-parts');

const SKELETON = (
  <Screen back={false}>
    <SkeletonCards />
  </Screen>
);

/** The router loads a route lazily too, and React refuses a lazy component that resolves to another. */
function lazyPart(name: PartName, fallback: ReactNode = SKELETON): () => ReactNode {
  const Part = lazy(async () => ({ default: (await import('./staff-parts'))[name] }));
  return function LazyPart(): ReactNode {
    return (
      <Suspense fallback={fallback}>
        <Part />
      </Suspense>
    );
  };
}

export const CarrierHomeScreen = lazyPart('CarrierHomeScreen');
export const CashRefundsScreen = lazyPart('CashRefundsScreen');
export const CounterSaleScreen = lazyPart('CounterSaleScreen');
export const DriveScreen = lazyPart('DriveScreen');
export const EditTripScreen = lazyPart('EditTripScreen');
export const ManifestScreen = lazyPart('ManifestScreen');
export const NewTripScreen = lazyPart('NewTripScreen');
export const ScanScreen = lazyPart('ScanScreen');
export const TripScreen = lazyPart('TripScreen');
export const CarrierRunner = lazyPart('CarrierRunner', null);
