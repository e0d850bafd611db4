import type { ReactNode } from 'react';

export function NotificationRunner(): ReactNode {
  return null;
}
