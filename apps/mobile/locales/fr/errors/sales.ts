import type { salesErrors } from '@intercity/core/contract/sales/errors';

export const salesErrorTexts: Record<keyof typeof salesErrors, string> = {
  payment_in_progress: 'Un paiement est en cours. Attendez son résultat avant toute modification.',
  already_paid: 'C’est déjà payé. Vous n’avez pas été débité à nouveau.',
  not_payable: 'Cette commande n’attend pas de paiement.',
  price_changed: 'Le total a changé. Vérifiez-le, puis payez.',
  not_cancellable: 'L’annulation n’est plus possible.',
  refund_changed: 'Le remboursement a changé. Rien n’a été annulé : vérifiez le nouveau montant.',
  hold_expired: 'Le délai de paiement est écoulé et la réservation a été libérée.',
  wallet_not_offered: 'Ce portefeuille n’est pas disponible. Choisissez-en un autre.',
  refund_exceeds_payment: 'Les remboursements ne peuvent pas dépasser le montant payé.',
  not_changeable: 'Cette réservation ne peut plus être changée : c’est possible tant que l’annulation est gratuite.',
  payment_due: 'Ce changement laisse une différence à payer.',
  nothing_to_pay: 'Il n’y a rien à payer. Confirmez le changement.',
};
