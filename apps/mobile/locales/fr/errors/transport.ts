import type { transportErrors } from '@intercity/core/contract/transport/errors';

export const transportErrorTexts: Record<keyof typeof transportErrors, string> = {
  towns_locked: 'Les villes ne changent plus une fois des places vendues. Annulez ce trajet et créez-en un autre.',
  seat_in_use: 'Le plan doit garder les places vendues ou retenues : {{seats}}.',
  seat_taken: 'Cette place vient d’être prise. Choisissez-en une autre.',
  sales_closed: 'Ce trajet n’est plus en vente. Choisissez un autre départ.',
  too_many_unpaid: 'Vous avez trop de réservations non payées. Payez-en ou annulez-en une d’abord.',
  unknown_seat: 'Cette place n’existe pas dans ce véhicule.',
  outside_pickup_area: 'Hors de la zone de ramassage. Placez le repère dans la zone indiquée.',
  pickup_closed: 'Il est trop tard pour une prise en charge à domicile. Rendez-vous au point de départ.',
  unknown_stop: 'Ce trajet ne dessert plus ces villes. Relancez la recherche.',
  adult_required: 'Un bébé, ou un enfant qui voyage gratuitement, doit être accompagné d’un adulte.',
};
