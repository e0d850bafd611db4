import type { Organization } from '@intercity/core/contract/identity/organizations';
import { usePlan } from '@/features/sales';
import type { Format } from '@/lib/format';

/** A vehicle is wanted where the trip leads, or else where it starts. */
export function usePlannedTown(): string {
  const { origin, destination } = usePlan();
  return destination ?? origin ?? 'nouakchott';
}

/** Where an agency hands over its vehicles in a town. */
export function officeAddress({ offices }: Organization, city: string, format: Format): string {
  const office = offices.find((each) => each.city === city);
  return format.list([...(office ? [office.address] : []), format.town(city)]);
}
