import * as z from 'zod';
import { defineCall } from '../common/call';
import { id, idInput, instant, languageInput, lineInput, pageOf, pageQuery } from '../common/fields';

const NOTIFICATION_KINDS = ['trip', 'promo', 'rental', 'support'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The screen that a notification opens. */
const notificationLink = z.object({
  screen: z.enum(['booking', 'rental', 'payment', 'thread', 'agency_rental']),
  id,
});
export type NotificationLink = z.output<typeof notificationLink>;

const notification = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  /** What happened, such as `booking_confirmed`. */
  key: z.string(),
  /** In the reader's present language. */
  title: z.string(),
  body: z.string(),
  link: notificationLink.nullable(),
  sentAt: instant,
  /** A notification of a kind that the reader turned off is born read. */
  readAt: instant.nullable(),
});
export type Notification = z.output<typeof notification>;

/** The phone schedules this alert itself, so its record is only listed. */
export const REMINDER_KEY = 'departure_reminder';

export const listNotifications = defineCall({
  summary: 'The caller’s notifications, newest first, and how many are unread',
  method: 'GET',
  path: '/notifications',
  access: 'signed_in',
  /** One account's phones may show different languages. Without `lang`, the account's own is used. */
  query: z.object({ ...pageQuery, lang: languageInput.optional() }),
  response: pageOf(notification).extend({ unreadCount: z.int() }),
});

export const markNotificationsRead = defineCall({
  summary: 'Mark these notifications read, or those that link to one record, or all of them',
  method: 'POST',
  path: '/notifications/read',
  access: 'signed_in',
  body: z.object({ ids: z.array(idInput).max(100).optional(), about: idInput.optional() }),
  response: z.object({ unreadCount: z.int() }),
});

const promotionText = z.object({ title: lineInput(60), body: lineInput(240) });
export const promotionInput = z.object({ fr: promotionText, ar: promotionText, en: promotionText });
export type PromotionTexts = z.output<typeof promotionInput>;

export const sendPromotion = defineCall({
  summary: 'Send a promotion to those who chose to get them',
  method: 'POST',
  path: '/support/promotions',
  access: ['support'],
  body: promotionInput,
  response: z.object({ id, recipients: z.int() }),
  status: 201,
});
