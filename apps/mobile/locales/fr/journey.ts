import type { journey as english } from '../en/journey';
import type { French } from '../types';

export const journey: French<typeof english> = {
  "title": "Votre voyage",
  "short": "Voyage",
  "named": "Voyage {{towns}}",
  "arrow": "→",
  "steps_one": "{{count}} étape",
  "steps_other": "{{count}} étapes",
  "timeline": "Étape par étape",
  "total": "Total du voyage",
  "toPay": "dont {{amount}} à payer",
  "afterRefund": "après remboursement de {{amount}}",
  "refund": "Remboursement : {{amount}}",
  "wait": "{{duration}} à {{town}}",
  "moved": "Horaire modifié",
  "movedFrom": "Initialement {{when}}",
  "withDriver": "Avec chauffeur",
  "selfDrive": "Sans chauffeur",
  "rentalTimes": "De {{time}} au {{until}}",
  "track": "Suivre",
  "empty": "Rien n’est réservé pour ce voyage",
  "effect": {
    "stranded": "Plus de trajet pour y arriver",
    "missed": "Vous arriveriez trop tard",
    "overrun": "Finit trop tard pour le départ"
  },
  "nextLeg": {
    "action": "Réserver le second billet",
    "unbooked": "Pas encore réservé",
    "offSale": "Plus en vente : choisissez-en un autre",
    "notCounted": "hors second billet"
  },
  "advice": {
    "cancelled": "{{route}} est annulé",
    "moved": "{{route}} change d’horaire",
    "replaced": "{{route}} ne s’accorde pas avec la suite",
    "why": {
      "cancelled": "{{carrier}} a annulé le départ du {{when}}. Votre remboursement est de {{amount}} ; le reçu en indique l’état.",
      "moved": "{{carrier}} part désormais le {{when}}, au lieu du {{was}}. Votre billet reste valable.",
      "replaced": "Votre nouveau trajet avec {{carrier}} part le {{when}}."
    },
    "affects_one": "Cela touche {{count}} autre réservation",
    "affects_other": "Cela touche {{count}} autres réservations",
    "effect": {
      "stranded": "{{name}}, {{when}}",
      "missed": "{{name}}, {{when}} : vous arriveriez trop tard",
      "overrun": "{{name}}, jusqu’au {{when}} : trop tard pour ce départ"
    },
    "restHolds": "Vos autres réservations ne sont pas touchées.",
    "twoTickets": "Vous avez une autre réservation sur ce trajet. Annulez celle-ci si elle ne vous sert plus.",
    "open": "Voir mes options",
    "alternatives": "Prendre un autre départ",
    "fits": "Compatible avec la suite du voyage",
    "clashes": "En conflit avec {{names}}"
  },
  "rest": {
    "title": "Ou annuler le reste",
    "free": "Annulation gratuite jusqu’au {{when}}",
    "late": "Délai gratuit dépassé : les {{amount}} payés ne sont pas remboursés",
    "unpaid": "Non payée : sans frais",
    "total": "Vous récupéreriez",
    "action_one": "Annuler cette réservation",
    "action_other": "Annuler ces {{count}} réservations",
    "warning": "C’est définitif. Les remboursements vont aux portefeuilles qui ont payé.",
    "done": "Le reste du voyage est annulé."
  },
  "offers": {
    "vehicles": "Un véhicule à {{town}}",
    "freeFrom": "Libres du {{start}} au {{end}}",
    "free_one": "{{count}} disponible",
    "free_other": "{{count}} disponibles",
    "fromPerDay": "dès {{amount}}/jour",
    "getThere": "L’aller : {{route}}",
    "comeBack": "Le retour : {{route}}",
    "noTrip": "Aucun trajet direct n’a de place à ces dates.",
    "allTrips": "Autres jours et départs"
  },
  "party": {
    "title": "Des places, ou un véhicule pour vous ?",
    "oneWay": "aller simple",
    "perDay": "par jour",
    "perPerson": "{{amount}} par personne",
    "noSeats": "Aucune",
    "covers": "Ce prix couvre le véhicule et son chauffeur pendant 24 h à partir du {{start}}, départ et retour à {{town}}. Un trajet plus long demande plus de jours. Carburant et caution non compris.",
    "open": "Voir ce véhicule"
  },
  "list": {
    "title": "Mes réservations",
    "upcoming": "À venir",
    "past": "Passées",
    "kind": {
      "all": "Tout",
      "booking": "Trajets",
      "rental": "Locations"
    },
    "again": "Réserver à nouveau",
    "none": {
      "upcoming": "Rien à venir",
      "past": "Rien pour l’instant",
      "hint": "Vos billets et vos locations se retrouvent ici, même sans réseau."
    },
    "find": {
      "booking": "Chercher un trajet",
      "rental": "Chercher un véhicule"
    }
  }
};
