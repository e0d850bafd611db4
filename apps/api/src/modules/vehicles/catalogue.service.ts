import type { VehicleOffer } from '@intercity/core/contract/vehicle-search';
import type { Period } from '@intercity/core/rules/rental';
import type { Scope } from '../../context';

export type Card = Omit<VehicleOffer, 'withDriver' | 'totalMRU'>;

/** A vehicle on offer, with what filters and sorts compare. Rates are in whole hundredths, so sums of them are exact. */
export interface Listing {
  card: Card;
  makeKey: string;
  modelKey: string;
  dayRate: number;
  driverDayRate: number;
}

interface Catalogue {
  revision: string;
  listings: Listing[];
}

// Used only while the database gives the same revision, which is random, so no answer is ever stale.
const catalogues = new Map<string, Catalogue>();

async function loadCatalogue({ db }: Scope, city: string): Promise<Listing[]> {
  const rows = await db.many<Card & Omit<Listing, 'card'> & { revision: string }>(
    `SELECT v.id, v.agency_id, json_build_object('id', a.id, 'name', a.name) AS agency, v.city, v.type, v.make, v.model,
            v.year, v.transmission, v.fuel, v.seats, v.photos, v.day_rate_mru, v.driver_day_rate_mru, v.driver_option,
            v.deposit_mru, v.instant_booking, v.rating_avg, v.rating_count, v.make_key, v.model_key, r.revision,
            (v.day_rate_mru * 100)::int8 AS day_rate, (v.driver_day_rate_mru * 100)::int8 AS driver_day_rate
     FROM vehicles v JOIN organizations a ON a.id = v.agency_id JOIN catalogue_revisions r ON r.city = v.city
     WHERE v.city = $1 AND NOT v.retired ORDER BY v.day_rate_mru, v.id`,
    [city],
  );
  const listings = rows.map(({ makeKey, modelKey, dayRate, driverDayRate, revision, ...card }) => ({
    card,
    makeKey,
    modelKey,
    dayRate,
    driverDayRate,
  }));
  if (rows[0]) catalogues.set(city, { revision: rows[0].revision, listings });
  return listings;
}

const LIVE_BLOCKS = `vehicle_blocks
  WHERE city = $1 AND ends_at > $2 AND starts_at < $3 AND (expires_at IS NULL OR expires_at > $4)`;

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
  const known = catalogues.get(city);
  const all = known?.revision === town.revision ? known.listings : await loadCatalogue(scope, city);
  const taken = new Set(town.taken?.split(','));
  return { all, free: all.filter(({ card }) => !taken.has(card.id)) };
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
