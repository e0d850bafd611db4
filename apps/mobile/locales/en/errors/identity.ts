import type { identityErrors } from '@intercity/core/contract/identity/errors';

export const identityErrorTexts: Record<keyof typeof identityErrors, string> = {
  statement_too_long: 'This period is too long for one file. Choose a shorter one.',
  company_suspended: 'This company is not selling at the moment. Tickets already sold stay valid.',
  name_taken: 'Another company has this name. Choose another.',
  offices_changed: 'Someone else has just changed the offices. Check the list and try again.',
  already_staff: 'This number is already on your team.',
  works_elsewhere: 'You already work for another team. Leave it first, from your profile.',
  last_manager: 'A company must keep a manager. Make someone else a manager first.',
  too_many_invitations: 'You have sent 100 invitations this week. Try again in a few days.',
  sms_budget_spent: 'We cannot send a code to this number today. Use another number, or try tomorrow.',
  not_a_photo: 'This file is not a readable photo. Choose a JPEG, PNG or WebP picture.',
  heic_not_supported: 'HEIC photos cannot be read. Save the photo as a JPEG and try again.',
  photo_too_many_pixels: 'This photo has more than 64 megapixels. Choose a smaller one.',
  unknown_photo: 'A photo was not found. Remove it and add it again.',
  no_such_account: 'No account has the old number. Check it.',
  number_in_use: 'The new number has an account with orders or a staff role. That account must be deleted first.',
};
