import { REMINDER_KEY } from '@intercity/core/rules/transport/reminders';
import notifee, { EventType, type Event, type Notification as SystemNotification } from '@notifee/react-native';
import { reportCrash } from '@/lib/crash-reports';
import { askInTurn } from '@/lib/permissions';
import { useSession } from '@/lib/session/store';
import { pollingGateway } from './inbox-watch';
import { useTap, type Tap } from './links';
import type { PushGateway } from './push-gateway.types';
import { clearAlerts, showAlert } from './system-alerts';

let lastTapped: string | undefined;

function noteTap(notification: SystemNotification | undefined): void {
  const tap = notification?.data?.tap;
  // A tap that starts the app is reported both as an event and as its first notification.
  if (typeof tap !== 'string' || notification?.id === lastTapped) return;
  lastTapped = notification?.id;
  useTap.setState({ tap: JSON.parse(tap) as Tap });
}

function onEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS) noteTap(detail.notification);
}

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));

const polling = pollingGateway(async ({ id, key, title, body, link, readAt }) => {
  if (readAt === null && key !== REMINDER_KEY) await showAlert({ id, notificationId: id, title, body, link });
});

export const pushGateway: PushGateway = {
  ...polling,
  async register(userId) {
    await polling.register(userId);
    await notifee.getInitialNotification().then((first) => noteTap(first?.notification), reportCrash);
    await askInTurn(() => notifee.requestPermission()).catch(reportCrash);
  },
  async unregister() {
    await polling.unregister();
    // Android also unmounts the app when it is closed, and the reminders must outlive that.
    if (useSession.getState().user === null) await clearAlerts();
  },
};
