import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/photos';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { eraseUserPhotos, readPublicPhoto, storePhoto } from './photos.service';

export const photosArea: Area = {
  routes: [
    route(uploadVehiclePhoto, async (context, { caller, file }) => ({
      id: await storePhoto(context, { agencyId: caller.orgId }, file),
    })),
    route(getVehiclePhoto, (context, { params, query }) => readPublicPhoto(context, params.id, query.size)),
  ],
  eraseUser: eraseUserPhotos,
};
