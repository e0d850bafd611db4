import type { VehicleOffer } from '@intercity/core/contract/rental/search';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../../../context';
import type { Subset } from './subset';

export type Card = Omit<VehicleOffer, 'withDriver' | 'totalMRU'>;

/** A vehicle on offer, with what filters and sorts compare. Rates are in whole hundredths, so sums of them are exact. */
export interface Listing {
  card: Card;
  makeKey: string;
  modelKey: string;
  dayRate: number;
  driverDayRate: number;
  version: string;
}

export interface Catalogue {
  listings: Listing[];
  placeById: Map<string, number>;
  /** What each value of each filter lets through, once it has been asked for. */
  subsets: LRUCache<string, Subset>;
}

const MOST_SUBSETS = 1000;

// As JSON, whose parser makes compact objects and shares their short strings.
const LISTING = `json_build_object(
  'card', json_build_object(
    'id', id, 'agencyId', agency_id, 'agency', '{}'::json, 'city', city, 'type', type, 'make', make, 'model', model, 'year', year,
    'transmission', transmission, 'fuel', fuel, 'seats', seats, 'photos', photos, 'dayRateMRU', trim_scale(day_rate_mru)::text,
    'driverDayRateMRU', trim_scale(driver_day_rate_mru)::text, 'driverOption', driver_option,
    'depositMRU', trim_scale(deposit_mru)::text, 'instantBooking', instant_booking, 'ratingAvg', rating_avg, 'ratingCount', rating_count),
  'makeKey', make_key, 'modelKey', model_key, 'dayRate', (day_rate_mru * 100)::int8,
  'driverDayRate', (driver_day_rate_mru * 100)::int8, 'version', version)`;

async function bringUpToDate({ db }: Scope, city: string, known: Listing[]): Promise<Listing[]> {
  const changes = await db.many<{ version: string; listing: Listing | null }>(
    `SELECT version, (SELECT ${LISTING} FROM vehicles WHERE id = offered.id) AS listing
     FROM (SELECT id, version FROM vehicles WHERE city = $1 AND NOT retired) offered
     FULL JOIN unnest(string_to_array($2, ',')::uuid[]) known (version) USING (version)
     WHERE offered.version IS NULL OR known.version IS NULL`,
    [city, known.map(({ version }) => version).join()],
  );
  const changed = new Set(changes.map(({ version }) => version));
  return [...known.filter(({ version }) => !changed.has(version)), ...changes.flatMap(({ listing }) => listing ?? [])];
}

/** An agency's vehicles share one copy of its id and present name. */
async function nameAgencies({ db }: Scope, listings: Listing[]): Promise<void> {
  const agencies = await db.many<Card['agency']>(`SELECT id, name FROM organizations WHERE id = ANY($1)`, [
    [...new Set(listings.map(({ card }) => card.agencyId))],
  ]);
  const agencyById = new Map(agencies.map((agency) => [agency.id, agency]));
  for (const { card } of listings) {
    card.agency = agencyById.get(card.agencyId) ?? card.agency;
    card.agencyId = card.agency.id;
  }
}

async function loadCatalogue(scope: Scope, city: string, earlier?: Promise<Catalogue>): Promise<Catalogue> {
  const listings = await bringUpToDate(scope, city, (await earlier)?.listings ?? []);
  await nameAgencies(scope, listings);
  return {
    listings,
    placeById: new Map(listings.map(({ card }, place) => [card.id, place])),
    subsets: new LRUCache({ max: MOST_SUBSETS }),
  };
}

const catalogues = new Map<string, { revision: string | null; loading: Promise<Catalogue> }>();

/** A town's vehicles. The copy is read after its revision, and used only while the database gives that one, so it is never stale. */
export function catalogueAt(scope: Scope, city: string, revision: string | null): Promise<Catalogue> {
  const known = catalogues.get(city);
  if (known?.revision === revision) return known.loading;
  const loading = loadCatalogue(scope, city, known?.loading);
  catalogues.set(city, { revision, loading });
  loading.catch(() => catalogues.delete(city));
  return loading;
}
