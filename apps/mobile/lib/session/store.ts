import {
  refreshSession,
  user as userSchema,
  type SessionEndReason,
  type Tokens,
  type User,
} from '@intercity/core/contract/identity/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { parseRecord, upgraded } from '../kept/records';
import { FORMAT_VERSION, storageKey } from '../stored';
import { vault } from './vault';

const USER_KEY = storageKey('user');

interface Session {
  /** Null beside a user once the session has expired: what the phone kept still opens. */
  tokens: Tokens | null;
  user: User | null;
  /** Why the last account left this phone. */
  endedBy: 'user' | Exclude<SessionEndReason, 'expired'> | null;
}
export type SessionEnd = Session['endedBy'];

export const useSession = create<Session>(() => ({ tokens: null, user: null, endedBy: null }));

export async function storedSession(): Promise<Pick<Session, 'tokens' | 'user'>> {
  // A keychain that cannot be read costs a sign-in, and not the tickets.
  const [secret, record] = await Promise.all([vault.read().catch(() => null), AsyncStorage.getItem(USER_KEY)]);
  const user = upgraded(userSchema, parseRecord(record)).data ?? null;
  return { user, tokens: (user && refreshSession.response.safeParse(parseRecord(secret)).data) ?? null };
}

function storeUser(user: User): Promise<void> {
  return AsyncStorage.setItem(USER_KEY, JSON.stringify({ ...user, version: FORMAT_VERSION }));
}

export async function startSession(tokens: Tokens, user: User): Promise<void> {
  useSession.setState({ tokens, user, endedBy: null });
  await Promise.all([vault.write(JSON.stringify(tokens)), storeUser(user)]);
}

export async function saveTokens(tokens: Tokens): Promise<void> {
  await vault.write(JSON.stringify(tokens));
  useSession.setState({ tokens });
}

export async function dropTokens(): Promise<void> {
  useSession.setState({ tokens: null });
  await vault.erase();
}

export async function saveUser(user: User): Promise<void> {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  await storeUser(user);
}
