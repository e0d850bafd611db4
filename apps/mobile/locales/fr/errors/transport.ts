import type { transportErrors } from '@intercity/core/contract/transport/errors';

export const transportErrorTexts: Record<keyof typeof transportErrors, string> = {
  towns_locked: 'Des billets sont vendus ou retenus pour une ville que vous retirez. Gardez-la, ou annulez le trajet.',
  seat_in_use: 'Ce véhicule est trop petit pour les passagers. Choisissez qui rembourser.',
  trip_changed: 'Ce trajet ou ses passagers viennent de changer. Rien n’a été fait : vérifiez, puis recommencez.',
  series_too_long: 'Une série compte au plus 366 trajets à venir. Choisissez un jour plus proche.',
  cash_already_given: 'Cet argent a déjà été rendu. Ne le rendez pas une seconde fois.',
  too_many_ticket_sms:
    'Un billet peut être envoyé {{perPassenger}} fois par jour, et {{perAccount}} billets en tout. Réessayez demain, ou transmettez son code vous-même.',
  seat_taken: 'Cette place vient d’être prise. Choisissez-en une autre.',
  too_few_seats: 'L’un de ces trajets n’a plus assez de places\u00a0: rien n’a été retenu. Choisissez-en un autre.',
  sales_closed: 'Ce trajet n’est plus en vente. Choisissez un autre départ.',
  too_many_unpaid: 'Vous avez trop de réservations non payées. Payez-en ou annulez-en une d’abord.',
  unknown_seat: 'Cette place n’existe pas dans ce véhicule.',
  outside_pickup_area: 'Hors de la zone de prise en charge. Placez le repère dans la zone indiquée.',
  pickup_closed: 'Il est trop tard pour une prise en charge à domicile. Rendez-vous au point de départ.',
  unknown_stop: 'Ce trajet ne dessert plus ces villes. Relancez la recherche.',
  adult_required: 'Un bébé, ou un enfant qui voyage gratuitement, doit être accompagné d’un adulte.',
};
