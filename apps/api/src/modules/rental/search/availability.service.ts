import type { Period } from '@intercity/core/rules/rental/rental';
import type { Scope } from '../../../context';
import { catalogueAt, type Catalogue, type Listing } from './catalogue.service';
import { subsetWhere, type Subset } from './subset';

const LIVE_BLOCKS = `vehicle_blocks
  WHERE city = $1 AND tstzrange(starts_at, ends_at) && tstzrange($2, $3) AND (expires_at IS NULL OR expires_at > $4)`;

export interface Availability {
  catalogue: Catalogue;
  /** For the whole period. */
  free: Subset;
}

/** One query, unless one of the town's vehicles has changed. */
export async function readAvailability(scope: Scope, city: string, { start, end }: Period): Promise<Availability> {
  const town = await scope.db.one<Record<'revision' | 'taken', string | null>>(
    `SELECT (SELECT revision FROM catalogue_revisions WHERE city = $1), string_agg(vehicle_id::text, ',') AS taken
     FROM ${LIVE_BLOCKS}`,
    [city, start, end, scope.now()],
  );
  const catalogue = await catalogueAt(scope, city, town.revision);
  const { listings, placeById } = catalogue;
  const isTaken = new Uint8Array(listings.length);
  for (const vehicleId of town.taken?.split(',') ?? []) {
    const place = placeById.get(vehicleId);
    if (place !== undefined) isTaken[place] = 1;
  }
  return { catalogue, free: subsetWhere(listings, (_, place) => !isTaken[place]) };
}

/** The blocks of these vehicles that touch a period. */
export function blocksOf(
  { db, now }: Scope,
  city: string,
  listings: Listing[],
  { start, end }: Period,
): Promise<(Period & { vehicleId: string })[]> {
  return db.many(
    `SELECT vehicle_id, starts_at AS start, ends_at AS "end" FROM ${LIVE_BLOCKS} AND vehicle_id = ANY($5)`,
    [city, start, end, now(), listings.map(({ card }) => card.id)],
  );
}
