import type { checkout as english } from '../en/checkout';
import type { French } from '../types';

export const checkout: French<typeof english> = {
  title: 'Paiement',
  timeLeft: '{{time}} pour payer',
  pay: 'Payer {{amount}}',
  payWith: 'Payer avec',
  walletPhone: 'Numéro du portefeuille',
  anyonesWallet: 'Il peut être celui d’un proche.',
  noWallet: 'Aucun portefeuille n’est disponible pour le moment. Rien n’a été débité. Réessayez plus tard.',
  byHand:
    'Notre équipe confirme les paiements {{wallet}} à la main, ce qui peut dépasser votre délai. Si la réservation n’est plus disponible, vous êtes remboursé en entier.',
  freeUntil: 'Annulation gratuite jusqu’au {{when}}.',
  noRefund: 'À moins de 24 heures du départ, une annulation n’est pas remboursée.',
  wallet: {
    bankily: 'Bankily',
    masrvi: 'Masrvi',
    sedad: 'Sedad',
    click: 'Click',
  },
  line: {
    pickup: 'Ramassage à domicile',
    driver: 'Chauffeur : {{times}}',
    discount: 'Remise fidélité',
  },
  points: {
    use: 'Utiliser mes points',
    used: '{{points}}, dans la limite de 30 %',
    kept: 'Ils restent pour une autre fois',
  },
  passcode: {
    title: 'Obtenez un passcode dans Bankily',
    open: 'Ouvrez {{wallet}}, puis B-Pay.',
    merchant: 'Saisissez le code commerçant {{code}}.',
    amount: 'Saisissez le montant, {{amount}}.',
    copy: 'Recopiez ci-dessous le passcode reçu. Ce n’est pas votre code PIN.',
    label: 'Passcode ({{digits}} chiffres)',
  },
  page: {
    before: 'Vous confirmerez sur la page de {{wallet}}, puis reviendrez ici.',
    open: 'Ouvrir la page de {{wallet}}',
    leave: 'Payer avec un autre portefeuille',
  },
  failed: {
    refused:
      '{{wallet}} a refusé le paiement. Rien n’a été débité. Vérifiez le numéro et le solde, ou changez de portefeuille.',
    wallet_unreachable: '{{wallet}} est injoignable. Rien n’a été débité. Réessayez, ou changez de portefeuille.',
    no_answer: '{{wallet}} n’a pas répondu. L’assistance vérifie et remboursera tout montant débité.',
  },
  waiting: {
    title: 'En attente de {{wallet}}',
    safe: 'Vous pouvez fermer l’application : le paiement continue et vous le retrouverez ici.',
    late: 'Le délai est écoulé, mais nous vérifions encore votre paiement. S’il arrive, vous aurez la réservation si elle est libre, sinon un remboursement complet.',
    review: 'L’assistance vérifie ce paiement auprès du portefeuille. Ne payez pas une seconde fois.',
  },
  ended: {
    ranOut: 'Le délai de paiement est écoulé',
    closed: 'Cette réservation est close',
    nothingTaken: 'Rien n’a été débité.',
    otherSeats: 'Choisir d’autres places',
  },
  status: {
    initiated: 'En cours',
    succeeded: 'Payé',
    failed: 'Échoué',
    refunded: 'Remboursé',
    in_review: 'En vérification',
    refund_owed: 'Remboursement en cours',
    part_refunded: 'Remboursé en partie',
  },
  refund: {
    owed: '{{amount}} seront reversés sur votre portefeuille',
    paid: '{{amount}} reversés sur votre portefeuille',
    reason: {
      traveller_cancelled: 'Vous avez annulé.',
      provider_cancelled: 'La compagnie a annulé.',
      paid_too_late: 'Le paiement est arrivé trop tard pour garder la réservation.',
      paid_twice: 'La réservation était déjà payée.',
      order_changed: 'La réservation a changé depuis ce paiement.',
      support: 'Décision de l’assistance.',
    },
  },
  history: {
    none: 'Aucun paiement',
    noneHint: 'Chaque paiement et remboursement sera ici, avec son reçu.',
  },
  receipt: {
    title: 'Reçu',
    date: 'Date',
    wallet: 'Portefeuille',
    reference: 'Référence',
  },
  loyalty: {
    title: 'Fidélité',
    worth: 'Valeur : {{amount}}',
    rules:
      'Vous gagnez 1 point par 100 MRU payés, en voyage comme en location. 100 points retirent 50 MRU, jusqu’à 30 % d’une commande.',
    none: 'Votre première réservation rapportera des points',
    reason: {
      earned: 'Gagnés',
      spent: 'Utilisés',
      returned: 'Rendus',
      taken_back: 'Repris après remboursement',
      granted: 'Offerts',
    },
  },
};
