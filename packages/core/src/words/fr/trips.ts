import type { tripWords as english } from '../en/trips';
import type { French } from '../types';

export const tripWords: French<typeof english> = {
  fromFare: 'dès {{fare}}',
  trips_one: '{{count}} trajet',
  trips_other: '{{count}} trajets',
  badges: {
    cheapest: 'Le moins cher',
    fastest: 'Le plus rapide',
    bestRated: 'Le mieux noté',
  },
  vehicles: {
    coach: 'Autocar',
    minibus: 'Minibus',
  },
  features: {
    air_conditioning: 'Climatisation',
    usb: 'Prises USB',
    luggage: 'Bagages inclus',
    pickup: 'Prise en charge à domicile',
  },
  trip: {
    daysLater_one: 'le lendemain',
    daysLater_other: '{{count}} jours plus tard',
    seatsLeft_one: '{{count}} place libre',
    seatsLeft_other: '{{count}} places libres',
    fewSeats_one: 'Dernière place',
    fewSeats_other: 'Plus que {{count}} places',
    noRoom_one: 'Pas de place pour {{pax}}\u00a0: il en reste {{count}}',
    noRoom_other: 'Pas de place pour {{pax}}\u00a0: il en reste {{count}}',
    full: 'Complet',
    free: 'Gratuit',
    perSeat: 'par place',
    pickup: 'À domicile {{fee}}',
    freePickup: 'À domicile gratuit',
    luggage: 'Bagages {{kg}} kg',
    direct: 'Sans arrêt',
    late: 'Retard de {{duration}}, prévu à {{time}}',
    stops_one: '{{count}} arrêt',
    stops_other: '{{count}} arrêts',
  },
  none: {
    day: 'Aucun trajet direct en vente ce jour-là',
    full: 'Plus de place ce jour-là pour {{passengers}}',
    today: 'Plus de départ direct aujourd’hui',
    direct: 'Aucun trajet direct entre ces deux villes',
    route: 'Aucun trajet en vente entre ces deux villes',
    routeHint: 'Essayez une grande ville voisine, ou louez un véhicule.',
    nearestDays: 'Jours les plus proches avec des places',
  },
};
