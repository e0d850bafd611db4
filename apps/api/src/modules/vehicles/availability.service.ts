import type { Period } from '@intercity/core/rules/rental';
import type { Scope } from '../../context';
import { catalogueAt, type Listing } from './catalogue.service';

const LIVE_BLOCKS = `vehicle_blocks
  WHERE city = $1 AND tstzrange(starts_at, ends_at) && tstzrange($2, $3) AND (expires_at IS NULL OR expires_at > $4)`;

/** A town's vehicles, and those of them that are free for the whole period: one query, unless a vehicle has changed. */
export async function readAvailability(
  scope: Scope,
  city: string,
  { start, end }: Period,
): Promise<{ all: Listing[]; free: Listing[] }> {
  const town = await scope.db.maybe<{ revision: string; taken: string | null }>(
    `SELECT revision, (SELECT string_agg(vehicle_id::text, ',') FROM ${LIVE_BLOCKS}) AS taken
     FROM catalogue_revisions WHERE city = $1`,
    [city, start, end, scope.now()],
  );
  if (!town) return { all: [], free: [] };
  const { listings, placeById } = await catalogueAt(scope, city, town.revision);
  const isTaken = new Uint8Array(listings.length);
  for (const vehicleId of town.taken?.split(',') ?? []) {
    const place = placeById.get(vehicleId);
    if (place !== undefined) isTaken[place] = 1;
  }
  return { all: listings, free: listings.filter((_, place) => !isTaken[place]) };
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
