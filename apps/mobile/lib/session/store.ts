import type { Tokens, User } from '@intercity/core/contract/identity/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { vault } from './vault';

const USER_KEY = 'intercity.user';

interface Session {
  tokens: Tokens | null;
  user: User | null;
  /** Why the last session ended. */
  endedBy: 'user' | 'server' | null;
}

export const useSession = create<Session>(() => ({ tokens: null, user: null, endedBy: null }));

async function storedTokens(): Promise<Tokens | null> {
  const secret = await vault.read();
  return secret ? (JSON.parse(secret) as Tokens) : null;
}

export async function storedSession(): Promise<{ tokens: Tokens; user: User } | null> {
  const [tokens, user] = await Promise.all([storedTokens(), AsyncStorage.getItem(USER_KEY)]);
  return tokens && user ? { tokens, user: JSON.parse(user) as User } : null;
}

export async function startSession(tokens: Tokens, user: User): Promise<void> {
  useSession.setState({ tokens, user, endedBy: null });
  await Promise.all([vault.write(JSON.stringify(tokens)), AsyncStorage.setItem(USER_KEY, JSON.stringify(user))]);
}

export async function saveTokens(tokens: Tokens): Promise<void> {
  await vault.write(JSON.stringify(tokens));
  useSession.setState({ tokens });
}

export async function saveUser(user: User): Promise<void> {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

export async function endSession(endedBy: Session['endedBy']): Promise<void> {
  useSession.setState({ tokens: null, user: null, endedBy });
  await Promise.all([vault.erase(), AsyncStorage.removeItem(USER_KEY)]);
}
