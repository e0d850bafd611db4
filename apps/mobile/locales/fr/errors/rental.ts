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
  pickup_too_early: 'La remise n’est possible que 24 heures avant le début de la location.',
  pickup_too_late: 'Cette location est terminée : le véhicule ne peut plus être remis.',
  vehicle_still_out: 'Un autre client a ce véhicule. Enregistrez d’abord son retour.',
  vehicle_promised: 'Une autre location prend ce véhicule avant le début de celle-ci.',
  no_show_too_early: 'La location n’a pas commencé : le client peut encore venir.',
  not_extendable: 'Seule une location payée et non terminée peut être prolongée.',
  extension_not_later: 'Choisissez un retour plus tardif que celui qui est prévu.',
  extension_waiting: 'Une prolongation est déjà en attente. Payez-la ou annulez-la d’abord.',
};
