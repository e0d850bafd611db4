import { randomInt } from 'node:crypto';
import * as accounts from '@intercity/core/contract/identity/accounts';
import * as bookings from '@intercity/core/contract/transport/bookings';
import { getCarrier, listCarrierReviews, listTrackRecords } from '@intercity/core/contract/transport/carriers';
import type { JourneyLink } from '@intercity/core/contract/sales/journey-link';
import { getJourney } from '@intercity/core/contract/journeys/journeys';
import { listNotifications, markNotificationsRead } from '@intercity/core/contract/identity/notifications';
import { getOffers, getPartyVehicle, listReplacements } from '@intercity/core/contract/journeys/offers';
import { getOrder, setOrderPoints } from '@intercity/core/contract/sales/orders';
import { abandonPayment, getPayment, startPayment } from '@intercity/core/contract/sales/payments';
import { getVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { cancelRental, getRental, requestRental } from '@intercity/core/contract/rental/rentals';
import { createReview } from '@intercity/core/contract/sales/reviews';
import * as threads from '@intercity/core/contract/support/threads';
import { getTracking } from '@intercity/core/contract/transport/tracking';
import * as search from '@intercity/core/contract/transport/search';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { getVehicle, listVehicleReviews, searchVehicles } from '@intercity/core/contract/rental/search';
import { dayOf } from '@intercity/core/rules/time';
import { DEMO_CODE } from '../../src/demo/environment';
import { publishTrip } from '../purchases';
import { periodIn } from '../rentals';
import { example, onRecord, type Example } from './example';
import { PHOTO, type Scene } from './scene';

const newPhone = (): string => String(randomInt(48_000_000, 49_000_000));
const passengers = [{ seat: '3A', name: 'Passenger', idNumber: 'B123' }];

async function newSession({ traveller }: Scene): Promise<{ body: { refreshToken: string } }> {
  const { refreshToken } = await traveller.call(accounts.verifyCode, { body: { phone: newPhone(), code: DEMO_CODE } });
  return { body: { refreshToken } };
}

async function journeyLink(scene: Scene): Promise<JourneyLink> {
  const onward = await publishTrip(scene.carrier, { originCity: 'nouadhibou', destCity: 'atar', inMinutes: 6000 });
  return { fromOrderId: (await scene.request()).id, thenTripId: onward.id };
}

export const TRAVELLER_EXAMPLES: Example[] = [
  example(accounts.requestCode, 'anyone', () => ({ body: { phone: newPhone() } })),
  example(accounts.verifyCode, 'anyone', () => ({ body: { phone: newPhone(), code: DEMO_CODE } })),
  example(accounts.refreshSession, 'anyone', newSession),
  example(accounts.signOut, 'anyone', newSession),

  ...[search.searchTrips, search.listDayFares, search.getAlternatives, search.suggestRoutes, getPartyVehicle].map(
    (call) =>
      example(call, 'anyone', async (scene) => ({
        query: { origin: 'nouakchott', dest: 'nouadhibou', date: dayOf((await scene.trip()).departAt) },
      })),
  ),
  example(search.compareTrips, 'anyone', async (scene) => ({ query: { ids: (await scene.trip()).id } })),
  example(listTrackRecords, 'anyone', async (scene) => ({ query: { carriers: (await scene.trip()).carrierId } })),
  ...[getCarrier, listCarrierReviews].map((call) =>
    example(call, 'anyone', async (scene) => ({ params: { id: (await scene.trip()).carrierId }, query: {} })),
  ),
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
  ...onRecord('unpaidBooking', ['traveller'], [setOrderPoints], { usePoints: false }),
  ...onRecord(
    'ticket',
    ['traveller'],
    [getOrder, getJourney, getOffers, listReplacements, bookings.getBooking, bookings.cancelBooking],
  ),
  ...onRecord('ticket', ['traveller'], [bookings.namePassengers], { passengers }),
  example(getTracking, ['traveller', 'carrier'], async (scene) => ({ params: { id: (await scene.ticket()).tripId } })),

  example(startPayment, ['traveller'], async (scene) => ({
    body: {
      targetType: 'booking',
      targetId: (await scene.unpaidBooking()).id,
      wallet: 'bankily',
      walletPhone: '36123456',
      passcode: '1234',
    },
  })),
  ...onRecord('hostedPayment', ['traveller'], [getPayment, abandonPayment]),

  example(searchVehicles, 'anyone', async (scene) => ({
    query: { city: (await scene.vehicle()).city, ...(await periodIn(scene.traveller)) },
  })),
  ...onRecord('vehicle', 'anyone', [getVehicle, listVehicleReviews]),
  ...onRecord('vehiclePhoto', 'anyone', [getVehiclePhoto]),
  example(requestRental, 'anyone', async (scene) => ({
    body: {
      vehicleId: (await scene.vehicle()).id,
      withDriver: false,
      fromOrderId: (await scene.ticket()).id,
      ...(await periodIn(scene.traveller)),
    },
  })),
  ...onRecord('request', ['traveller', 'agency'], [getRental, cancelRental]),

  example(createReview, ['traveller'], async (scene) => ({
    body: { orderId: (await scene.usedTicket()).id, stars: 4 },
  })),
  example(threads.openThread, ['traveller'], async (scene) => ({
    body: { text: 'Hello', orderId: (await scene.ticket()).id },
  })),
  example(threads.openThread, ['traveller'], async (scene) => ({
    body: { text: 'Hello', paymentId: (await scene.payment()).id },
  })),
  example(threads.openThread, ['traveller'], async (scene) => ({ body: { photoId: (await scene.threadPhoto()).id } }), {
    refusal: 'unknown_photo',
  }),
  ...onRecord('thread', ['traveller'], [threads.getThread]),
  example(threads.writeToSupport, ['traveller'], async (scene) => ({
    params: { id: (await scene.thread()).id },
    body: { text: 'Hello', photoId: (await scene.threadPhoto()).id },
  })),
  example(threads.uploadThreadPhoto, 'anyone', () => ({ file: PHOTO })),
  ...onRecord('threadPhoto', ['traveller', 'agent'], [threads.getThreadPhoto]),
  example(
    markNotificationsRead,
    ['traveller'],
    async (scene) => {
      await scene.ticket();
      return {
        body: { ids: (await scene.traveller.call(listNotifications, { query: {} })).items.map(({ id }) => id) },
      };
    },
    {
      hadNoEffect: async ({ traveller }) => (await traveller.call(listNotifications, { query: {} })).unreadCount === 1,
    },
  ),
];
