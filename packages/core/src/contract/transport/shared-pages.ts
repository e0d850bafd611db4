import type { Language } from '../common/fields';

export interface SharedRoute {
  origin: string;
  dest: string;
  /** Left out, the page shows the next day that has a trip. */
  date?: string;
}

export interface SharedPageOptions {
  lang?: Language;
  /** The trip to show first. */
  trip?: string;
  /** How many of a crowded day's trips to pass over. */
  skip?: number;
}

/** The page that shows a route's trips with no app, no account and no JavaScript. */
export function sharedPagePath({ origin, dest, date }: SharedRoute, options: SharedPageOptions = {}): string {
  const query = Object.entries(options).flatMap(([name, value]) => (value ? [`${name}=${String(value)}`] : []));
  return `/go/${origin}/${dest}${date ? `/${date}` : ''}${query.length > 0 ? `?${query.join('&')}` : ''}`;
}
