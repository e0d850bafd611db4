import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import * as bookings from '@intercity/core/contract/transport/bookings';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { publishTrip } from '../../purchases';
import { example, onRecord, type Example } from '../example';
import type { Scene } from '../scene';

const passengers = [{ seat: '3A', name: 'Passenger', idNumber: 'B123' }];

async function journeyLink(scene: Scene): Promise<JourneyLink> {
  const onward = await publishTrip(scene.carrier, { originCity: 'nouadhibou', destCity: 'atar', inMinutes: 6000 });
  return { fromOrderId: (await scene.request()).id, thenTripId: onward.id };
}

export const BOOKING_EXAMPLES: Example[] = [
  ...onRecord('trip', 'anyone', [getTrip, bookings.getSeatMap]),
  example(bookings.holdSeats, 'anyone', async (scene) => ({
    body: { tripId: (await scene.trip()).id, seats: ['3A'], ...(await journeyLink(scene)) },
  })),
  example(bookings.priceBooking, ['traveller'], async (scene) => ({
    body: {
      bookingId: (await scene.unpaidBooking()).id,
      passengers,
      pickupPoint: { lat: 18.1, lng: -15.9 },
      ...(await journeyLink(scene)),
    },
  })),
  ...onRecord('ticket', ['traveller'], [bookings.getBooking, bookings.cancelBooking]),
  ...onRecord('ticket', ['traveller'], [bookings.namePassengers], { passengers }),
];
