import {
  getMe,
  refreshSession,
  requestCode,
  signOut,
  updateMe,
  verifyCode,
} from '@intercity/core/contract/identity/accounts';
import { listSessions, revokeSession } from '@intercity/core/contract/identity/sessions';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { pruning } from '../../../kernel/pruning';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import {
  closeSession,
  endOwnSession,
  forgetExpiredSessions,
  openSession,
  rotateSession,
  sessionsOf,
} from './sessions.service';
import { redeemSignInCode } from './sign-in-attempts.service';
import { RESEND_SECONDS } from './sign-in-codes.service';
import { ensureUser, eraseAccount, readUser, updateUser } from './users.service';

export const accountsModule: Module = {
  dueWork: [
    pruning('sign_in_attempts', 'touched_at < $1', MINUTES_PER_DAY),
    forgetExpiredSessions,
    pruning('sms_counts', 'day < $1::timestamptz', 400 * MINUTES_PER_DAY),
  ],
  eraseUser: eraseAccount,
  routes: [
    route(requestCode, async (context, { body }) => {
      await context.signInCodes.send(context, body.phone, body.language ?? 'fr');
      return { resendAfterSeconds: RESEND_SECONDS };
    }),
    route(verifyCode, async (context, { body }) => {
      await redeemSignInCode(context, body.phone, body.code);
      const userId = await ensureUser(context, body.phone, body.language);
      return { ...(await openSession(context, userId, body.device)), user: await readUser(context, userId) };
    }),
    route(refreshSession, (context, { body }) => rotateSession(context, body.refreshToken)),
    route(signOut, async (context, { body }) => {
      await closeSession(context, body.refreshToken);
      return { ok: true as const };
    }),
    route(listSessions, (context, { caller, query }) => sessionsOf(context, caller, query)),
    route(revokeSession, async (context, { caller, params }) => {
      await endOwnSession(context, caller.id, params.id);
      return { ok: true as const };
    }),
    route(getMe, (context, { caller }) => readUser(context, caller.id)),
    route(updateMe, async (context, { caller, body }) => {
      await updateUser(context, caller.id, body);
      return readUser(context, caller.id);
    }),
  ],
};
