import {
  listNotifications,
  markNotificationsRead,
  sendPromotion,
} from '@intercity/core/contract/identity/notifications';
import { MINUTES_PER_DAY } from '@intercity/core/rules/time';
import { transact } from '../../../kernel/context';
import { pruning } from '../../../kernel/pruning';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { eraseNotifications, markRead, readInbox } from './inbox.service';
import { promotion } from './notifications.notices';
import { sendNotificationSms, SMS_JOB } from './notify.service';
import { broadcastPromotion, readPromotion } from './promotions.service';

export const notificationsModule: Module = {
  notices: [promotion],
  jobs: { [SMS_JOB]: sendNotificationSms },
  dueWork: [pruning('notifications', 'created_at < $1', 365 * MINUTES_PER_DAY)],
  eraseUser: eraseNotifications,
  routes: [
    route(listNotifications, (context, { caller, query }) => readInbox(context, caller, query)),
    route(markNotificationsRead, async (context, { caller, body }) => ({
      unreadCount: await markRead(context, caller.id, body),
    })),
    route(
      sendPromotion,
      (context, { caller, body }) => transact(context, (tx) => broadcastPromotion(tx, caller.id, body)),
      { sameAs: ({ body }) => ['promotion', body], reread: (context, _request, id) => readPromotion(context, id) },
    ),
  ],
};
