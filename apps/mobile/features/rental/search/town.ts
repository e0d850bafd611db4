import { usePlan } from '@/features/sales';

/** A vehicle is wanted where the trip leads, or else where it starts. */
export function usePlannedTown(): string {
  const { origin, destination } = usePlan();
  return destination ?? origin ?? 'nouakchott';
}
