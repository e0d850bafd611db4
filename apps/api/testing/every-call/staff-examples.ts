import { randomUUID } from 'node:crypto';
import { getManifest, syncScans } from '@intercity/core/contract/transport/boarding';
import { payCashRefund, sellAtCounter, voidCounterSale } from '@intercity/core/contract/transport/counter';
import { completeDeletion, requestDeletion } from '@intercity/core/contract/support/deletion';
import { sendPromotion } from '@intercity/core/contract/identity/notifications';
import { uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import * as rentals from '@intercity/core/contract/rental/rentals';
import * as support from '@intercity/core/contract/support/desk';
import { answerThread, closeThread, getQueuedThread } from '@intercity/core/contract/support/threads';
import { cancelTrip, editTrip, repeatTrip, setTripStatus } from '@intercity/core/contract/transport/timetable';
import { reportPositions } from '@intercity/core/contract/transport/tracking';
import { createTrip } from '@intercity/core/contract/transport/trips';
import * as vehicles from '@intercity/core/contract/rental/vehicles';
import { dayOf, MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { publishTrip } from '../purchases';
import { bookingNow } from '../real-wallets';
import { periodIn } from '../rentals';
import { USUAL_VEHICLE } from '../vehicles';
import { example, onRecord, type Example } from './example';
import { PHOTO, ZONE } from './scene';

const promotion = { title: 'Offer', body: 'Ten per cent off.' };
const layout = { rows: 10, cols: 4, blocked: ['1A'] };

const CARRIER_EXAMPLES = [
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
  ...onRecord('trip', ['carrier'], [getManifest, cancelTrip]),
  ...onRecord('trip', ['carrier'], [editTrip], { fareMRU: 600, layout, pickupZone: ZONE }),
  ...onRecord('trip', ['carrier'], [setTripStatus], { status: 'boarding' }),
  ...onRecord('trip', ['carrier'], [sellAtCounter], { name: 'Cash buyer', seats: ['3A'] }),
  example(repeatTrip, ['carrier'], async (scene) => ({
    params: { id: (await scene.trip()).id },
    body: { weekdays: [1], until: dayOf(scene.inMinutes(12 * MINUTES_PER_DAY)) },
  })),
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
  example(reportPositions, ['carrier'], async (scene) => ({
    body: {
      tripId: (await publishTrip(scene.carrier, { inMinutes: 20 })).id,
      positions: [{ lat: 18.1, lng: -15.9, speedKmh: 60, recordedAt: scene.inMinutes(0) }],
    },
  })),
];

const AGENCY_EXAMPLES = [
  example(uploadVehiclePhoto, 'anyone', () => ({ file: PHOTO })),
  example(
    vehicles.createVehicle,
    ['agency'],
    async (scene) => ({ body: { ...USUAL_VEHICLE, photos: [(await scene.vehiclePhoto()).id] } }),
    { refusal: 'unknown_photo' },
  ),
  example(vehicles.editVehicle, ['agency'], async (scene) => ({
    params: { id: (await scene.vehicle()).id },
    body: { photos: [(await scene.vehiclePhoto()).id] },
  })),
  ...onRecord('vehicle', ['agency'], [vehicles.getFleetVehicle]),
  example(vehicles.blockVehicle, ['agency'], async (scene) => ({
    params: { id: (await scene.vehicle()).id },
    body: await periodIn(scene.agency),
  })),
  example(vehicles.unblockVehicle, ['agency'], async (scene) => {
    const params = { id: (await scene.vehicle()).id };
    const block = await scene.agency.call(vehicles.blockVehicle, { params, body: await periodIn(scene.agency) });
    return { params: { ...params, blockId: block.id } };
  }),
  ...onRecord('request', ['agency'], [rentals.acceptRental, rentals.declineRental]),
  ...onRecord('paidRental', ['agency'], [rentals.pickUpRental, rentals.assignDriver], { driverName: 'Driver' }),
  ...onRecord('activeRental', ['agency'], [rentals.returnRental]),
];

const SUPPORT_EXAMPLES = [
  example(sendPromotion, 'anyone', () => ({ body: { fr: promotion, ar: promotion, en: promotion } })),
  example(support.lookUpOrders, 'anyone', ({ traveller }) => ({ body: { q: traveller.phone } })),
  ...onRecord('thread', ['agent'], [getQueuedThread, answerThread, closeThread], { text: 'It is on its way.' }),
  ...onRecord('ticket', ['agent'], [support.getOrderFile, support.closeOrder], { reason: 'Asked by phone' }),
  ...onRecord('payment', ['agent'], [support.grantRefund], { reason: 'Delay' }),
  ...onRecord('owedRefund', ['agent'], [support.claimRefund]),
  ...onRecord('owedRefund', ['agent'], [support.payOutRefund], { reference: 'OUT-1' }),
  ...onRecord('unsettledPayment', ['agent'], [support.rejectPayment]),
  example(support.confirmPayment, ['agent'], async (scene) => ({
    params: { id: (await scene.unsettledPayment()).id },
    body: { reference: randomUUID() },
  })),
  example(completeDeletion, ['agent'], async ({ traveller }) => ({
    params: { id: (await traveller.call(requestDeletion)).id },
  })),
];

export const STAFF_EXAMPLES: Example[] = [...CARRIER_EXAMPLES, ...AGENCY_EXAMPLES, ...SUPPORT_EXAMPLES];
