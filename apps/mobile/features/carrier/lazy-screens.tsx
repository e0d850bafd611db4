import { lazy, Suspense, type ReactNode } from 'react';

type PartName = keyof typeof import('./staff-parts');

/** The router loads a route lazily too, and React refuses a lazy component that resolves to another. */
function lazyPart(name: PartName): () => ReactNode {
  const Part = lazy(async () => ({ default: (await import('./staff-parts'))[name] }));
  return function LazyPart(): ReactNode {
    return (
      <Suspense>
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
export const CarrierRunner = lazyPart('CarrierRunner');
