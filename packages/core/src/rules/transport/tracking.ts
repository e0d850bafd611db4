import type { Position, Tracking } from '../../contract/transport/tracking';
import type { Stop, Trip } from '../../contract/transport/trips';
import { nearest, type Point } from '../geo';
import { kmAtEach, placeOnRoute } from './road-progress';
import { allStops, expectedArrival, expectedDeparture, tripBetween, type Stretch } from './stops';
import { minutesBetween, plusMinutes, type Instant } from '../time';
import { FORGOTTEN_AFTER_MINUTES, MAX_DELAY_MINUTES } from './timetable';
import { TOWNS } from '../towns';

const OPENS_MINUTES_BEFORE = 60;
const DELAYED_AFTER_MINUTES = 2;
const HIDDEN_AFTER_MINUTES = 15;
export const POSITION_INTERVAL_SECONDS = 30;

/** Only the server knows `dueAt`: when the trip should end, by its real departure and its positions. */
type TimedTrip = Pick<Trip, 'status' | 'departAt' | 'arriveAt' | 'delayMin' | 'stopsPassed'> & { dueAt?: Instant };

const later = (first: Instant, second: Instant): Instant => (first > second ? first : second);

/** By the published time, so that announcing a delay never interrupts tracking. */
export function trackingOpensAt({ departAt }: Pick<Trip, 'departAt'>): Instant {
  return plusMinutes(departAt, -OPENS_MINUTES_BEFORE);
}

/** Null from an hour before departure, or from leaving if that is sooner, until arrival. */
export function whyUntracked(trip: TimedTrip, now: Instant): 'too_early' | 'arrived' | 'cancelled' | null {
  if (trip.status === 'arrived' || trip.status === 'cancelled') return trip.status;
  const dueAt =
    trip.dueAt ?? (trip.status === 'en_route' ? plusMinutes(trip.arriveAt, MAX_DELAY_MINUTES) : expectedArrival(trip));
  if (now >= plusMinutes(dueAt, FORGOTTEN_AFTER_MINUTES)) return 'arrived';
  return trip.stopsPassed === 0 && now < trackingOpensAt(trip) ? 'too_early' : null;
}

/** A phone that has lost the network ages its last answer by the same rule. */
export function positionState(recordedAt: Instant, now: Instant): 'live' | 'delayed' | 'hidden' {
  const minutes = minutesBetween(recordedAt, now);
  if (minutes > HIDDEN_AFTER_MINUTES) return 'hidden';
  return minutes > DELAYED_AFTER_MINUTES ? 'delayed' : 'live';
}

interface PlaceOnTrip {
  km: number;
  offKm: number;
  /** When the timetable has the coach there, from its departure. */
  minutes: number;
  stops: (Stop & { km: number })[];
}

export function locateOnTrip(trip: Trip, point: Point): PlaceOnTrip {
  const calls = allStops(trip);
  const route = calls.map(({ city }) => city);
  const marks = kmAtEach(route);
  const stops = calls.map((stop, index) => ({ ...stop, km: marks[index] ?? 0 }));
  const { km, offKm } = placeOnRoute(route, point, marks[trip.stopsPassed - 1]);
  const next = stops.findIndex((stop) => stop.km > km);
  const [from, to] = [stops[next - 1], stops[next]];
  const minutes =
    from && to
      ? from.afterMin + ((to.afterMin - from.afterMin) * (km - from.km)) / (to.km - from.km)
      : trip.durationMin;
  return { km, offKm, minutes, stops };
}

/** Takes the road that is left at the timetable's pace, which allows for halts as the present speed would not. */
export function etaAtStop(trip: Trip, position: Position, stop: number): { at: Instant; kmLeft: number } {
  const { km, minutes, stops } = locateOnTrip(trip, position);
  const { afterMin = 0, km: stopKm = 0 } = stops[stop] ?? {};
  const start = trip.status === 'en_route' ? position.recordedAt : later(position.recordedAt, expectedDeparture(trip));
  return { at: plusMinutes(start, afterMin - minutes), kmLeft: Math.max(0, Math.round(stopKm - km)) };
}

/** What a passenger between two stops is told. */
export function describeTracking(
  trip: Trip & TimedTrip,
  stretch: Stretch,
  position: Position | undefined,
  now: Instant,
): Omit<Tracking, 'trip'> {
  const reason = whyUntracked({ ...tripBetween(trip, stretch), dueAt: trip.dueAt }, now);
  if (reason || !position) return { state: 'unavailable', reason: reason ?? 'no_position' };
  const state = positionState(position.recordedAt, now);
  const sighting = {
    state,
    ageSeconds: Math.max(0, Math.floor(minutesBetween(position.recordedAt, now) * 60)),
    lastSeen: { at: position.recordedAt, nearTown: nearest(position, TOWNS)?.id ?? trip.originCity },
  };
  if (state === 'hidden') return sighting;
  const { fromStop, toStop } = stretch;
  const { at, kmLeft } = etaAtStop(trip, position, toStop);
  const isAwaited = fromStop > 0 && trip.stopsPassed <= fromStop;
  const ahead = allStops(trip).slice(isAwaited ? Math.max(0, trip.stopsPassed - 1) : fromStop, toStop + 1);
  return {
    ...sighting,
    position,
    kmLeft,
    etaAt: later(at, now),
    route: ahead.map(({ city }) => city),
    ...(isAwaited && { boardingEtaAt: later(etaAtStop(trip, position, fromStop).at, now) }),
  };
}
