import type { identityErrors } from '@intercity/core/contract/identity/errors';

export const identityErrorTexts: Record<keyof typeof identityErrors, string> = {
  statement_too_long: 'Cette période est trop longue pour un seul fichier. Choisissez-en une plus courte.',
  company_suspended: 'Cette entreprise ne vend pas pour le moment. Les billets déjà vendus restent valables.',
  name_taken: 'Une autre entreprise porte ce nom. Choisissez-en un autre.',
  offices_changed: 'Quelqu’un vient de modifier les bureaux. Vérifiez la liste, puis réessayez.',
  already_staff: 'Ce numéro fait déjà partie de votre équipe.',
  works_elsewhere: 'Vous travaillez déjà pour une autre équipe. Quittez-la d’abord, depuis votre profil.',
  last_manager: 'Une entreprise doit garder un gérant. Nommez d’abord un autre gérant.',
  too_many_invitations: 'Vous avez envoyé 100 invitations cette semaine. Réessayez dans quelques jours.',
  sms_budget_spent:
    'Nous ne pouvons pas envoyer de code à ce numéro aujourd’hui. Utilisez un autre numéro, ou réessayez demain.',
  not_a_photo: 'Ce fichier n’est pas une photo lisible. Choisissez une image JPEG, PNG ou WebP.',
  heic_not_supported: 'Les photos HEIC ne sont pas lisibles. Enregistrez la photo en JPEG, puis réessayez.',
  photo_too_many_pixels: 'Cette photo dépasse 64 mégapixels. Choisissez-en une plus petite.',
  unknown_photo: 'Une photo est introuvable. Retirez-la, puis ajoutez-la de nouveau.',
  no_such_account: 'Aucun compte n’a l’ancien numéro. Vérifiez-le.',
  number_in_use: 'Le nouveau numéro a un compte avec des commandes ou un rôle. Ce compte doit d’abord être supprimé.',
};
