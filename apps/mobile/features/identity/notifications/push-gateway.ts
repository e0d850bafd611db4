import { REMINDER_KEY } from '@intercity/core/contract/identity/notifications';
import { escapeHtml } from '@intercity/core/rules/html';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification as SystemNotification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { reportCrash } from '@/lib/account/crash-reports';
import { currentLanguage } from '@/lib/i18n/language';
import { oneAtATime } from '@/lib/one-at-a-time';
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
/** Without it, notifee's alerts are silent on both systems. */
const SOUND = 'default';

/** Android reads a notification's text as HTML. */
function plain(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function describe({ id, title, body, ...tap }: Alert): Promise<SystemNotification> {
  const name = translator(currentLanguage())('home.notifications');
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name,
    importance: AndroidImportance.HIGH,
    sound: SOUND,
  });
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: { tap: JSON.stringify(tap) },
    ios: { sound: SOUND },
    android: {
      channelId,
      sound: SOUND,
      smallIcon: SMALL_ICON,
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: plain(body) },
    },
  };
}

const inTurn = oneAtATime();

/** Delivery may be refused or broken. The in-app list does not depend on it. */
function deliver(work: () => Promise<unknown>): Promise<void> {
  return inTurn(work).then(() => undefined, reportCrash);
}

export function showAlert(alert: Alert): Promise<void> {
  return deliver(async () => notifee.displayNotification(await describe(alert)));
}

/** Replaces what is scheduled. `timestamp` is by the phone's clock. */
export function scheduleAlerts(alerts: (Alert & { timestamp: number })[]): Promise<void> {
  return deliver(async () => {
    // One whose time has just come may still be on its way, so only those that are no longer wanted are cancelled.
    const unwanted = (await notifee.getTriggerNotificationIds()).filter(
      (id) => !alerts.some((alert) => alert.id === id),
    );
    if (unwanted.length > 0) await notifee.cancelTriggerNotifications(unwanted);
    // Notifee drops an exact alarm without a word where the user has not allowed them.
    const isExact = (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.ENABLED;
    const type = isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    for (const { timestamp, ...alert } of alerts) {
      const notification = await describe(alert);
      const trigger = { type: TriggerType.TIMESTAMP, timestamp, alarmManager: { type } } as const;
      if (timestamp > Date.now()) await notifee.createTriggerNotification(notification, trigger);
    }
  });
}

/** The phone's setting, if any, that keeps alerts off or makes them late. */
export async function findAlertObstacle(): Promise<{ kind: 'off' | 'late'; open: () => Promise<void> } | null> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.DENIED) return { kind: 'off', open: () => Linking.openSettings() };
  if (android.alarm !== AndroidNotificationSetting.DISABLED) return null;
  return { kind: 'late', open: () => notifee.openAlarmPermissionSettings() };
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
    if (useSession.getState().user === null) await deliver(() => notifee.cancelAllNotifications());
  },
};
