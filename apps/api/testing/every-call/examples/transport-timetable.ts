import {
  cancelTrip,
  delayTrip,
  editTrip,
  getCarrierTrip,
  previewTripEdit,
  repeatTrip,
  setTripStatus,
} from '@intercity/core/contract/transport/timetable';
import { createTrip } from '@intercity/core/contract/transport/trips';
import { dayOf, MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { example, onRecord, type Example } from '../example';
import { ZONE } from '../scene';

const layout = { rows: 10, cols: 4, blocked: ['1A'] };

export const TIMETABLE_EXAMPLES: Example[] = [
  example(createTrip, 'anyone', (scene) => ({
    body: {
      originCity: 'nouakchott',
      destCity: 'atar',
      departAt: scene.inMinutes(600),
      durationMin: 300,
      fareMRU: 700,
      layout,
      pickupZone: ZONE,
    },
  })),
  ...onRecord('trip', ['carrier'], [getCarrierTrip]),
  ...onRecord('trip', ['carrier'], [cancelTrip]),
  ...onRecord('trip', ['carrier'], [delayTrip], { minutes: 30, reason: 'breakdown', expectedMinutes: 0 }),
  ...[previewTripEdit, editTrip].map((call) =>
    example(call, ['carrier'], async (scene) => {
      const { id: bookingId, tripId, seats } = await scene.ticket();
      const refund = seats.map((seat) => ({ bookingId, seat }));
      return { params: { id: tripId }, body: { following: true, fareMRU: 600, layout, pickupZone: ZONE, refund } };
    }),
  ),
  ...onRecord('trip', ['carrier'], [setTripStatus], { status: 'boarding' }),
  example(repeatTrip, ['carrier'], async (scene) => ({
    params: { id: (await scene.trip()).id },
    body: { weekdays: [1], until: dayOf(scene.inMinutes(12 * MINUTES_PER_DAY)) },
  })),
];
