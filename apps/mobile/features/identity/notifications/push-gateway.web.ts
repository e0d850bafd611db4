import { pollingGateway } from './inbox-watch';

// A browser shows no alerts: the bell and the list carry the news.
export const showAlert = (): Promise<void> => Promise.resolve();
export const scheduleAlerts = (): Promise<void> => Promise.resolve();
export const findAlertObstacle = (): Promise<null> => Promise.resolve(null);
export const pushGateway = pollingGateway(showAlert);
