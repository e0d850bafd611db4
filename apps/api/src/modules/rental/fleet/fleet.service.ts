import type { Page } from '@intercity/core/contract/fields';
import type { Vehicle, VehicleChanges, VehicleFields } from '@intercity/core/contract/rental/vehicles';
import { readMake, readModel } from '@intercity/core/rules/rental/vehicle-names';
import type { Scope, Tx } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found, Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { assertOwnPhotos, organizationJson, recordStaffAction } from '../../identity';
import { liveOrdersOn, lockInventory } from '../../sales';

/** SQL for the contract's `vehicle`; add a WHERE on `v`. */
export const SELECT_VEHICLES = `
  SELECT v.id, v.agency_id, ${organizationJson('a')} AS agency, v.city, v.type, v.make, v.model, v.year, v.transmission,
         v.fuel, v.seats, v.photos, v.description, v.day_rate_mru, v.driver_day_rate_mru, v.driver_option, v.deposit_mru,
         v.instant_booking, v.retired, v.rating_avg, v.rating_count, v.created_at
  FROM vehicles v JOIN organizations a ON a.id = v.agency_id`;

const WRITTEN_COLUMNS = `city, type, make, make_key, model, model_key, year, transmission, fuel, seats, photos, description,
  day_rate_mru, driver_day_rate_mru, driver_option, deposit_mru, instant_booking`;
const WRITTEN_VALUES = '$3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19';

function writtenValues(fields: VehicleFields): unknown[] {
  const make = readMake(fields.make);
  const model = readModel(fields.model);
  return [
    fields.city,
    fields.type,
    make.name,
    make.key,
    model.name,
    model.key,
    fields.year,
    fields.transmission,
    fields.fuel,
    fields.seats,
    fields.photos,
    fields.description,
    fields.dayRateMRU,
    fields.driverDayRateMRU,
    fields.driverOption,
    fields.depositMRU,
    fields.instantBooking,
  ];
}

/** Retired or not. */
export async function readVehicle({ db }: Scope, vehicleId: string): Promise<Vehicle> {
  return found(await db.maybe<Vehicle>(`${SELECT_VEHICLES} WHERE v.id = $1`, [vehicleId]));
}

export async function readOwnVehicle(scope: Scope, { orgId }: Staff, vehicleId: string): Promise<Vehicle> {
  const vehicle = await readVehicle(scope, vehicleId);
  return found(vehicle.agencyId === orgId && vehicle);
}

export async function lockOwnVehicle(tx: Tx, staff: Staff, vehicleId: string): Promise<Vehicle> {
  await lockInventory(tx, vehicleId);
  return readOwnVehicle(tx, staff, vehicleId);
}

export function fleetOf(
  { db }: Scope,
  agencyId: string,
  query: PageRequest & { retired: boolean },
): Promise<Page<Vehicle>> {
  return pageByTime(query, (page) =>
    db.many<Vehicle>(
      `${SELECT_VEHICLES} WHERE v.agency_id = $4 AND v.retired = $5 AND (v.created_at, v.id) < ($1, $2)
       ORDER BY v.created_at DESC, v.id DESC LIMIT $3`,
      [...page, agencyId, query.retired],
    ),
  );
}

export async function insertVehicle(scope: Scope, agencyId: string, fields: VehicleFields): Promise<string> {
  const { id } = await scope.db.one<{ id: string }>(
    `INSERT INTO vehicles (agency_id, created_at, ${WRITTEN_COLUMNS}) VALUES ($1, $2, ${WRITTEN_VALUES}) RETURNING id`,
    [agencyId, scope.now(), ...writtenValues(fields)],
  );
  return id;
}

export async function addVehicle(tx: Tx, staff: Staff, fields: VehicleFields): Promise<Vehicle> {
  await assertOwnPhotos(tx, { agencyId: staff.orgId }, fields.photos);
  const vehicleId = await insertVehicle(tx, staff.orgId, fields);
  await recordStaffAction(tx, staff.id, 'vehicle.create', vehicleId);
  return readVehicle(tx, vehicleId);
}

/** Orders hold their own prices, so no edit reaches them. */
export async function changeVehicle(
  tx: Tx,
  staff: Staff,
  vehicleId: string,
  changes: VehicleChanges,
): Promise<Vehicle> {
  const before = await lockOwnVehicle(tx, staff, vehicleId);
  const after = { ...before, ...changes };
  const newPhotos = after.photos.filter((photoId) => !before.photos.includes(photoId));
  await assertOwnPhotos(tx, { agencyId: staff.orgId }, newPhotos);
  if (after.city !== before.city) {
    const rentals = await liveOrdersOn(tx, vehicleId);
    if (rentals.some(({ status, endsAt }) => status !== 'returned' && endsAt > tx.now()))
      throw new Refusal('vehicle_has_rentals');
  }
  await tx.db.run(`UPDATE vehicles SET (retired, ${WRITTEN_COLUMNS}) = ($2, ${WRITTEN_VALUES}) WHERE id = $1`, [
    vehicleId,
    after.retired,
    ...writtenValues(after),
  ]);
  // A description is free text, which may name a person, and the log is never erased.
  const { description, ...logged } = changes;
  await recordStaffAction(tx, staff.id, 'vehicle.edit', vehicleId, {
    ...logged,
    descriptionChanged: (description ?? before.description) !== before.description,
  });
  return readVehicle(tx, vehicleId);
}
