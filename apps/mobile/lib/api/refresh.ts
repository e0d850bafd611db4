import { refreshSession, type Tokens } from '@intercity/core/contract/identity/accounts';
import { ApiError, hasCode } from './api-error';
import { send } from './transport';
import { dropTokens, saveTokens, storedSession, useSession } from '../session/store';
import { forgetAccount } from './forget-account';

let underWay: Promise<Tokens> | null = null;

/** An expiry leaves the tickets readable. A deleted account, or a phone that its owner has disowned, keeps nothing. */
function endSession(reason: unknown): Promise<void> {
  return reason === 'account_deleted' || reason === 'signed_out' ? forgetAccount(reason) : dropTokens();
}

async function rotate(current: Tokens): Promise<Tokens> {
  const isStillCurrent = (): boolean => useSession.getState().tokens === current;
  // Another browser tab may have rotated the tokens since this one read them.
  const stored = await storedSession();
  const { refreshToken } = (stored.user?.id === useSession.getState().user?.id && stored.tokens) || current;
  try {
    const tokens = (await send(refreshSession, { body: { refreshToken } })).data as Tokens;
    if (isStillCurrent()) await saveTokens(tokens);
    return tokens;
  } catch (error) {
    if (hasCode(error, 'session_ended') && isStillCurrent()) await endSession(error.details.reason);
    throw error;
  }
}

/** Calls that were refused together share one refresh. Only the server's refusal of it ends the session. */
export function refreshTokens(refused: Tokens): Promise<Tokens> {
  const { tokens } = useSession.getState();
  if (!tokens) return Promise.reject(new ApiError('session_ended', 401));
  if (tokens !== refused) return Promise.resolve(tokens);
  underWay ??= rotate(tokens).finally(() => (underWay = null));
  return underWay;
}
