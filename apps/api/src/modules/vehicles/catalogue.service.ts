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
  listings: Listing[];
  placeById: Map<string, number>;
}

async function loadCatalogue({ db }: Scope, city: string): Promise<Catalogue> {
  // As JSON, whose parser makes compact objects and shares their short strings.
  const rows = await db.many<{ listing: Listing }>(
    `SELECT json_build_object(
       'card', json_build_object(
         'id', v.id, 'agencyId', a.id, 'agency', json_build_object('id', a.id, 'name', a.name), 'city', v.city, 'type', v.type,
         'make', v.make, 'model', v.model, 'year', v.year, 'transmission', v.transmission, 'fuel', v.fuel, 'seats', v.seats,
         'photos', v.photos, 'dayRateMRU', trim_scale(v.day_rate_mru)::text,
         'driverDayRateMRU', trim_scale(v.driver_day_rate_mru)::text, 'driverOption', v.driver_option,
         'depositMRU', trim_scale(v.deposit_mru)::text, 'instantBooking', v.instant_booking,
         'ratingAvg', v.rating_avg, 'ratingCount', v.rating_count),
       'makeKey', v.make_key, 'modelKey', v.model_key,
       'dayRate', (v.day_rate_mru * 100)::int8, 'driverDayRate', (v.driver_day_rate_mru * 100)::int8) AS listing
     FROM vehicles v JOIN organizations a ON a.id = v.agency_id WHERE v.city = $1 AND NOT v.retired`,
    [city],
  );
  const listings = rows.map(({ listing }) => listing);
  const agencies = new Map(listings.map(({ card: { agencyId, agency } }) => [agencyId, { agencyId, agency }]));
  for (const { card } of listings) Object.assign(card, agencies.get(card.agencyId));
  return { listings, placeById: new Map(listings.map(({ card }, place) => [card.id, place])) };
}

const catalogues = new Map<string, { revision: string; loading: Promise<Catalogue> }>();

/** A copy is read after its revision, and used only while the database gives that revision, so it is never stale. */
function catalogueAt(scope: Scope, city: string, revision: string): Promise<Catalogue> {
  const known = catalogues.get(city);
  if (known?.revision === revision) return known.loading;
  const loading = loadCatalogue(scope, city);
  catalogues.set(city, { revision, loading });
  loading.catch(() => catalogues.delete(city));
  return loading;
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
