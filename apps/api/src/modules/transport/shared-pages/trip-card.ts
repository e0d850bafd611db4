import type { TripOffer } from '@intercity/core/contract/transport/search';
import type { SharedRoute } from '@intercity/core/contract/transport/shared-pages';
import { expectedTimes } from '@intercity/core/rules/transport/offers';
import { hasRoom, type TripBadge } from '@intercity/core/rules/transport/trip-ranking';
import { sayDelay, sayFeatures, saySeatsLeft, sayStops } from '@intercity/core/words/trip-facts';
import type { PageWording } from '@intercity/core/words/page-wording';
import { markup, type Markup } from './markup';

interface Card {
  trip: TripOffer;
  route: SharedRoute;
  badges: readonly TripBadge[];
  /** It is the one that the link names. */
  isShared: boolean;
  /** Only its times, price and carrier. */
  isBrief: boolean;
}

export const inLine = (facts: (string | false)[]): string => facts.filter(Boolean).join(' · ');

function details(trip: TripOffer, wording: PageWording): Markup {
  const { t, format } = wording;
  const { ratingAvg, ratingCount } = trip.carrier;
  const features = sayFeatures(trip, wording).map(({ words }) => words);
  const place = format.stopPlace(trip.departurePoint, trip.departurePointAr);
  return markup`${ratingCount > 0 && ` ★ ${format.number(ratingAvg, 1)} (${ratingCount})`}
    <p>${inLine([format.duration(trip.durationMin), sayStops(trip, t)])}${place && markup` · <bdi>${place}</bdi>`}</p>
    <p>${inLine([t(`search.vehicles.${trip.vehicleKind}`), ...features])}</p>
    ${hasRoom(trip, 1) && markup`<p class="r">${saySeatsLeft(trip, 1, t)} <u>${t('search.trip.choose')}</u></p>`}`;
}

/** It leads to the trip's seat map in the app, unless the trip is full. */
export function tripCard(
  { trip, route: { origin, dest }, badges, isShared, isBrief }: Card,
  wording: PageWording,
): Markup {
  const { lang, t, format } = wording;
  const delay = sayDelay(trip, wording);
  const look = isShared ? 't s' : 't';
  const content = markup`${!isBrief && badges.map((badge) => markup`<mark>${t(`search.badges.${badge}`)}</mark> `)}
    <div class="r"><b>${format.timeRange(...expectedTimes(trip))}</b> <b>${format.money(trip.totalMRU)}</b></div>
    ${delay && markup`<p><em>${delay}</em></p>`}
    <bdi>${format.company(trip.carrier)}</bdi>${!isBrief && details(trip, wording)}`;
  if (!hasRoom(trip, 1)) return markup`<div class="${look}">${content}<p><em>${t('search.trip.full')}</em></p></div>`;
  return markup`<a class="${look}" href="/app/traveller/trips/${trip.id}/seats?origin=${origin}&dest=${dest}&lang=${lang}">${content}</a>`;
}
