import type { bookingErrors } from '@intercity/core/contract/errors/booking';

export const bookingErrorTexts: Record<keyof typeof bookingErrors, string> = {
  seat_taken: 'Cette place vient d’être prise. Choisissez-en une autre.',
  sales_closed: 'Ce trajet n’est plus en vente. Choisissez un autre départ.',
  too_many_unpaid: 'Vous avez trop de réservations non payées. Payez-en ou annulez-en une d’abord.',
  payment_in_progress: 'Un paiement est en cours. Attendez son résultat avant toute modification.',
  already_paid: 'C’est déjà payé. Vous n’avez pas été débité à nouveau.',
  not_payable: 'Cette commande n’attend pas de paiement. Rien n’a été débité.',
  price_changed: 'Le total a changé. Rien n’a été débité : vérifiez-le, puis réessayez.',
  not_cancellable: 'L’annulation n’est plus possible.',
  refund_changed: 'Le remboursement a changé. Rien n’a été annulé : vérifiez le nouveau montant.',
  hold_expired: 'Le délai de paiement est écoulé et la réservation a été libérée.',
  unknown_seat: 'Cette place n’existe pas dans ce véhicule.',
  outside_pickup_area: 'Hors de la zone de ramassage. Placez le repère dans la zone indiquée.',
  wallet_not_offered: 'Ce portefeuille n’est pas disponible. Choisissez-en un autre.',
  refund_exceeds_payment: 'Les remboursements ne peuvent pas dépasser le montant payé.',
};
