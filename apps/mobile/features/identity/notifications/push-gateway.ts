import { escapeHtml } from '@intercity/core/rules/html';
import { REMINDER_KEY } from '@intercity/core/rules/transport/reminders';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  EventType,
  TriggerType,
  type Event,
  type Notification as SystemNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { reportCrash } from '@/lib/crash-reports';
import { currentLanguage } from '@/lib/i18n/language';
import { askInTurn } from '@/lib/permissions';
import { useSession } from '@/lib/session/store';
import { translator } from '@/locales/translator';
import { pollingGateway } from './inbox-watch';
import { useTap, type Tap } from './links';
import type { PushGateway } from './push-gateway.types';

interface Alert extends Tap {
  id: string;
  title: string;
  body: string;
}

/** Drawn by expo-location's plugin, from assets/notification-icon.png. */
const SMALL_ICON = 'location_foreground_service_icon';

/** Android reads a notification's text as HTML. */
function plain(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function describe({ id, title, body, ...tap }: Alert): Promise<SystemNotification> {
  const name = translator(currentLanguage())('home.notifications');
  const channelId = await notifee.createChannel({ id: 'news', name, importance: AndroidImportance.HIGH });
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { tap: JSON.stringify(tap) },
    android: {
      channelId,
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
    },
  };
}

/** Delivery may be refused or broken. The in-app list does not depend on it. */
function bestEffort(work: Promise<unknown>): Promise<void> {
  return work.then(() => undefined, reportCrash);
}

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

const polling = pollingGateway(({ id, key, title, body, link, readAt }) => {
  if (readAt !== null || key === REMINDER_KEY) return;
  void bestEffort(
    describe({ id, notificationId: id, title, body, link }).then((alert) => notifee.displayNotification(alert)),
  );
});

export const pushGateway: PushGateway = {
  ...polling,
  async register(userId) {
    await polling.register(userId);
    await bestEffort(notifee.getInitialNotification().then((first) => noteTap(first?.notification)));
    await bestEffort(askInTurn(() => notifee.requestPermission()));
  },
  async unregister() {
    await polling.unregister();
    // Android also unmounts the app when it is closed, and the reminders must outlive that.
    if (useSession.getState().user === null) await inTurn(() => notifee.cancelAllNotifications());
  },
};

let turn = Promise.resolve();

function inTurn(work: () => Promise<unknown>): Promise<void> {
  turn = bestEffort(turn.then(work));
  return turn;
}

/** Replaces what is scheduled. `timestamp` is by the phone's clock. */
export function scheduleAlerts(alerts: (Alert & { timestamp: number })[]): Promise<void> {
  return inTurn(async () => {
    // One whose time has just come may still be on its way, so only those that are no longer wanted are cancelled.
    const unwanted = (await notifee.getTriggerNotificationIds()).filter(
      (id) => !alerts.some((alert) => alert.id === id),
    );
    if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);
    for (const { timestamp, ...alert } of alerts.filter(({ timestamp }) => timestamp > Date.now())) {
      // An inexact alarm needs no special permission, and still fires while the phone dozes.
      const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
      await notifee.createTriggerNotification(await describe(alert), {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager,
      });
    }
  });
}
