import * as z from 'zod';
import { STAFF_LEVELS } from '../../rules/identity/access';
import { defineCall } from '../common/call';
import { byId, choiceInput, done, id, instant, pageOf, pageQuery, phoneInput } from '../common/fields';
import { user } from './accounts';
import { COMPANY_STAFF, staffLevel } from './organizations';

export const INVITATION_DAYS = 7;
export const levelInput = choiceInput(STAFF_LEVELS);

const member = z.object({ id, name: z.string(), phone: z.string(), level: staffLevel, createdAt: instant });
export type Member = z.output<typeof member>;

const invitation = z.object({ id, phone: z.string(), level: staffLevel, createdAt: instant, expiresAt: instant });
export type Invitation = z.output<typeof invitation>;

const managers = { access: COMPANY_STAFF, level: 'manager' } as const;

export const listStaff = defineCall({
  ...managers,
  summary: 'The company’s staff',
  method: 'GET',
  path: '/org/staff',
  query: z.object(pageQuery),
  response: pageOf(member),
});

export const setStaffLevel = defineCall({
  ...managers,
  summary: 'Change a member’s level, unless that would leave no manager',
  method: 'PATCH',
  path: '/org/staff/:id',
  params: byId,
  body: z.object({ level: levelInput }),
  response: member,
});

export const removeStaffMember = defineCall({
  ...managers,
  summary: 'Remove a member, unless that would leave no manager; they stay a traveller',
  method: 'DELETE',
  path: '/org/staff/:id',
  params: byId,
  response: done,
});

export const leaveCompany = defineCall({
  summary: 'Leave the company, unless that would leave no manager',
  method: 'DELETE',
  path: '/me/employer',
  access: 'signed_in',
  level: 'driver',
  response: user,
});

export const inviteStaff = defineCall({
  ...managers,
  summary: 'Invite a phone number to work for the company; asking again changes the level',
  method: 'POST',
  path: '/org/invitations',
  body: z.object({ phone: phoneInput, level: levelInput }),
  response: invitation,
  status: 201,
});

export const listInvitations = defineCall({
  ...managers,
  summary: 'The company’s invitations that wait for an answer',
  method: 'GET',
  path: '/org/invitations',
  query: z.object(pageQuery),
  response: pageOf(invitation),
});

export const withdrawInvitation = defineCall({
  ...managers,
  summary: 'Withdraw an invitation',
  method: 'DELETE',
  path: '/org/invitations/:id',
  params: byId,
  response: done,
});

const answer = { method: 'POST', access: 'signed_in', params: byId, response: user } as const;

export const acceptInvitation = defineCall({
  ...answer,
  summary: 'Join the company that sent one of the user’s `invitations`',
  path: '/me/invitations/:id/accept',
});

export const declineInvitation = defineCall({
  ...answer,
  summary: 'Decline an invitation',
  path: '/me/invitations/:id/decline',
});
