import { z } from 'zod';
import { id } from './fields';

export const NOTIFICATION_KINDS = ['trip', 'promo', 'rental', 'support'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The screen that a notification opens. */
export const notificationLink = z.object({
  screen: z.enum(['booking', 'rental', 'payment', 'thread', 'agency_rental']),
  id,
});
export type NotificationLink = z.output<typeof notificationLink>;
