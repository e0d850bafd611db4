import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import type { Point } from '@intercity/core/rules/geo';
import { LAYOUT_TEMPLATES } from '@intercity/core/rules/transport/layout-templates';
import { dayOf, plusDays, timeOf, type Day } from '@intercity/core/rules/time';

/** The trip form's fields, named as the server names them so that its refusals land beside them. */
export interface TripDraft extends Pick<Trip, 'layout' | 'amenities' | 'departurePoint' | 'fareMRU' | 'pickupFeeMRU'> {
  originCity: string | null;
  destCity: string | null;
  /** The day alone. */
  departAt: Day;
  time: string;
  durationMin: string;
  pickupZone: Point[] | null;
}

export function blankDraft(today: Day): TripDraft {
  return {
    originCity: null,
    destCity: null,
    departAt: plusDays(today, 1),
    time: '07:00',
    durationMin: '',
    fareMRU: '',
    departurePoint: '',
    amenities: [],
    layout: LAYOUT_TEMPLATES.minibus14,
    pickupZone: null,
    pickupFeeMRU: '0',
  };
}

export function draftOf(trip: Trip): TripDraft {
  const { originCity, destCity, fareMRU, departurePoint, amenities, layout, pickupZone, pickupFeeMRU } = trip;
  const when = { departAt: dayOf(trip.departAt), time: timeOf(trip.departAt), durationMin: String(trip.durationMin) };
  return { originCity, destCity, fareMRU, departurePoint, amenities, layout, pickupZone, pickupFeeMRU, ...when };
}

export function inputOf({ time, ...draft }: TripDraft): Record<string, unknown> {
  const pickupFeeMRU = draft.pickupZone && draft.pickupFeeMRU.trim() ? draft.pickupFeeMRU : '0';
  return { ...draft, departAt: `${draft.departAt}T${time}`, pickupFeeMRU };
}

/** Only what was changed is sent, so that a colleague's edit of another field stands. */
export function changedFields(fields: TripFields, draft: TripDraft, original: TripDraft): Partial<TripFields> {
  const [now, before] = [inputOf(draft), inputOf(original)];
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => JSON.stringify(now[name]) !== JSON.stringify(before[name])),
  );
}
