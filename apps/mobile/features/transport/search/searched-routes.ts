import { MOST_RECENT_ROUTES } from '@intercity/core/contract/transport/search';
import { createOwnStore } from '@/lib/own-store';

const [useSearches, changeSearches] = createOwnStore<{ routes: string[] }>('searched-routes', { routes: [] });

/** `origin:dest` pairs, newest first. */
export function useSearchedRoutes(): string[] {
  return useSearches().routes;
}

export function rememberRoute(origin: string, dest: string): void {
  changeSearches(({ routes }) => ({
    routes: [...new Set([`${origin}:${dest}`, ...routes])].slice(0, MOST_RECENT_ROUTES),
  }));
}
