import type { User } from '@intercity/core/contract/identity/accounts';
import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
  leaveCompany,
  listInvitations,
  listStaff,
  removeStaffMember,
  setStaffLevel,
  withdrawInvitation,
} from '@intercity/core/contract/identity/staff';
import { transact, type Context } from '../../../kernel/context';
import { pruning } from '../../../kernel/pruning';
import type { Module } from '../../../kernel/module';
import { route, type Caller } from '../../../kernel/route';
import { readUser } from '../accounts/users.service';
import {
  answerInvitation,
  eraseInvitations,
  INVITATION_SMS_JOB,
  invite,
  openInvitations,
  sendInvitationSms,
  withdraw,
} from './invitations.service';
import { changeLevel, membersOf } from './members.service';
import { invited } from './staff.notices';

const answering =
  (answer: 'accepted' | 'declined') =>
  (context: Context, { caller, params }: { caller: Caller; params: { id: string } }): Promise<User> =>
    transact(context, async (tx) => {
      await answerInvitation(tx, caller.id, params.id, answer);
      return readUser(tx, caller.id);
    });

export const staffModule: Module = {
  notices: [invited],
  jobs: { [INVITATION_SMS_JOB]: sendInvitationSms },
  dueWork: [pruning('invitations', 'expires_at <= $1', 0)],
  eraseUser: eraseInvitations,
  routes: [
    route(listStaff, (context, { caller, query }) => membersOf(context, caller.orgId, query)),
    route(setStaffLevel, (context, { caller, params, body }) =>
      transact(context, (tx) => changeLevel(tx, caller, params.id, body.level)),
    ),
    route(removeStaffMember, (context, { caller, params }) =>
      transact(context, async (tx) => {
        await changeLevel(tx, caller, params.id, null);
        return { ok: true as const };
      }),
    ),
    route(leaveCompany, (context, { caller }) =>
      transact(context, async (tx) => {
        if (caller.orgId) await changeLevel(tx, { id: caller.id, orgId: caller.orgId }, caller.id, null);
        return readUser(tx, caller.id);
      }),
    ),
    route(inviteStaff, (context, { caller, body }) =>
      transact(context, (tx) => invite(tx, caller, body.phone, body.level)),
    ),
    route(listInvitations, (context, { caller, query }) => openInvitations(context, caller.orgId, query)),
    route(withdrawInvitation, async (context, { caller, params }) => {
      await withdraw(context, caller, params.id);
      return { ok: true as const };
    }),
    route(acceptInvitation, answering('accepted')),
    route(declineInvitation, answering('declined')),
  ],
};
