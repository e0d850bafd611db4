import type { NotificationLink } from '@intercity/core/contract/identity/notifications';
import type { Href } from 'expo-router';
import { create } from 'zustand';

const SCREENS = {
  booking: '/traveller/ticket/[id]',
  rental: '/traveller/rentals/[id]',
  payment: '/traveller/receipt/[id]',
  thread: '/traveller/threads/[id]',
  agency_rental: '/agency/rentals/[id]',
} as const satisfies Record<NotificationLink['screen'], string>;

export function linkHref({ screen, id }: NotificationLink): Href {
  return SCREENS[screen].replace('[id]', id) as Href;
}

export interface Tap {
  /** Missing for a reminder, which the phone made by itself. */
  notificationId?: string;
  link?: NotificationLink | null;
  /** For a screen that the server's links do not name. */
  href?: Href;
}

/** The system notification that was last tapped, until its screen is open. It can wait for a sign-in. */
export const useTap = create<{ tap: Tap | null }>(() => ({ tap: null }));
