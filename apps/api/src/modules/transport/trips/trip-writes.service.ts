import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Office } from '@intercity/core/contract/identity/organizations';
import type { Stop, Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import { dayOf, MINUTES_PER_DAY, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import { allStretches, fareBetween, salesCloseAt, stopsPassedSince } from '@intercity/core/rules/transport/stops';
import type { Scope, Tx } from '../../../kernel/context';
import { insertRows, updateRow } from '../../../db/rows';

type SharedFields = Omit<TripFields, 'departAt'>;
type StoredTrip = Omit<Trip, 'carrier' | 'arriveAt'>;
type Progress = Pick<Trip, 'status' | 'delayMin' | 'delayReason' | 'stopsPassed'>;
type Service = Pick<Trip, keyof SharedFields>;

const MIN_COACH_SEATS = 25;
const NOT_STARTED: Progress = { status: 'scheduled', delayMin: 0, delayReason: '', stopsPassed: 0 };

async function routeOf({ db }: Tx, carrierId: string, { originCity, destCity }: SharedFields): Promise<string> {
  const route = await db.one<{ id: string }>(
    `INSERT INTO routes (carrier_id, origin_city, dest_city, distance_km) VALUES ($1, $2, $3, $4)
     ON CONFLICT (carrier_id, origin_city, dest_city) DO UPDATE SET distance_km = routes.distance_km RETURNING id`,
    [carrierId, originCity, destCity, roadBetween(originCity, destCity).km],
  );
  return route.id;
}

/** Fills in what the carrier left out. A stop with no place is at the carrier's office in that town. */
export function completeService(fields: SharedFields, offices: readonly Office[]): Service {
  const { originCity, destCity, durationMin, fareMRU, layout } = fields;
  function placeIn(city: string, place = '', placeAr = ''): Pick<Stop, 'place' | 'placeAr'> {
    const office = offices.find(
      ({ city: town, address, addressAr }) =>
        town === city && (place ? place === address : !placeAr || placeAr === addressAr),
    );
    return office ? { place: office.address, placeAr: placeAr || (office.addressAr ?? '') } : { place, placeAr };
  }
  const departure = placeIn(originCity, fields.departurePoint, fields.departurePointAr);
  return {
    ...{ originCity, destCity, durationMin, fareMRU, layout },
    pickupZone: fields.pickupZone ?? null,
    pickupFeeMRU: fields.pickupFeeMRU ?? '0',
    vehicleKind: fields.vehicleKind ?? (seatCodes(layout).length >= MIN_COACH_SEATS ? 'coach' : 'minibus'),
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
  seriesId: string | null = null,
): Promise<string[]> {
  const routeId = await routeOf(tx, carrierId, fields);
  const { offices } = await tx.db.one<{ offices: Office[] }>(`SELECT offices FROM organizations WHERE id = $1`, [
    carrierId,
  ]);
  const service = { ...completeService(fields, offices), seatCount: seatCodes(fields.layout).length };
  const trips = departures.map((departAt) => ({
    ...service,
    ...NOT_STARTED,
    ...{ id: randomUUID(), routeId, carrierId, departAt, seriesId, seriesDay: seriesId && dayOf(departAt) },
  }));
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
  const stretches = stretchesOnSale(changed);
  if (!isDeepStrictEqual(stretches, stretchesOnSale(trip))) {
    await takeOffSale(tx, [trip.id]);
    await insertRows(tx.db, 'stretches', stretches);
  }
  return { ...changed, arriveAt: plusMinutes(changed.departAt, changed.durationMin) };
}

/** A move within a day of departure leaves the time that was promised on record, for the carrier's punctuality. */
export async function rewriteTrip(tx: Tx, trip: Trip, changes: Partial<StoredTrip>): Promise<Trip> {
  const edited = { ...trip, ...changes };
  const isSameRoute = edited.originCity === trip.originCity && edited.destCity === trip.destCity;
  const routeId = isSameRoute ? trip.routeId : await routeOf(tx, trip.carrierId, edited);
  if (edited.departAt !== trip.departAt && trip.departAt <= plusMinutes(tx.now(), MINUTES_PER_DAY))
    await tx.db.write(`UPDATE trips SET promised_at = coalesce(promised_at, depart_at) WHERE id = $1`, [trip.id]);
  return updateTrip(tx, trip, { ...changes, routeId }, { seatCount: seatCodes(edited.layout).length });
}

export async function takeOffSale({ db }: Scope, tripIds: string[]): Promise<void> {
  await db.write(`DELETE FROM stretches WHERE trip_id = ANY($1)`, [tripIds]);
}
