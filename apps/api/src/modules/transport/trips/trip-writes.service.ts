import { randomUUID } from 'node:crypto';
import type { Organization } from '@intercity/core/contract/identity/organizations';
import type { Stop, Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { allStretches, fareBetween, salesCloseAt, stopsPassedSince } from '@intercity/core/rules/transport/stops';
import type { Scope, Tx } from '../../../context';
import { insertRows, updateRow } from '../../../db/rows';

type SharedFields = Omit<TripFields, 'departAt'>;
type StoredTrip = Omit<Trip, 'carrier' | 'arriveAt'>;
type Progress = Pick<Trip, 'status' | 'delayMin' | 'delayReason' | 'stopsPassed'>;
type Service = Omit<StoredTrip, 'id' | 'departAt' | keyof Progress> & { seatCount: number };

const MIN_COACH_SEATS = 25;
const NOT_STARTED: Progress = { status: 'scheduled', delayMin: 0, delayReason: '', stopsPassed: 0 };

/** Fills in what the carrier left out. A stop with no place is at the carrier's office in that town. */
async function serviceOf({ db }: Tx, carrierId: string, fields: SharedFields): Promise<Service> {
  const { originCity, destCity, durationMin, fareMRU, layout } = fields;
  const { routeId, offices } = await db.one<{ routeId: string; offices: Organization['offices'] }>(
    `INSERT INTO routes (carrier_id, origin_city, dest_city, distance_km) VALUES ($1, $2, $3, $4)
     ON CONFLICT (carrier_id, origin_city, dest_city) DO UPDATE SET distance_km = routes.distance_km
     RETURNING id AS route_id, (SELECT offices FROM organizations WHERE id = $1)`,
    [carrierId, originCity, destCity, roadBetween(originCity, destCity).km],
  );
  function placeIn(city: string, place = '', placeAr = ''): Pick<Stop, 'place' | 'placeAr'> {
    const office = offices.find((candidate) => candidate.city === city);
    return place || placeAr || !office ? { place, placeAr } : { place: office.address, placeAr: '' };
  }
  const departure = placeIn(originCity, fields.departurePoint, fields.departurePointAr);
  const seatCount = seatCodes(layout).length;
  return {
    ...{ routeId, carrierId, originCity, destCity, durationMin, fareMRU, layout, seatCount },
    pickupZone: fields.pickupZone ?? null,
    pickupFeeMRU: fields.pickupFeeMRU ?? '0',
    vehicleKind: fields.vehicleKind ?? (seatCount >= MIN_COACH_SEATS ? 'coach' : 'minibus'),
    amenities: [...new Set(fields.amenities)],
    departurePoint: departure.place,
    departurePointAr: departure.placeAr,
    stops: (fields.stops ?? []).map((stop) => ({ ...stop, ...placeIn(stop.city, stop.place, stop.placeAr) })),
    fares: fields.fares ?? [],
    childPercent: fields.childPercent ?? 100,
    luggageKg: fields.luggageKg ?? null,
  };
}

function stretchesOnSale(trip: StoredTrip): object[] {
  return allStretches(trip).flatMap(({ fromStop, toStop, from, to }) => {
    const departAt = plusMinutes(trip.departAt, from.afterMin);
    const closesAt = salesCloseAt({ ...trip, departAt, stopsPassed: stopsPassedSince(trip, fromStop) });
    if (!closesAt) return [];
    return {
      ...{ tripId: trip.id, fromStop, toStop, originCity: from.city, destCity: to.city, departAt },
      durationMin: to.afterMin - from.afterMin,
      fareMRU: fareBetween(trip, from, to),
      salesCloseAt: closesAt,
    };
  });
}

/** Stores one trip for each departure, alike in all else, and returns their ids. */
export async function insertTrips(
  tx: Tx,
  carrierId: string,
  fields: SharedFields,
  departures: Instant[],
): Promise<string[]> {
  const service = await serviceOf(tx, carrierId, fields);
  const trips = departures.map((departAt) => ({ ...service, ...NOT_STARTED, id: randomUUID(), departAt }));
  await insertRows(tx.db, 'trips', trips);
  await insertRows(tx.db, 'stretches', trips.flatMap(stretchesOnSale));
  return trips.map(({ id }) => id);
}

/** Columns of `trips` that the contract does not show. */
interface TripRecords {
  seatCount: number;
  departedAt: Instant;
  arrivedAt: Instant;
}

/** The one way to change a locked trip, so that what is on sale always follows. */
export async function updateTrip(
  tx: Tx,
  trip: Trip,
  changes: Partial<StoredTrip>,
  records: Partial<TripRecords> = {},
): Promise<Trip> {
  const changed = { ...trip, ...changes };
  await updateRow(tx.db, 'trips', trip.id, { ...changes, ...records });
  await takeOffSale(tx, [trip.id]);
  await insertRows(tx.db, 'stretches', stretchesOnSale(changed));
  return { ...changed, arriveAt: plusMinutes(changed.departAt, changed.durationMin) };
}

export async function rewriteTrip(tx: Tx, trip: Trip, fields: TripFields): Promise<Trip> {
  const { seatCount, ...service } = await serviceOf(tx, trip.carrierId, fields);
  return updateTrip(tx, trip, { ...service, departAt: fields.departAt }, { seatCount });
}

export async function takeOffSale({ db }: Scope, tripIds: string[]): Promise<void> {
  await db.run(`DELETE FROM stretches WHERE trip_id = ANY($1)`, [tripIds]);
}
