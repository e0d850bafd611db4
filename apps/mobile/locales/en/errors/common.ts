import type { commonErrors } from '@intercity/core/contract/common/errors';

export const commonErrorTexts: Record<keyof typeof commonErrors | 'network', string> = {
  network: 'No answer from the server. Check your connection and try again.',
  invalid_input: 'Some details are not valid. Check them and try again.',
  malformed_request: 'The request could not be read. Try again.',
  unauthenticated: 'Sign in to continue.',
  wrong_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
  session_ended: 'Your session has ended. Sign in again: your tickets are safe.',
  forbidden: 'Your account is not allowed to do this.',
  https_required: 'This server accepts secure (HTTPS) connections only.',
  not_found: 'This could not be found. It may have been removed.',
  idempotency_key_reused: 'This request was already sent with other details. Check the result before trying again.',
  already_done: 'This was already done. Refresh to see the result.',
  wrong_status: 'Things have changed in the meantime, and this is no longer possible.',
  too_large: 'This is too large to send.',
  phone_locked: 'Too many wrong codes. This number is locked for 15 minutes.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  internal: 'Something went wrong on our side. Try again.',
  unavailable: 'The service is briefly unavailable. Try again in a moment.',
};
