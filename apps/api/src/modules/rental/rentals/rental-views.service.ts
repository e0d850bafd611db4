import type { Page } from '@intercity/core/contract/fields';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import type { Vehicle } from '@intercity/core/contract/rental/vehicles';
import { rentalDays, type Period } from '@intercity/core/rules/rental/rental';
import type { Scope } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../refusal';
import type { Caller } from '../../route';
import { SELECT_VEHICLES } from '../fleet/fleet.service';
import { presentOrder, type StoredOrder } from '../../sales';

export type StoredRental = StoredOrder & Pick<Rental, 'userId' | 'renter' | 'withDriver' | 'driverName' | 'depositMRU'>;

/** SQL for a `StoredRental`; add a WHERE on `o` or `r`. */
export const SELECT_RENTALS = `
  SELECT o.*, r.with_driver, r.driver_name, r.deposit_mru, json_build_object('name', u.name, 'phone', u.phone) AS renter
  FROM orders o JOIN rentals r USING (id) JOIN users u ON u.id = o.user_id`;

export function periodOf({ startsAt, endsAt }: StoredOrder): Period {
  return { start: startsAt, end: endsAt };
}

function presentRental(scope: Scope, stored: StoredRental, vehicle: Vehicle): Rental {
  const { userId, renter, withDriver, driverName, depositMRU, subject } = stored;
  const { id, agency, type, make, model, year, transmission, fuel, seats, photos } = vehicle;
  return {
    ...presentOrder(stored, scope.now()),
    ...periodOf(stored),
    kind: 'rental',
    userId,
    renter,
    vehicleId: id,
    vehicle: { id, agency, type, make, model, year, transmission, fuel, seats, photos },
    city: subject.kind === 'rental' ? subject.city : vehicle.city,
    days: rentalDays(periodOf(stored)),
    withDriver,
    driverName,
    depositMRU,
  };
}

export async function presentRentals(scope: Scope, rentals: StoredRental[]): Promise<Rental[]> {
  if (rentals.length === 0) return [];
  const vehicles = await scope.db.many<Vehicle>(`${SELECT_VEHICLES} WHERE v.id = ANY($1)`, [
    rentals.map(({ inventoryId }) => inventoryId),
  ]);
  return rentals.map((rental) =>
    presentRental(scope, rental, found(vehicles.find(({ id }) => id === rental.inventoryId))),
  );
}

/** Only its renter and its agency's staff find it. */
export async function readRental(scope: Scope, caller: Pick<Caller, 'id' | 'orgId'>, id: string): Promise<Rental> {
  const stored = await scope.db.many<StoredRental>(
    `${SELECT_RENTALS} WHERE o.id = $1 AND (o.user_id = $2 OR o.organization_id = $3)`,
    [id, caller.id, caller.orgId],
  );
  return found((await presentRentals(scope, stored))[0]);
}

export async function listOwnRentals(scope: Scope, userId: string, request: PageRequest): Promise<Page<Rental>> {
  const page = await pageByTime(request, (from) =>
    scope.db.many<StoredRental>(
      `${SELECT_RENTALS} WHERE o.user_id = $4 AND (o.created_at, o.id) < ($1, $2)
       ORDER BY o.created_at DESC, o.id DESC LIMIT $3`,
      [...from, userId],
    ),
  );
  return { ...page, items: await presentRentals(scope, page.items) };
}
