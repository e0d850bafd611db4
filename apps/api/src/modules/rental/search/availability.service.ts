import { overdueUntil, rentalDays, type Period } from '@intercity/core/rules/rental/rental';
import type { Scope } from '../../../context';
import { isOverdueAt } from '../fleet/blocks.service';
import { catalogueAt, type Catalogue } from './catalogue.service';
import { difference, subsetAt, type Subset } from './subset';

/** A town's vehicles, for one period. */
export interface Availability {
  catalogue: Catalogue;
  days: number;
  /** All but the one that the search leaves out. */
  offered: Subset;
  free: Subset;
  /** Those that need no answer from their agency, which an overdue vehicle always does. */
  instant: Subset;
  overdueIds: string[];
}

export interface Place extends Period {
  city: string;
  except?: string;
}

function subsetOf({ listings, placeById }: Catalogue, vehicleIds: readonly string[]): Subset {
  const places = vehicleIds.map((id) => placeById.get(id)).filter((place) => place !== undefined);
  return subsetAt(listings.length, places);
}

const TOWN_NOW = `
  SELECT (SELECT revision FROM catalogue_revisions WHERE city = $1),
         (SELECT string_agg(vehicle_id::text, ',') FROM vehicle_blocks WHERE city = $1 AND ${isOverdueAt('$4')}) AS overdue,
         string_agg(vehicle_id::text, ',') AS taken
  FROM vehicle_blocks
  WHERE city = $1 AND tstzrange(starts_at, ends_at) && tstzrange($2, $3) AND (expires_at IS NULL OR expires_at > $4)`;

/** One query, unless one of the town's vehicles has changed. */
export async function readAvailability(scope: Scope, place: Place): Promise<Availability> {
  const { city, start, end, except } = place;
  const now = scope.now();
  const town = await scope.db.one<Record<'revision' | 'overdue' | 'taken', string | null>>(TOWN_NOW, [
    city,
    start,
    end,
    now,
  ]);
  const catalogue = await catalogueAt(scope, city, town.revision);
  const overdueIds = town.overdue?.split(',') ?? [];
  const takenIds = town.taken?.split(',') ?? [];
  if (overdueIds.length > 0 && start < overdueUntil(now)) takenIds.push(...overdueIds);
  const offered = except ? difference(catalogue.all, subsetOf(catalogue, [except])) : catalogue.all;
  return {
    catalogue,
    days: rentalDays(place),
    offered,
    free: difference(offered, subsetOf(catalogue, takenIds)),
    instant: difference(catalogue.instant, subsetOf(catalogue, overdueIds)),
    overdueIds,
  };
}
