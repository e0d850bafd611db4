import type { Module } from '../module';
import { accountsModule } from './accounts/accounts.routes';
import { photosModule } from './photos/photos.routes';
import { notificationsModule } from './notifications/notifications.routes';

export const identityModules: readonly Module[] = [accountsModule, photosModule, notificationsModule];
