import * as z from 'zod';
import { defineCall } from '../common/call';
import { amount, byId, id, idInput, instant, paragraphInput, wholeNumberInput } from '../common/fields';
import { PHOTO_MEDIA_TYPE, photoQuery, storedPhoto } from '../identity';

export const MAX_HANDOVER_PHOTOS = 8;

/** The state of the vehicle as it changed hands. */
const reading = z.object({
  at: instant,
  odometerKm: z.int().nullable(),
  fuelEighths: z.int().nullable(),
  /** Ids for `GET /rentals/:id/photos/:photoId`. */
  photos: z.array(id),
  note: z.string(),
});
export type Reading = z.output<typeof reading>;

export const readingFields = z.object({
  odometerKm: wholeNumberInput(0, 9_999_999).optional(),
  fuelEighths: wholeNumberInput(0, 8).optional(),
  photos: z
    .array(idInput)
    .max(MAX_HANDOVER_PHOTOS)
    .transform((ids) => [...new Set(ids)])
    .optional(),
  note: paragraphInput(1000).optional(),
});
export type ReadingFields = z.output<typeof readingFields>;

const extra = z.object({
  kind: z.enum(['km', 'fuel', 'late']),
  /** Kilometres, eighths of a tank or hours. */
  quantity: z.int(),
  /** Both are null where the terms state no price. */
  unitMRU: amount.nullable(),
  amountMRU: amount.nullable(),
});
export type Extra = z.output<typeof extra>;

export const handover = z.object({
  /** The vehicle is out while it has a pick-up and no return, whatever the rental's status. */
  pickedUp: reading.nullable(),
  returned: reading.nullable(),
  extras: z.array(extra),
  /** Known from the return on. It is settled at the agency, and no part of the total. */
  extrasMRU: amount.nullable(),
});
export type Handover = z.output<typeof handover>;

export const getHandover = defineCall({
  summary: 'A rental’s pick-up and return, for its renter, its agency and support',
  method: 'GET',
  path: '/rentals/:id/handover',
  access: 'signed_in',
  level: 'clerk',
  params: byId,
  response: handover,
});

export const uploadHandoverPhoto = defineCall({
  summary: 'Upload a private photo for a pick-up or a return: JPEG, PNG or WebP, up to 15 MB',
  method: 'POST',
  path: '/agency/handover-photos',
  access: ['agency_staff'],
  level: 'clerk',
  upload: 'photo',
  response: storedPhoto,
  status: 201,
});

export const getHandoverPhoto = defineCall({
  summary: 'A photo of a pick-up or a return, for the renter, the agency and support',
  method: 'GET',
  path: '/rentals/:id/photos/:photoId',
  access: 'signed_in',
  level: 'clerk',
  params: byId.extend({ photoId: idInput }),
  query: photoQuery,
  response: z.file(),
  mediaType: PHOTO_MEDIA_TYPE,
});
