import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import * as rentals from '@intercity/core/contract/rental/rentals';
import { getVehicle, listVehicleReviews, searchVehicles } from '@intercity/core/contract/rental/search';
import * as vehicles from '@intercity/core/contract/rental/vehicles';
import { periodIn } from '../../rentals';
import { USUAL_VEHICLE } from '../../vehicles';
import { example, onRecord, type Example } from '../example';
import { PHOTO } from '../scene';

const RENTER_EXAMPLES = [
  example(searchVehicles, 'anyone', async (scene) => ({
    query: { city: (await scene.vehicle()).city, ...(await periodIn(scene.traveller)) },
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

export const RENTAL_EXAMPLES: Example[] = [...RENTER_EXAMPLES, ...AGENCY_EXAMPLES];
