import type { Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import {
  getBooking,
  getSeatMap,
  holdSeats,
  listCompanions,
  namePassengers,
  priceBooking,
  type Booking,
} from '@intercity/core/contract/transport/bookings';
import { holdLegs } from '@intercity/core/contract/transport/legs';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { followRevision } from '@/features/sales';
import { cacheAnswer, cachedAnswer } from '@/lib/api/cache';
import { announce } from '@/lib/api/changes';
import { api } from '@/lib/api/client';
import { useApiMutation, useApiQuery, type Read, type Write } from '@/lib/api/hooks';
import { write, type WriteEffects } from '@/lib/api/write';
import { legRequest, type Leg } from '../seats/leg';

const SEAT_MAP_POLL_MS = 5000;
const TICKET_POLL_MS = 15_000;
const PAYING_POLL_MS = 2000;
const TRIP_FRESH_MS = 60_000;

export function legOf({ tripId, trip }: Booking): Required<Leg> {
  return { tripId, origin: trip.originCity, dest: trip.destCity };
}

/** A write's answer is the whole booking, so the next screen needs no request of its own. */
export function cacheBooking(booking: Booking): void {
  cacheAnswer(getBooking, { params: { id: booking.id } }, booking, { keep: true });
}

export const REVISED = {
  updates(booking) {
    cacheBooking(booking);
    if (booking.expiresAt) followRevision(booking);
    if (booking.pointsUsed > 0) void announce('points');
  },
  changes: ['orders'],
} satisfies WriteEffects<typeof priceBooking>;

export function useBooking(id: string): Read<typeof getBooking> {
  return useApiQuery(getBooking, { params: { id } }, { keep: true, follows: ['orders'] });
}

export function useTicket(id: string): Read<typeof getBooking> {
  const poll = (booking?: Booking): number => (booking?.paymentUnderWay ? PAYING_POLL_MS : TICKET_POLL_MS);
  return useApiQuery(getBooking, { params: { id } }, { keep: true, follows: ['orders'], poll });
}

export async function keepTicket(id: string): Promise<void> {
  cacheBooking(await api(getBooking, { params: { id } }));
}

export function useTrip(leg: Leg): Read<typeof getTrip> {
  return useApiQuery(getTrip, legRequest(leg), { staleTime: TRIP_FRESH_MS });
}

export function useSeatMap(leg: Leg): Read<typeof getSeatMap> {
  return useApiQuery(getSeatMap, legRequest(leg), { poll: SEAT_MAP_POLL_MS });
}

export function useCompanions(): Read<typeof listCompanions> {
  return useApiQuery(listCompanions, {});
}

export function useNamePassengers(): Write<typeof namePassengers> {
  return useApiMutation(namePassengers, REVISED);
}

export async function readBooking(id: string): Promise<Booking> {
  return cachedAnswer(getBooking, { params: { id } }) ?? api(getBooking, { params: { id } });
}

/** Unlike a cancelled booking, a dropped hold appears in no list. */
export async function dropHold(bookingId: string): Promise<void> {
  const { tripId } = await readBooking(bookingId);
  await write(holdSeats, { body: { tripId, seats: [] } }, { invalidates: [getSeatMap] });
}

/** Holds expired bookings' seats again, all or none, each for the same passenger. Pick-ups and points carry over. */
export async function retakeSeats(lapsed: Order[]): Promise<Checkout> {
  const expired = await Promise.all(lapsed.map(({ id }) => readBooking(id)));
  const legs = expired.map((booking) => ({
    ...legOf(booking),
    seats: booking.seats,
    replaces: booking.replacesId,
    fromOrderId: booking.id,
  }));
  const checkout = await write(holdLegs, { body: { legs } }, { changes: ['orders'] });
  for (const { id: bookingId } of checkout.orders) {
    const { tripId } = await readBooking(bookingId);
    const passengers = expired.find((booking) => booking.tripId === tripId)?.passengers;
    await write(priceBooking, { body: { bookingId, passengers } }, { updates: cacheBooking });
  }
  return checkout;
}
