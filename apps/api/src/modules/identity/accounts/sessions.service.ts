import type { Page } from '@intercity/core/contract/common/fields';
import type { SessionEndReason, Tokens } from '@intercity/core/contract/identity/accounts';
import type { Session } from '@intercity/core/contract/identity/sessions';
import type { Context, Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found, Refusal } from '../../../lib/refusal';
import type { SignedIn } from '../../../kernel/route';
import { issueTokens, oldestLiveRefresh, readRefreshToken, type SessionClaims } from './tokens';

const CLAIMS = 'id AS session_id, user_id, generation';
const LAST_USED = 'coalesce(refreshed_at, created_at)';

export async function openSession(scope: Scope, userId: string, device = ''): Promise<Tokens> {
  const session = await scope.db.one<SessionClaims>(
    `INSERT INTO sessions (user_id, device, created_at) VALUES ($1, $2, $3) RETURNING ${CLAIMS}`,
    [userId, device, scope.now()],
  );
  return issueTokens(scope.keys, session);
}

/** A phone erases its tickets only on a record of the end: a session that a restored backup lacks has merely expired. */
async function whyEnded({ db }: Scope, { userId, sessionId }: SessionClaims): Promise<SessionEndReason> {
  const account = await db.maybe<{ isDeleted: boolean; isSignedOut: boolean }>(
    `SELECT u.phone IS NULL AS is_deleted, s.ended_at IS NOT NULL AS is_signed_out
     FROM users u LEFT JOIN sessions s ON s.id = $2 WHERE u.id = $1`,
    [userId, sessionId],
  );
  if (account?.isDeleted) return 'account_deleted';
  return account?.isSignedOut ? 'signed_out' : 'expired';
}

/** The token just replaced still works until its successor is used, as its answer may have been lost on the way. */
export async function rotateSession(scope: Scope, refreshToken: string): Promise<Tokens> {
  const claims = await readRefreshToken(scope.keys, refreshToken);
  if (!claims) throw new Refusal('session_ended', { reason: 'expired' });
  const session = await scope.db.maybe<SessionClaims>(
    `UPDATE sessions SET generation = $2::int + 1, refreshed_at = $3
     WHERE id = $1 AND generation IN ($2::int, $2::int + 1) AND ended_at IS NULL RETURNING ${CLAIMS}`,
    [claims.sessionId, claims.generation, scope.now()],
  );
  if (!session) throw new Refusal('session_ended', { reason: await whyEnded(scope, claims) });
  return issueTokens(scope.keys, session);
}

export async function closeSession(scope: Scope, refreshToken: string): Promise<void> {
  const claims = await readRefreshToken(scope.keys, refreshToken);
  if (claims) await scope.db.run(`DELETE FROM sessions WHERE id = $1`, [claims.sessionId]);
}

export function callerOfSession({ db }: Scope, sessionId: string): Promise<SignedIn | undefined> {
  return db.maybe<SignedIn>(
    `SELECT u.id, u.name, u.language, u.roles, u.org_id, u.level, s.id AS session_id
     FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = $1 AND s.ended_at IS NULL`,
    [sessionId],
  );
}

export function sessionsOf({ db }: Scope, caller: SignedIn, request: PageRequest): Promise<Page<Session>> {
  return pageByTime(request, (from) =>
    db.many<Session>(
      `SELECT id, id = $5 AS current, device, created_at, ${LAST_USED} AS last_used_at FROM sessions
       WHERE user_id = $4 AND ended_at IS NULL AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, caller.id, caller.sessionId],
    ),
  );
}

const END = `UPDATE sessions SET ended_at = coalesce(ended_at, $2), device = '' WHERE user_id = $1`;

export async function endOwnSession({ db, now }: Scope, userId: string, sessionId: string): Promise<void> {
  found((await db.run(`${END} AND id = $3`, [userId, now(), sessionId])) > 0);
}

export async function endAllSessions({ db, now }: Scope, userId: string): Promise<void> {
  await db.run(END, [userId, now()]);
}

export async function forgetExpiredSessions({ db }: Context): Promise<void> {
  await db.run(`DELETE FROM sessions WHERE ${LAST_USED} < $1`, [oldestLiveRefresh()]);
}
