import type { Tokens } from '@intercity/core/contract/identity/accounts';
import type { Scope } from '../../../context';
import { Refusal } from '../../../refusal';
import type { Caller } from '../../route';
import { issueTokens, readRefreshToken } from './tokens';

interface Session {
  sessionId: string;
  userId: string;
  generation: number;
}
const SESSION = 'id AS session_id, user_id, generation';

export async function openSession(scope: Scope, userId: string): Promise<Tokens> {
  const session = await scope.db.one<Session>(
    `INSERT INTO sessions (user_id, created_at) VALUES ($1, $2) RETURNING ${SESSION}`,
    [userId, scope.now()],
  );
  return issueTokens(scope.keys, session);
}

/** The token just replaced still works until its successor is used, as its answer may have been lost on the way. */
export async function rotateSession(scope: Scope, refreshToken: string): Promise<Tokens> {
  const claims = await readRefreshToken(scope.keys, refreshToken);
  const session =
    claims &&
    (await scope.db.maybe<Session>(
      `UPDATE sessions SET generation = $2::int + 1 WHERE id = $1 AND generation IN ($2::int, $2::int + 1) RETURNING ${SESSION}`,
      [claims.sessionId, claims.generation],
    ));
  if (!session) throw new Refusal('session_ended');
  return issueTokens(scope.keys, session);
}

export async function closeSession(scope: Scope, refreshToken: string): Promise<void> {
  const claims = await readRefreshToken(scope.keys, refreshToken);
  if (claims) await scope.db.run(`DELETE FROM sessions WHERE id = $1`, [claims.sessionId]);
}

export function callerOfSession({ db }: Scope, sessionId: string): Promise<Caller | undefined> {
  return db.maybe<Caller>(
    `SELECT u.id, u.language, u.roles, u.org_id, s.id AS session_id FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = $1`,
    [sessionId],
  );
}
