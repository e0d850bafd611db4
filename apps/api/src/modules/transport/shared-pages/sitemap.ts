import { sharedPagePath, type SharedRoute } from '@intercity/core/contract/transport/shared-pages';
import { LANGUAGES } from '@intercity/core/words/languages';
import { markup } from './markup';

/** Each route's page, in each language. */
export function sitemap(site: string, routes: readonly SharedRoute[]): string {
  const urls = routes.flatMap((route) =>
    LANGUAGES.map((lang) => markup`<url><loc>${site + sharedPagePath(route, { lang })}</loc></url>`),
  );
  return markup`<?xml version="1.0" encoding="UTF-8"?>
    <urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${urls}</urlset>`.source;
}
