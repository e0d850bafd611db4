import type { Call, RequestOf } from '@intercity/core/contract/common/call';
import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { rentAtCounter } from '@intercity/core/contract/rental/agency';
import { getHandover, getHandoverPhoto, uploadHandoverPhoto } from '@intercity/core/contract/rental/handover';
import * as rentals from '@intercity/core/contract/rental/rentals';
import { getVehicle, listVehicleReviews, searchVehicles } from '@intercity/core/contract/rental/search';
import * as vehicles from '@intercity/core/contract/rental/vehicles';
import { closeOrder } from '@intercity/core/contract/support/desk';
import { shiftPeriod } from '@intercity/core/rules/rental/rental';
import { periodIn } from '../../rentals';
import { USUAL_VEHICLE } from '../../vehicles';
import { example, onRecord, type Example } from '../example';
import { PHOTO, type Scene } from '../scene';

const RENTER_EXAMPLES = [
  example(searchVehicles, 'anyone', async (scene) => ({
    query: {
      city: (await scene.vehicle()).city,
      except: (await scene.vehicle()).id,
      ...(await periodIn(scene.traveller)),
    },
  })),
  ...onRecord('vehicle', 'anyone', [getVehicle, listVehicleReviews]),
  ...onRecord('vehiclePhoto', 'anyone', [getVehiclePhoto]),
  example(rentals.requestRental, 'anyone', async (scene) => ({
    body: {
      vehicleId: (await scene.vehicle()).id,
      withDriver: false,
      fromOrderId: (await scene.ticket()).id,
      ...(await periodIn(scene.traveller)),
    },
  })),
  ...onRecord('request', ['traveller', 'agency'], [rentals.getRental, rentals.cancelRental]),
  example(rentals.extendRental, ['traveller'], async (scene) => ({
    params: { id: (await scene.paidRental()).id },
    body: { end: shiftPeriod(await scene.request(), 1).end },
  })),
  ...onRecord('activeRental', ['traveller', 'agency', 'agent'], [getHandover]),
  example(getHandoverPhoto, ['traveller', 'agency', 'agent'], async (scene) => {
    const [{ id }, photo] = [await scene.paidRental(), await scene.agency.call(uploadHandoverPhoto, { file: PHOTO })];
    await scene.agency.call(rentals.pickUpRental, { params: { id }, body: { photos: [photo.id] } });
    return { params: { id, photoId: photo.id } };
  }),
];

async function walkIn(scene: Scene): Promise<RequestOf<typeof rentAtCounter>> {
  return {
    body: { vehicleId: (await scene.vehicle()).id, end: scene.inMinutes(600), withDriver: false, name: 'Walk-in' },
  };
}

function handover(call: Call, record: 'paidRental' | 'activeRental'): Example {
  return {
    call,
    owners: ['agency'],
    request: async (scene) => ({
      params: { id: (await scene[record]()).id },
      body: { odometerKm: 100, fuelEighths: 8, note: 'Clean', photos: [(await scene.vehiclePhoto()).id] },
    }),
  };
}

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
  ...onRecord('paidRental', ['agency'], [rentals.assignDriver], { driverName: 'Driver', driverPhone: '36123456' }),
  handover(rentals.pickUpRental, 'paidRental'),
  handover(rentals.returnRental, 'activeRental'),
  ...onRecord('activeRental', ['agency'], [rentals.undoPickUp]),
  example(uploadHandoverPhoto, 'anyone', () => ({ file: PHOTO })),
  example(vehicles.editUsualTerms, 'anyone', () => ({ body: { terms: { kmPerDay: 200, offRoad: true } } })),
  example(vehicles.getFleetCalendar, 'anyone', (scene) => ({ query: { from: scene.inMinutes(0).slice(0, 10) } })),
  example(rentAtCounter, ['agency'], walkIn),
  example(rentals.markNoShow, ['agency'], async (scene) => ({
    params: { id: (await scene.agency.call(rentAtCounter, await walkIn(scene))).id },
  })),
  example(rentals.recordCashBack, ['agency'], async (scene) => {
    const params = { id: (await scene.agency.call(rentAtCounter, await walkIn(scene))).id };
    await scene.agent.call(closeOrder, { params, body: { reason: 'The vehicle would not start' } });
    return { params };
  }),
];

export const RENTAL_EXAMPLES: Example[] = [...RENTER_EXAMPLES, ...AGENCY_EXAMPLES];
