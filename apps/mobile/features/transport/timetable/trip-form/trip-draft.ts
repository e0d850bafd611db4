import type { Trip } from '@intercity/core/contract/transport/trips';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { dayOf, plusDays, timeOf, type Day } from '@intercity/core/rules/time';
import { servedStops, stopDraftsOf, type RouteDraft } from './stop-drafts';

type AsInTrip =
  'layout' | 'amenities' | 'departurePoint' | 'departurePointAr' | 'fares' | 'pickupZone' | 'pickupFeeMRU';

/** The trip form's fields, named as the server names them so that its refusals land beside them. */
export interface TripDraft extends RouteDraft, Pick<Trip, AsInTrip> {
  /** The day alone. */
  departAt: Day;
  time: string;
  childPercent: string;
  luggageKg: string;
}

export function blankDraft(today: Day): TripDraft {
  return {
    ...{ originCity: null, destCity: null, departurePoint: '', departurePointAr: '', stops: [] },
    ...{ departAt: plusDays(today, 1), time: '07:00', durationMin: '' },
    ...{ fareMRU: '', fares: [], childPercent: '100', luggageKg: '' },
    ...{ amenities: [], layout: LAYOUT_TEMPLATES.minibus14, pickupZone: null, pickupFeeMRU: '0' },
  };
}

export function draftOf(trip: Trip): TripDraft {
  const { originCity, destCity, departurePoint, departurePointAr, fareMRU, fares } = trip;
  const { amenities, layout, pickupZone, pickupFeeMRU } = trip;
  return {
    ...{ originCity, destCity, departurePoint, departurePointAr, stops: stopDraftsOf(trip) },
    ...{ departAt: dayOf(trip.departAt), time: timeOf(trip.departAt), durationMin: String(trip.durationMin) },
    ...{ fareMRU, fares, childPercent: String(trip.childPercent), luggageKg: String(trip.luggageKg ?? '') },
    ...{ amenities, layout, pickupZone, pickupFeeMRU },
  };
}

/** From the origin to the destination. */
export function servedTowns(draft: RouteDraft): string[] {
  return [draft.originCity, ...servedStops(draft).map(({ city }) => city), draft.destCity].filter(
    (city) => city !== null,
  );
}

/** A pair's own fare counts only while both of its towns are ticked. */
export function servedFares(draft: RouteDraft & Pick<Trip, 'fares'>): Trip['fares'] {
  const towns = servedTowns(draft);
  return draft.fares.filter(
    ({ origin, dest }) => towns.includes(origin) && towns.indexOf(origin) < towns.indexOf(dest),
  );
}

export function inputOf({ time, ...draft }: TripDraft): Record<string, unknown> {
  return {
    ...draft,
    departAt: `${draft.departAt}T${time}`,
    stops: servedStops(draft),
    fares: servedFares(draft),
    childPercent: draft.childPercent.trim() || '100',
    luggageKg: draft.luggageKg.trim() || null,
    pickupFeeMRU: draft.pickupZone && draft.pickupFeeMRU.trim() ? draft.pickupFeeMRU : '0',
  };
}
