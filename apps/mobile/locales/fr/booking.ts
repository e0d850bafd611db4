import type { booking as english } from '../en/booking';
import type { French } from '../types';

export const booking: French<typeof english> = {
  pickSeat: 'Choisissez votre place',
  perSeat: '{{fare}} la place',
  heldFor: 'Gardé encore {{time}}',
  lapsed: 'Le délai est écoulé : vos places sont de nouveau en vente.',
  retake: 'Reprendre {{seats}}',
  tooMany: 'Une réservation compte {{most}} places au plus.',
  together_one: 'Choisir la meilleure place',
  together_other: 'Choisir {{count}} places ensemble',
  seatsLeft_one: 'Il reste {{count}} place sur ce trajet.',
  seatsLeft_other: 'Il ne reste que {{count}} places sur ce trajet.',
  driver: 'Chauffeur',
  door: 'Porte',
  seatLabel: 'Place {{code}}, {{place}}, {{state}}',
  notASeat: 'Case {{code}}, sans siège',
  place: {
    window: 'fenêtre',
    aisle: 'couloir',
    middle: 'milieu',
  },
  seat: {
    free: 'Libre',
    chosen: 'Choisie',
    held: 'En attente',
    taken: 'Occupée',
    owned: 'Votre billet',
  },
  foreign: {
    title: 'Le paiement demande un portefeuille mauritanien',
    message:
      'Celui d’un ami ou de votre hôtel convient. Sinon, achetez en espèces au bureau du transporteur : {{office}}.',
  },
  passengers: {
    title: 'Noms des passagers',
    optional: 'Facultatif, pour les contrôles',
    why: 'Le chauffeur remet une liste à chaque poste de contrôle. Vous pouvez la remplir jusqu’au départ.',
    seat: 'Place {{code}}',
    name: 'Nom complet',
    idNumber: 'NNI ou numéro de passeport',
  },
  pickup: {
    title: 'Ramassage à domicile',
    offer: 'Ajouter pour {{fee}}',
    added: 'À votre repère',
    hint: 'Touchez la carte, dans la zone verte.',
    map: 'Carte de la zone de ramassage',
    locate: 'Utiliser ma position',
    note: 'Point de repère pour le chauffeur',
    noteExample: 'Porte bleue, derrière la mosquée',
    districts: 'Ou partez d’un quartier',
    confirm: 'Me prendre ici · {{fee}}',
    remove: 'Retirer le ramassage',
    none: 'Ce trajet ne propose pas de ramassage.',
  },
  map: {
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
  },
};
