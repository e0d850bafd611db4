import type { commonErrors } from '@intercity/core/contract/common/errors';

export const commonErrorTexts: Record<keyof typeof commonErrors | 'network', string> = {
  network: 'Le serveur ne répond pas. Vérifiez votre connexion et réessayez.',
  invalid_input: 'Certaines informations sont incorrectes. Vérifiez-les et réessayez.',
  malformed_request: 'La demande est illisible. Réessayez.',
  unauthenticated: 'Connectez-vous pour continuer.',
  wrong_code: 'Ce code est faux ou expiré. Vérifiez-le ou demandez-en un autre.',
  session_ended: 'Votre session a pris fin. Reconnectez-vous : vos billets sont conservés.',
  forbidden: 'Votre compte ne permet pas cette action.',
  https_required: 'Ce serveur n’accepte que les connexions sécurisées (HTTPS).',
  not_found: 'Élément introuvable. Il a peut-être été supprimé.',
  idempotency_key_reused:
    'Cette demande a déjà été envoyée avec d’autres informations. Vérifiez le résultat avant de réessayer.',
  already_done: 'C’est déjà fait. Actualisez pour voir le résultat.',
  wrong_status: 'La situation a changé entre-temps : ce n’est plus possible.',
  too_large: 'C’est trop volumineux pour être envoyé.',
  phone_locked: 'Trop de codes erronés. Ce numéro est bloqué pendant 15 minutes.',
  rate_limited: 'Trop de tentatives. Patientez un moment, puis réessayez.',
  internal: 'Une erreur s’est produite de notre côté. Réessayez.',
  unavailable: 'Le service est momentanément indisponible. Réessayez dans un instant.',
};
