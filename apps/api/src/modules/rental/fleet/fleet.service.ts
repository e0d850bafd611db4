import { randomUUID } from 'node:crypto';
import type { Page } from '@intercity/core/contract/common/fields';
import {
  vehicleFields,
  type FleetVehicle,
  type VehicleChanges,
  type VehicleFields,
} from '@intercity/core/contract/rental/vehicles';
import { withTermChanges } from '@intercity/core/rules/rental/terms';
import { readMake, readModel } from '@intercity/core/rules/vehicle-names';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { insertRows, updateRow } from '../../../db/rows';
import { found, Refusal } from '../../../lib/refusal';
import type { Staff } from '../../../kernel/route';
import { assertOwnPhotos, isSelling, organizationJson, recordStaffAction } from '../../identity';
import { lockInventory } from '../../sales';
import { blocksOf } from './blocks.service';

/** SQL for the contract's `fleetVehicle`; add a WHERE on `v`. */
export const SELECT_VEHICLES = `
  SELECT v.id, v.agency_id, ${organizationJson('a')} AS agency, v.city, v.type, v.make, v.model, v.year, v.transmission,
         v.fuel, v.seats, v.photos, v.description, v.day_rate_mru, v.driver_day_rate_mru, v.driver_option, v.deposit_mru,
         v.week_percent, v.month_percent, v.terms, v.plate, v.instant_booking, v.retired, v.rating_avg, v.rating_count, v.created_at
  FROM vehicles v JOIN organizations a ON a.id = v.agency_id`;

/** SQL for a row of `vehicles` that takes requests. */
export const IS_ON_OFFER = `NOT retired AND ${isSelling('agency_id')}`;

function rowOf(fields: VehicleFields): object {
  const [make, model] = [readMake(fields.make), readModel(fields.model)];
  return {
    ...Object.fromEntries(vehicleFields.keyof().options.map((name) => [name, fields[name]])),
    ...{ make: make.name, makeKey: make.key, model: model.name, modelKey: model.key },
    terms: withTermChanges({}, fields.terms),
  };
}

/** Next year's models are sold this year. */
function assertBuilt({ now }: Scope, year = 0): void {
  const limit = new Date(now()).getUTCFullYear() + 1;
  if (year > limit) throw new Refusal('invalid_input', { fields: [{ path: 'year', code: 'too_big', limit }] });
}

/** Retired or not. */
export async function readVehicle({ db }: Scope, vehicleId: string): Promise<FleetVehicle> {
  return found(await db.maybe<FleetVehicle>(`${SELECT_VEHICLES} WHERE v.id = $1`, [vehicleId]));
}

export async function readOwnVehicle(scope: Scope, { orgId }: Staff, vehicleId: string): Promise<FleetVehicle> {
  const vehicle = await readVehicle(scope, vehicleId);
  return found(vehicle.agencyId === orgId && vehicle);
}

export async function lockOwnVehicle(tx: Tx, staff: Staff, vehicleId: string): Promise<FleetVehicle> {
  await lockInventory(tx, vehicleId);
  return readOwnVehicle(tx, staff, vehicleId);
}

export function fleetOf(
  { db }: Scope,
  agencyId: string,
  query: PageRequest & { retired: boolean },
): Promise<Page<FleetVehicle>> {
  return pageByTime(query, (page) =>
    db.many<FleetVehicle>(
      `${SELECT_VEHICLES} WHERE v.agency_id = $4 AND v.retired = $5 AND (v.created_at, v.id) < ($1, $2)
       ORDER BY v.created_at DESC, v.id DESC LIMIT $3`,
      [...page, agencyId, query.retired],
    ),
  );
}

export async function insertVehicle(scope: Scope, agencyId: string, fields: VehicleFields): Promise<string> {
  const id = randomUUID();
  await insertRows(scope.db, 'vehicles', [{ ...rowOf(fields), id, agencyId, createdAt: scope.now() }]);
  return id;
}

export async function addVehicle(tx: Tx, staff: Staff, fields: VehicleFields): Promise<FleetVehicle> {
  assertBuilt(tx, fields.year);
  await assertOwnPhotos(tx, { agencyId: staff.orgId }, fields.photos);
  const vehicleId = await insertVehicle(tx, staff.orgId, fields);
  await recordStaffAction(tx, staff.id, 'vehicle.create', vehicleId);
  return readVehicle(tx, vehicleId);
}

/** A rental holds its own copy of the vehicle, so no edit reaches it. */
export async function changeVehicle(
  tx: Tx,
  staff: Staff,
  vehicleId: string,
  changes: VehicleChanges,
): Promise<FleetVehicle> {
  const before = await lockOwnVehicle(tx, staff, vehicleId);
  assertBuilt(tx, changes.year);
  const after = { ...before, ...changes, terms: withTermChanges(before.terms, changes.terms ?? {}) };
  const newPhotos = after.photos.filter((photoId) => !before.photos.includes(photoId));
  await assertOwnPhotos(tx, { agencyId: staff.orgId }, newPhotos);
  if (after.city !== before.city && (await blocksOf(tx, [vehicleId])).some(({ rentalId }) => rentalId !== null))
    throw new Refusal('vehicle_has_rentals');
  await updateRow(tx.db, 'vehicles', vehicleId, { ...rowOf(after), retired: after.retired });
  // A description is free text, which may name a person, and the log is never erased.
  const { description, ...logged } = changes;
  await recordStaffAction(tx, staff.id, 'vehicle.edit', vehicleId, {
    ...logged,
    descriptionChanged: (description ?? before.description) !== before.description,
  });
  return readVehicle(tx, vehicleId);
}
