import { listNotifications, markNotificationsRead, sendPromotion } from '@intercity/core/contract/notifications';
import { transact } from '../../context';
import { route } from '../../middleware/route';
import type { Area } from '../area';
import { eraseNotifications, markRead, readInbox } from './inbox.service';
import { departureReminder, promotion } from './notifications.notices';
import { sendNotificationSms, SMS_JOB } from './notify.service';
import { broadcastPromotion } from './promotions.service';
import { recordDueReminders } from './reminders.service';

export const notificationsArea: Area = {
  notices: [promotion, departureReminder],
  jobs: { [SMS_JOB]: sendNotificationSms },
  dueWork: recordDueReminders,
  eraseUser: eraseNotifications,
  routes: [
    route(listNotifications, (context, { caller, query }) => readInbox(context, caller, query)),
    route(markNotificationsRead, async (context, { caller, body }) => ({
      unreadCount: await markRead(context, caller.id, body.ids),
    })),
    route(sendPromotion, (context, { caller, body, idempotencyKey }) =>
      transact(context, (tx) => broadcastPromotion(tx, caller.id, body, idempotencyKey)),
    ),
  ],
};
