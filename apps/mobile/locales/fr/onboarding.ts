import type { onboarding as english } from '../en/onboarding';
import type { French } from '../en/types';

export const onboarding: French<typeof english> = {
  tagline: 'Places et véhicules, dans toute la Mauritanie',
  promise: 'Comparez les transporteurs, choisissez votre place et payez par mobile.',
  language: 'Choisissez votre langue',
  signIn: 'Se connecter',
  signInToGoOn: 'Connectez-vous pour continuer',
  lookAround: 'Découvrir sans compte',
  expired: 'Session expirée. Vos billets restent lisibles.',
  visitor: {
    welcome: 'Bienvenue',
    bookings: 'Vos billets et vos locations seront ici',
    payments: 'Vos paiements et vos reçus seront ici',
    help: 'Connectez-vous pour nous écrire',
    profile: 'Vous naviguez sans compte',
    how: 'Votre numéro de téléphone et un code reçu par SMS suffisent.',
  },
  phone: {
    title: 'Quel est votre numéro ?',
    subtitle: 'Nous vous envoyons un code par SMS. Aucun mot de passe.',
    label: 'Numéro de téléphone',
    hint: 'Numéro étranger ? Commencez par son indicatif, comme {{example}}.',
    submit: 'Recevoir le code',
  },
  code: {
    title: 'Saisissez le code',
    subtitle: 'Envoyé par SMS au {{phone}}',
    label: 'Code à 6 chiffres',
    submit: 'Se connecter',
    resend: 'Renvoyer un code',
    otherNumber: 'Changer de numéro',
    resendIn: 'Nouveau code possible dans {{time}}',
    resent: 'Un nouveau code est en route',
    demo: 'Ceci est une démo : le code est {{code}}.',
  },
  name: {
    title: 'Comment vous appelez-vous ?',
    subtitle: 'Votre nom figure sur vos billets et vos locations.',
    label: 'Nom complet',
  },
  ended: {
    account_deleted: 'Votre compte a été supprimé. Ce téléphone n’en garde plus aucune donnée.',
    signed_out: 'Ce téléphone a été déconnecté à distance, et ce qu’il conservait a été effacé.',
  },
  demo: {
    banner: 'Démo',
    open: 'Comptes et horloge',
    about:
      'Sociétés et comptes sont fictifs, et aucun argent ne circule. Un numéro de portefeuille finissant par 0 est refusé.',
    accounts: 'Comptes de démo',
    history: 'Voyageur avec un historique',
    clock: 'Avancer l’horloge',
  },
};
