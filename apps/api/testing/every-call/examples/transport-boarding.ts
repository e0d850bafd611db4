import { randomUUID } from 'node:crypto';
import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import {
  claimSeat,
  getCounterSale,
  listSeatClaims,
  listTripSales,
  payCashRefund,
  releaseSeatClaim,
  sellAtCounter,
  textTicket,
  voidCounterSale,
} from '@intercity/core/contract/transport/counter';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { bookingNow } from '../../real-wallets';
import { example, onRecord, type Example } from '../example';

export const BOARDING_EXAMPLES: Example[] = [
  ...onRecord('trip', ['carrier'], [getManifest, listTripSales, listSeatClaims]),
  ...onRecord('trip', ['carrier'], [claimSeat], { seat: '3A' }),
  example(releaseSeatClaim, ['carrier'], async (scene) => ({ params: { id: (await scene.trip()).id, seat: '3A' } })),
  ...onRecord('ticket', ['traveller'], [textTicket], { seat: '3A', phone: '36123456' }),
  ...onRecord('trip', ['carrier'], [sellAtCounter], { name: 'Cash buyer', seats: ['3A'] }),
  ...onRecord('counterSale', ['carrier'], [getCounterSale]),
  ...onRecord('counterSale', ['carrier'], [voidCounterSale], {}),
  example(payCashRefund, ['carrier'], async (scene) => {
    const { id } = await scene.counterSale();
    await scene.carrier.call(cancelTrip, { params: await scene.trip() });
    return { params: { id }, body: {} };
  }),
  example(
    syncScans,
    ['carrier'],
    async (scene) => {
      const { tripId, code } = await scene.ticket();
      return { body: { scans: [{ id: randomUUID(), tripId, code: String(code), scannedAt: scene.inMinutes(0) }] } };
    },
    { hadNoEffect: async (scene) => (await bookingNow(scene.traveller, await scene.ticket())).status === 'confirmed' },
  ),
];
