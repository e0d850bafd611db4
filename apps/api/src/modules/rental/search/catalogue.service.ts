import type { VehicleOffer } from '@intercity/core/contract/rental/search';
import { ratesOf, type Rates } from '@intercity/core/rules/rental/price';
import type { Scope } from '../../../kernel/context';
import { organizationBadgeJson } from '../../identity';
import { IS_ON_OFFER } from '../fleet/fleet.service';
import { subsetWhere, type Subset } from './subset';

/** Its driver and total are blanks that a search fills in: copying an object is several times quicker than adding to one. */
export type Card = VehicleOffer;

/** A vehicle on offer, with what filters and sorts compare. */
export interface Listing {
  card: Card;
  number: number;
  makeKey: string;
  modelKey: string;
  rates: Rates;
  version: string;
}

export interface Catalogue {
  listings: Listing[];
  placeByNumber: Map<number, number>;
  all: Subset;
  instant: Subset;
}

// As JSON, whose parser makes compact objects and shares their short strings.
const LISTING = `json_build_object(
  'card', json_build_object(
    'id', id, 'agencyId', agency_id,
    'agency', (SELECT ${organizationBadgeJson('a')} FROM organizations a WHERE a.id = agency_id),
    'city', city, 'type', type, 'make', make, 'model', model, 'year', year,
    'transmission', transmission, 'fuel', fuel, 'seats', seats, 'photos', photos, 'dayRateMRU', trim_scale(day_rate_mru)::text,
    'driverDayRateMRU', trim_scale(driver_day_rate_mru)::text, 'driverOption', driver_option,
    'depositMRU', trim_scale(deposit_mru)::text, 'weekPercent', week_percent, 'monthPercent', month_percent, 'terms', terms,
    'instantBooking', instant_booking, 'ratingAvg', rating_avg, 'ratingCount', rating_count,
    'withDriver', false, 'totalMRU', '0'),
  'number', number, 'makeKey', make_key, 'modelKey', model_key, 'version', version)`;

/** An agency's vehicles mostly have the same terms, and share one copy of them. */
function listingsOf(rows: Omit<Listing, 'rates'>[]): Listing[] {
  const shared = new Map(rows.map(({ card }) => [JSON.stringify(card.terms), card.terms]));
  return rows.map(({ card, number, makeKey, modelKey, version }) => {
    card.terms = shared.get(JSON.stringify(card.terms)) ?? card.terms;
    return { card, number, makeKey, modelKey, rates: ratesOf(card), version };
  });
}

async function bringUpToDate({ db }: Scope, city: string, known: Listing[]): Promise<Listing[]> {
  const changes = await db.many<{ version: string; listing: Omit<Listing, 'rates'> | null }>(
    `SELECT version, (SELECT ${LISTING} FROM vehicles WHERE id = offered.id) AS listing
     FROM (SELECT id, version FROM vehicles WHERE city = $1 AND ${IS_ON_OFFER}) offered
     FULL JOIN unnest(string_to_array($2, ',')::uuid[]) known (version) USING (version)
     WHERE offered.version IS NULL OR known.version IS NULL`,
    [city, known.map(({ version }) => version).join()],
  );
  const changed = new Set(changes.map(({ version }) => version));
  return [
    ...known.filter(({ version }) => !changed.has(version)),
    ...listingsOf(changes.flatMap(({ listing }) => listing ?? [])),
  ];
}

/** An agency's vehicles share one copy of its id, present names and logo. */
async function nameAgencies({ db }: Scope, listings: Listing[]): Promise<void> {
  const agencies = await db.many<Card['agency']>(
    `SELECT id, name, name_ar, logo FROM organizations WHERE id = ANY($1)`,
    [[...new Set(listings.map(({ card }) => card.agencyId))]],
  );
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
    placeByNumber: new Map(listings.map(({ number }, place) => [number, place])),
    all: subsetWhere(listings, () => true),
    instant: subsetWhere(listings, ({ card }) => card.instantBooking),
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
