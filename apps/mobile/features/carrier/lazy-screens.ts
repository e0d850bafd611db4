import { lazy, type ComponentType } from 'react';

type PartName = keyof typeof import('./staff-parts');

function lazyPart(name: PartName): ComponentType {
  return lazy(async () => ({ default: (await import('./staff-parts'))[name] }));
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
export const CarrierSync = lazyPart('CarrierSync');
