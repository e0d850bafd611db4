import type { company as english } from '../en/company';
import type { French } from '../types';

export const company: French<typeof english> = {
  levels: {
    driver: 'Chauffeur',
    clerk: 'Guichetier',
    manager: 'Gérant',
  },
  duties: {
    carrier: {
      driver: 'Scanne les billets, conduit et voit la liste des passagers',
      clerk: 'En plus : vend, annule des ventes et annonce les retards',
      manager: 'En plus : gère les trajets, les prix et l’équipe, et voit les recettes',
    },
    agency: {
      driver: 'Voit les départs et les retours du jour',
      clerk: 'En plus : répond aux demandes et remet les véhicules',
      manager: 'En plus : gère les véhicules, les prix et l’équipe, et voit les recettes',
    },
  },
  desk: {
    choose: 'Choisissez dans la liste',
    chooseHint: 'Le détail s’ouvre ici.',
    travel: 'Espace voyageur',
  },
  suspended: {
    title: 'Les ventes sont suspendues',
    message: 'Ce qui est déjà vendu reste valable. Écrivez à l’assistance pour en savoir plus.',
  },
  staff: {
    title: 'Équipe',
    you: '{{name}} (vous)',
    unnamed: 'Pas encore de nom',
    level: 'Niveau',
    invite: 'Inviter quelqu’un',
    phone: 'Son numéro de portable',
    phoneHint: 'La personne reçoit un SMS et a 7 jours pour accepter dans l’application.',
    send: 'Envoyer l’invitation',
    invitations: 'En attente de réponse',
    noInvitations: 'Aucune invitation en attente. Invitez chaque guichetier et chauffeur avec son propre numéro.',
    until: '{{level}} · jusqu’au {{day}}',
    withdraw: 'Retirer l’invitation',
    withdrawHint: 'Ce numéro ne pourra plus rejoindre l’équipe.',
    remove: 'Retirer de l’équipe',
    removeHint: 'Cette personne perd son accès aussitôt et garde son compte voyageur. Ses ventes restent enregistrées.',
  },
  invitation: {
    title: '{{company}} vous invite dans son équipe',
    as: 'Niveau : {{level}}',
    accept: 'Accepter',
    decline: 'Refuser',
  },
  leave: {
    action: 'Quitter l’équipe',
    message: 'Vous gardez votre compte voyageur. Pour revenir, il faudra une nouvelle invitation.',
  },
  details: {
    title: 'Société',
    subtitle: 'Telle que les voyageurs la voient',
    edit: 'Noms et téléphone',
    name: 'Nom en lettres latines',
    nameAr: 'Nom en arabe',
    arabicHint: 'Facultatif. Affiché à ceux qui utilisent l’application en arabe.',
    noArabicName: 'Pas encore de nom en arabe',
    phone: 'Numéro que les voyageurs appellent',
    logo: 'Logo',
    logoHint: 'Une image carrée sur fond uni convient le mieux. Sans logo, vos initiales sont affichées.',
  },
  offices: {
    title: 'Bureaux',
    none: 'Ajoutez un bureau pour que les voyageurs sachent où vous trouver.',
    add: 'Ajouter un bureau',
    edit: 'Modifier le bureau',
    remove: 'Retirer ce bureau',
    town: 'Ville',
    address: 'Adresse en lettres latines',
    addressAr: 'Adresse en arabe',
  },
};
