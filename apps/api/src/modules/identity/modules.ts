import type { Module } from '../../kernel/module';
import { accountsModule } from './accounts/accounts.routes';
import { photosModule } from './photos/photos.routes';
import { notificationsModule } from './notifications/notifications.routes';
import { companyModule } from './organizations/company.routes';
import { staffModule } from './staff/staff.routes';

export const identityModules: readonly Module[] = [
  accountsModule,
  photosModule,
  notificationsModule,
  companyModule,
  staffModule,
];
