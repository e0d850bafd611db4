import { randomUUID } from 'node:crypto';
import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { payCashRefund, sellAtCounter, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { cancelTrip } from '@intercity/core/contract/transport/timetable';
import { bookingNow } from '../../real-wallets';
import { example, onRecord, type Example } from '../example';

export const BOARDING_EXAMPLES: Example[] = [
  ...onRecord('trip', ['carrier'], [getManifest]),
  ...onRecord('trip', ['carrier'], [sellAtCounter], { name: 'Cash buyer', seats: ['3A'] }),
  ...onRecord('counterSale', ['carrier'], [voidCounterSale]),
  example(payCashRefund, ['carrier'], async (scene) => {
    const { id } = await scene.counterSale();
    await scene.carrier.call(cancelTrip, { params: await scene.trip() });
    return { params: { id } };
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
