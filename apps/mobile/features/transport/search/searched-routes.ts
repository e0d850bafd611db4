import { MOST_RECENT_ROUTES } from '@intercity/core/contract/transport/search';
import * as z from 'zod';
import { createStored } from '@/lib/stored';

const useSearches = createStored('searched-routes', z.object({ routes: z.array(z.string()) }), { routes: [] });

/** `origin:dest` pairs, newest first. */
export function useSearchedRoutes(): string[] {
  return useSearches().routes;
}

export function rememberRoute(origin: string, dest: string): void {
  useSearches.setState(({ routes }) => ({
    routes: [...new Set([`${origin}:${dest}`, ...routes])].slice(0, MOST_RECENT_ROUTES),
  }));
}
