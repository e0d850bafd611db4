import { getMe } from '@intercity/core/contract/identity/accounts';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { Period } from '@intercity/core/rules/rental/rental';
import { paymentNow } from './real-wallets';
import { askForVehicle, rentalNow, rentVehicle, takenPeriods } from './rentals';
import type { TestApi, TestUser } from './test-api';
import { publishVehicle } from './vehicles';

type DealChanges = NonNullable<Parameters<typeof askForVehicle>[2]> & {
  points?: number;
  vehicle?: Parameters<typeof publishVehicle>[1];
};

interface Deal {
  agency: TestUser & { orgId: string };
  renter: TestUser;
  vehicle: Vehicle;
  rental: Rental;
  params: { id: string };
  /** All that the renter sees of it now. */
  state(): Promise<Rental & { taken: Period[]; points: number; refunds: Payment['refunds'] | null }>;
}

/** By default two days at 3,000 MRU, between an agency and a renter of their own. */
export async function newDeal(
  api: TestApi,
  status: 'requested' | 'confirmed',
  { points = 0, vehicle: specs, ...changes }: DealChanges = {},
): Promise<Deal> {
  const [agency, renter] = [await api.staff('agency'), await api.traveller(points)];
  const vehicle = await publishVehicle(agency, specs);
  const rental = await (status === 'requested'
    ? askForVehicle(renter, vehicle.id, changes)
    : rentVehicle(renter, agency, vehicle.id, changes));
  return {
    ...{ agency, renter, vehicle, rental },
    params: { id: rental.id },
    state: async () => ({
      ...(await rentalNow(renter, rental)),
      taken: await takenPeriods(renter, vehicle.id),
      points: (await renter.call(getMe)).loyaltyPoints,
      refunds: rental.paymentId ? (await paymentNow(renter, { id: rental.paymentId })).refunds : null,
    }),
  };
}
