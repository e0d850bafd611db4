import type { Call } from '@intercity/core/contract/common/call';
import { hasLevelFor, mayCall } from '@intercity/core/rules/identity/access';
import type { Context } from '../kernel/context';
import { callerOfSession, readAccessToken } from '../modules/identity';
import { Refusal } from '../lib/refusal';
import type { Caller } from '../kernel/route';

/** Decides who is calling, and refuses those whom the call does not admit. */
export async function admit(
  context: Context,
  call: Call,
  authorization: string | undefined,
): Promise<Caller | Pick<Caller, 'id'> | undefined> {
  const { access } = call;
  if (access === 'public' || (access === 'optional' && authorization === undefined)) return undefined;
  const claims = await readAccessToken(context.keys, authorization?.replace(/^Bearer +/i, '') ?? '');
  if (!claims) throw new Refusal('unauthenticated');
  // These calls show public data, so the token's word is enough. The others see a sign-out or a lost role at once.
  if (access === 'optional') return { id: claims.userId };
  const caller = await callerOfSession(context, claims.sessionId);
  if (!caller) throw new Refusal('unauthenticated');
  if (!mayCall(caller, call)) throw new Refusal('forbidden');
  return hasLevelFor(caller, call) ? caller : { ...caller, orgId: null };
}
