import { escapeHtml } from '@intercity/core/rules/html';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  TriggerType,
  type Notification as SystemNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { reportCrash } from '@/lib/crash-reports';
import { currentLanguage } from '@/lib/i18n/language';
import { oneAtATime } from '@/lib/one-at-a-time';
import { translator } from '@/locales/translator';
import type { Tap } from './links';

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

export function clearAlerts(): Promise<void> {
  return deliver(() => notifee.cancelAllNotifications());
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
