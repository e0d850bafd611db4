import * as z from 'zod';
import { defineCall } from '../common/call';
import { byId, choiceInput, id } from '../common/fields';

/** `small` is for lists, and always under 25 KB. */
export const PHOTO_SIZES = ['large', 'small'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
/** The longest side of a large photo, in pixels. */
export const LARGE_PHOTO_EDGE = 2048;
export const PHOTO_MEDIA_TYPE = 'image/webp';

export const photoQuery = z.object({ size: choiceInput(PHOTO_SIZES).default('large') });
export const storedPhoto = z.object({ id });

export const uploadVehiclePhoto = defineCall({
  summary: "Upload a public photo for the agency's vehicles: JPEG, PNG or WebP, up to 15 MB",
  method: 'POST',
  path: '/photos',
  access: ['agency_staff'],
  upload: 'photo',
  response: storedPhoto,
  status: 201,
});

export const getVehiclePhoto = defineCall({
  summary: "A vehicle's photo, which never changes",
  method: 'GET',
  path: '/photos/:id',
  access: 'public',
  params: byId,
  query: photoQuery,
  response: z.file(),
  mediaType: PHOTO_MEDIA_TYPE,
});
