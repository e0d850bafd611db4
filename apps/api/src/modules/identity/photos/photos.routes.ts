import { getVehiclePhoto, uploadVehiclePhoto } from '@intercity/core/contract/identity/photos';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { eraseUserPhotos, readPublicPhoto, removeUnusedPhotos, storePhoto } from './photos.service';

export const photosModule: Module = {
  routes: [
    route(uploadVehiclePhoto, async (context, { caller, file }) => ({
      id: await storePhoto(context, { agencyId: caller.orgId }, file),
    })),
    route(getVehiclePhoto, (context, { params, query }) => readPublicPhoto(context, params.id, query.size)),
  ],
  dueWork: [removeUnusedPhotos],
  eraseUser: eraseUserPhotos,
};
