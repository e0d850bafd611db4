import type { ResponseOf } from '@intercity/core/contract/common/call';
import { getAgenda, getJourney, type Journey } from '@intercity/core/contract/journeys/journeys';
import { getOffers } from '@intercity/core/contract/journeys/offers';
import type { Rental } from '@intercity/core/contract/rental/rentals';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import { getBooking, holdSeats, priceBooking, type Booking } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { journeyAdvice } from '@intercity/core/rules/journeys/journey-advice';
import { urgentNeeds } from '@intercity/core/rules/journeys/urgent-needs';
import { dayOf, instantAt, minutesBetween, plusDays } from '@intercity/core/rules/time';
import { payOrder, publishTrip } from './purchases';
import { rentVehicle } from './rentals';
import { startTestApi, type TestApi, type TestUser } from './test-api';
import { publishVehicle } from './vehicles';

export const ids = (items: { id: string }[]): string[] => items.map(({ id }) => id);

export async function buy(
  traveller: TestUser,
  { id: tripId }: Trip,
  link: JourneyLink = {},
  seats = ['3A', '3B'],
): Promise<Booking> {
  const { bookingId } = await traveller.call(holdSeats, { body: { tripId, seats, ...link } });
  const booking = await traveller.call(priceBooking, { body: { bookingId: String(bookingId), usePoints: false } });
  await payOrder(traveller, booking);
  return traveller.call(getBooking, { params: { id: booking.id } });
}

export const journeyOf = (traveller: TestUser, { id }: { id: string }): Promise<Journey> =>
  traveller.call(getJourney, { params: { id } });
export const offersOf = (
  traveller: TestUser,
  { id }: { id: string },
  query = {},
): Promise<ResponseOf<typeof getOffers>> => traveller.call(getOffers, { params: { id }, query });

interface JourneyScene {
  api: TestApi;
  carrier: TestUser;
  agency: TestUser;
  now: () => string;
  at: (inDays: number, time: string) => string;
  advanceTo: (instant: string) => Promise<void>;
  trip: (originCity: string, destCity: string, departAt: string, changes?: object) => Promise<Trip>;
  adviceOf: (traveller: TestUser, order: { id: string }) => Promise<object[]>;
  needsOf: (traveller: TestUser, read?: string[]) => Promise<string[]>;
  roundTrip: (city: string) => Promise<{ traveller: TestUser; out: Booking; rental: Rental; back: Booking }>;
}

/** A server with one carrier and one agency. */
export async function startJourneyScene(): Promise<JourneyScene> {
  const api = await startTestApi();
  const carrier = await api.staff('carrier');
  const agency = await api.staff('agency');

  const now = (): string => api.context.now();
  const at = (inDays: number, time: string): string => instantAt(plusDays(dayOf(now()), inDays), time);
  const advanceTo = (instant: string): Promise<void> => api.advance(Math.ceil(minutesBetween(now(), instant)));
  /** Six hours, at 500 MRU a seat. */
  const trip = (originCity: string, destCity: string, departAt: string, changes = {}): Promise<Trip> =>
    publishTrip(carrier, { originCity, destCity, departAt, durationMin: 360, ...changes });

  const adviceOf = async (traveller: TestUser, order: { id: string }): Promise<object[]> =>
    journeyAdvice(await journeyOf(traveller, order), now()).map(({ cause, booking, effects }) => ({
      cause,
      about: booking.id,
      effects: effects.map(({ order: { id }, kind }) => [id, kind]),
    }));
  const needsOf = async (traveller: TestUser, read: string[] = []): Promise<string[]> =>
    urgentNeeds(await traveller.call(getAgenda), now(), read).map(({ need }) => need);

  /** Out on day 3 from 07:00 to 13:00, a vehicle from 13:00 for a day, and back on day 4 at 15:00. */
  async function roundTrip(
    city: string,
  ): Promise<{ traveller: TestUser; out: Booking; rental: Rental; back: Booking }> {
    const traveller = await api.traveller();
    const out = await buy(traveller, await trip('nouakchott', city, at(3, '07:00')));
    const vehicle = await publishVehicle(agency, { city });
    const period = { start: at(3, '13:00'), end: at(4, '13:00') };
    const rental = await rentVehicle(traveller, agency, vehicle.id, {
      ...period,
      usePoints: false,
      fromOrderId: out.id,
    });
    const back = await buy(traveller, await trip(city, 'nouakchott', at(4, '15:00')), { fromOrderId: rental.id });
    return { traveller, out, rental, back };
  }

  return { api, carrier, agency, now, at, advanceTo, trip, adviceOf, needsOf, roundTrip };
}
