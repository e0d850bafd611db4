import type { User } from '@intercity/core/contract/identity/accounts';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, in any screen behind the sign-in. Invalidating `getMe` renews it. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in screen');
  return user;
}

/** For a screen that visitors see too. Null until they have signed in. */
export function useUserIfAny(): User | null {
  return use(UserContext);
}
