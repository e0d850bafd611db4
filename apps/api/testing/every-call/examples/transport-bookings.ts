import { confirmCheckout } from '@intercity/core/contract/sales/checkouts';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import * as bookings from '@intercity/core/contract/transport/bookings';
import { confirmChange, moveSeats } from '@intercity/core/contract/transport/changes';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { bookSeats, publishTrip } from '../../purchases';
import { example, onRecord, type Example } from '../example';
import type { Scene } from '../scene';

const passengers = [{ seat: '3A', name: 'Passenger', idNumber: 'B123' }];

async function journeyLink(scene: Scene): Promise<JourneyLink> {
  const onward = await publishTrip(scene.carrier, { originCity: 'nouadhibou', destCity: 'atar', inMinutes: 6000 });
  return { fromOrderId: (await scene.request()).id, thenTripId: onward.id };
}

async function changeAtSameFare(scene: Scene): Promise<{ params: { id: string } }> {
  const [ticket, later] = [await scene.ticket(), await publishTrip(scene.carrier, { inMinutes: 6000 })];
  return { params: { id: (await bookSeats(scene.traveller, later.id, ['3A'], { replaces: ticket.id })).id } };
}

export const BOOKING_EXAMPLES: Example[] = [
  ...onRecord('trip', 'anyone', [getTrip, bookings.getSeatMap]),
  example(bookings.holdSeats, ['traveller'], async (scene) => ({
    body: {
      tripId: (await scene.trip()).id,
      seats: ['4A'],
      replaces: (await scene.ticket()).id,
      ...(await journeyLink(scene)),
    },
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
  ...onRecord('ticket', ['traveller'], [moveSeats], { moves: [{ from: '3A', to: '4A' }] }),
  example(confirmChange, ['traveller'], changeAtSameFare),
  example(confirmCheckout, ['traveller'], changeAtSameFare),
];
