import type { profile as english } from '../en/profile';
import type { French } from '../en/types';

export const profile: French<typeof english> = {
  language: 'Langue',
  editName: 'Modifier mon nom',
  loyalty: 'Historique de fidélité',
  signOut: {
    action: 'Se déconnecter',
    message:
      'Vos billets seront retirés de ce téléphone. Pour les retrouver, il faudra vous reconnecter, avec du réseau.',
  },
  alerts: {
    trip: 'Trajets',
    tripHint: 'Billets et rappels. Un trajet annulé ou déplacé est toujours annoncé.',
    rental: 'Locations',
    rentalHint: 'Réponses, retrait et retour',
    promo: 'Promotions',
    promoHint: 'Des offres, de temps en temps',
  },
  inbox: {
    bell: 'Notifications, non lues : {{unread}}',
    unread: 'Nouveau',
    readAll: 'Tout marquer comme lu',
    none: 'Aucune notification',
    noneHint: 'Les nouvelles de vos trajets, locations et remboursements seront ici.',
    reminder: 'Votre départ est à {{time}}',
  },
  privacy: {
    title: 'Vos données',
    hint: 'Ce que nous gardons, et la suppression du compte',
    account: 'Numéro et nom',
    accountWhy: 'Pour vous connecter, et pour que le transporteur ou l’agence que vous choisissez puisse vous joindre.',
    passengers: 'Noms et pièces d’identité des passagers',
    passengersWhy:
      'Facultatifs. Le transporteur les met sur la liste des postes de contrôle. Les numéros sont chiffrés.',
    payments: 'Paiements et numéros de portefeuille',
    paymentsWhy:
      'Pour les reçus et les remboursements. Les numéros sont chiffrés, et les codes secrets ne sont jamais gardés.',
    location: 'Position',
    locationWhy:
      'Seulement le repère que vous placez pour une prise en charge, que voit le transporteur. Le suivi en direct suit le car, pas vous.',
    messages: 'Messages, photos et avis',
    messagesWhy: 'Vos messages et photos ne sont vus que par vous et l’assistance. Les avis sont publics.',
    crashes: 'Rapports de panne',
    crashesWhy:
      'Si l’application plante, un rapport peut partir chez Bugsnag, avec l’identifiant du compte et le modèle du téléphone, jamais votre numéro ni votre portefeuille.',
  },
  deletion: {
    action: 'Supprimer mon compte',
    what: 'Sous 30 jours, nous effaçons votre nom, vos numéros, pièces d’identité, repères, messages et photos. Vos points sont perdus. Les paiements et les étoiles restent, sans votre nom.',
    orders:
      'Les réservations en cours sont d’abord menées à leur terme. Celles qui n’ont pas commencé au 30e jour sont annulées et remboursées.',
    confirm: 'Demander la suppression',
    pending: 'Votre compte sera supprimé au plus tard le {{date}}.',
    withdraw: 'Garder mon compte',
  },
  phones: {
    title: 'Appareils connectés',
    hint: 'Déconnecter un téléphone perdu',
    subtitle: 'Un appareil perdu ? Touchez-le pour le déconnecter.',
    current: 'Cet appareil',
    unnamed: 'Téléphone ou navigateur',
    lastUsed: 'Utilisé le {{when}}',
    signOut: 'Déconnecter cet appareil',
    signOutHint:
      'Connecté le {{date}}. Il perd l’accès aussitôt, et efface vos billets et vos données dès qu’il ouvre l’application avec du réseau.',
    lostNumber:
      'Si la carte SIM est perdue aussi, faites-la bloquer par votre opérateur. L’assistance peut transférer votre compte vers un nouveau numéro.',
  },
  move: {
    title: 'Changement de numéro',
    hint: 'Transférer un compte vers une nouvelle carte SIM',
    check:
      'Assurez-vous d’abord que c’est le titulaire : appelez l’ancien numéro, et demandez son dernier trajet et le portefeuille qui l’a payé.',
    phone: 'Ancien numéro',
    newPhone: 'Nouveau numéro',
    effects:
      'Les billets, les points et la place dans une équipe suivent le compte. Tous ses appareils sont déconnectés. Un compte sans commande au nouveau numéro est effacé, avec ses messages.',
    confirm: 'Transférer le compte',
    done: 'Le compte se connecte désormais avec le {{phone}}.',
  },
};
