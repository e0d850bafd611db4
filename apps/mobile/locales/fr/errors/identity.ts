import type { identityErrors } from '@intercity/core/contract/identity/errors';

export const identityErrorTexts: Record<keyof typeof identityErrors, string> = {
  not_a_photo: 'Ce fichier n’est pas une photo lisible. Choisissez une image JPEG, PNG ou WebP.',
  heic_not_supported: 'Les photos HEIC ne sont pas lisibles. Enregistrez la photo en JPEG, puis réessayez.',
  photo_too_many_pixels: 'Cette photo dépasse 64 mégapixels. Choisissez-en une plus petite.',
  unknown_photo: 'Une photo est introuvable. Retirez-la, puis ajoutez-la de nouveau.',
};
