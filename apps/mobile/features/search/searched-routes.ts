import { MOST_RECENT_ROUTES } from '@intercity/core/contract/trip-search';
import { useEffect } from 'react';
import { useUser } from '@/lib/session/user';
import { createStored } from '@/lib/stored';

/** `origin:dest` pairs, newest first, for the last user who searched on this phone. */
const useSearches = createStored('searched-routes', { userId: '', routes: [] as string[] });

export function useSearchedRoutes(): string[] {
  const { id } = useUser();
  const { userId, routes } = useSearches();
  return userId === id ? routes : [];
}

export function useRememberedRoute(origin: string, dest: string): void {
  const { id } = useUser();
  useEffect(() => {
    useSearches.setState(({ userId, routes }) => ({
      userId: id,
      routes: [...new Set([`${origin}:${dest}`, ...(userId === id ? routes : [])])].slice(0, MOST_RECENT_ROUTES),
    }));
  }, [id, origin, dest]);
}
