import { getMe, signOut as signOutCall, type Tokens, type User } from '@intercity/core/contract/identity/accounts';
import { cacheAnswer, queryClient } from '../api/cache';
import { api } from '../api/client';
import { forgetAccount } from '../api/forget-account';
import { openOfflineCache } from '../api/offline-cache';
import { startSession, storedSession, useSession } from '../session/store';

/** Needs no network. A background task calls it too, since it may start without the app's screens. */
export async function restoreSession(): Promise<void> {
  const stored = await storedSession();
  if (!stored.user || useSession.getState().user) return;
  await openOfflineCache(stored.user.id);
  useSession.setState(stored);
}

export async function signIn({ user, ...tokens }: Tokens & { user: User }): Promise<void> {
  if (useSession.getState().user?.id !== user.id) await signOut();
  await openOfflineCache(user.id);
  const stored = startSession(tokens, user);
  // What is on screen was read without an account.
  void queryClient.invalidateQueries();
  cacheAnswer(getMe, {}, user);
  await stored;
}

/** It works offline too. */
export async function signOut(): Promise<void> {
  const { tokens, user } = useSession.getState();
  if (!user) return;
  if (tokens) api(signOutCall, { body: { refreshToken: tokens.refreshToken } }).catch(() => undefined);
  await forgetAccount('user');
}
