import type { Position, Tracking } from '../../contract/transport/tracking';
import type { Trip } from '../../contract/transport/trips';
import { nearest } from '../geo';
import { roadKmLeft } from './road-progress';
import { roadBetween } from '../roads';
import { minutesBetween, plusMinutes, type Instant } from '../time';
import { FORGOTTEN_AFTER_MINUTES } from './timetable';
import { TOWNS } from '../towns';

const OPENS_MINUTES_BEFORE = 60;
const DELAYED_AFTER_MINUTES = 2;
const HIDDEN_AFTER_MINUTES = 15;
export const POSITION_INTERVAL_SECONDS = 30;

/** `departedAt` is when the trip really left, where that is known. */
type TimedTrip = Pick<Trip, 'status' | 'departAt' | 'durationMin'> & { departedAt?: Instant | null };

const later = (first: Instant, second: Instant): Instant => (first > second ? first : second);

export function trackingOpensAt({ departAt }: Pick<Trip, 'departAt'>): Instant {
  return plusMinutes(departAt, -OPENS_MINUTES_BEFORE);
}

/** Null from an hour before departure, or from leaving if that is sooner, until arrival. */
export function whyUntracked(trip: TimedTrip, now: Instant): 'too_early' | 'arrived' | 'cancelled' | null {
  if (trip.status === 'arrived' || trip.status === 'cancelled') return trip.status;
  const start = later(trip.departAt, trip.departedAt ?? trip.departAt);
  if (now >= plusMinutes(start, trip.durationMin + FORGOTTEN_AFTER_MINUTES)) return 'arrived';
  return trip.status !== 'en_route' && now < trackingOpensAt(trip) ? 'too_early' : null;
}

/** A phone that has lost the network ages its last answer by the same rule. */
export function positionState(recordedAt: Instant, now: Instant): 'live' | 'delayed' | 'hidden' {
  const minutes = minutesBetween(recordedAt, now);
  if (minutes > HIDDEN_AFTER_MINUTES) return 'hidden';
  return minutes > DELAYED_AFTER_MINUTES ? 'delayed' : 'live';
}

/** The ETA takes the road that is left at the timetable's pace, which allows for stops as the present speed would not. */
export function describeTracking(
  trip: TimedTrip & Pick<Trip, 'originCity' | 'destCity'>,
  position: Position | undefined,
  now: Instant,
): Omit<Tracking, 'trip'> {
  const reason = whyUntracked(trip, now);
  if (reason || !position) return { state: 'unavailable', reason: reason ?? 'no_position' };
  const state = positionState(position.recordedAt, now);
  const sighting = {
    state,
    ageSeconds: Math.max(0, Math.floor(minutesBetween(position.recordedAt, now) * 60)),
    lastSeen: { at: position.recordedAt, nearTown: nearest(position, TOWNS)?.id ?? trip.originCity },
  };
  if (state === 'hidden') return sighting;
  const kmLeft = roadKmLeft(trip.originCity, trip.destCity, position);
  const minutesLeft = (trip.durationMin * kmLeft) / roadBetween(trip.originCity, trip.destCity).km;
  const start = trip.status === 'en_route' ? position.recordedAt : later(position.recordedAt, trip.departAt);
  return { ...sighting, position, kmLeft: Math.round(kmLeft), etaAt: later(plusMinutes(start, minutesLeft), now) };
}
