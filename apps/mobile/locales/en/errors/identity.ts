import type { identityErrors } from '@intercity/core/contract/identity/errors';

export const identityErrorTexts: Record<keyof typeof identityErrors, string> = {
  not_a_photo: 'This file is not a readable photo. Choose a JPEG, PNG or WebP picture.',
  heic_not_supported: 'HEIC photos cannot be read. Save the photo as a JPEG and try again.',
  photo_too_many_pixels: 'This photo has more than 64 megapixels. Choose a smaller one.',
  unknown_photo: 'A photo was not found. Remove it and add it again.',
};
