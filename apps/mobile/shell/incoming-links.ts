import { dayOf } from '@intercity/core/rules/time';
import { serverNow } from '@/lib/clock';

const WEB_APP = /^https?:\/\/[^/]+\/app(?=[/?]|$)\/?/;
const SHARED_PAGE = /^https?:\/\/[^/]+\/go\/([\w-]+)\/([\w-]+)(?:\/(\d{4}-\d\d-\d\d))?/;

/** Turns a link to the server, which the system has handed to the app, into the screen that shows the same. */
export function redirectSystemPath({ path }: { path: string }): string {
  const [, origin, dest, date = ''] = SHARED_PAGE.exec(path) ?? [];
  if (!origin || !dest) return path.replace(WEB_APP, '/');
  const today = dayOf(serverNow());
  return `/traveller/trips?origin=${origin}&dest=${dest}&date=${date > today ? date : today}&pax=1`;
}
