import type { supportErrors } from '@intercity/core/contract/support/errors';

export const supportErrorTexts: Record<keyof typeof supportErrors, string> = {
  not_reviewable: 'Vous pourrez donner votre avis une fois le trajet fait ou le véhicule rendu.',
  already_reviewed: 'Vous avez déjà donné votre avis sur cette réservation.',
  reference_used: 'Cette référence est déjà enregistrée. Vérifiez le relevé.',
  own_money: 'C’est votre réservation ou votre portefeuille. Demandez à un autre agent.',
  unread_message: 'Un nouveau message vient d’arriver. La conversation reste ouverte.',
  refund_claimed: 'Un autre agent verse ce remboursement. Ne l’envoyez pas.',
  orders_unsettled: 'Ce compte a encore des réservations, paiements ou remboursements en cours. Réglez-les d’abord.',
};
