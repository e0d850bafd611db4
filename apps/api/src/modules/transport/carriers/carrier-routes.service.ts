import type { CarrierPage } from '@intercity/core/contract/transport/carriers';
import type { StretchInput } from '@intercity/core/contract/transport/trips';
import type { Scope } from '../../../kernel/context';
import { isSelling } from '../../identity';

type Route = CarrierPage['routes'][number];

/** Of rows `s` that have a route, a time and a fare. */
const NEXT_DAY_OF_SERVICE = `s.origin_city, s.dest_city, min(s.depart_at) AS next_depart_at,
  (array_agg(s.fare_mru ORDER BY s.depart_at::date, s.fare_mru))[1] AS lowest_fare_mru`;

function readLines({ db, now }: Scope, carrierId: string): Promise<Route[]> {
  return db.many(
    `SELECT origin_city, dest_city, next_depart_at, lowest_fare_mru,
            (SELECT jsonb_path_query_array(stops, '$[*].city') FROM trips t
             WHERE (carrier_id, depart_at, t.origin_city, t.dest_city) = ($1, next_depart_at, line.origin_city, line.dest_city)
               AND status <> 'cancelled' LIMIT 1) AS via
     FROM (SELECT ${NEXT_DAY_OF_SERVICE}, count(*) FROM trips s
           WHERE carrier_id = $1 AND depart_at > $2 AND status IN ('scheduled', 'boarding') AND ${isSelling('$1')}
           GROUP BY 1, 2) line
     ORDER BY count DESC, least(origin_city, dest_city), greatest(origin_city, dest_city), origin_city`,
    [carrierId, now()],
  );
}

async function readAskedRoute({ db, now }: Scope, carrierId: string, { origin, dest }: StretchInput): Promise<Route[]> {
  if (!origin || !dest) return [];
  return db.many(
    `SELECT ${NEXT_DAY_OF_SERVICE}, '[]'::json AS via FROM stretches s JOIN trips t ON t.id = s.trip_id
     WHERE t.carrier_id = $1 AND s.sales_close_at > $2 AND s.origin_city = $3 AND s.dest_city = $4 AND ${isSelling('$1')}
     GROUP BY 1, 2`,
    [carrierId, now(), origin, dest],
  );
}

/** The traveller's own two stops come first, if the carrier sells them. */
export async function readRoutes(scope: Scope, carrierId: string, asked: StretchInput): Promise<Route[]> {
  const [own, lines] = await Promise.all([readAskedRoute(scope, carrierId, asked), readLines(scope, carrierId)]);
  return [
    ...own,
    ...lines.filter(({ originCity, destCity }) => originCity !== asked.origin || destCity !== asked.dest),
  ];
}
