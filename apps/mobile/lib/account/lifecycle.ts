import { getMe, signOut as signOutCall, type Tokens, type User } from '@intercity/core/contract/identity/accounts';
import { cacheAnswer } from '../api/cache';
import { api } from '../api/client';
import { closeOfflineCache, eraseOfflineCache, openOfflineCache } from '../api/offline-cache';
import { endSession, startSession, storedSession, useSession } from '../session/store';

/** Needs no network. A background task calls it too, since it may start without the app's screens. */
export async function restoreSession(): Promise<void> {
  const stored = await storedSession();
  if (!stored || useSession.getState().user) return;
  await openOfflineCache(stored.user.id);
  useSession.setState(stored);
}

export async function signIn({ user, ...tokens }: Tokens & { user: User }): Promise<void> {
  await openOfflineCache(user.id);
  cacheAnswer(getMe, {}, user);
  await startSession(tokens, user);
}

/** The only thing that erases the tickets kept on the phone. It works offline too. */
export async function signOut(): Promise<void> {
  const { tokens, user } = useSession.getState();
  if (!tokens || !user) return;
  api(signOutCall, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  await endSession('user');
  closeOfflineCache();
  await eraseOfflineCache(user.id);
}
