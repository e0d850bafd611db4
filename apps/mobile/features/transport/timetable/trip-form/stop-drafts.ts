import { tripFields, type Stop, type Trip } from '@intercity/core/contract/transport/trips';
import { roadBetween } from '@intercity/core/rules/roads';
import { proposeStops, townsOnTheRoad, type ProposedStop } from '@intercity/core/rules/transport/stop-proposals';

/** A town in the form's list. A time or a fare that is null follows the trip's duration or fare. */
export interface StopDraft extends Pick<Stop, 'city' | 'place' | 'placeAr'> {
  isServed: boolean;
  afterMin: number | null;
  fareMRU: string | null;
}

export interface RouteDraft {
  originCity: string | null;
  destCity: string | null;
  durationMin: string;
  fareMRU: string;
  stops: StopDraft[];
}

/** Lets the towns and their times show before a fare is typed. */
const ANY_FARE = '100000';

const asProposed = (city: string): StopDraft => ({
  city,
  isServed: true,
  afterMin: null,
  fareMRU: null,
  place: '',
  placeAr: '',
});

function proposalsFor({ originCity, destCity, ...typed }: Omit<RouteDraft, 'stops'>): ProposedStop[] {
  if (!originCity || !destCity) return [];
  const durationMin =
    tripFields.shape.durationMin.safeParse(typed.durationMin).data ?? roadBetween(originCity, destCity).minutes;
  const fareMRU = tripFields.shape.fareMRU.safeParse(typed.fareMRU).data;
  const proposals = proposeStops({ originCity, destCity, durationMin, fareMRU: fareMRU ?? ANY_FARE });
  return fareMRU ? proposals : proposals.map((stop) => ({ ...stop, fareMRU: '' }));
}

/** Each town of the list with its time and fare. One for which the trip is too short or too cheap is left out. */
export function listedStops(draft: RouteDraft): (Stop & Pick<StopDraft, 'isServed'>)[] {
  const proposals = proposalsFor(draft);
  return draft.stops.flatMap((stop) => {
    const proposed = proposals.find(({ city }) => city === stop.city);
    const [afterMin, fareMRU] = [stop.afterMin ?? proposed?.afterMin, stop.fareMRU ?? proposed?.fareMRU];
    return afterMin === undefined || fareMRU === undefined ? [] : { ...stop, afterMin, fareMRU };
  });
}

export function servedStops(draft: RouteDraft): Stop[] {
  return listedStops(draft).flatMap(({ isServed, ...stop }) => (isServed ? stop : []));
}

function inserted(stops: StopDraft[], stop: StopDraft, comesLater: (other: StopDraft) => boolean): StopDraft[] {
  const index = stops.findIndex(comesLater);
  return index < 0 ? [...stops, stop] : [...stops.slice(0, index), stop, ...stops.slice(index)];
}

/** What is left as proposed goes on following the proposal. */
function stopDraftOf(stop: Stop, proposals: ProposedStop[]): StopDraft {
  const proposed = proposals.find(({ city }) => city === stop.city);
  return {
    ...stop,
    isServed: true,
    afterMin: stop.afterMin === proposed?.afterMin ? null : stop.afterMin,
    fareMRU: stop.fareMRU === proposed?.fareMRU ? null : stop.fareMRU,
  };
}

/** A trip's stops, with the other towns of its road unticked among them. */
export function stopDraftsOf(trip: Trip): StopDraft[] {
  const proposals = proposeStops(trip);
  const kmTo = (city: string): number => roadBetween(trip.originCity, city).km;
  return townsOnTheRoad(trip.originCity, trip.destCity)
    .filter((city) => !trip.stops.some((stop) => stop.city === city))
    .reduce(
      (stops, city) =>
        inserted(stops, { ...asProposed(city), isServed: false }, (other) => kmTo(other.city) > kmTo(city)),
      trip.stops.map((stop) => stopDraftOf(stop, proposals)),
    );
}

/** The towns of a new road. Those in `known` stay as they were set. */
export function stopDraftsBetween(originCity: string | null, destCity: string | null, known: StopDraft[]): StopDraft[] {
  if (!originCity || !destCity) return [];
  return townsOnTheRoad(originCity, destCity).map(
    (city) => known.find((stop) => stop.city === city) ?? asProposed(city),
  );
}

/** The list with a town corrected, or added where its time puts it. */
export function withStop(draft: RouteDraft, stop: Stop): StopDraft[] {
  const set = stopDraftOf(stop, proposalsFor(draft));
  if (draft.stops.some(({ city }) => city === stop.city))
    return draft.stops.map((other) => (other.city === stop.city ? set : other));
  const listed = listedStops(draft);
  const previous = listed.map(({ isServed, afterMin }) => isServed && afterMin < stop.afterMin).lastIndexOf(true);
  const next = listed.slice(previous + 1).find(({ afterMin }) => afterMin > stop.afterMin);
  return inserted(draft.stops, set, ({ city }) => city === next?.city);
}
