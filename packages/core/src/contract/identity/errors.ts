export const identityErrors = {
  not_a_photo: [415, 'The file is not a whole JPEG, PNG or WebP photo.'],
  heic_not_supported: [415, 'HEIC photos cannot be read. Send the photo as a JPEG.'],
  photo_too_many_pixels: [422, 'The photo has more pixels than details.maxPixels.'],
  unknown_photo: [422, 'A photo is not one of your own uploads.'],
} as const;
