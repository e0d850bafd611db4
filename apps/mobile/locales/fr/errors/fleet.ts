import type { fleetErrors } from '@intercity/core/contract/errors/fleet';

export const fleetErrorTexts: Record<keyof typeof fleetErrors, string> = {
  vehicle_unavailable: 'Ce véhicule est indisponible sur une partie de cette période. Choisissez d’autres dates.',
  vehicle_has_rentals: 'Ce véhicule a des locations à venir : sa ville ne peut pas encore changer.',
  not_a_photo: 'Ce fichier n’est pas une photo lisible. Choisissez une image JPEG, PNG ou WebP.',
  heic_not_supported: 'Les photos HEIC ne sont pas lisibles. Enregistrez la photo en JPEG, puis réessayez.',
  photo_too_many_pixels: 'Cette photo dépasse 64 mégapixels. Choisissez-en une plus petite.',
  unknown_photo: 'Une photo est introuvable. Retirez-la, puis ajoutez-la de nouveau.',
};
