import type { Stop, Trip } from '../../contract/transport/trips';
import { compareAmounts, excessOf, lineAmount, shareOf, wholeOuguiya } from '../money';
import { roadBetween } from '../roads';
import { dayOf, instantAt, MINUTES_PER_DAY, minutesBetween, timeOf, type Instant } from '../time';
import { MAX_STOPS } from './stops';

export type ProposedStop = Pick<Stop, 'city' | 'afterMin' | 'fareMRU'>;

const MINUTE_STEP = 5;
const FARE_STEP = 10;

export function townsOnTheRoad(originCity: string, destCity: string): string[] {
  return roadBetween(originCity, destCity).towns.slice(1, -1).slice(0, MAX_STOPS);
}

/**
 * The towns on the road, each with its round share of the trip's time and fare. A town is left out when rounding puts it
 * level with the stop before it or with the destination.
 */
export function proposeStops(trip: Pick<Trip, 'originCity' | 'destCity' | 'durationMin' | 'fareMRU'>): ProposedStop[] {
  const road = roadBetween(trip.originCity, trip.destCity);
  const stops: ProposedStop[] = [];
  for (const city of townsOnTheRoad(trip.originCity, trip.destCity)) {
    const { km, minutes } = roadBetween(trip.originCity, city);
    const afterMin = MINUTE_STEP * Math.round((trip.durationMin * minutes) / (road.minutes * MINUTE_STEP));
    const fareMRU = lineAmount(wholeOuguiya(shareOf(lineAmount(trip.fareMRU, km), road.km * FARE_STEP)), FARE_STEP);
    const last = stops.at(-1) ?? { afterMin: 0, fareMRU: '0' };
    const isInTime = last.afterMin < afterMin && afterMin < trip.durationMin;
    if (
      isInTime &&
      compareAmounts(last.fareMRU, fareMRU) < 0 &&
      compareAmounts(excessOf(trip.fareMRU, fareMRU), '1') >= 0
    )
      stops.push({ city, afterMin, fareMRU });
  }
  return stops;
}

/** The minutes from a departure to a time of day. On a trip of over a day, it is the one nearest to `nearMin`. */
export function minutesUntilTime(departAt: Instant, time: string, nearMin: number): number {
  const day = dayOf(departAt);
  const sameDay = minutesBetween(instantAt(day, timeOf(departAt)), instantAt(day, time));
  const days = Math.max(Math.round((nearMin - sameDay) / MINUTES_PER_DAY), Number(sameDay < 0));
  return sameDay + days * MINUTES_PER_DAY;
}
