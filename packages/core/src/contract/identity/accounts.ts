import * as z from 'zod';
import { defineCall, ROLES } from '../common/call';
import {
  digitsInput,
  done,
  id,
  instant,
  language,
  languageInput,
  lineInput,
  optionalLineInput,
  phoneInput,
} from '../common/fields';
import { organizationBadge, staffLevel } from './organizations';

export const SIGN_IN_CODE_LENGTH = 6;

const notifPrefs = z.object({ trip: z.boolean(), promo: z.boolean(), rental: z.boolean() });

const receivedInvitation = z.object({ id, company: organizationBadge, level: staffLevel });
export type ReceivedInvitation = z.output<typeof receivedInvitation>;

/** The defaults are for a user whom a phone stored before these fields existed. */
export const user = z.object({
  id,
  phone: z.string(),
  /** Empty until the user gives one. */
  name: z.string(),
  language,
  roles: z.array(z.enum(ROLES)),
  orgId: id.nullable(),
  orgName: z.string().nullable(),
  /** Null unless the user works for a company. */
  level: staffLevel.nullable().default(null),
  employer: organizationBadge.extend({ isSuspended: z.boolean() }).nullable().default(null),
  invitations: z.array(receivedInvitation).default([]),
  loyaltyPoints: z.int(),
  notifPrefs,
  deletionRequestedAt: instant.nullable(),
  createdAt: instant,
});
export type User = z.output<typeof user>;

const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;
/** `details.reason` of `session_ended`. Only after `expired` does a phone keep what it stored. */
export type SessionEndReason = 'expired' | 'signed_out' | 'account_deleted';
const refreshTokenBody = z.object({ refreshToken: z.string().max(1000) });

export const nameInput = lineInput(80);

export const requestCode = defineCall({
  summary: 'Send a sign-in code by SMS',
  method: 'POST',
  path: '/auth/otp/request',
  access: 'public',
  body: z.object({ phone: phoneInput, language: languageInput.optional() }),
  response: z.object({ resendAfterSeconds: z.int() }),
});

export const verifyCode = defineCall({
  summary: 'Sign in, creating the account if it is new',
  method: 'POST',
  path: '/auth/otp/verify',
  access: 'public',
  body: z.object({
    phone: phoneInput,
    code: digitsInput(SIGN_IN_CODE_LENGTH),
    language: languageInput.optional(),
    /** The phone's model, for the list of sessions. */
    device: optionalLineInput(300).optional(),
  }),
  response: tokens.extend({ user }),
});

export const refreshSession = defineCall({
  summary: 'Rotate the tokens; a repeat is honoured until the new refresh token is used',
  method: 'POST',
  path: '/auth/refresh',
  access: 'public',
  body: refreshTokenBody,
  response: tokens,
});

export const signOut = defineCall({
  summary: 'End a session',
  method: 'POST',
  path: '/auth/sign-out',
  access: 'public',
  body: refreshTokenBody,
  response: done,
});

export const getMe = defineCall({
  summary: 'The signed-in user',
  method: 'GET',
  path: '/me',
  access: 'signed_in',
  response: user,
});

export const updateMe = defineCall({
  summary: 'Change the name, language or notification choices',
  method: 'PATCH',
  path: '/me',
  access: 'signed_in',
  body: z.object({ name: nameInput, language: languageInput, notifPrefs: notifPrefs.partial() }).partial(),
  response: user,
});
