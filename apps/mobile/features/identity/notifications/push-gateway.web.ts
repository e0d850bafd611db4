import { pollingGateway } from './inbox-watch';

/** A browser shows no alerts: the bell and the list carry the news. */
export const pushGateway = pollingGateway(() => Promise.resolve());
