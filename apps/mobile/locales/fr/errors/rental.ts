import type { rentalErrors } from '@intercity/core/contract/rental/errors';

export const rentalErrorTexts: Record<keyof typeof rentalErrors, string> = {
  too_many_open_rentals:
    'Vous avez déjà 3 demandes de location en attente. Payez-en ou annulez-en une dans Mes réservations, puis réessayez.',
  rental_ends_before_start: 'Le retour doit avoir lieu après le départ.',
  rental_starts_too_soon: 'La location doit commencer dans 2 heures au plus tôt.',
  rental_too_long: 'Une location dure 90 jours au plus.',
  driver_not_offered: 'Ce véhicule ne se loue pas avec chauffeur.',
  driver_required: 'Ce véhicule ne se loue qu’avec chauffeur.',
  rental_without_driver: 'Cette location a été prise sans chauffeur.',
  vehicle_unavailable: 'Ce véhicule est indisponible sur une partie de cette période. Choisissez d’autres dates.',
  vehicle_has_rentals: 'Ce véhicule a des locations à venir : sa ville ne peut pas encore changer.',
};
